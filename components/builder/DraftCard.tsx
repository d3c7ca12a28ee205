import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import type { QuizDraft } from '@/lib/builder/drafts';
import { joinDetails } from '@/lib/format/bidi';
import { formatQuestionCount } from '@/lib/format/counts';
import { formatRelativeTime } from '@/lib/format/dates';

export function DraftCard({ draft, onPress }: { draft: QuizDraft; onPress(): void }): ReactNode {
  const { t, i18n } = useLingui();
  return (
    <Card className="px-4">
      <ListRow
        leading={<IconCircle icon="create-outline" tone="warning" />}
        title={draft.form.title.trim() || t`Untitled quiz`}
        subtitle={joinDetails(i18n, [
          t`Not saved`,
          formatQuestionCount(i18n, draft.form.questions.length),
          formatRelativeTime(i18n, draft.editedAt),
        ])}
        hasChevron
        onPress={onPress}
      />
    </Card>
  );
}
