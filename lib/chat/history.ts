import type { Schemas } from '../api/types';
import type { Message } from './types';

/** The loaded part of a thread. */
export interface History {
  /** Newest first. */
  messages: Message[];
  /** Nothing is missing between the oldest loaded message and this sequence. */
  syncedSequence: number;
  /** Loads the page before the oldest loaded message. Null at the start of the thread. */
  earlierCursor: string | null;
}

export function createHistory({ items, nextCursor }: Schemas['ChatMessagePage']): History {
  return { messages: items, syncedSequence: items[0]?.sequence ?? 0, earlierCursor: nextCursor };
}

/** Adds `messages`, which can be out of order or already present. */
export function mergeMessages(history: History, messages: Message[]): History {
  const messagesBySequence = new Map(
    [...messages, ...history.messages].map((message) => [message.sequence, message]),
  );
  let { syncedSequence } = history;
  while (messagesBySequence.has(syncedSequence + 1)) syncedSequence += 1;
  return {
    ...history,
    messages: [...messagesBySequence.values()].sort((a, b) => b.sequence - a.sequence),
    syncedSequence,
  };
}

export function hasMissingMessages({ messages, syncedSequence }: History): boolean {
  return (messages[0]?.sequence ?? 0) > syncedSequence;
}

/** The sequence that `userId` has read up to with `history` on screen: never past a gap. */
export function getReadableSequence(history: History, userId: string): number {
  const lastIncomingMessage = history.messages.find(
    ({ senderId, sequence }) => senderId !== userId && sequence <= history.syncedSequence,
  );
  return lastIncomingMessage?.sequence ?? 0;
}
