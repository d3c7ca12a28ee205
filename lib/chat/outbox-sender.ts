import type { Socket } from 'socket.io-client';
import { getErrorCode, isRefusal } from '../api/errors';
import { invalidateQueryGroups } from '../api/query-client';
import { sendSocketRequest } from '../api/socket';
import { calculateRetryDelayMs } from '../backoff';
import { uploadImage } from '../images';
import { createSerialQueue } from '../serial-queue';
import { getStorageUserId } from '../session/store';
import { cacheMessage } from './history-cache';
import { outbox, type UnsentMessage } from './outbox';

async function sendMessage(socket: Socket, userId: string, message: UnsentMessage): Promise<void> {
  const { id, threadId, text, image } = message;
  let { imageKey } = message;
  if (image && !imageKey) {
    imageKey = (await uploadImage(image, 'chat')).key;
    await outbox.put(userId, id, { ...message, imageKey });
  }
  const payload = { id, threadId, text, imageKey };
  // Caching comes first, so the message never leaves the screen in between.
  await cacheMessage(await sendSocketRequest(socket, 'message:send', payload));
  await outbox.remove(userId, id);
}

async function recordRefusal(
  userId: string,
  message: UnsentMessage,
  error: unknown,
): Promise<void> {
  const errorCode = getErrorCode(error);
  // A thread that is gone has no screen from which the user could delete the message.
  if (errorCode === 'not_found') await outbox.remove(userId, message.id);
  else await outbox.put(userId, message.id, { ...message, errorCode });
  void invalidateQueryGroups('threads');
}

/** Sends the waiting messages in order. Rejects at the first failure that a retry can resolve. */
async function sendWaitingMessages(socket: Socket, userId: string): Promise<void> {
  for (const message of await outbox.list(userId)) {
    if (!socket.connected || getStorageUserId() !== userId) return;
    if (message.errorCode) continue;
    try {
      await sendMessage(socket, userId, message);
    } catch (error) {
      // Retrying a message that makes the server fail would block every message behind it.
      if (!isRefusal(error) && getErrorCode(error) !== 'internal_error') throw error;
      await recordRefusal(userId, message, error);
    }
  }
}

/** Sends the outbox after each write and connection, with backoff. Returns the stop function. */
export function startOutboxSender(socket: Socket, userId: string): () => void {
  const runSerially = createSerialQueue();
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  async function runSender(): Promise<void> {
    clearTimeout(retryTimer);
    try {
      await sendWaitingMessages(socket, userId);
      failureCount = 0;
    } catch {
      failureCount += 1;
      const delayMs = calculateRetryDelayMs(failureCount, Math.random());
      if (!isStopped) retryTimer = setTimeout(scheduleRun, delayMs);
    }
  }

  // Runs never overlap, which keeps the messages in order.
  function scheduleRun(): void {
    void runSerially(runSender);
  }

  const unsubscribe = outbox.subscribe(scheduleRun);
  socket.on('connect', scheduleRun);
  scheduleRun();
  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribe();
    socket.off('connect', scheduleRun);
  };
}
