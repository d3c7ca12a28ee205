import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { IconButton } from '@/components/ui/IconButton';
import { useDeleteQuiz } from '@/hooks/builder/useDeleteQuiz';
import type { QuizBuilderState } from '@/hooks/builder/useQuizBuilder';
import type { Quiz } from '@/lib/builder/quiz-form';
import { DiscardSheet } from './DiscardSheet';

/** The header's menu: unpublish, discard the changes, or delete the quiz. */
export function QuizMenu({ builder, quiz }: { builder: QuizBuilderState; quiz?: Quiz }): ReactNode {
  const { t } = useLingui();
  const [openSheet, setOpenSheet] = useState<'menu' | 'discard' | 'delete'>();
  const closeSheet = (): void => setOpenSheet(undefined);

  function finish(): Promise<void> {
    closeSheet();
    return builder.finish();
  }
  const deletion = useDeleteQuiz(finish);

  const actions: SheetAction[] = [];
  if (quiz?.published) {
    actions.push({
      icon: 'eye-off-outline',
      label: t`Save and hide from students`,
      onPress: () => builder.submit(false),
    });
  }
  if (builder.isDirty) {
    actions.push({
      icon: 'arrow-undo-outline',
      label: t`Discard changes`,
      onPress: () => setOpenSheet('discard'),
    });
  }
  if (quiz) {
    actions.push({
      icon: 'trash-outline',
      label: t`Delete the quiz`,
      isDestructive: true,
      onPress: () => setOpenSheet('delete'),
    });
  }

  return (
    <>
      <IconButton
        icon="ellipsis-vertical"
        label={t`Quiz options`}
        isDisabled={actions.length === 0 || builder.pendingRequest !== undefined}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet isVisible={openSheet === 'menu'} onClose={closeSheet} actions={actions} />
      <DiscardSheet isVisible={openSheet === 'discard'} onClose={closeSheet} onConfirm={finish} />
      <ConfirmSheet
        isVisible={openSheet === 'delete'}
        onClose={closeSheet}
        icon="trash-outline"
        title={t`Delete this quiz?`}
        message={t`Students can no longer take it, and its statistics are removed. Their earlier results are kept. You can't undo this.`}
        confirmLabel={t`Delete`}
        isDestructive
        isLoading={deletion.isPending}
        onConfirm={() => deletion.mutate(builder.form.id)}
      >
        <ErrorNotice error={deletion.error} />
      </ConfirmSheet>
    </>
  );
}
