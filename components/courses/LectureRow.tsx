import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { NumberCircle } from '@/components/ui/NumberCircle';
import { Tag } from '@/components/ui/Tag';
import type { Schemas } from '@/lib/api/types';
import { isLectureLocked } from '@/lib/courses/content';
import { joinDetails } from '@/lib/format/bidi';
import { formatDuration } from '@/lib/format/dates';
import { StatusIcon } from './StatusIcon';

interface LectureRowProps {
  course: Schemas['CourseDetail'];
  lecture: Schemas['CourseLecture'];
  isPlaying?: boolean;
  onPress?(): void;
}

export function LectureRow({ course, lecture, isPlaying, onPress }: LectureRowProps): ReactNode {
  const { t, i18n } = useLingui();
  const details = joinDetails(i18n, [
    formatDuration(i18n, lecture.durationSec ?? 0),
    lecture.hasNote && t`PDF note`,
  ]);

  const newLabel = t({ message: 'New', context: 'lecture' });

  function renderMark(): ReactNode {
    if (isLectureLocked(course, lecture)) return <StatusIcon status="locked" />;
    if (lecture.completed) return <StatusIcon status="completed" />;
    if (isPlaying) return <Icon name="stats-chart" size={20} color="accent" />;
    if (lecture.isNew) return <Tag label={newLabel} />;
    if (lecture.isFree && course.access !== 'enrolled')
      return <Tag tone="success" label={t`Free`} />;
    return null;
  }

  return (
    <ListRow
      title={lecture.title}
      titleColor={isPlaying ? 'accent' : 'text'}
      subtitle={isPlaying ? t`Now playing` : details}
      leading={<NumberCircle value={lecture.position} />}
      trailing={renderMark()}
      onPress={onPress}
    />
  );
}
