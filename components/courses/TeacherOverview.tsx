import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { StatTiles } from '@/components/ui/StatTiles';
import type { Schemas } from '@/lib/api/types';
import { formatReelCount } from '@/lib/courses/counts';
import { joinDetails } from '@/lib/format/bidi';
import { formatCount } from '@/lib/format/numbers';

export function TeacherOverview({ teacher }: { teacher: Schemas['TeacherProfile'] }): ReactNode {
  const { t, i18n } = useLingui();
  const { courses } = teacher;
  const subjects = [...new Set(courses.map((course) => course.subject))];
  const lectureCount = courses.reduce((sum, course) => sum + course.lectureCount, 0);
  const freeCount = courses.reduce((sum, course) => sum + course.freeLectureCount, 0);
  return (
    <View className="gap-3">
      <View className="items-center pb-1">
        <View className="mb-2 rounded-full border border-border bg-surface p-2">
          <Avatar name={teacher.displayName} size={88} />
        </View>
        <AppText role="heading" variant="title" isCentered>
          {teacher.displayName}
        </AppText>
        <AppText color="textMuted" isCentered numberOfLines={2}>
          {joinDetails(i18n, subjects)}
        </AppText>
      </View>
      <StatTiles
        stats={[
          { label: t`Courses`, value: formatCount(teacher.courseCount), isAccented: true },
          { label: t`Lectures`, value: formatCount(lectureCount) },
          { label: t`Free`, value: formatCount(freeCount) },
        ]}
      />
      {teacher.reelCount > 0 && (
        <Card className="px-4">
          <ListRow
            title={t`Watch the reels`}
            subtitle={formatReelCount(i18n, teacher.reelCount)}
            leading={<IconCircle icon="play" tone="primary" />}
            hasChevron
            onPress={() => router.navigate(`/teachers/${teacher.id}/reels`)}
          />
        </Card>
      )}
      {courses.length > 0 && <SectionTitle title={t`Courses`} />}
    </View>
  );
}
