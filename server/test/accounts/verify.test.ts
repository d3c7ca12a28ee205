import { expect, test } from 'vitest';
import { generatePhone } from '../support/factories.ts';
import { startTestServer } from '../support/test-server.ts';
import { advanceTime, getMe, requestCode, signIn, verifyCode } from './support.ts';

const server = await startTestServer();

async function guessWrongCode({ phone, wrongCode }, tryCount) {
  const errors = [];
  while (errors.length < tryCount) {
    errors.push((await verifyCode(server, { phone, code: wrongCode })).body);
  }
  return errors;
}

test('the first sign-in creates a student without a name, in Arabic', async () => {
  const { phone, code } = await requestCode(server);
  const { body } = await verifyCode(server, { phone, code }).expect(200);
  expect(body.user).toMatchObject({ phone, displayName: null, role: 'student', locale: 'ar' });
  await getMe(server, body.token).expect(200, body.user);
});

test('three ways to type a number reach one account', async () => {
  const userIds = new Set();
  for (const phone of ['07701234567', '٠٧٧٠١٢٣٤٥٦٧', '+964 770 123 4567']) {
    await advanceTime(server, 60);
    const { code } = await requestCode(server, '+9647701234567');
    userIds.add((await verifyCode(server, { phone, code }).expect(200)).body.user.id);
  }
  expect(userIds.size).toBe(1);
});

test('a code typed in Arabic digits is accepted', async () => {
  const { phone, code } = await requestCode(server);
  const arabicCode = code.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]);
  await verifyCode(server, { phone, code: arabicCode }).expect(200);
});

test('the language and theme of a sign-in apply only to a new account', async () => {
  const phone = generatePhone();
  await signIn(server, phone, { locale: 'en', theme: 'night' });
  const { user } = await signIn(server, phone, { locale: 'ar', theme: 'day' });
  expect(user).toMatchObject({ locale: 'en', theme: 'night' });
});

test('of five parallel uses of a code, one succeeds', async () => {
  const { phone, code } = await requestCode(server);
  const responses = await Promise.all(
    Array.from({ length: 5 }, () => verifyCode(server, { phone, code })),
  );
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400, 400, 400]);
});

test('a code works after nine minutes', async () => {
  const { phone, code } = await requestCode(server);
  await advanceTime(server, 540);
  await verifyCode(server, { phone, code }).expect(200);
});

test('a code expires after ten minutes', async () => {
  const { phone, code } = await requestCode(server);
  await advanceTime(server, 601);
  const response = await verifyCode(server, { phone, code }).expect(400);
  expect(response.body.code).toBe('sign_in_code_expired');
});

test('each wrong code reports the tries left', async () => {
  const errors = await guessWrongCode(await requestCode(server), 5);
  expect(errors.map(({ details }) => details.remainingTryCount)).toEqual([4, 3, 2, 1, 0]);
});

test('the right code works on the fifth try', async () => {
  const request = await requestCode(server);
  await guessWrongCode(request, 4);
  await verifyCode(server, request).expect(200);
});

test('the right code is refused after five wrong tries', async () => {
  const request = await requestCode(server);
  await guessWrongCode(request, 5);
  const response = await verifyCode(server, request).expect(429);
  expect(response.body.code).toBe('sign_in_code_locked');
});

test('of 20 parallel wrong guesses, 5 are checked', async () => {
  const request = await requestCode(server);
  const errors = await Promise.all(Array.from({ length: 20 }, () => guessWrongCode(request, 1)));
  expect(errors.flat().filter(({ code }) => code === 'sign_in_code_incorrect')).toHaveLength(5);
});

test('a resend ends the lockout', async () => {
  const request = await requestCode(server);
  await guessWrongCode(request, 5);
  await advanceTime(server, 60);
  await verifyCode(server, await requestCode(server, request.phone)).expect(200);
});

test.each([
  { code: '12345' },
  { code: 123456 },
  { installId: '' },
  { installId: 'a\u0000' },
  { platform: 'x'.repeat(33) },
  { locale: 'fr' },
])('a body with %j is refused without using a try', async (overrides) => {
  const request = await requestCode(server);
  await verifyCode(server, { ...request, ...overrides }).expect(400);
  const [error] = await guessWrongCode(request, 1);
  expect(error.details.remainingTryCount).toBe(4);
});
