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
  const durationSec = lecture.durationSec ?? 0;
  const remainingSec = durationSec - lecture.positionSec;
  const isInProgress = lecture.positionSec > 0 && remainingSec > 0 && !lecture.completed;
  const duration = formatDuration(i18n, isInProgress ? remainingSec : durationSec);
  const details = joinDetails(i18n, [
    isInProgress ? t`${duration} left` : duration,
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
