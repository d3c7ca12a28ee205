import { randomUUID } from 'node:crypto';
import { generatePhone } from '../support/factories.ts';

export function sendCode(server, phone) {
  return server.guest.post('/auth/send-code').send({ phone });
}

export function verifyCode(server, body) {
  return server.guest.post('/auth/verify').send(body);
}

/** Sends a code to `phone` and returns it, with a code that differs from it. */
export async function requestCode(server, phone = generatePhone()) {
  await sendCode(server, phone).expect(200);
  const code = server.context.codeSender.getLastCode(phone);
  return { phone, code, wrongCode: code === '000000' ? '111111' : '000000' };
}

/** Ages the stored codes and rate limits by `durationSec`. */
export async function advanceTime(server, durationSec) {
  await server.query('UPDATE rate_limits SET expire = expire - $1', [durationSec * 1000]);
  await server.query('UPDATE sign_in_codes SET sent_at = sent_at - make_interval(secs => $1)', [
    durationSec,
  ]);
}

/** Signs in through the API, after any resend delay, and returns `{ token, user }`. */
export async function signIn(server, phone = generatePhone(), body = {}) {
  await advanceTime(server, 60);
  const { code } = await requestCode(server, phone);
  const request = { phone, code, installId: randomUUID(), ...body };
  return (await verifyCode(server, request).expect(200)).body;
}

export function getMe(server, token) {
  return server.guest.get('/me').auth(token, { type: 'bearer' });
}

/** The tables, in every schema, that have a row containing `text`. */
export async function findTablesContaining(server, text) {
  const tables = await server.query(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`,
  );
  const tableNames = [];
  for (const { name } of tables) {
    const rows = await server.query(
      `SELECT FROM ${name} record WHERE strpos(to_jsonb(record)::text, $1) > 0`,
      [text],
    );
    if (rows.length > 0) tableNames.push(name);
  }
  return tableNames;
}
