import { z } from 'zod';
import type { CodeSender } from './code-sender.ts';

export const whatsAppConfigSchema = z.object({
  WHATSAPP_ACCESS_TOKEN: z.string().regex(/^\S+$/, 'must be a token without spaces'),
  WHATSAPP_PHONE_NUMBER_ID: z.string().regex(/^\d+$/, 'must be the numeric id of the sender'),
  WHATSAPP_TEMPLATE_NAME: z.string().min(1),
  WHATSAPP_TEMPLATE_LANGUAGE: z.string().min(1).default('ar'),
  WHATSAPP_BASE_URL: z.url({ protocol: /^https?$/ }).default('https://graph.facebook.com'),
  WHATSAPP_API_VERSION: z
    .string()
    .regex(/^v\d+\.\d+$/, 'must look like v26.0')
    .default('v26.0'),
  WHATSAPP_TIMEOUT_MS: z.coerce.number().int().positive().default(10_000),
});
export type WhatsAppConfig = z.output<typeof whatsAppConfigSchema>;

const acceptedReplySchema = z.object({ messages: z.array(z.object({ id: z.string() })).min(1) });
const errorReplySchema = z.object({ error: z.object({ code: z.number() }) });

/** Sends codes with an authentication template of the WhatsApp Cloud API. */
export class WhatsAppCodeSender implements CodeSender {
  constructor(private readonly config: WhatsAppConfig) {}

  async send(phone: string, code: string): Promise<void> {
    const { config } = this;
    const baseUrl = config.WHATSAPP_BASE_URL.replace(/\/+$/, '');
    const url = `${baseUrl}/${config.WHATSAPP_API_VERSION}/${config.WHATSAPP_PHONE_NUMBER_ID}/messages`;
    const response = await fetch(url, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${config.WHATSAPP_ACCESS_TOKEN}`,
        'Content-Type': 'application/json',
      },
      body: JSON.stringify(this.buildMessage(phone, code)),
      signal: AbortSignal.timeout(config.WHATSAPP_TIMEOUT_MS),
    });

    const reply: unknown = await response.json().catch(() => undefined);
    if (response.ok && acceptedReplySchema.safeParse(reply).success) return;
    // The reply's own message is left out: this error is logged, and it can quote the request.
    const errorCode = errorReplySchema.safeParse(reply).data?.error.code ?? 'none';
    throw new Error(`WhatsApp refused the message: status=${response.status} code=${errorCode}`);
  }

  private buildMessage(phone: string, code: string): object {
    const parameters = [{ type: 'text', text: code }];
    return {
      messaging_product: 'whatsapp',
      recipient_type: 'individual',
      to: phone,
      type: 'template',
      template: {
        name: this.config.WHATSAPP_TEMPLATE_NAME,
        language: { code: this.config.WHATSAPP_TEMPLATE_LANGUAGE },
        // The template needs the code twice: for its text and for its "Copy code" button.
        components: [
          { type: 'body', parameters },
          { type: 'button', sub_type: 'url', index: '0', parameters },
        ],
      },
    };
  }
}
