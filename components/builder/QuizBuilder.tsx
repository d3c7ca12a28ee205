import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { useStorageUserId } from '@/hooks/app/useUser';
import { useStoredDraft } from '@/hooks/builder/useStoredDraft';
import { getDraftKey, quizDrafts } from '@/lib/builder/drafts';
import { isFormStale, type Quiz } from '@/lib/builder/quiz-form';
import { BuilderPlaceholder } from './BuilderPlaceholder';
import { DraftOffer } from './DraftOffer';
import { QuizEditor } from './QuizEditor';

/** Offers the unsaved work, if there is any, and then opens the editor. */
export function QuizBuilder({ courseId, quiz }: { courseId: string; quiz?: Quiz }): ReactNode {
  const { t } = useLingui();
  const userId = useStorageUserId();
  const draftKey = getDraftKey({ courseId, quizId: quiz?.id });
  const draftQuery = useStoredDraft(draftKey);
  const [choice, setChoice] = useState<'restore' | 'discard'>();
  const draft = draftQuery.data;

  async function discardDraft(): Promise<void> {
    await quizDrafts.remove(userId, draftKey);
    setChoice('discard');
  }

  if (draft === undefined) {
    return <BuilderPlaceholder title={quiz ? t`Edit quiz` : t`New quiz`} query={draftQuery} />;
  }
  if (draft && !choice) {
    return (
      <DraftOffer
        draft={draft}
        isStale={quiz !== undefined && isFormStale(draft.form, quiz)}
        onRestore={() => setChoice('restore')}
        onDiscard={discardDraft}
      />
    );
  }
  return (
    <QuizEditor
      courseId={courseId}
      quiz={quiz}
      restoredForm={choice === 'restore' ? draft?.form : undefined}
    />
  );
}
