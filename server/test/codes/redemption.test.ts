import { describe, expect, test } from 'vitest';
import { addDevice, createClass, createStudent, enrollStudent } from '../support/factories.ts';
import { startTestServer } from '../support/test-server.ts';
import {
  createUnusedCode,
  expireCode,
  getAccess,
  listCodes,
  redeemCode,
  setPublished,
} from './support.ts';

const server = await startTestServer();
const UNKNOWN_CODE = { code: 'AAAAAAAAAA' };

function getOutcomes(responses) {
  return responses.map((response) => response.body.code ?? 'success').sort();
}

function bindDevice(student, course) {
  return student.api.post(`/courses/${course.id}/bind-device`);
}

describe('redeeming a code', () => {
  test('enrolls the student and names the course', async () => {
    const { course, code } = await createUnusedCode(server);
    const student = await createStudent(server);
    const response = await redeemCode(student, code).expect(200);
    expect(response.body.course).toMatchObject({ id: course.id, title: course.title });
    expect(await getAccess(student, course)).toBe('enrolled');
  });

  test('accepts the code in lower case with a hyphen', async () => {
    const { code } = await createUnusedCode(server);
    const typedCode = `${code.code.slice(0, 5)}-${code.code.slice(5)}`.toLowerCase();
    await redeemCode(await createStudent(server), { code: typedCode }).expect(200);
  });

  test('refuses an unknown code', async () => {
    const response = await redeemCode(await createStudent(server), UNKNOWN_CODE).expect(404);
    expect(response.body.code).toBe('code_unknown');
  });

  test('refuses a revoked code', async () => {
    const { teacher, code } = await createUnusedCode(server);
    await teacher.api.post(`/codes/${code.id}/revoke`).expect(200);
    const response = await redeemCode(await createStudent(server), code).expect(409);
    expect(response.body.code).toBe('code_revoked');
  });

  test('refuses a code past its expiry', async () => {
    const { code } = await createUnusedCode(server);
    await expireCode(server, code);
    const response = await redeemCode(await createStudent(server), code).expect(409);
    expect(response.body.code).toBe('code_expired');
  });

  test("refuses another student's code", async () => {
    const { code } = await createClass(server);
    const response = await redeemCode(await createStudent(server), code).expect(409);
    expect(response.body.code).toBe('code_already_used');
  });

  test("refuses the course's own teacher, who would use the code up", async () => {
    const { teacher, code } = await createUnusedCode(server);
    expect((await redeemCode(teacher, code).expect(409)).body.code).toBe('code_own_course');
  });

  test('keeps the code of an unpublished course until it is published again', async () => {
    const { teacher, course, code } = await createUnusedCode(server);
    const student = await createStudent(server);
    await setPublished(teacher, course, false);
    expect((await redeemCode(student, code).expect(409)).body.code).toBe('course_unavailable');
    await setPublished(teacher, course, true);
    await redeemCode(student, code).expect(200);
  });

  test('changes nothing when repeated on a bound device, even after the expiry', async () => {
    const { teacher, course, student, code } = await createClass(server);
    await expireCode(server, code);
    const listBefore = await listCodes(teacher, course);
    await redeemCode(student, code).expect(200);
    expect(await listCodes(teacher, course)).toEqual(listBefore);
  });

  test('binds a second device within the limit', async () => {
    const { course, code } = await createUnusedCode(server, { maxDevices: 2 });
    const student = await createStudent(server);
    await redeemCode(student, code).expect(200);
    const secondDevice = await addDevice(server, student);
    await redeemCode(secondDevice, code).expect(200);
    expect(await getAccess(secondDevice, course)).toBe('enrolled');
  });

  test('leaves a device beyond the limit locked', async () => {
    const { course, student, code } = await createClass(server);
    const secondDevice = await addDevice(server, student);
    const response = await redeemCode(secondDevice, code).expect(409);
    expect(response.body.code).toBe('device_limit_reached');
    expect(await getAccess(secondDevice, course)).toBe('device_not_bound');
  });

  test('succeeds for one of several students who redeem at the same moment', async () => {
    const { code } = await createUnusedCode(server, { maxDevices: 5 });
    const students = await Promise.all([1, 2, 3].map(() => createStudent(server)));
    const responses = await Promise.all(students.map((student) => redeemCode(student, code)));
    expect(getOutcomes(responses)).toEqual(['code_already_used', 'code_already_used', 'success']);
  });

  test('gives the last binding to one of several racing devices', async () => {
    const { course, code } = await createUnusedCode(server, { maxDevices: 2 });
    const student = await createStudent(server);
    await redeemCode(student, code).expect(200);
    const devices = await Promise.all([1, 2, 3, 4].map(() => addDevice(server, student)));
    const responses = await Promise.all([
      ...devices.slice(0, 2).map((device) => redeemCode(device, code)),
      ...devices.slice(2).map((device) => bindDevice(device, course)),
    ]);
    expect(getOutcomes(responses)).toEqual([...Array(3).fill('device_limit_reached'), 'success']);
  });

  test('grants no access when it races a revocation', async () => {
    const { teacher, course, code } = await createUnusedCode(server);
    const student = await createStudent(server);
    await Promise.all([redeemCode(student, code), teacher.api.post(`/codes/${code.id}/revoke`)]);
    expect(['access_revoked', 'not_enrolled']).toContain(await getAccess(student, course));
  });
});

describe('the limit on failed redemptions', () => {
  test('checks 20 of 25 parallel guesses', async () => {
    const student = await createStudent(server);
    const guesses = Array.from({ length: 25 }, () => redeemCode(student, UNKNOWN_CODE));
    expect(getOutcomes(await Promise.all(guesses))).toEqual([
      ...Array(20).fill('code_unknown'),
      ...Array(5).fill('rate_limited'),
    ]);
  });

  test('does not count successes', async () => {
    const { student, code } = await createClass(server);
    for (let index = 0; index < 21; index++) await redeemCode(student, code).expect(200);
  });
});

describe('binding a device without the code', () => {
  test('works within the limit, whatever the expiry and though the course is unpublished', async () => {
    const { teacher, course, code } = await createUnusedCode(server, { maxDevices: 2 });
    const student = await createStudent(server);
    await redeemCode(student, code).expect(200);
    await expireCode(server, code);
    await setPublished(teacher, course, false);
    const secondDevice = await addDevice(server, student);
    await bindDevice(secondDevice, course).expect(200);
    expect(await getAccess(secondDevice, course)).toBe('enrolled');
  });

  test('is refused at the limit', async () => {
    const { course, student } = await createClass(server);
    const response = await bindDevice(await addDevice(server, student), course).expect(409);
    expect(response.body.code).toBe('device_limit_reached');
  });

  test("uses whichever of the student's codes is below its limit", async () => {
    const { teacher, course, student } = await createClass(server);
    await enrollStudent(teacher, course, student, { maxDevices: 2 });
    await bindDevice(await addDevice(server, student), course).expect(200);
  });

  test('succeeds on a device that is already bound', async () => {
    const { course, student } = await createClass(server);
    await bindDevice(student, course).expect(200);
  });

  test('is refused without an enrollment', async () => {
    const { course } = await createUnusedCode(server);
    const response = await bindDevice(await createStudent(server), course).expect(403);
    expect(response.body.code).toBe('not_enrolled');
  });

  test('moves the subscription to a new phone after the teacher resets the devices', async () => {
    const { teacher, course, student, code } = await createClass(server);
    await teacher.api.post(`/codes/${code.id}/reset-devices`).expect(200);
    await bindDevice(await addDevice(server, student), course).expect(200);
    expect(await getAccess(student, course)).toBe('device_not_bound');
  });
});
