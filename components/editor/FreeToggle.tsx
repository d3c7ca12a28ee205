import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useErrorToast } from '@/hooks/app/useErrorToast';
import { useUpdateLecture } from '@/hooks/editor/useLectureEditing';
import type { CourseLecture } from '@/lib/editor/course-cache';
import { playSelectionHaptic } from '@/lib/haptics';

export function FreeToggle({
  courseId,
  lecture,
}: {
  courseId: string;
  lecture: CourseLecture;
}): ReactNode {
  const { t } = useLingui();
  const showError = useErrorToast();
  const updateLecture = useUpdateLecture(courseId, lecture.id);
  const isFree = updateLecture.isPending ? updateLecture.variables.isFree : lecture.isFree;
  const color = isFree ? 'success' : 'textMuted';
  const { title } = lecture;

  return (
    <Pressable
      role="switch"
      aria-label={t`Free lecture: ${title}`}
      aria-checked={isFree}
      onPress={() => {
        playSelectionHaptic();
        updateLecture.mutate({ isFree: !isFree }, { onError: showError });
      }}
      className={`min-h-11 min-w-14 items-center justify-center rounded-xl px-1 pt-1 active:opacity-60 ${isFree ? 'bg-successSurface' : 'bg-track'}`}
    >
      <Icon name={isFree ? 'lock-open-outline' : 'lock-closed-outline'} size={16} color={color} />
      <AppText variant="small" weight="semibold" color={color}>
        {isFree ? t`Free` : t({ message: 'Locked', context: 'lecture' })}
      </AppText>
    </Pressable>
  );
}
