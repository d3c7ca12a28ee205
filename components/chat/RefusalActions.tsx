import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { useStorageUserId } from '@/hooks/app/useUser';
import { describeError } from '@/lib/api/error-messages';
import { ApiError, type ApiErrorCode } from '@/lib/api/errors';
import { outbox, retryMessage, type UnsentMessage } from '@/lib/chat/outbox';

interface RefusalActionsProps {
  message: UnsentMessage;
  errorCode: ApiErrorCode;
}

/** Why the server refused a message, and what the user can do with it. */
export function RefusalActions({ message, errorCode }: RefusalActionsProps): ReactNode {
  const { t, i18n } = useLingui();
  const userId = useStorageUserId();
  const reason = describeError(i18n, new ApiError(400, errorCode, `id=${message.id} was refused`));

  return (
    <View className="w-[82%] gap-1 pt-1.5">
      <Notice message={t`Not sent. ${reason}`} />
      <View className="flex-row flex-wrap justify-end gap-x-2">
        <Chip icon="refresh" label={t`Try again`} onPress={() => retryMessage(userId, message)} />
        <Chip
          icon="trash-outline"
          label={t`Delete`}
          onPress={() => outbox.remove(userId, message.id)}
        />
      </View>
    </View>
  );
}
