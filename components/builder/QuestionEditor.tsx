import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { QuestionImage } from '@/components/quiz/QuestionImage';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Stepper } from '@/components/ui/Stepper';
import { TextField } from '@/components/ui/TextField';
import { useQuestionImageUpload } from '@/hooks/builder/useQuestionImageUpload';
import type { QuestionActions } from '@/hooks/builder/useQuestionList';
import type { KeyChange } from '@/lib/builder/key-changes';
import { MAX_MARKS, MAX_OPTION_COUNT, MIN_OPTION_COUNT } from '@/lib/builder/limits';
import { type QuestionForm, removeOption } from '@/lib/builder/quiz-form';
import { validateQuestion } from '@/lib/builder/validation';
import { getStoredImageSource } from '@/lib/images';
import { OptionField } from './OptionField';
import { QuestionToolbar } from './QuestionToolbar';

interface QuestionEditorProps {
  question: QuestionForm;
  index: number;
  questionCount: number;
  showsErrors: boolean;
  keyChange?: KeyChange;
  actions: QuestionActions;
}

export function QuestionEditor({
  showsErrors,
  keyChange,
  ...props
}: QuestionEditorProps): ReactNode {
  const { t, i18n } = useLingui();
  const { question, actions } = props;
  const { options, imageKey } = question;
  const update = (changes: Partial<QuestionForm>): void => actions.update(question.key, changes);
  const upload = useQuestionImageUpload((key) => update({ imageKey: key }));
  const errors = showsErrors ? validateQuestion(i18n, question) : undefined;

  return (
    <View
      className={`gap-2 rounded-card border bg-surface px-4 pb-4 pt-2 ${errors ? 'border-danger' : 'border-accent'}`}
    >
      <QuestionToolbar {...props} isUploadingImage={upload.isPending} onPickImage={upload.mutate} />
      <TextField
        label={t`Question text`}
        isLabelHidden
        placeholder={t`Write the question`}
        value={question.text}
        onChangeText={(text) => update({ text })}
        error={errors?.text}
        multiline
        style={{ minHeight: 72 }}
      />
      {imageKey && (
        <View>
          <QuestionImage key={imageKey} source={getStoredImageSource(imageKey)} />
          <Button
            variant="link"
            icon="close"
            label={t`Remove the image`}
            className="-mb-2 self-start"
            onPress={() => update({ imageKey: null })}
          />
        </View>
      )}
      {upload.isError && (
        <Button
          variant="secondary"
          icon="refresh"
          label={t`The image wasn't uploaded. Try again`}
          onPress={() => upload.mutate(upload.variables)}
        />
      )}

      {options.map((text, index) => (
        <OptionField
          key={index}
          index={index}
          text={text}
          isCorrect={index === question.correctIndex}
          error={errors?.options[index]}
          onChange={(newText) =>
            update({
              options: options.map((option, optionIndex) =>
                optionIndex === index ? newText : option,
              ),
            })
          }
          onMarkCorrect={() => update({ correctIndex: index })}
          onRemove={
            options.length > MIN_OPTION_COUNT
              ? () => update(removeOption(question, index))
              : undefined
          }
        />
      ))}
      {question.correctIndex === null && (
        <Notice
          tone={errors?.isCorrectOptionMissing ? 'danger' : 'neutral'}
          message={t`Tap the circle beside the correct option.`}
        />
      )}
      {keyChange === 'options_edited' && (
        <Notice
          tone="warning"
          message={t`You edited the options, so earlier attempts won't be regraded. To regrade them, save the new correct option first, then edit the options.`}
        />
      )}
      {options.length < MAX_OPTION_COUNT && (
        <Button
          variant="link"
          icon="add"
          label={t`Add an option`}
          className="-my-1 self-start"
          onPress={() => update({ options: [...options, ''] })}
        />
      )}

      <TextField
        label={t`Explanation (optional)`}
        isLabelHidden
        placeholder={t`Explanation (optional)`}
        value={question.explanation}
        onChangeText={(explanation) => update({ explanation })}
        error={errors?.explanation}
        multiline
        leading={<Icon name="bulb-outline" size={20} color="textMuted" />}
      />
      <Stepper
        label={t`Marks`}
        value={question.marks}
        min={1}
        max={MAX_MARKS}
        onChange={(marks) => update({ marks })}
      />
    </View>
  );
}
