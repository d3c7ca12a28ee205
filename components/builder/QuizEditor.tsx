import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { LeaveGuard } from '@/components/ui/LeaveGuard';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useQuizBuilder } from '@/hooks/builder/useQuizBuilder';
import type { QuizFormSource } from '@/hooks/builder/useQuizForm';
import { calculateCapacity } from '@/lib/builder/quiz-form';
import { AddQuestionButtons } from './AddQuestionButtons';
import { ConflictSheet } from './ConflictSheet';
import { PasteSheet } from './PasteSheet';
import { QuestionList } from './QuestionList';
import { QuizMenu } from './QuizMenu';
import { QuizSettings } from './QuizSettings';
import { QuizStatusTag } from './QuizStatusTag';
import { RegradeSheet } from './RegradeSheet';
import { SaveButtons } from './SaveButtons';

export function QuizEditor(source: QuizFormSource): ReactNode {
  const { t } = useLingui();
  const builder = useQuizBuilder(source);
  const [isPasting, setIsPasting] = useState(false);
  const { quiz } = source;
  const isPublished = quiz?.published ?? false;

  return (
    <Screen
      header={
        <ScreenHeader title={builder.form.title.trim() || t`New quiz`}>
          <QuizStatusTag isPublished={isPublished} />
          <QuizMenu builder={builder} quiz={quiz} />
        </ScreenHeader>
      }
      footer={<SaveButtons builder={builder} isPublished={isPublished} />}
      offlineMessage={t`No connection. Keep writing: your work is kept on this phone.`}
    >
      {/* An edit made during a save would be missing from the request, and lost with the draft. */}
      <View className="flex-1" style={{ pointerEvents: builder.pendingRequest ? 'none' : 'auto' }}>
        <QuestionList
          builder={builder}
          quiz={quiz}
          header={<QuizSettings builder={builder} />}
          footer={<AddQuestionButtons builder={builder} onPaste={() => setIsPasting(true)} />}
        />
      </View>
      <PasteSheet
        isVisible={isPasting}
        onClose={() => setIsPasting(false)}
        capacity={calculateCapacity(builder.form.questions)}
        onAdd={builder.actions.append}
      />
      <ConflictSheet prompt={builder.conflictPrompt} />
      <RegradeSheet prompt={builder.regradePrompt} />
      <LeaveGuard
        isActive={builder.isDirty && !builder.isFinished}
        message={t`Students won't see your changes. They stay on this phone, so you can continue later.`}
        isDestructive={false}
      />
    </Screen>
  );
}
