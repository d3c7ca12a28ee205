import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { phoneSchema } from '../../src/features/accounts/schemas.ts';
import { enqueueJob } from '../../src/jobs/enqueue.ts';
import { createStudent, generatePhone } from '../support/factories.ts';
import { startTestServer } from '../support/test-server.ts';
import { advanceTime, findTablesContaining, requestCode, sendCode, verifyCode } from './support.ts';

const SENDS_PER_ADDRESS = 8;
const server = await startTestServer({
  environment: { SENDS_PER_ADDRESS_PER_HOUR: String(SENDS_PER_ADDRESS), TRUSTED_PROXY_COUNT: '1' },
});

beforeEach(() => advanceTime(server, 3600));
afterEach(() => vi.restoreAllMocks());

function failNextSend() {
  vi.spyOn(server.context.codeSender, 'send').mockRejectedValueOnce(new Error('Provider is down'));
}

async function exhaustAddressLimit() {
  const requests = [];
  while (requests.length < SENDS_PER_ADDRESS) requests.push(await requestCode(server));
  return requests;
}

test('a send delivers six digits and announces the resend delay', async () => {
  const phone = generatePhone();
  await sendCode(server, phone).expect(200, { resendAfterSec: 60 });
  expect(server.context.codeSender.getLastCode(phone)).toMatch(/^\d{6}$/);
});

test('the reply is the same whether or not the number has an account', async () => {
  const student = await createStudent(server);
  const known = await sendCode(server, student.phone);
  const unknown = await sendCode(server, generatePhone());
  expect([known.status, known.text]).toEqual([unknown.status, unknown.text]);
});

test('neither the number nor the code is stored as plain text', async () => {
  const { phone, code } = await requestCode(server);
  expect(await findTablesContaining(server, phone.slice(4))).toEqual([]);
  expect(await findTablesContaining(server, `"${code}"`)).toEqual([]);
});

test.each(['', '0770', '+96417181234', 'call 07701234567', '0770\u00001234567', 7701234567, null])(
  'phone=%j is refused',
  async (phone) => {
    const response = await sendCode(server, phone).expect(400);
    expect(response.body.code).toBe('invalid_input');
  },
);

test('any mix of digit scripts, separators and prefixes gives the same number', () => {
  const digitStyle = fc.tuple(
    fc.constantFrom(0x30, 0x660, 0x6f0, 0xff10),
    fc.constantFrom('', ' ', '-', '\u200F'),
  );
  const styles = fc.array(digitStyle, { minLength: 10, maxLength: 10 });
  fc.assert(
    fc.property(fc.constantFrom('', '0', '+964', '00964', '+964 0'), styles, (prefix, style) => {
      const digits = [...'7701234567'].map(
        (digit, index) => String.fromCharCode(style[index][0] + Number(digit)) + style[index][1],
      );
      expect(phoneSchema.parse(prefix + digits.join(''))).toBe('+9647701234567');
    }),
  );
});

test('a resend within 60 s is refused with the time to wait', async () => {
  const { phone } = await requestCode(server);
  await advanceTime(server, 30);
  const response = await sendCode(server, phone).expect(429);
  expect(response.body.code).toBe('resend_too_soon');
  expect(Number(response.headers['retry-after'])).toBeLessThanOrEqual(30);
});

test('of 10 parallel sends to one number, one is delivered', async () => {
  const phone = generatePhone();
  const send = vi.spyOn(server.context.codeSender, 'send');
  await Promise.all(Array.from({ length: 10 }, () => sendCode(server, phone)));
  expect(send).toHaveBeenCalledOnce();
});

test('a number gets five sends an hour', async () => {
  const phone = generatePhone();
  const statuses = [];
  for (const waitSec of [0, 60, 60, 60, 60, 60, 3300]) {
    await advanceTime(server, waitSec);
    statuses.push((await sendCode(server, phone)).status);
  }
  expect(statuses).toEqual([200, 200, 200, 200, 200, 429, 200]);
});

test('sends are capped for each client address', async () => {
  await exhaustAddressLimit();
  const phone = generatePhone();
  await sendCode(server, phone).expect(429);
  await sendCode(server, phone).set('X-Forwarded-For', '192.0.2.1').expect(200);
});

test('a verification refunds one send to the address that requested the code', async () => {
  const [{ phone, code }] = await exhaustAddressLimit();
  await verifyCode(server, { phone, code }).set('X-Forwarded-For', '192.0.2.1').expect(200);
  await sendCode(server, generatePhone()).expect(200);
  await sendCode(server, generatePhone()).expect(429);
});

test('a failed send is reported and counts against no limit', async () => {
  const phone = generatePhone();
  for (let sendCount = 0; sendCount < SENDS_PER_ADDRESS; sendCount++) {
    failNextSend();
    const response = await sendCode(server, phone).expect(502);
    expect(response.body.code).toBe('code_send_failed');
  }
  await sendCode(server, phone).expect(200);
});

test('a failed resend leaves the earlier code valid', async () => {
  const { phone, code } = await requestCode(server);
  await advanceTime(server, 60);
  failNextSend();
  await sendCode(server, phone).expect(502);
  await verifyCode(server, { phone, code }).expect(200);
});

test('the cleanup job deletes only expired codes and limits', async () => {
  await requestCode(server);
  await advanceTime(server, 3600);
  await requestCode(server);
  await enqueueJob(server.context.pool, 'delete_expired_sign_in_data', {});
  await server.runJobs();
  expect(await server.query('SELECT FROM sign_in_codes')).toHaveLength(1);
  expect(await server.query('SELECT FROM rate_limits')).toHaveLength(3);
});
