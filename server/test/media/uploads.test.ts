import { randomBytes, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { request as createRequest } from 'node:http';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { deleteIdleUploadsJob } from '../../src/features/media/cleanup-job.ts';
import { PART_BYTES } from '../../src/features/media/schemas.ts';
import { createStudent, createTeacher } from '../support/factories.ts';
import { startTestServer } from '../support/test-server.ts';
import {
  createEmptyLecture,
  createEmptyReel,
  getMediaPath,
  getUpload,
  PDF,
  putPart,
  runJob,
  selectLecture,
  sendParts,
  startUpload,
  uploadFile,
} from './support.ts';

const server = await startTestServer();
const MEBIBYTE = 1024 ** 2;

async function startLectureUpload(totalBytes) {
  const { teacher, lecture } = await createEmptyLecture(server);
  const upload = await startUpload(teacher, 'lecture', lecture, totalBytes);
  return { teacher, lecture, upload, directory: getMediaPath(server, 'uploads', upload.id) };
}

function requestUpload(teacher, targetType, target, totalBytes = 1) {
  return teacher.api.post('/uploads').send({ targetType, targetId: target.id, totalBytes });
}

/** Sends half of a part, waits until the server is writing it, and drops the connection. */
async function interruptPart(teacher, upload, partNumber, bytes) {
  const request = createRequest(`${server.url}/uploads/${upload.id}/parts/${partNumber}`, {
    method: 'PUT',
    headers: { Authorization: `Bearer ${teacher.token}`, 'Content-Length': bytes.length },
  });
  request.on('error', () => {});
  request.write(bytes.subarray(0, bytes.length / 2));
  const isWriting = async () =>
    (await readdir(getMediaPath(server, 'uploads', upload.id))).join().includes('.partial');
  await expect.poll(isWriting, { timeout: 30_000 }).toBe(true);
  request.destroy();
  await expect.poll(isWriting, { timeout: 30_000 }).toBe(false);
}

describe('starting an upload', () => {
  test.each([
    ['lecture', 2048 * MEBIBYTE],
    ['reel', 100 * MEBIBYTE],
    ['note', 50 * MEBIBYTE],
  ])('a %s may have %i bytes and no more', async (targetType, maxBytes) => {
    const { teacher, reel, lecture } = await (targetType === 'reel'
      ? createEmptyReel(server)
      : createEmptyLecture(server));
    await requestUpload(teacher, targetType, reel ?? lecture, maxBytes).expect(201);
    const refusal = await requestUpload(teacher, targetType, reel ?? lecture, maxBytes + 1);
    expect(refusal.body).toMatchObject({ code: 'payload_too_large', details: { maxBytes } });
  });

  test("another teacher's lecture is refused", async () => {
    const { lecture } = await createEmptyLecture(server);
    await requestUpload(await createTeacher(server), 'lecture', lecture).expect(403);
  });

  test("another teacher's reel is refused", async () => {
    const { reel } = await createEmptyReel(server);
    await requestUpload(await createTeacher(server), 'reel', reel).expect(403);
  });

  test('a pending teacher is refused', async () => {
    const { lecture } = await createEmptyLecture(server);
    const user = await createStudent(server);
    await server.query("UPDATE users SET teacher_status = 'pending' WHERE id = $1", [user.id]);
    expect((await requestUpload(user, 'lecture', lecture)).body.code).toBe('teacher_required');
  });

  test('an unknown target is a 404', async () => {
    await requestUpload(await createTeacher(server), 'lecture', { id: randomUUID() }).expect(404);
  });

  test('a ready lecture keeps its video', async () => {
    const { teacher, lecture } = await createEmptyLecture(server, { status: 'ready' });
    expect((await requestUpload(teacher, 'lecture', lecture)).body.code).toBe('video_exists');
  });

  test('a failed lecture takes a new video', async () => {
    const { teacher, lecture } = await createEmptyLecture(server, { status: 'failed' });
    await startUpload(teacher, 'lecture', lecture, 1);
    expect((await selectLecture(server, lecture)).status).toBe('uploading');
  });

  test('a second upload for one lecture replaces the first', async () => {
    const { teacher, lecture, upload } = await startLectureUpload(1);
    await startUpload(teacher, 'lecture', lecture, 1);
    await teacher.api.get(`/uploads/${upload.id}`).expect(404);
  });
});

describe('parts', () => {
  test('parts are listed in order, whatever order they arrive in', async () => {
    const { teacher, upload } = await startLectureUpload(2 * PART_BYTES + 5);
    await putPart(teacher, upload, 3, Buffer.alloc(5)).expect(204);
    await putPart(teacher, upload, 1, Buffer.alloc(PART_BYTES)).expect(204);
    expect((await getUpload(teacher, upload)).receivedParts).toEqual([1, 3]);
  });

  test('a repeated part replaces itself', async () => {
    const { teacher, upload, directory } = await startLectureUpload(3);
    await putPart(teacher, upload, 1, Buffer.from('old')).expect(204);
    await putPart(teacher, upload, 1, Buffer.from('new')).expect(204);
    expect(await readFile(`${directory}/1`, 'utf8')).toBe('new');
  });

  test.each([
    ['short', 9, 400],
    ['long', 11, 413],
    ['far too long', 2 * PART_BYTES, 413],
  ])('a %s part is refused and not stored', async (_name, byteCount, status) => {
    const { teacher, upload, directory } = await startLectureUpload(10);
    await putPart(teacher, upload, 1, Buffer.alloc(byteCount)).expect(status);
    expect(await readdir(directory)).toEqual([]);
  });

  test.each([0, 2])('part %i of a one-part upload is refused', async (partNumber) => {
    const { teacher, upload } = await startLectureUpload(10);
    await putPart(teacher, upload, partNumber, Buffer.alloc(10)).expect(400);
  });

  test('an interrupted repeat leaves the earlier copy', async () => {
    const { teacher, upload, directory } = await startLectureUpload(4);
    await putPart(teacher, upload, 1, Buffer.from('kept')).expect(204);
    await interruptPart(teacher, upload, 1, Buffer.from('lost'));
    expect(await readFile(`${directory}/1`, 'utf8')).toBe('kept');
  });

  test('an upload interrupted in mid-part and resumed is byte-identical', async () => {
    const { teacher, lecture } = await createEmptyLecture(server);
    const bytes = Buffer.concat([PDF, randomBytes(PART_BYTES + MEBIBYTE), PDF]);
    const upload = await startUpload(teacher, 'note', lecture, bytes.length);
    await putPart(teacher, upload, 1, bytes.subarray(0, PART_BYTES)).expect(204);
    await interruptPart(teacher, upload, 2, bytes.subarray(PART_BYTES));
    expect((await getUpload(teacher, upload)).receivedParts).toEqual([1]);

    await putPart(teacher, upload, 2, bytes.subarray(PART_BYTES)).expect(204);
    await teacher.api.post(`/uploads/${upload.id}/complete`).expect(200);

    const { note_key: noteKey } = await selectLecture(server, lecture);
    expect(bytes.equals(await readFile(getMediaPath(server, noteKey)))).toBe(true);
  });

  test('a failed write is a 503, and the upload resumes once storage is back', async () => {
    const { teacher, upload, directory } = await startLectureUpload(PART_BYTES);
    await mkdir(path.dirname(directory), { recursive: true });
    await writeFile(directory, 'a file where the directory belongs');
    const failure = await putPart(teacher, upload, 1, Buffer.alloc(PART_BYTES)).expect(503);
    expect(failure.body.code).toBe('storage_unavailable');

    await rm(directory);
    await putPart(teacher, upload, 1, Buffer.alloc(PART_BYTES)).expect(204);
    await teacher.api.post(`/uploads/${upload.id}/complete`).expect(200);
  });

  test('another teacher cannot read, add to, complete or cancel an upload', async () => {
    const { upload } = await startLectureUpload(1);
    const otherTeacher = await createTeacher(server);
    await otherTeacher.api.get(`/uploads/${upload.id}`).expect(404);
    await putPart(otherTeacher, upload, 1, Buffer.alloc(1)).expect(404);
    await otherTeacher.api.post(`/uploads/${upload.id}/complete`).expect(404);
    await otherTeacher.api.delete(`/uploads/${upload.id}`).expect(404);
  });
});

describe('completing', () => {
  test('a missing part is refused and named', async () => {
    const { teacher, upload } = await startLectureUpload(PART_BYTES + 1);
    await putPart(teacher, upload, 2, Buffer.alloc(1)).expect(204);
    const refusal = await teacher.api.post(`/uploads/${upload.id}/complete`).expect(409);
    expect(refusal.body).toMatchObject({ code: 'parts_missing', details: { missingParts: [1] } });
  });

  test('completing twice at once starts one job', async () => {
    const { teacher, lecture } = await createEmptyLecture(server);
    const upload = await sendParts(teacher, 'lecture', lecture, Buffer.alloc(1));
    const complete = () => teacher.api.post(`/uploads/${upload.id}/complete`).expect(200);
    await Promise.all([complete(), complete()]);
    const jobs = await server.query(
      "SELECT revision FROM graphile_worker._private_jobs WHERE payload->>'uploadId' = $1",
      [upload.id],
    );
    expect(jobs).toEqual([{ revision: 0 }]);
  });

  test('the lecture is then processing', async () => {
    const { teacher, lecture } = await createEmptyLecture(server);
    await uploadFile(teacher, 'lecture', lecture, Buffer.alloc(1));
    expect((await selectLecture(server, lecture)).status).toBe('processing');
  });

  test('a completed upload takes no more parts', async () => {
    const { teacher, lecture } = await createEmptyLecture(server);
    const upload = await uploadFile(teacher, 'lecture', lecture, Buffer.alloc(1));
    expect((await putPart(teacher, upload, 1, Buffer.alloc(1))).body.code).toBe('upload_completed');
  });
});

describe('cancelling', () => {
  test('the parts are deleted', async () => {
    const { teacher, upload, directory } = await startLectureUpload(1);
    await putPart(teacher, upload, 1, Buffer.alloc(1)).expect(204);
    await teacher.api.delete(`/uploads/${upload.id}`).expect(204);
    await server.runJobs();
    expect(existsSync(directory)).toBe(false);
  });

  test('a lecture that was processing waits for a video again', async () => {
    const { teacher, lecture } = await createEmptyLecture(server);
    const upload = await uploadFile(teacher, 'lecture', lecture, Buffer.alloc(1));
    await teacher.api.delete(`/uploads/${upload.id}`).expect(204);
    await server.runJobs();
    expect((await selectLecture(server, lecture)).status).toBe('uploading');
  });
});

describe('cleanup', () => {
  function setIdleDays(upload, dayCount) {
    return server.query(
      'UPDATE uploads SET updated_at = now() - make_interval(days => $2) WHERE id = $1',
      [upload.id, dayCount],
    );
  }

  async function createOldReel() {
    const { teacher, reel } = await createEmptyReel(server);
    await server.query("UPDATE reels SET created_at = now() - interval '31 days' WHERE id = $1", [
      reel.id,
    ]);
    return { teacher, reel };
  }

  const selectReels = (reel) => server.query('SELECT id FROM reels WHERE id = $1', [reel.id]);

  test('an upload idle for 7 days is deleted with its parts', async () => {
    const { teacher, upload, directory } = await startLectureUpload(1);
    await putPart(teacher, upload, 1, Buffer.alloc(1)).expect(204);
    await setIdleDays(upload, 7);
    await runJob(server, deleteIdleUploadsJob);
    await teacher.api.get(`/uploads/${upload.id}`).expect(404);
    expect(existsSync(directory)).toBe(false);
  });

  test('a part restarts the idle period', async () => {
    const { teacher, upload } = await startLectureUpload(1);
    await setIdleDays(upload, 8);
    await putPart(teacher, upload, 1, Buffer.alloc(1)).expect(204);
    await runJob(server, deleteIdleUploadsJob);
    await teacher.api.get(`/uploads/${upload.id}`).expect(200);
  });

  test('a reel that has had no video for 30 days is deleted', async () => {
    const { reel } = await createOldReel();
    await runJob(server, deleteIdleUploadsJob);
    expect(await selectReels(reel)).toEqual([]);
  });

  test('an old reel with an active upload stays', async () => {
    const { teacher, reel } = await createOldReel();
    await startUpload(teacher, 'reel', reel, 1);
    await runJob(server, deleteIdleUploadsJob);
    expect(await selectReels(reel)).toEqual([reel]);
  });
});
