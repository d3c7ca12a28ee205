import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import { DashboardCourseCard } from '@/components/dashboard/DashboardCourseCard';
import { DashboardOverview } from '@/components/dashboard/DashboardOverview';
import { BrandHeader } from '@/components/ui/BrandHeader';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SkeletonBlock, SkeletonRows, SkeletonStatTiles } from '@/components/ui/Skeleton';
import { UploadQueueButton } from '@/components/uploads/UploadQueueButton';
import { useRefreshControl } from '@/hooks/app/useRefreshControl';
import { useUser } from '@/hooks/app/useUser';
import { useDashboard } from '@/hooks/dashboard/useDashboard';

export default function DashboardScreen(): ReactNode {
  const { t } = useLingui();
  const user = useUser();
  const dashboardQuery = useDashboard();
  const refreshControl = useRefreshControl(dashboardQuery.refetch);

  return (
    <Screen
      isTab
      header={
        <BrandHeader overline={t`Teacher dashboard`} title={user?.displayName ?? ''}>
          <UploadQueueButton />
        </BrandHeader>
      }
    >
      <QueryView query={dashboardQuery} skeleton={<DashboardSkeleton />}>
        {(dashboard) => (
          <FlatList
            data={dashboard.courses}
            keyExtractor={(course) => course.id}
            renderItem={({ item }) => <DashboardCourseCard course={item} />}
            ListHeaderComponent={<DashboardOverview dashboard={dashboard} />}
            refreshControl={refreshControl}
            showsVerticalScrollIndicator={false}
            contentContainerClassName="gap-3 px-4 pb-4"
          />
        )}
      </QueryView>
    </Screen>
  );
}

function DashboardSkeleton(): ReactNode {
  return (
    <>
      <SkeletonStatTiles />
      <SkeletonBlock className="h-[52px] rounded-control" />
      <SkeletonRows rowCount={3} />
    </>
  );
}
