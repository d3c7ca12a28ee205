import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { IconCircle } from '@/components/ui/IconCircle';
import { Tag } from '@/components/ui/Tag';
import type { RegradePrompt } from '@/hooks/builder/useSaveQuiz';

export function RegradeSheet({ prompt }: { prompt: RegradePrompt }): ReactNode {
  const { t } = useLingui();
  const { questionNumbers } = prompt;
  return (
    <BottomSheet isVisible={prompt.isVisible} onClose={prompt.close}>
      <View className="items-center gap-2 py-1">
        <IconCircle icon="key-outline" tone="warning" size={64} />
        <AppText
          role="heading"
          variant="heading"
          isCentered
        >{t`You changed the correct answer`}</AppText>
        <View className="flex-row flex-wrap justify-center gap-1.5">
          {questionNumbers.map((questionNumber) => (
            <Tag key={questionNumber} label={t`Question ${questionNumber}`} />
          ))}
        </View>
        <AppText color="textMuted" isCentered>
          {t`If the old answer was a mistake, regrade: earlier scores may go up or down. If the question itself changed, save it as new, and earlier scores stay as they are.`}
        </AppText>
      </View>
      <Button label={t`Save and regrade`} onPress={prompt.regrade} />
      <Button
        variant="secondary"
        label={questionNumbers.length === 1 ? t`Save as a new question` : t`Save as new questions`}
        onPress={prompt.saveAsNewQuestions}
      />
      <Button variant="link" label={t`Cancel`} onPress={prompt.close} />
    </BottomSheet>
  );
}
