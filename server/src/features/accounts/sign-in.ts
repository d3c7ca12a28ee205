import { randomUUID } from 'node:crypto';
import type { Config } from '../../config.ts';
import type { Context } from '../../context.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { ApiError } from '../../http/errors.ts';
import { consumeRateLimit, type RateLimit, refundRateLimit } from '../../http/rate-limit.ts';
import { signText } from '../../lib/signature.ts';
import { getSessionRoom } from '../../realtime/rooms.ts';
import { upsertUser } from './queries.ts';
import type { SignIn, VerifyBody } from './schemas.ts';
import { createSession, deleteSession } from './sessions.ts';
import {
  consumeSignInCode,
  countSignInTry,
  generateSignInCode,
  hashCode,
  hashPhone,
  type SignInTry,
  upsertSignInCode,
} from './sign-in-codes.ts';

const MAX_TRY_COUNT = 5;
const RESEND_DELAY_SEC = 60;
const HOUR_SEC = 3600;

const RESEND_LIMIT: RateLimit = {
  name: 'resend',
  points: 1,
  durationSec: RESEND_DELAY_SEC,
  errorCode: 'resend_too_soon',
};
const PHONE_LIMIT: RateLimit = { name: 'sends_per_phone', points: 5, durationSec: HOUR_SEC };

function getAddressLimit(config: Config): RateLimit {
  const points = config.SENDS_PER_ADDRESS_PER_HOUR;
  return { name: 'sends_per_address', points, durationSec: HOUR_SEC };
}

async function deliverCode(context: Context, phone: string, code: string): Promise<void> {
  try {
    await context.codeSender.send(phone, code);
  } catch (error) {
    context.logger.warn({ reason: (error as Error).message }, 'CodeSender failed');
    throw new ApiError(502, 'code_send_failed', 'The provider did not accept the message');
  }
}

/** Sends a new code. A send that is refused or fails counts against no limit. */
export async function sendSignInCode(
  context: Context,
  phone: string,
  clientAddress: string,
): Promise<{ resendAfterSec: number }> {
  const { config, pool } = context;
  const addressHash = signText(config, 'sign_in_address', clientAddress);
  const charges = [
    { limit: RESEND_LIMIT, key: phone },
    { limit: PHONE_LIMIT, key: phone },
    { limit: getAddressLimit(config), key: addressHash },
  ];
  const consumedCharges: typeof charges = [];
  const code = generateSignInCode();
  try {
    for (const charge of charges) {
      await consumeRateLimit(context, charge.limit, charge.key);
      consumedCharges.push(charge);
    }
    await deliverCode(context, phone, code);
  } catch (error) {
    for (const { limit, key } of consumedCharges) await refundRateLimit(context, limit, key);
    throw error;
  }

  // Stored after delivery, so a failed send neither replaces a valid code nor resets its tries.
  await upsertSignInCode(pool, {
    phoneHash: hashPhone(config, phone),
    codeHash: hashCode(config, phone, code),
    addressHash,
  });
  return { resendAfterSec: RESEND_DELAY_SEC };
}

function createExpiredError(): ApiError {
  return new ApiError(400, 'sign_in_code_expired', 'phone has no unused, unexpired code');
}

function assertTryAccepted({ tryCount, ageSec, codeHash }: SignInTry, typedCodeHash: string): void {
  if (tryCount > MAX_TRY_COUNT) {
    throw new ApiError(429, 'sign_in_code_locked', `code allows ${MAX_TRY_COUNT} tries`, {
      retryAfterSec: Math.max(0, Math.ceil(RESEND_DELAY_SEC - ageSec)),
    });
  }
  if (typedCodeHash !== codeHash) {
    throw new ApiError(400, 'sign_in_code_incorrect', 'code does not match', {
      remainingTryCount: MAX_TRY_COUNT - tryCount,
    });
  }
}

function closeSessionSockets(context: Context, sessionId: string): void {
  context.io.in(getSessionRoom(sessionId)).disconnectSockets(true);
}

/** Exchanges a code for a session, and creates the account on its first sign-in. */
export async function verifySignInCode(context: Context, body: VerifyBody): Promise<SignIn> {
  const { config, pool } = context;
  const { phone, code, installId = randomUUID(), platform = 'unknown' } = body;
  const phoneHash = hashPhone(config, phone);

  // Counted outside the transaction, so a refusal does not roll the count back.
  const signInTry = await countSignInTry(pool, phoneHash);
  if (!signInTry) throw createExpiredError();
  assertTryAccepted(signInTry, hashCode(config, phone, code));

  const { user, token, endedSessionId } = await runInTransaction(pool, async (client) => {
    // The user is locked before the code, in the same order as in account deletion.
    const user = await upsertUser(client, body);
    const isConsumed = await consumeSignInCode(client, phoneHash, signInTry.codeHash);
    if (!isConsumed) throw createExpiredError();
    return { user, ...(await createSession(client, { userId: user.id, installId, platform })) };
  });

  if (endedSessionId) closeSessionSockets(context, endedSessionId);
  await refundRateLimit(context, getAddressLimit(config), signInTry.addressHash);
  return { token, user };
}

export async function signOut(context: Context, sessionId: string): Promise<void> {
  await deleteSession(context.pool, sessionId);
  closeSessionSockets(context, sessionId);
}
