import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import { CatalogueCard } from '@/components/courses/CatalogueCard';
import { TeacherOverview } from '@/components/courses/TeacherOverview';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SkeletonBlock, SkeletonRows } from '@/components/ui/Skeleton';
import { useRefreshControl } from '@/hooks/app/useRefreshControl';
import { useTeacherProfile } from '@/hooks/courses/useTeacherProfile';

export default function TeacherProfileScreen(): ReactNode {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useTeacherProfile(id);
  const refreshControl = useRefreshControl(query.refetch);
  const skeleton = (
    <>
      <SkeletonBlock className="h-[104px] w-[104px] self-center rounded-full" />
      <SkeletonBlock className="h-7 w-1/2 self-center rounded-full" />
      <SkeletonBlock className="h-[76px] rounded-card" />
      <SkeletonRows rowCount={3} leading="thumbnail" />
    </>
  );
  return (
    <Screen header={<ScreenHeader />}>
      <QueryView query={query} skeleton={skeleton}>
        {(teacher) => (
          <FlatList
            data={teacher.courses}
            keyExtractor={(course) => course.id}
            renderItem={({ item }) => <CatalogueCard course={item} />}
            ListHeaderComponent={<TeacherOverview teacher={teacher} />}
            ListEmptyComponent={
              <EmptyState
                icon="library-outline"
                title={t`No courses yet`}
                message={t`They will appear here as soon as the teacher publishes them.`}
              />
            }
            refreshControl={refreshControl}
            showsVerticalScrollIndicator={false}
            contentContainerClassName="gap-3 px-4 pb-4"
          />
        )}
      </QueryView>
    </Screen>
  );
}
