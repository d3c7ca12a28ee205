import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';

interface MistakesCardProps {
  questionCount: number;
  courseId?: string;
}

/** Leads to "Review your mistakes". It renders nothing when there are none. */
export function MistakesCard({ questionCount, courseId }: MistakesCardProps): ReactNode {
  const { t } = useLingui();
  if (questionCount === 0) return null;
  return (
    <RowGroup>
      <ListRow
        title={t`Review your mistakes`}
        subtitle={t`${plural(questionCount, {
          one: '1 question you missed last time',
          other: `${questionCount} questions you missed last time`,
        })}`}
        leading={<IconCircle icon="barbell" />}
        hasChevron
        onPress={() =>
          router.navigate({ pathname: '/mistakes', params: courseId ? { courseId } : {} })
        }
      />
    </RowGroup>
  );
}
