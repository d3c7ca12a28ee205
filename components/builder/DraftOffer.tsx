import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import type { QuizDraft } from '@/lib/builder/drafts';
import { DiscardSheet } from './DiscardSheet';
import { DraftCard } from './DraftCard';

interface DraftOfferProps {
  draft: QuizDraft;
  /** True if the quiz was saved after this draft began. */
  isStale: boolean;
  onRestore(): void;
  onDiscard(): void;
}

export function DraftOffer({ draft, isStale, onRestore, onDiscard }: DraftOfferProps): ReactNode {
  const { t } = useLingui();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Screen
      header={<ScreenHeader title={draft.quizId ? t`Edit quiz` : t`New quiz`} />}
      footer={
        <>
          <Button label={t`Continue editing`} onPress={onRestore} />
          <Button
            variant="secondary"
            label={t`Discard changes`}
            onPress={() => setIsConfirming(true)}
          />
        </>
      }
    >
      <ScreenScrollView>
        <EmptyState
          icon="document-text-outline"
          title={t`You have unsaved work`}
          tone={isStale ? 'warning' : 'accent'}
          message={
            isStale
              ? t`A newer version of this quiz was saved since. Discard your changes to open it.`
              : t`We kept what you wrote on this phone.`
          }
        />
        <DraftCard draft={draft} onPress={onRestore} />
      </ScreenScrollView>
      <DiscardSheet
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={onDiscard}
      />
    </Screen>
  );
}
