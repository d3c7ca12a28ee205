import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { Pressable, View } from 'react-native';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ImageSourceSheet } from '@/components/ui/ImageSourceSheet';
import { NumberCircle } from '@/components/ui/NumberCircle';
import type { QuestionActions } from '@/hooks/builder/useQuestionList';
import { MAX_QUESTION_COUNT } from '@/lib/builder/limits';
import { isQuestionBlank, type QuestionForm } from '@/lib/builder/quiz-form';
import type { CompressedImage } from '@/lib/images';
import { MoveQuestionSheet } from './MoveQuestionSheet';

interface QuestionToolbarProps {
  question: QuestionForm;
  index: number;
  questionCount: number;
  actions: QuestionActions;
  isUploadingImage: boolean;
  onPickImage(image: CompressedImage): void;
}

export function QuestionToolbar({
  question,
  index,
  questionCount,
  actions,
  isUploadingImage,
  onPickImage,
}: QuestionToolbarProps): ReactNode {
  const { t } = useLingui();
  const [openSheet, setOpenSheet] = useState<'image' | 'move' | 'delete'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const removeQuestion = (): void => actions.remove(question.key);
  const questionNumber = index + 1;

  return (
    <View className="-me-2 flex-row items-center">
      <Pressable
        role="button"
        aria-label={t`Collapse question ${questionNumber}`}
        aria-expanded
        onPress={actions.collapse}
        className="h-11 flex-1 flex-row items-center gap-2 active:opacity-60"
      >
        <NumberCircle value={questionNumber} isFilled />
        <Icon name="chevron-up" size={18} color="textMuted" />
      </Pressable>
      <IconButton
        icon="image-outline"
        variant="plain"
        color="textMuted"
        label={t`Add an image`}
        isLoading={isUploadingImage}
        onPress={() => setOpenSheet('image')}
      />
      <IconButton
        icon="swap-vertical"
        variant="plain"
        color="textMuted"
        label={t`Change the question's position`}
        isDisabled={questionCount === 1}
        onPress={() => setOpenSheet('move')}
      />
      <IconButton
        icon="copy-outline"
        variant="plain"
        color="textMuted"
        label={t`Duplicate the question`}
        isDisabled={questionCount >= MAX_QUESTION_COUNT}
        onPress={() => actions.duplicate(question, index)}
      />
      <IconButton
        icon="trash-outline"
        variant="plain"
        color="danger"
        label={t`Delete the question`}
        isDisabled={questionCount === 1}
        onPress={isQuestionBlank(question) ? removeQuestion : () => setOpenSheet('delete')}
      />

      <ImageSourceSheet
        isVisible={openSheet === 'image'}
        onClose={closeSheet}
        onPick={onPickImage}
      />
      <MoveQuestionSheet
        isVisible={openSheet === 'move'}
        onClose={closeSheet}
        index={index}
        questionCount={questionCount}
        onMove={(toIndex) => actions.move(question, index, toIndex)}
      />
      <ConfirmSheet
        isVisible={openSheet === 'delete'}
        onClose={closeSheet}
        icon="trash-outline"
        title={t`Delete question ${questionNumber}?`}
        message={t`It leaves the quiz when you save. Earlier attempts keep it.`}
        confirmLabel={t`Delete`}
        isDestructive
        onConfirm={removeQuestion}
      />
    </View>
  );
}
