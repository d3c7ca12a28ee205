import { createHmac } from 'node:crypto';
import type { Config } from '../config.ts';

/** A keyed hash of `text`. `purpose` keeps a value made for one use from being valid in another. */
export function signText(config: Config, purpose: string, text: string): string {
  return createHmac('sha256', config.SIGNING_SECRET)
    .update(`${purpose}\n${text}`)
    .digest('base64url');
}
