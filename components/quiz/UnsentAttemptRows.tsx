import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import type { StoredAttempt } from '@/lib/quiz/stored-attempts';

/** Submissions that the server has not stored yet, and so have no score. */
export function UnsentAttemptRows({ attempts }: { attempts: StoredAttempt[] }): ReactNode {
  const { t } = useLingui();
  if (attempts.length === 0) return null;
  return (
    <RowGroup>
      {attempts.map(({ attemptId, quizTitle, status }) => (
        <ListRow
          key={attemptId}
          title={quizTitle}
          subtitle={status === 'refused' ? t`Not accepted. Tap to see why` : t`Waiting to send`}
          trailing={
            status === 'refused' ? (
              <IconCircle icon="alert-circle-outline" tone="danger" size={36} />
            ) : (
              <IconCircle icon="cloud-upload-outline" tone="warning" size={36} />
            )
          }
          hasChevron
          onPress={() => router.navigate(`/attempts/${attemptId}`)}
        />
      ))}
    </RowGroup>
  );
}
