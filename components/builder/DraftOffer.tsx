import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import type { QuizDraft } from '@/lib/builder/drafts';
import { DiscardSheet } from './DiscardSheet';
import { DraftRow } from './DraftRow';

interface DraftOfferProps {
  draft: QuizDraft;
  onRestore(): void;
  onDiscard(): void;
}

export function DraftOffer({ draft, onRestore, onDiscard }: DraftOfferProps): ReactNode {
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
          message={t`We kept what you wrote on this phone.`}
        />
        <Card className="px-4">
          <DraftRow draft={draft} onPress={onRestore} />
        </Card>
      </ScreenScrollView>
      <DiscardSheet
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={onDiscard}
      />
    </Screen>
  );
}
