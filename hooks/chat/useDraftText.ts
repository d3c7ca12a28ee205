import { useEffect, useState } from 'react';
import { useStorageUserId } from '@/hooks/app/useUser';
import { Collection } from '@/lib/storage/collection';

const drafts = new Collection<string>('chat-drafts');

/** The composer's text, which survives leaving the thread and closing the app. */
export function useDraftText(threadId: string): [text: string, setText: (text: string) => void] {
  const userId = useStorageUserId();
  const [text, setText] = useState<string>();

  useEffect(() => {
    // Text that was typed before the read finished wins.
    void drafts.get(userId, threadId).then((draft) => setText((typedText) => typedText ?? draft));
  }, [userId, threadId]);

  function saveText(nextText: string): void {
    setText(nextText);
    void (nextText ? drafts.put(userId, threadId, nextText) : drafts.remove(userId, threadId));
  }

  return [text ?? '', saveText];
}
