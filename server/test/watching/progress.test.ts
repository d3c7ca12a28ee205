import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  addDevice,
  createClass,
  createCourse,
  createLecture,
  createStudent,
  enrollStudent,
} from '../support/factories.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();
let teacher, course, student, code, lecture;

beforeEach(async () => {
  ({ teacher, course, student, code } = await createClass(server));
  lecture = await createLecture(server, course, { durationSec: 100 });
});

function sendProgress(report, { user = student, lectureId = lecture.id } = {}) {
  return user.api
    .put(`/lectures/${lectureId}/progress`)
    .send({ positionSec: 0, watchedRanges: [], ...report });
}

async function saveProgress(report, options?) {
  return (await sendProgress(report, options).expect(200)).body;
}

async function playRange(startSec, endSec, options?) {
  return saveProgress({ positionSec: endSec, watchedRanges: [[startSec, endSec]] }, options);
}

describe('completion', () => {
  test.each([
    [89, false],
    [90, true],
  ])('after %i of 100 seconds is %s', async (endSec, completed) => {
    expect(await playRange(0, endSec)).toEqual({ positionSec: endSec, completed });
  });

  test('is not reached by seeking to 95 %', async () => {
    expect(await saveProgress({ positionSec: 95 })).toEqual({ positionSec: 95, completed: false });
  });

  test('counts a replayed second once', async () => {
    await playRange(0, 50);
    expect((await playRange(0, 50)).completed).toBe(false);
  });

  test('does not count seconds past the end', async () => {
    expect(await playRange(50, 500)).toEqual({ positionSec: 100, completed: false });
  });

  test('adds up across devices', async () => {
    const secondDevice = await addDevice(server, student);
    await enrollStudent(teacher, course, secondDevice);
    await playRange(0, 45);
    expect((await playRange(45, 90, { user: secondDevice })).completed).toBe(true);
  });

  test('loses nothing between concurrent requests', async () => {
    await Promise.all(
      Array.from({ length: 9 }, (_, index) => playRange(index * 10, index * 10 + 10)),
    );
    expect((await saveProgress({})).completed).toBe(true);
  });

  test('is permanent', async () => {
    await playRange(0, 90);
    await server.query('UPDATE lectures SET duration_sec = 1000 WHERE id = $1', [lecture.id]);
    expect(await playRange(0, 5)).toEqual({ positionSec: 5, completed: true });
  });

  test('agrees with a count of the distinct seconds, for any sequence of ranges', async () => {
    const rangeArbitrary = fc.tuple(fc.nat(8), fc.nat(12));
    await fc.assert(
      fc.asyncProperty(fc.array(rangeArbitrary, { maxLength: 6 }), async (ranges) => {
        const { id: lectureId } = await createLecture(server, course, { durationSec: 10 });
        const playedSeconds = new Set();
        for (const [startSec, lengthSec] of ranges) {
          const endSec = startSec + lengthSec;
          for (let sec = startSec; sec < Math.min(endSec, 10); sec++) playedSeconds.add(sec);
          const { completed } = await playRange(startSec, endSec, { lectureId });
          expect(completed).toBe(playedSeconds.size >= 9);
        }
      }),
      { numRuns: 50 },
    );
  });
});

describe('position', () => {
  async function getPositionSec(user) {
    return (await user.api.get(`/lectures/${lecture.id}/progress`).expect(200)).body.positionSec;
  }

  test('is read on another device', async () => {
    await saveProgress({ positionSec: 42 });
    expect(await getPositionSec(await addDevice(server, student))).toBe(42);
  });

  test('is 0 for a user who has not played the lecture', async () => {
    await saveProgress({ positionSec: 42 });
    expect(await getPositionSec(teacher)).toBe(0);
  });

  test('moves back after a rewind', async () => {
    await saveProgress({ positionSec: 80 });
    expect((await saveProgress({ positionSec: 20.4 })).positionSec).toBe(20);
  });

  test('is kept when older offline progress arrives, whose ranges still count', async () => {
    await playRange(45, 90);
    const offlineReport = { positionSec: 45, watchedRanges: [[0, 45]], ageSec: 3600 };
    expect(await saveProgress(offlineReport)).toEqual({ positionSec: 90, completed: true });
  });

  test('follows the newer of two offline reports', async () => {
    await saveProgress({ positionSec: 10, ageSec: 7200 });
    expect((await saveProgress({ positionSec: 30, ageSec: 3600 })).positionSec).toBe(30);
  });
});

describe('refusals', () => {
  test('a locked lecture needs access', async () => {
    const response = await sendProgress({}, { user: await createStudent(server) }).expect(403);
    expect(response.body.code).toBe('not_enrolled');
  });

  test('a free lecture needs none', async () => {
    const { id: lectureId } = await createLecture(server, course, { isFree: true });
    await sendProgress({}, { user: await createStudent(server), lectureId }).expect(200);
  });

  test('a lecture that is not ready is a 404', async () => {
    const { id: lectureId } = await createLecture(server, course, { status: 'processing' });
    await sendProgress({}, { lectureId }).expect(404);
  });

  test.each([
    { positionSec: -1 },
    { positionSec: 1e12 },
    { watchedRanges: [[20, 10]] },
    { watchedRanges: [[10]] },
    { ageSec: -1 },
  ])('%j is invalid', async (report) => {
    await sendProgress(report).expect(400);
  });
});

describe('GET /me/continue-watching', () => {
  async function getResumableLecture() {
    return (await student.api.get('/me/continue-watching').expect(200)).body.lecture;
  }

  test('is empty before anything is played', async () => {
    expect(await getResumableLecture()).toBeNull();
  });

  test('is the lecture played last, in any course', async () => {
    const otherCourse = await createCourse(server, teacher);
    const { id: lectureId } = await createLecture(server, otherCourse, { isFree: true });
    await saveProgress({ positionSec: 10, ageSec: 60 }, { lectureId });
    await saveProgress({ positionSec: 40 });
    expect(await getResumableLecture()).toMatchObject({ id: lecture.id, positionSec: 40 });
  });

  test('moves past a finished lecture and the completed ones after it', async () => {
    const completedLecture = await createLecture(server, course);
    const nextLecture = await createLecture(server, course);
    await saveProgress(
      { watchedRanges: [[0, 90]], ageSec: 60 },
      { lectureId: completedLecture.id },
    );
    await playRange(0, 100);
    expect(await getResumableLecture()).toMatchObject({ id: nextLecture.id, positionSec: 0 });
  });

  test('is empty after the last lecture', async () => {
    await playRange(0, 100);
    expect(await getResumableLecture()).toBeNull();
  });

  test('offers no lecture that revocation has locked', async () => {
    await playRange(0, 40);
    await teacher.api.post(`/codes/${code.id}/revoke`);
    expect(await getResumableLecture()).toBeNull();
  });
});
