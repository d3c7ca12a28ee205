import type { Logger } from 'pino';
import type { PushSender } from '../src/features/notifications/push-sender.ts';
import type { NotificationType } from '../src/features/notifications/schemas.ts';

/** Logs each push instead of delivering it. */
export class FakePushSender implements PushSender {
  constructor(private readonly logger: Logger) {}

  async send(userId: string, type: NotificationType, targetId: string): Promise<void> {
    this.logger.info(`Push to userId=${userId}: type=${type} targetId=${targetId}`);
  }
}
