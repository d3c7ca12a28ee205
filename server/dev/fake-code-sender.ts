import type { Logger } from 'pino';
import type { CodeSender } from '../src/features/accounts/code-sender.ts';

/** Logs each sign-in code instead of sending it, and remembers the last one for each phone. */
export class FakeCodeSender implements CodeSender {
  private readonly codesByPhone = new Map<string, string>();

  constructor(private readonly logger: Logger) {}

  async send(phone: string, code: string): Promise<void> {
    this.codesByPhone.set(phone, code);
    this.logger.info(`Sign-in code for ${phone}: ${code}`);
  }

  getLastCode(phone: string): string | undefined {
    return this.codesByPhone.get(phone);
  }
}
