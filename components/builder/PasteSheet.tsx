import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { getStringAsync } from 'expo-clipboard';
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { FlatList, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { useActionAfterClose } from '@/hooks/app/useActionAfterClose';
import { parseAiken } from '@/lib/builder/aiken';
import { MAX_QUESTION_COUNT } from '@/lib/builder/limits';
import { createQuestion, type QuestionForm } from '@/lib/builder/quiz-form';
import { PasteResult } from './PasteResult';

interface PasteSheetProps {
  isVisible: boolean;
  onClose(): void;
  /** How many more questions the quiz can take. */
  capacity: number;
  onAdd(questions: QuestionForm[]): void;
}

export function PasteSheet({ capacity, onAdd, ...sheetProps }: PasteSheetProps): ReactNode {
  const { t } = useLingui();
  const [pastedText, setPastedText] = useState('');
  const [isClipboardEmpty, setIsClipboardEmpty] = useState(false);
  const { closeAndRun, handleClosed } = useActionAfterClose(sheetProps.onClose);
  const deferredText = useDeferredValue(pastedText);
  const { questions, errors } = useMemo(() => parseAiken(deferredText), [deferredText]);
  const acceptedQuestions = questions.slice(0, capacity);
  const count = acceptedQuestions.length;

  async function pasteClipboard(): Promise<void> {
    const clipboardText = await getStringAsync().catch(() => '');
    setIsClipboardEmpty(clipboardText === '');
    setPastedText(clipboardText);
  }

  function addQuestions(): void {
    onAdd(
      acceptedQuestions.map(({ text, options, correctIndex, explanation }) =>
        createQuestion({ text, options, correctIndex, explanation }),
      ),
    );
    // The unread blocks stay in the field, so the teacher can correct and add them later.
    setPastedText(errors.map((error) => error.source).join('\n\n'));
  }

  return (
    <BottomSheet {...sheetProps} onClosed={handleClosed} title={t`Paste questions`} hasOwnScrolling>
      <FlatList
        data={[...errors, ...acceptedQuestions]}
        renderItem={({ item }) => (
          <View className="pt-2.5">
            <PasteResult result={item} />
          </View>
        )}
        ListHeaderComponent={
          <View className="gap-2.5">
            <AppText variant="caption" color="textMuted">
              {t`Copy them from Word or WhatsApp: each question, its lettered options, then an answer line.`}
            </AppText>
            <TextField
              label={t`Pasted questions`}
              isLabelHidden
              placeholder={t`What is the unit of capacitance?\nA) Ohm\nB) Farad\nC) Henry\nANSWER: B`}
              value={pastedText}
              onChangeText={setPastedText}
              multiline
              autoCorrect={false}
              style={{ height: 168 }}
              error={
                isClipboardEmpty && !pastedText
                  ? t`There is no text to paste. Copy the questions first.`
                  : undefined
              }
            />
            {pastedText === '' ? (
              <Button
                variant="secondary"
                icon="clipboard-outline"
                label={t`Paste what you copied`}
                onPress={pasteClipboard}
              />
            ) : (
              <Button
                variant="link"
                icon="close"
                label={t`Clear the text`}
                className="-my-2 self-start"
                onPress={() => setPastedText('')}
              />
            )}
            {questions.length > capacity && (
              <Notice
                tone="warning"
                message={t`A quiz holds ${MAX_QUESTION_COUNT} questions at most, so the last ones won't be added.`}
              />
            )}
          </View>
        }
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        removeClippedSubviews={false}
      />
      <View className="flex-row gap-2">
        <Button
          className="shrink grow"
          label={t`${plural(count, { 0: 'Add the questions', one: 'Add 1 question', other: `Add ${count} questions` })}`}
          isDisabled={count === 0 || deferredText !== pastedText}
          onPress={() => closeAndRun(addQuestions)}
        />
        <Button
          variant="secondary"
          label={t`Cancel`}
          className="shrink"
          onPress={sheetProps.onClose}
        />
      </View>
    </BottomSheet>
  );
}
