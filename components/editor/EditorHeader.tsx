import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CourseCover } from '@/components/courses/CourseCover';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { Schemas } from '@/lib/api/types';
import { joinDetails } from '@/lib/format/bidi';
import { appendCount } from '@/lib/format/numbers';
import { PublishSwitch } from './PublishSwitch';

export type EditorTab = 'lectures' | 'quizzes';

interface EditorHeaderProps {
  course: Schemas['CourseDetail'];
  tab: EditorTab;
  onTabChange(tab: EditorTab): void;
}

/** What scrolls above the lectures or quizzes: details, publishing, and the way to codes and students. */
export function EditorHeader({ course, tab, onTabChange }: EditorHeaderProps): ReactNode {
  const { t, i18n } = useLingui();
  const coursePath = `/teacher/courses/${course.id}`;
  return (
    <View className="gap-3 pb-3">
      <RowGroup>
        <ListRow
          title={course.title}
          subtitle={joinDetails(i18n, [course.subject, t`Edit details`])}
          leading={
            <CourseCover course={course} className="h-16 w-16 rounded-control" iconSize={28} />
          }
          trailing={<Icon name="create-outline" color="accent" />}
          onPress={() => router.navigate(`${coursePath}/details`)}
        />
        <PublishSwitch course={course} />
      </RowGroup>
      <View className="flex-row gap-2">
        <Button
          label={t`Codes`}
          icon="ticket-outline"
          variant="secondary"
          className="flex-1"
          onPress={() => router.navigate(`${coursePath}/codes`)}
        />
        <Button
          label={t`Students`}
          icon="people-outline"
          variant="secondary"
          className="flex-1"
          onPress={() => router.navigate(`${coursePath}/reports`)}
        />
      </View>
      <SegmentedControl
        segments={[
          { value: 'lectures', label: appendCount(t`Lectures`, course.lectures.length) },
          { value: 'quizzes', label: appendCount(t`Quizzes`, course.quizzes.length) },
        ]}
        value={tab}
        onChange={onTabChange}
      />
    </View>
  );
}
