export type NotificationType = 'new_lecture' | 'chat_reply';

/** Delivers a remote push to the devices of `userId`. A rejected call is retried. */
export interface PushSender {
  send(userId: string, type: NotificationType, targetId: string): Promise<void>;
}
