import { useLingui } from '@lingui/react/macro';
import { setStringAsync } from 'expo-clipboard';
import type { ImageSource } from 'expo-image';
import { type ReactNode, useRef, useState } from 'react';
import type { FlatList } from 'react-native-gesture-handler';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { ImageSourceSheet } from '@/components/ui/ImageSourceSheet';
import { ImageViewer } from '@/components/ui/ImageViewer';
import type { MessageHistory } from '@/hooks/chat/useMessageHistory';
import { useMessageRows } from '@/hooks/chat/useMessageRows';
import { useReadMark } from '@/hooks/chat/useReadMark';
import { getOtherUserName } from '@/lib/chat/labels';
import type { MessageRow } from '@/lib/chat/message-rows';
import type { Thread } from '@/lib/chat/types';
import type { CompressedImage } from '@/lib/images';
import { showToast } from '@/lib/toast';
import { Composer } from './Composer';
import { HistoryPlaceholder } from './HistoryPlaceholder';
import { LockedComposer } from './LockedComposer';
import { MessageBubble } from './MessageBubble';
import { MessageList } from './MessageList';

interface ConversationProps {
  thread: Thread;
  history: MessageHistory;
}

export function Conversation({ thread, history }: ConversationProps): ReactNode {
  const { t, i18n } = useLingui();
  const list = useRef<FlatList<MessageRow>>(null);
  const [isPickingImage, setIsPickingImage] = useState(false);
  const [attachedImage, setAttachedImage] = useState<CompressedImage>();
  const [viewedImage, setViewedImage] = useState<ImageSource | null>(null);
  const [selectedText, setSelectedText] = useState('');

  const rows = useMessageRows(thread, history.query.data);
  useReadMark(thread, history.query.data);
  const isTeacher = thread.access === 'owner';
  const canSend = isTeacher || thread.access === 'enrolled';

  async function copySelectedText(): Promise<void> {
    await setStringAsync(selectedText);
    showToast(t`Text copied`);
  }

  return (
    <>
      <MessageList
        ref={list}
        rows={rows}
        history={history}
        renderRow={(row) => (
          <MessageBubble
            row={row}
            otherUserName={getOtherUserName(i18n, thread)}
            onOpenImage={setViewedImage}
            onSelectText={setSelectedText}
          />
        )}
        placeholder={<HistoryPlaceholder query={history.query} isTeacher={isTeacher} />}
        composer={
          canSend ? (
            <Composer
              threadId={thread.id}
              image={attachedImage}
              onAddImage={() => setIsPickingImage(true)}
              onChangeImage={setAttachedImage}
              onSend={() => list.current?.scrollToOffset({ offset: 0 })}
            />
          ) : (
            <LockedComposer thread={thread} />
          )
        }
      />
      {/* Inside gifted-chat these would get its own safe area, whose insets are zero. */}
      <ImageSourceSheet
        isVisible={isPickingImage}
        onClose={() => setIsPickingImage(false)}
        onPick={setAttachedImage}
      />
      <ImageViewer source={viewedImage} onClose={() => setViewedImage(null)} />
      <ActionSheet
        isVisible={selectedText !== ''}
        onClose={() => setSelectedText('')}
        actions={[{ icon: 'copy-outline', label: t`Copy text`, onPress: copySelectedText }]}
      />
    </>
  );
}
