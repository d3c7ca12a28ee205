import { existsSync } from 'node:fs';
import { afterEach, describe, expect, test, vi } from 'vitest';
import {
  addDevice,
  createClass,
  createLecture,
  createStudent,
  createTeacher,
} from '../support/factories.ts';
import { startTestServer } from '../support/test-server.ts';
import { generateClip, probeFile } from './clips.ts';
import {
  createEmptyLecture,
  createEmptyReel,
  getMediaPath,
  PDF,
  selectLecture,
  sendParts,
  uploadFile,
} from './support.ts';

const server = await startTestServer();
const clip = await generateClip({ durationSec: 5, frameRate: 2 });
const guest = { api: server.guest };

afterEach(() => void vi.useRealTimers());

async function createReadyLecture({ isFree = false } = {}) {
  const school = await createClass(server);
  const lecture = await createLecture(server, school.course, { status: 'uploading', isFree });
  await uploadFile(school.teacher, 'lecture', lecture, clip);
  await uploadFile(school.teacher, 'note', lecture, PDF);
  await server.runJobs();
  return { ...school, lecture };
}

const requestStream = (user, lecture) => user.api.get(`/lectures/${lecture.id}/stream`);
const requestNote = (user, lecture) => user.api.get(`/lectures/${lecture.id}/note`);

async function getSegmentUrl(user, lecture) {
  const { url } = (await requestStream(user, lecture).expect(200)).body;
  return url.replace('master.m3u8', '90p_1.ts');
}

describe('lecture streams', () => {
  test('a player follows the signed URL to every frame, with no header', async () => {
    const { student, lecture } = await createReadyLecture();
    const { url } = (await requestStream(student, lecture).expect(200)).body;
    const { frames } = await probeFile(server.url + url);
    expect(frames.filter((frame) => frame.media_type === 'video')).toHaveLength(10);
  });

  test('each file has its media type', async () => {
    const { student, lecture } = await createReadyLecture();
    const { url, posterUrl } = (await requestStream(student, lecture)).body;
    await server.guest.get(url).expect('Content-Type', 'application/vnd.apple.mpegurl');
    await server.guest.get(posterUrl).expect('Content-Type', 'image/jpeg');
    const segmentUrl = await getSegmentUrl(student, lecture);
    await server.guest.get(segmentUrl).expect('Content-Type', 'video/mp2t');
  });

  test('a guest plays a free lecture', async () => {
    const { lecture } = await createReadyLecture({ isFree: true });
    await server.guest.get(await getSegmentUrl(guest, lecture)).expect(200);
  });

  test('a guest is refused a paid lecture', async () => {
    const { lecture } = await createReadyLecture();
    expect((await requestStream(guest, lecture).expect(403)).body.code).toBe('not_enrolled');
  });

  test('an enrolled student is refused on an unbound device', async () => {
    const { student, lecture } = await createReadyLecture();
    const refusal = await requestStream(await addDevice(server, student), lecture).expect(403);
    expect(refusal.body.code).toBe('device_not_bound');
  });

  test('unpublishing hides a free lecture from guests, but not from the enrolled', async () => {
    const { teacher, course, student, lecture } = await createReadyLecture({ isFree: true });
    const guestUrl = await getSegmentUrl(guest, lecture);
    await teacher.api.patch(`/courses/${course.id}`).send({ published: false }).expect(200);
    await server.guest.get(guestUrl).expect(404);
    await requestStream(student, lecture).expect(200);
  });

  test('revocation stops a lecture in mid-play', async () => {
    const { teacher, student, code, lecture } = await createReadyLecture();
    const segmentUrl = await getSegmentUrl(student, lecture);
    await server.guest.get(segmentUrl).expect(200);
    await teacher.api.post(`/codes/${code.id}/revoke`);
    expect((await server.guest.get(segmentUrl).expect(403)).body.code).toBe('access_revoked');
  });

  test("signing out ends the session's URLs", async () => {
    const { student, lecture } = await createReadyLecture();
    const segmentUrl = await getSegmentUrl(student, lecture);
    await student.api.post('/auth/sign-out').expect(204);
    await server.guest.get(segmentUrl).expect(403);
  });

  test("a URL lasts the lecture's length plus 30 minutes", async () => {
    const { student, lecture } = await createReadyLecture();
    vi.useFakeTimers({ toFake: ['Date'] });
    const segmentUrl = await getSegmentUrl(student, lecture);
    vi.setSystemTime(Date.now() + (5 + 30 * 60) * 1000);
    await server.guest.get(segmentUrl).expect(200);
    vi.setSystemTime(Date.now() + 1001);
    await server.guest.get(segmentUrl).expect(403);
  });

  test("a token does not open another lecture's files", async () => {
    const { course, student, lecture } = await createReadyLecture();
    const otherLecture = await createLecture(server, course);
    const segmentUrl = await getSegmentUrl(student, lecture);
    await server.guest.get(segmentUrl.replace(lecture.id, otherLecture.id)).expect(403);
  });

  test("a file name cannot leave the lecture's directory", async () => {
    const { student, lecture } = await createReadyLecture();
    const segmentUrl = await getSegmentUrl(student, lecture);
    await server.guest.get(segmentUrl.replace('90p_1.ts', '..%2F90p_1.ts')).expect(400);
  });

  test('a segment costs one statement', async () => {
    const { student, lecture } = await createReadyLecture();
    const segmentUrl = await getSegmentUrl(student, lecture);
    const querySpy = vi.spyOn(server.context.pool, 'query');
    await server.guest.get(segmentUrl).expect(200);
    const statements = querySpy.mock.calls.filter(([statement]) => 'name' in Object(statement));
    querySpy.mockRestore();
    expect(statements).toHaveLength(1);
  });

  test('a lecture that is not ready has no stream, even for its teacher', async () => {
    const { teacher, lecture } = await createEmptyLecture(server);
    await requestStream(teacher, lecture).expect(404);
  });

  test('opening a lecture marks its notice read', async () => {
    const { student, lecture } = await createReadyLecture();
    const getUnreadCount = async () => (await student.api.get('/notifications')).body.unreadCount;
    expect(await getUnreadCount()).toBe(1);
    await requestStream(student, lecture).expect(200);
    expect(await getUnreadCount()).toBe(0);
  });
});

describe('reel streams', () => {
  async function createReadyReel() {
    const { teacher, reel } = await createEmptyReel(server);
    await uploadFile(teacher, 'reel', reel, clip);
    await server.runJobs();
    return { teacher, url: `/reels/${reel.id}/stream/master.m3u8` };
  }

  test('anyone with the link plays a reel', async () => {
    await server.guest.get((await createReadyReel()).url).expect(200);
  });

  test("a deleted teacher's reel is gone", async () => {
    const { teacher, url } = await createReadyReel();
    await teacher.api.delete('/me').expect(204);
    await server.guest.get(url).expect(404);
  });
});

describe('notes', () => {
  test('the signed URL serves the PDF', async () => {
    const { student, lecture } = await createReadyLecture();
    const { url } = (await requestNote(student, lecture).expect(200)).body;
    const response = await server.guest.get(url).expect('Content-Type', 'application/pdf');
    expect(response.body).toEqual(PDF);
  });

  test('a student without access is refused', async () => {
    const { lecture } = await createReadyLecture();
    await requestNote(await createStudent(server), lecture).expect(403);
  });

  test("revocation ends a note's URL", async () => {
    const { teacher, student, code, lecture } = await createReadyLecture();
    const { url } = (await requestNote(student, lecture).expect(200)).body;
    await teacher.api.post(`/codes/${code.id}/revoke`);
    await server.guest.get(url).expect(403);
  });

  test.each([
    ['another kind of file', Buffer.from('<html>%%EOF</html>')],
    ['a truncated PDF', PDF.subarray(0, 30)],
  ])('%s is refused', async (_name, bytes) => {
    const { teacher, lecture } = await createEmptyLecture(server);
    const upload = await sendParts(teacher, 'note', lecture, bytes);
    const refusal = await teacher.api.post(`/uploads/${upload.id}/complete`).expect(400);
    expect(refusal.body.code).toBe('note_invalid');
    await requestNote(teacher, lecture).expect(404);
  });

  test('a new note deletes the file of the one it replaces', async () => {
    const { teacher, lecture } = await createReadyLecture();
    const { note_key: previousKey } = await selectLecture(server, lecture);
    await uploadFile(teacher, 'note', lecture, PDF);
    await server.runJobs();
    expect(existsSync(getMediaPath(server, previousKey))).toBe(false);
    await server.guest.get((await requestNote(teacher, lecture)).body.url).expect(200);
  });

  test('only the teacher of the course removes a note', async () => {
    const { teacher, student, lecture } = await createReadyLecture();
    const otherTeacher = await createTeacher(server);
    await otherTeacher.api.delete(`/lectures/${lecture.id}/note`).expect(403);
    await teacher.api.delete(`/lectures/${lecture.id}/note`).expect(204);
    await requestNote(student, lecture).expect(404);
  });
});
