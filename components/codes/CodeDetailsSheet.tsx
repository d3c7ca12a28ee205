import { useLingui } from '@lingui/react/macro';
import { setStringAsync } from 'expo-clipboard';
import { type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { useActionAfterClose } from '@/hooks/app/useActionAfterClose';
import type { CodeChange } from '@/hooks/codes/useCodes';
import { useShareCode } from '@/hooks/codes/useShareCode';
import { formatCode } from '@/lib/codes/code-text';
import { describeCode, type SubscriptionCode } from '@/lib/codes/descriptions';
import { showToast } from '@/lib/toast';
import { CodeStateTag } from './CodeStateTag';
import { CodeText } from './CodeText';
import { CodeUsage } from './CodeUsage';

interface CodeDetailsSheetProps {
  code: SubscriptionCode;
  courseTitle: string;
  isVisible: boolean;
  onClose(): void;
  onExportBatch(): void;
  onRequestChange(change: CodeChange): void;
}

export function CodeDetailsSheet({
  code,
  courseTitle,
  isVisible,
  onClose,
  onExportBatch,
  onRequestChange,
}: CodeDetailsSheetProps): ReactNode {
  const { t, i18n } = useLingui();
  const shareCode = useShareCode(courseTitle);
  // iOS cannot present the share sheet or a confirmation while this sheet is shown.
  const { closeAndRun, handleClosed } = useActionAfterClose(onClose);

  async function copyCode(): Promise<void> {
    await setStringAsync(formatCode(code.code));
    showToast(t`Code copied.`);
  }

  return (
    <BottomSheet isVisible={isVisible} onClose={onClose} onClosed={handleClosed}>
      <View className="items-center gap-1 py-1">
        <CodeStateTag state={code.state} />
        <CodeText code={code.code} isLarge />
        <AppText variant="caption" color="textMuted" isCentered>
          {describeCode(i18n, code)}
        </AppText>
      </View>
      {(code.state === 'unused' || code.state === 'active') && (
        <View className="flex-row gap-2">
          <Button
            label={t`Share`}
            icon="share-social-outline"
            className="flex-1"
            onPress={() => closeAndRun(() => shareCode(code))}
          />
          <Button
            label={t`Copy`}
            icon="copy-outline"
            variant="secondary"
            className="flex-1"
            onPress={() => closeAndRun(copyCode)}
          />
        </View>
      )}
      <CodeUsage code={code} />
      <View>
        <ListRow
          title={t`Export this code's batch`}
          leading={<IconCircle icon="document-text-outline" size={36} />}
          onPress={() => closeAndRun(onExportBatch)}
        />
        {code.devices.length > 0 && (
          <ListRow
            title={t`Reset devices`}
            leading={<IconCircle icon="refresh-outline" size={36} />}
            onPress={() => closeAndRun(() => onRequestChange('reset-devices'))}
          />
        )}
        {code.state !== 'revoked' && (
          <ListRow
            title={t`Revoke code`}
            titleColor="danger"
            leading={<IconCircle icon="ban-outline" tone="danger" size={36} />}
            onPress={() => closeAndRun(() => onRequestChange('revoke'))}
          />
        )}
      </View>
    </BottomSheet>
  );
}
