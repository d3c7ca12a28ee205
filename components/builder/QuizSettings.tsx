import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { TextField } from '@/components/ui/TextField';
import type { QuizBuilderState } from '@/hooks/builder/useQuizBuilder';
import { sumMarks } from '@/lib/builder/quiz-form';
import { joinDetails } from '@/lib/format/bidi';
import { formatMarkCount, formatQuestionCount } from '@/lib/format/counts';
import { formatDuration } from '@/lib/format/dates';
import { PreviewSheet } from './PreviewSheet';
import { TimeLimitSheet } from './TimeLimitSheet';

/** The top of the builder: the title, the time limit, the preview and the totals. */
export function QuizSettings({ builder }: { builder: QuizBuilderState }): ReactNode {
  const { t, i18n } = useLingui();
  const [openSheet, setOpenSheet] = useState<'timeLimit' | 'preview'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const { title, timeLimitSec, questions } = builder.form;

  return (
    <View className="gap-2">
      <TextField
        label={t`Quiz title`}
        placeholder={t`For example: Capacitors, chapter 1`}
        value={title}
        onChangeText={(newTitle) => builder.updateForm(() => ({ title: newTitle }))}
        error={builder.titleError}
        returnKeyType="done"
      />
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Chip
          icon="time-outline"
          label={timeLimitSec === null ? t`No time limit` : formatDuration(i18n, timeLimitSec)}
          onPress={() => setOpenSheet('timeLimit')}
        />
        <Chip icon="eye-outline" label={t`Preview`} onPress={() => setOpenSheet('preview')} />
        <View className="grow items-end">
          <AppText variant="caption" color="textMuted">
            {joinDetails(i18n, [
              formatQuestionCount(i18n, questions.length),
              formatMarkCount(i18n, sumMarks(questions)),
            ])}
          </AppText>
        </View>
        <TimeLimitSheet
          isVisible={openSheet === 'timeLimit'}
          onClose={closeSheet}
          timeLimitSec={timeLimitSec}
          onChange={(limitSec) => builder.updateForm(() => ({ timeLimitSec: limitSec }))}
        />
        <PreviewSheet
          isVisible={openSheet === 'preview'}
          onClose={closeSheet}
          questions={questions}
        />
      </View>
    </View>
  );
}
