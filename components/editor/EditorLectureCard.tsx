import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { type AccessibilityActionEvent, Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import type { CourseLecture } from '@/lib/editor/course-cache';
import { openLectureUpload } from '@/lib/editor/navigation';
import { describeFailureReason } from '@/lib/uploads/failure-messages';
import { FreeToggle } from './FreeToggle';
import { LectureStatus } from './LectureStatus';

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

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'activate') onOpenMenu();
    else onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1);
  }

  return (
    <View
      className={`rounded-card border ${isDragging ? 'border-accent bg-surfaceRaised' : 'border-border bg-surface'}`}
    >
      <View className="flex-row items-center">
        <Pressable
          role="button"
          aria-label={t`Reorder ${title}, position ${position}`}
          accessibilityActions={[
            { name: 'activate' },
            { name: 'moveUp', label: t`Move up` },
            { name: 'moveDown', label: t`Move down` },
          ]}
          onAccessibilityAction={handleAccessibilityAction}
          onPressIn={onDragStart}
          className="w-11 items-center justify-center self-stretch"
        >
          <AppText variant="small" weight="bold" color="accent">
            {position}
          </AppText>
          <Icon name="reorder-two-outline" color="textMuted" />
        </Pressable>
        <View className="flex-1 py-3 pe-2">
          <AppText weight="semibold" numberOfLines={2}>
            {title}
          </AppText>
          <LectureStatus lecture={lecture} />
        </View>
        <FreeToggle courseId={courseId} lecture={lecture} />
        <IconButton
          icon="ellipsis-vertical"
          label={t`Options for ${title}`}
          variant="plain"
          color="textMuted"
          onPress={onOpenMenu}
        />
      </View>
      {lecture.status === 'failed' && (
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
