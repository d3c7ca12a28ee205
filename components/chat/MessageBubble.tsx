import { useLingui } from '@lingui/react/macro';
import type { ImageSource } from 'expo-image';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { DirectionView } from '@/components/ui/DirectionView';
import { useDirection } from '@/hooks/app/useDirection';
import { STATUS_LABELS } from '@/lib/chat/labels';
import type { MessageRow } from '@/lib/chat/message-rows';
import { joinDetails } from '@/lib/format/bidi';
import { formatTime } from '@/lib/format/dates';
import { getTextDirection, isolateFormulas } from '@/lib/format/user-text';
import { DeliveryMark } from './DeliveryMark';
import { MessageImage } from './MessageImage';
import { RefusalActions } from './RefusalActions';

interface MessageBubbleProps {
  row: MessageRow;
  otherUserName: string;
  onOpenImage(source: ImageSource): void;
  onSelectText(text: string): void;
}

export function MessageBubble({
  row: { text, attachment, status, createdAt, unsentMessage },
  otherUserName,
  onOpenImage,
  onSelectText,
}: MessageBubbleProps): ReactNode {
  const { t, i18n } = useLingui();
  const layoutDirection = useDirection();
  const isOwn = status !== undefined;
  const time = formatTime(i18n, createdAt);
  const label = joinDetails(i18n, [
    isOwn ? t`You` : otherUserName,
    attachment && t`Image`,
    text,
    time,
    status && t(STATUS_LABELS[status]),
  ]);

  return (
    <View className={`px-4 py-1 ${isOwn ? 'items-end' : 'items-start'}`}>
      <Pressable
        role="button"
        aria-label={label}
        onPress={() => (attachment ? onOpenImage(attachment.source) : onSelectText(text))}
        onLongPress={text ? () => onSelectText(text) : undefined}
        className={`max-w-[82%] rounded-card border p-1 active:opacity-80 ${isOwn ? 'border-primary bg-primary' : 'border-border bg-surfaceRaised'} ${attachment ? 'w-[268px]' : ''}`}
      >
        {attachment && <MessageImage {...attachment} />}
        <View className="px-2.5 py-1">
          {text ? (
            <DirectionView direction={getTextDirection(text) ?? layoutDirection}>
              <AppText color={isOwn ? 'onPrimary' : 'text'}>{isolateFormulas(text)}</AppText>
            </DirectionView>
          ) : null}
          <View className="flex-row items-center justify-end gap-1">
            <AppText variant="small" color={isOwn ? 'onPrimary' : 'textMuted'}>
              {time}
            </AppText>
            {status && <DeliveryMark status={status} color="onPrimary" />}
          </View>
        </View>
      </Pressable>
      {unsentMessage?.errorCode && (
        <RefusalActions message={unsentMessage} errorCode={unsentMessage.errorCode} />
      )}
    </View>
  );
}
