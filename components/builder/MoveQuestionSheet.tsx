import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Stepper } from '@/components/ui/Stepper';
import { useActionAfterClose } from '@/hooks/app/useActionAfterClose';

interface MoveQuestionSheetProps {
  isVisible: boolean;
  onClose(): void;
  index: number;
  questionCount: number;
  onMove(toIndex: number): void;
}

export function MoveQuestionSheet({
  index,
  questionCount,
  onMove,
  ...sheetProps
}: MoveQuestionSheetProps): ReactNode {
  const { t } = useLingui();
  const [chosenPosition, setChosenPosition] = useState<number>();
  // A distant move unmounts the question's row and this sheet with it, so the sheet closes first.
  const { closeAndRun, handleClosed } = useActionAfterClose(sheetProps.onClose);
  const questionNumber = index + 1;
  const position = chosenPosition ?? questionNumber;

  return (
    <BottomSheet
      {...sheetProps}
      onClosed={() => {
        handleClosed();
        setChosenPosition(undefined);
      }}
      title={t`Move question ${questionNumber}`}
    >
      <View className="flex-row flex-wrap gap-x-2">
        <Chip
          icon="arrow-up"
          label={t`To the start`}
          isSelected={position === 1}
          onPress={() => setChosenPosition(1)}
        />
        <Chip
          icon="arrow-down"
          label={t`To the end`}
          isSelected={position === questionCount}
          onPress={() => setChosenPosition(questionCount)}
        />
      </View>
      <Stepper
        label={t`New position`}
        value={position}
        min={1}
        max={questionCount}
        onChange={setChosenPosition}
      />
      <Button
        label={t`Move the question`}
        isDisabled={position === questionNumber}
        onPress={() => closeAndRun(() => onMove(position - 1))}
      />
    </BottomSheet>
  );
}
