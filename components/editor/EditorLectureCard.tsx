import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { useLectureUpload } from '@/hooks/editor/useLectureUpload';
import type { CourseLecture } from '@/lib/editor/course-cache';
import { openLectureUpload } from '@/lib/editor/navigation';
import { describeFailureReason } from '@/lib/uploads/failure-messages';
import { FreeToggle } from './FreeToggle';
import { LectureStatus } from './LectureStatus';
import { LectureUploadProgress } from './LectureUploadProgress';

// Short enough to feel direct, and long enough that a scroll does not lift a row.
const DRAG_DELAY_MS = 200;

interface EditorLectureCardProps {
  courseId: string;
  lecture: CourseLecture;
  isDragging: boolean;
  onDragStart(): void;
  onMove(offset: -1 | 1): void;
  onOpenMenu(): void;
}

export function EditorLectureCard({
  courseId,
  lecture,
  isDragging,
  onDragStart,
  onMove,
  onOpenMenu,
}: EditorLectureCardProps): ReactNode {
  const { t, i18n } = useLingui();
  const { title, position } = lecture;
  const uploadJob = useLectureUpload(lecture.id);

  return (
    <View
      className={`rounded-card border ${isDragging ? 'border-accent bg-surfaceRaised' : 'border-border bg-surface'}`}
    >
      <View className="flex-row items-center">
        <Pressable
          role="button"
          accessibilityActions={[
            { name: 'moveUp', label: t`Move up` },
            { name: 'moveDown', label: t`Move down` },
          ]}
          onAccessibilityAction={({ nativeEvent }) =>
            onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1)
          }
          onPress={onOpenMenu}
          onLongPress={onDragStart}
          delayLongPress={DRAG_DELAY_MS}
          className="flex-1 flex-row items-center py-3 pe-2 active:opacity-70"
        >
          <View className="w-11 items-center">
            <AppText variant="small" weight="bold" color="accent">
              {position}
            </AppText>
            <Icon name="reorder-two-outline" color="textMuted" />
          </View>
          <View className="flex-1">
            <AppText weight="semibold" numberOfLines={2}>
              {title}
            </AppText>
            {!uploadJob && <LectureStatus lecture={lecture} />}
          </View>
        </Pressable>
        <FreeToggle courseId={courseId} lecture={lecture} />
        <IconButton
          icon="ellipsis-vertical"
          label={t`Options for ${title}`}
          variant="plain"
          color="textMuted"
          onPress={onOpenMenu}
        />
      </View>
      {uploadJob && <LectureUploadProgress job={uploadJob} />}
      {!uploadJob && lecture.status === 'failed' && (
        <View className="px-3 pb-1">
          <Notice message={describeFailureReason(i18n, lecture.failureReason)} />
          <Button
            label={t`Upload again`}
            icon="cloud-upload-outline"
            variant="link"
            onPress={() => openLectureUpload(courseId, { lectureId: lecture.id })}
          />
        </View>
      )}
    </View>
  );
}
