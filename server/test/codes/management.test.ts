import { describe, expect, test } from 'vitest';
import { createClass, createCourse, createStudent, createTeacher } from '../support/factories.ts';
import { startTestServer } from '../support/test-server.ts';
import { createCodes, createUnusedCode, expireCode, listCodes, redeemCode } from './support.ts';

const server = await startTestServer();

describe('generating codes', () => {
  test('returns 500 distinct codes without 0, O, 1 or I', async () => {
    const teacher = await createTeacher(server);
    const batch = await createCodes(teacher, await createCourse(server, teacher), {
      codeCount: 500,
    });
    const codes = batch.map(({ code }) => code);
    expect(new Set(codes).size).toBe(500);
    expect(codes.join('')).toMatch(/^[A-HJ-NP-Z2-9]{5000}$/);
  });

  test('keeps the moment of an expiry given in a local time zone', async () => {
    const { code } = await createUnusedCode(server, { expiresAt: '2090-06-30T23:59:59.999+03:00' });
    expect(code.expiresAt).toBe('2090-06-30T20:59:59.999Z');
  });

  test.each([
    { codeCount: 0 },
    { codeCount: 501 },
    { codeCount: 1.5 },
    { maxDevices: 0 },
    { maxDevices: 6 },
    { expiresAt: '2020-01-01T00:00:00Z' },
    { expiresAt: '9999-12-31T23:59:59-12:00' },
    { expiresAt: 'tomorrow' },
  ])('refuses %j and stores nothing', async (overrides) => {
    const teacher = await createTeacher(server);
    const course = await createCourse(server, teacher);
    await teacher.api
      .post(`/courses/${course.id}/codes`)
      .send({ codeCount: 1, maxDevices: 1, ...overrides })
      .expect(400);
    expect((await listCodes(teacher, course)).items).toEqual([]);
  });
});

describe('listing codes', async () => {
  const teacher = await createTeacher(server);
  const course = await createCourse(server, teacher);
  const student = await createStudent(server, { displayName: 'أَحمد علي' });
  const codes = await createCodes(teacher, course, { codeCount: 5 });
  const [activeCode, expiredCode, revokedCode, unusedCode] = codes;
  await redeemCode(student, activeCode).expect(200);
  await expireCode(server, activeCode);
  await expireCode(server, expiredCode);
  await teacher.api.post(`/codes/${revokedCode.id}/revoke`).expect(200);

  const listIds = async (query) =>
    (await listCodes(teacher, course, query)).items.map(({ id }) => id);

  test('counts every state, whichever state is listed', async () => {
    const { counts } = await listCodes(teacher, course, { state: 'active' });
    expect(counts).toEqual({ all: 5, unused: 2, active: 1, expired: 1, revoked: 1 });
  });

  test('shows only unused codes as expired', async () => {
    expect(await listIds({ state: 'expired' })).toEqual([expiredCode.id]);
  });

  test('finds a code as people type it', async () => {
    const search = `${unusedCode.code.slice(0, 5)}-${unusedCode.code.slice(5, 8)}`.toLowerCase();
    expect(await listIds({ search })).toEqual([unusedCode.id]);
  });

  test("finds a code by the student's name, ignoring hamza and diacritics", async () => {
    expect(await listIds({ search: 'احمد' })).toEqual([activeCode.id]);
  });

  test.each(['%', '_', '-'])('takes %s as an ordinary character', async (search) => {
    expect(await listIds({ search })).toEqual([]);
  });

  test('pages through a batch without gaps or repeats', async () => {
    const firstPage = await listCodes(teacher, course, { limit: 3 });
    const remainingIds = await listIds({ limit: 3, cursor: firstPage.nextCursor });
    const ids = [...firstPage.items.map(({ id }) => id), ...remainingIds];
    expect(ids).toEqual(codes.map(({ id }) => id));
  });

  test('shows the student and each device, without its installId', async () => {
    const [code] = (await listCodes(teacher, course, { state: 'active' })).items;
    expect(code.student).toEqual({ id: student.id, displayName: student.displayName });
    expect(code.devices).toEqual([
      { platform: 'android', boundAt: code.redeemedAt, lastSeenAt: code.redeemedAt },
    ]);
  });
});

test("a deleted student's code stays used, without the student", async () => {
  const { teacher, course, student } = await createClass(server);
  await student.api.delete('/me').expect(204);
  const { items } = await listCodes(teacher, course);
  expect(items).toMatchObject([{ state: 'active', student: null, devices: [] }]);
});

test('revoking twice keeps the first revocation time', async () => {
  const { teacher, code } = await createClass(server);
  const firstResponse = await teacher.api.post(`/codes/${code.id}/revoke`).expect(200);
  const secondResponse = await teacher.api.post(`/codes/${code.id}/revoke`).expect(200);
  expect(secondResponse.body).toEqual(firstResponse.body);
});

describe('exporting codes', () => {
  async function exportLines(teacher, course, query = {}) {
    const response = await teacher.api
      .get(`/courses/${course.id}/codes/export`)
      .query(query)
      .expect(200);
    return response.text.split('\r\n').slice(0, -1);
  }

  test('starts with a BOM and Arabic headers', async () => {
    const { teacher, course } = await createUnusedCode(server);
    expect((await exportLines(teacher, course))[0]).toMatch(/^\uFEFFالرمز,الحالة,الطالب,/);
  });

  test("follows the teacher's language", async () => {
    const { teacher, course } = await createUnusedCode(server);
    await teacher.api.patch('/me').send({ locale: 'en' }).expect(200);
    expect((await exportLines(teacher, course))[1]).toContain(',Unused,');
  });

  test('holds one batch when batchId is given, otherwise the whole course', async () => {
    const { teacher, course } = await createUnusedCode(server);
    const [{ batchId }] = await createCodes(teacher, course, { codeCount: 3 });
    expect(await exportLines(teacher, course, { batchId })).toHaveLength(1 + 3);
    expect(await exportLines(teacher, course)).toHaveLength(1 + 4);
  });

  test("writes dates in the teacher's time zone", async () => {
    const { teacher, course } = await createUnusedCode(server, {
      expiresAt: '2090-06-30T23:59:59.999-05:00',
    });
    expect((await exportLines(teacher, course, { utcOffsetMin: -300 }))[1]).toContain(
      ',2090-06-30,',
    );
  });

  test("escapes a formula in a student's name", async () => {
    const { teacher, course, code } = await createUnusedCode(server);
    await redeemCode(await createStudent(server, { displayName: '=1+1' }), code).expect(200);
    expect((await exportLines(teacher, course))[1]).toContain(",'=1+1,");
  });

  test.each(['2345E67892', '2345678923'])(
    'writes %s as text that can be redeemed',
    async (text) => {
      const { teacher, course, code } = await createUnusedCode(server);
      await server.query('UPDATE subscription_codes SET code = $2 WHERE id = $1', [code.id, text]);
      const [cell] = (await exportLines(teacher, course))[1].split(',');
      expect(Number(cell)).toBeNaN();
      await redeemCode(await createStudent(server), { code: cell }).expect(200);
    },
  );
});
