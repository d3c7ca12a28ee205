import { randomUUID } from 'expo-crypto';
import type { ApiErrorCode } from '../api/errors';
import type { CompressedImage } from '../images';
import { Collection } from '../storage/collection';

export interface MessageContent {
  text: string;
  image?: CompressedImage;
}

/** A message that the server has not stored yet. */
export interface UnsentMessage extends MessageContent {
  id: string;
  threadId: string;
  createdAt: string;
  /** Set once `image` is uploaded, so a retry does not upload it again. */
  imageKey?: string;
  /** Why the server refused the message. It then waits for the user to retry or delete it. */
  errorCode?: ApiErrorCode;
}

/** In sending order. */
export const outbox = new Collection<UnsentMessage>('chat-outbox');

export function enqueueMessage(
  userId: string,
  threadId: string,
  content: MessageContent,
): Promise<void> {
  const id = randomUUID();
  return outbox.put(userId, id, { ...content, id, threadId, createdAt: new Date().toISOString() });
}

export function retryMessage(userId: string, message: UnsentMessage): Promise<void> {
  // The server deletes an upload that no message uses, so the old key may be gone.
  return outbox.put(userId, message.id, { ...message, imageKey: undefined, errorCode: undefined });
}
