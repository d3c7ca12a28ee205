import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { StatTiles } from '@/components/ui/StatTiles';
import { ActiveUploadCard } from '@/components/uploads/ActiveUploadCard';
import { useUnreadThreadCount } from '@/hooks/chat/useUnreadThreadCount';
import type { Schemas } from '@/lib/api/types';
import { getSetupProgress } from '@/lib/editor/setup-progress';
import { formatCount, formatPercentage } from '@/lib/format/numbers';
import { SetupGuide } from './SetupGuide';

/** Everything above the course list. */
export function DashboardOverview({ dashboard }: { dashboard: Schemas['Dashboard'] }): ReactNode {
  const { t } = useLingui();
  const unreadThreadCount = useUnreadThreadCount();
  const setupProgress = getSetupProgress(dashboard.courses);
  const hasCourses = dashboard.courses.length > 0;
  const myReelsButton = (
    <Button
      label={t`My reels`}
      icon="play-circle-outline"
      variant="link"
      onPress={() => router.navigate('/teacher/reels')}
    />
  );

  return (
    <View className="gap-3">
      {hasCourses && (
        <StatTiles
          stats={[
            { value: formatCount(dashboard.studentCount), label: t`Students` },
            {
              value: formatPercentage(dashboard.averagePercentage),
              label: t`Quiz average`,
              isAccented: true,
            },
            { value: formatCount(unreadThreadCount), label: t`Unread chats` },
          ]}
        />
      )}
      <ActiveUploadCard />
      {setupProgress && <SetupGuide {...setupProgress} />}
      <View className="flex-row gap-2">
        {hasCourses && (
          <Button
            label={t`New course`}
            icon="add"
            variant={setupProgress ? 'secondary' : 'primary'}
            className="flex-1"
            onPress={() => router.navigate('/teacher/courses/new')}
          />
        )}
        <Button
          label={t`New reel`}
          icon="videocam-outline"
          variant="secondary"
          className="flex-1"
          onPress={() => router.navigate('/teacher/reels/new')}
        />
      </View>
      {hasCourses ? (
        <SectionTitle title={t`My courses`}>{myReelsButton}</SectionTitle>
      ) : (
        myReelsButton
      )}
    </View>
  );
}
