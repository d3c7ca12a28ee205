import { randomInt } from 'node:crypto';
import type { Config } from '../../config.ts';
import { type Database, executeStatement, queryOptionalRow } from '../../database/query.ts';
import { signText } from '../../lib/signature.ts';

const CODE_LIFETIME_SEC = 600;

export function generateSignInCode(): string {
  return String(randomInt(1_000_000)).padStart(6, '0');
}

export function hashPhone(config: Config, phone: string): string {
  return signText(config, 'sign_in_phone', phone);
}

export function hashCode(config: Config, phone: string, code: string): string {
  return signText(config, 'sign_in_code', `${phone} ${code}`);
}

/** Replaces the phone's previous code and its try count. */
export async function upsertSignInCode(
  database: Database,
  row: { phoneHash: string; codeHash: string; addressHash: string },
): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO sign_in_codes (phone_hash, code_hash, address_hash) VALUES ($1, $2, $3)
     ON CONFLICT (phone_hash) DO UPDATE
     SET code_hash = $2, address_hash = $3, try_count = 0, sent_at = now()`,
    [row.phoneHash, row.codeHash, row.addressHash],
  );
}

export interface SignInTry {
  codeHash: string;
  addressHash: string;
  /** Includes this try. */
  tryCount: number;
  ageSec: number;
}

/** Counts a try atomically. Returns undefined if the phone has no unexpired code. */
export function countSignInTry(
  database: Database,
  phoneHash: string,
): Promise<SignInTry | undefined> {
  return queryOptionalRow<SignInTry>(
    database,
    `UPDATE sign_in_codes SET try_count = try_count + 1
     WHERE phone_hash = $1 AND sent_at > now() - make_interval(secs => $2)
     RETURNING code_hash AS "codeHash", address_hash AS "addressHash", try_count AS "tryCount",
       extract(epoch FROM now() - sent_at) AS "ageSec"`,
    [phoneHash, CODE_LIFETIME_SEC],
  );
}

/** Returns false if another request used or replaced the code first. */
export async function consumeSignInCode(
  database: Database,
  phoneHash: string,
  codeHash: string,
): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    'DELETE FROM sign_in_codes WHERE phone_hash = $1 AND code_hash = $2',
    [phoneHash, codeHash],
  );
  return rowCount === 1;
}

export async function deleteSignInCode(database: Database, phoneHash: string): Promise<void> {
  await executeStatement(database, 'DELETE FROM sign_in_codes WHERE phone_hash = $1', [phoneHash]);
}

export async function deleteExpiredSignInCodes(database: Database): Promise<void> {
  await executeStatement(
    database,
    'DELETE FROM sign_in_codes WHERE sent_at <= now() - make_interval(secs => $1)',
    [CODE_LIFETIME_SEC],
  );
}
