import type { NotificationType } from './schemas.ts';

/**
 * Delivers a remote push to the devices of `userId`. A call that rejects or times out is retried.
 * docs/notifications.md lists what an implementation must do.
 */
export interface PushSender {
  send(userId: string, type: NotificationType, targetId: string): Promise<void>;
}
