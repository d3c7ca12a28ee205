import { timingSafeEqual } from 'node:crypto';
import type { Config } from '../../config.ts';
import { ApiError } from '../../http/errors.ts';
import { signText } from '../../lib/signature.ts';

type TokenPurpose = 'stream' | 'note';

/** What a token names. It grants nothing itself: each request checks the session's access. */
export interface MediaClaims {
  lectureId: string;
  /** Undefined for a guest. */
  sessionId: string | undefined;
}

const GUEST = 'guest';

function appendSignature(config: Config, purpose: TokenPurpose, payload: string): string {
  return `${payload}.${signText(config, purpose, payload)}`;
}

export function createMediaToken(
  config: Config,
  purpose: TokenPurpose,
  { lectureId, sessionId = GUEST }: MediaClaims,
  lifetimeSec: number,
): string {
  const expiresAtSec = Math.ceil(Date.now() / 1000 + lifetimeSec);
  return appendSignature(config, purpose, `${lectureId}.${sessionId}.${expiresAtSec}`);
}

/** Returns the claims of `token`, or throws a 403. */
export function verifyMediaToken(
  config: Config,
  purpose: TokenPurpose,
  token: string,
): MediaClaims {
  const [lectureId = '', sessionId, expiresAtSec] = token.split('.');
  const payload = `${lectureId}.${sessionId}.${expiresAtSec}`;
  const expected = Buffer.from(appendSignature(config, purpose, payload));
  const actual = Buffer.from(token);
  if (actual.length !== expected.length || !timingSafeEqual(actual, expected)) {
    throw new ApiError(403, 'forbidden', `token is not a valid ${purpose} token`);
  }
  if (Number(expiresAtSec) * 1000 < Date.now()) {
    throw new ApiError(403, 'forbidden', `token has expired; request a new ${purpose} URL`);
  }
  return { lectureId, sessionId: sessionId === GUEST ? undefined : sessionId };
}
