import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { IconCircle } from '@/components/ui/IconCircle';
import { useExportCodes } from '@/hooks/codes/useCodes';
import { useShareCode } from '@/hooks/codes/useShareCode';
import type { SubscriptionCode } from '@/lib/codes/descriptions';
import { CodeText } from './CodeText';

interface GeneratedBatchProps {
  course: { id: string; title: string };
  codes: SubscriptionCode[];
  onDone(): void;
}

/** Confirms a new batch. A single code is offered as a message, and several as a file. */
export function GeneratedBatch({ course, codes, onDone }: GeneratedBatchProps): ReactNode {
  const { t } = useLingui();
  const shareCode = useShareCode(course.title);
  const exportCodes = useExportCodes(course.id);
  const [firstCode] = codes;
  const count = codes.length;

  return (
    <>
      <View className="items-center gap-2 py-1">
        <IconCircle icon="checkmark" tone="success" size={64} />
        <AppText role="heading" variant="heading" isCentered>
          {t`${plural(count, { one: 'Your code is ready', other: `${count} codes are ready` })}`}
        </AppText>
      </View>
      {firstCode && count === 1 ? (
        <>
          <CodeText code={firstCode.code} isLarge />
          <Button
            label={t`Share`}
            icon="share-social-outline"
            onPress={() => shareCode(firstCode)}
          />
        </>
      ) : (
        <>
          <AppText color="textMuted" isCentered>
            {t`Export them as a file for Excel, or share them one by one from the list.`}
          </AppText>
          <ErrorNotice error={exportCodes.error} />
          <Button
            label={t`Export as CSV`}
            icon="share-outline"
            isLoading={exportCodes.isPending}
            onPress={() => exportCodes.mutate({ batchId: firstCode?.batchId })}
          />
        </>
      )}
      <Button label={t`Done`} variant="secondary" onPress={onDone} />
    </>
  );
}
