import { useLingui } from '@lingui/react/macro';
import type { ReactElement, ReactNode, RefObject } from 'react';
import { View } from 'react-native';
import type { FlatList } from 'react-native-gesture-handler';
import { disableMaintenanceNotice, GiftedChat } from 'react-native-gifted-chat';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Tag } from '@/components/ui/Tag';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import { useColors } from '@/hooks/app/useTheme';
import type { MessageHistory } from '@/hooks/chat/useMessageHistory';
import type { MessageRow } from '@/lib/chat/message-rows';
import { formatDay } from '@/lib/format/dates';

disableMaintenanceNotice();

// The library's default offset assumes that no header lies above the list.
const KEYBOARD_AVOIDING_PROPS = {
  behavior: 'padding',
  automaticOffset: true,
  keyboardVerticalOffset: 0,
} as const;

const LIST_PROPS = {
  showsVerticalScrollIndicator: false,
  keyboardDismissMode: 'on-drag',
  onEndReachedThreshold: 0.5,
  // A new message scrolls the list only when the user is already near its end.
  maintainVisibleContentPosition: { minIndexForVisible: 0, autoscrollToTopThreshold: 120 },
} as const;

interface MessageListProps {
  ref: RefObject<FlatList<MessageRow> | null>;
  rows: MessageRow[];
  history: MessageHistory;
  renderRow(row: MessageRow): ReactElement;
  placeholder: ReactNode;
  composer: ReactNode;
}

/** gifted-chat with every visible part replaced, since its own have physical margins and English. */
export function MessageList({
  ref,
  rows,
  history,
  renderRow,
  placeholder,
  composer,
}: MessageListProps): ReactNode {
  const { t, i18n } = useLingui();
  const colors = useColors();
  const isOnline = useIsOnline();

  return (
    <GiftedChat<MessageRow>
      messages={rows}
      messagesContainerRef={ref as RefObject<FlatList<MessageRow>>}
      listProps={LIST_PROPS}
      disableKeyboardProvider
      keyboardAvoidingViewProps={KEYBOARD_AVOIDING_PROPS}
      renderMessage={({ currentMessage }) => renderRow(currentMessage)}
      renderInputToolbar={() => composer}
      renderTypingIndicator={() => null}
      // renderChatEmpty would be drawn upside down inside the inverted list.
      renderChatFooter={() => (rows.length === 0 ? placeholder : null)}
      isDayAnimationEnabled={false}
      renderDay={({ createdAt }) => (
        <View className="items-center pb-1 pt-3">
          <Tag tone="neutral" label={formatDay(i18n, createdAt)} />
        </View>
      )}
      loadEarlierMessagesProps={{
        isAvailable: history.hasEarlier,
        isLoading: history.isLoadingEarlier,
        isInfiniteScrollEnabled: isOnline,
        onPress: history.loadEarlier,
      }}
      renderLoadEarlier={({ isLoading, onPress }) => (
        <Button
          variant="link"
          label={t`Load earlier messages`}
          isLoading={isLoading}
          onPress={onPress}
        />
      )}
      isScrollToBottomEnabled
      scrollToBottomStyle={{ right: 'auto', end: 16, bottom: 12 }}
      scrollToBottomContentStyle={{
        width: 44,
        height: 44,
        borderRadius: 22,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surfaceRaised,
      }}
      scrollToBottomComponent={() => (
        <View aria-label={t`Go to the latest message`}>
          <Icon name="chevron-down" color="accent" />
        </View>
      )}
    />
  );
}
