import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Tag } from '@/components/ui/Tag';
import type { CourseLecture } from '@/lib/editor/course-cache';
import { joinDetails } from '@/lib/format/bidi';
import { formatDuration } from '@/lib/format/dates';

/** The line under a lecture's title: its length once it is ready, and its status until then. */
export function LectureStatus({ lecture }: { lecture: CourseLecture }): ReactNode {
  const { t, i18n } = useLingui();
  if (lecture.status === 'ready') {
    return (
      <AppText variant="caption" color="textMuted">
        {joinDetails(i18n, [
          formatDuration(i18n, lecture.durationSec ?? 0),
          lecture.hasNote && t`PDF note`,
        ])}
      </AppText>
    );
  }
  return (
    <View className="flex-row pt-0.5" aria-live="polite">
      {lecture.status === 'uploading' && (
        <Tag label={t`Awaiting video`} icon="cloud-upload-outline" />
      )}
      {lecture.status === 'processing' && (
        <Tag label={t`Processing`} icon="hourglass-outline" tone="warning" />
      )}
      {lecture.status === 'failed' && <Tag label={t`Failed`} icon="alert-circle" tone="danger" />}
    </View>
  );
}
