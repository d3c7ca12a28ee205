import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { ConflictPrompt } from '@/hooks/builder/useSaveQuiz';

export function ConflictSheet({ prompt }: { prompt: ConflictPrompt }): ReactNode {
  const { t } = useLingui();
  return (
    <ConfirmSheet
      isVisible={prompt.isVisible}
      onClose={prompt.close}
      icon="git-compare-outline"
      title={t`This quiz has a newer version`}
      message={t`It was saved after you began editing, perhaps on another phone. To keep that version, cancel and discard your changes from the quiz's menu.`}
      confirmLabel={t`Replace it with my version`}
      isDestructive
      onConfirm={prompt.overwrite}
    />
  );
}
