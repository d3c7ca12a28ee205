import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { insertMessage } from '../../src/features/chat/message-queries.ts';
import {
  deleteUnreferencedImagesJob,
  enqueueImageDeletion,
} from '../../src/features/images/deletion.ts';
import { getImagePath } from '../../src/features/images/files.ts';
import { MEBIBYTE } from '../../src/lib/bytes.ts';
import { runJob } from '../media/support.ts';
import {
  addDevice,
  createClass,
  createQuiz,
  createStudent,
  createTeacher,
} from '../support/factories.ts';
import { createPng, uploadImage } from '../support/images.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();

const postImage = (user, purpose, bytes) =>
  user.api.post(`/images?purpose=${purpose}`).type('image/jpeg').send(bytes);
const getImage = (user, key) => user.api.get(`/images/${key}`);

async function storeCover(bytes) {
  const teacher = await createTeacher(server);
  const { key } = (await postImage(teacher, 'cover', bytes).expect(201)).body;
  return sharp((await getImage(teacher, key).expect(200)).body).metadata();
}

async function createImageQuiz({ published = true } = {}) {
  const school = await createClass(server);
  const imageKey = await uploadImage(school.teacher, 'question');
  const questions = [{ imageKey, options: ['أ', 'ب'], correctIndex: 0, marks: 1 }];
  const quiz = await createQuiz(school.teacher, school.course, { questions, published });
  return { ...school, quiz, imageKey };
}

describe('re-encoding', () => {
  test('the orientation is applied', async () => {
    const photo = sharp(await createPng(64, 48)).withMetadata({ orientation: 6 });
    const metadata = await storeCover(await photo.jpeg().toBuffer());
    expect([metadata.width, metadata.height, metadata.orientation]).toEqual([48, 64, undefined]);
  });

  test('location metadata is removed', async () => {
    const photo = await sharp(await createPng())
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '33/1 18/1 54/1' } })
      .jpeg()
      .toBuffer();
    expect((await sharp(photo).metadata()).exif).toBeDefined();
    expect((await storeCover(photo)).exif).toBeUndefined();
  });

  test('a large image is scaled down', async () => {
    expect(await storeCover(await createPng(4000, 2000))).toMatchObject({
      width: 1024,
      height: 512,
    });
  });
});

describe('limits', () => {
  test.each([
    ['cover', 10 * MEBIBYTE],
    ['question', 10 * MEBIBYTE],
    ['chat', 2 * MEBIBYTE],
  ])('a %s image may have %i bytes and no more', async (purpose, maxBytes) => {
    const teacher = await createTeacher(server);
    const png = await createPng();
    await postImage(teacher, purpose, Buffer.concat([png], maxBytes)).expect(201);
    const refusal = await postImage(teacher, purpose, Buffer.concat([png], maxBytes + 1));
    expect(refusal.body).toMatchObject({ code: 'payload_too_large', details: { maxBytes } });
  });

  test.each([
    ['an empty body', async () => Buffer.alloc(0)],
    [
      'an SVG',
      async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    ],
    ['a truncated PNG', async () => (await createPng(400, 400)).subarray(0, 200)],
    ['a PNG of over 64 million pixels', () => createPng(8001, 8000)],
  ])('%s is refused and not stored', async (_name, createBytes) => {
    const teacher = await createTeacher(server);
    const refusal = await postImage(teacher, 'cover', await createBytes()).expect(400);
    expect(refusal.body.code).toBe('image_invalid');
    expect(await server.query('SELECT FROM images WHERE owner_id = $1', [teacher.id])).toEqual([]);
  });

  test('a user uploads at most 600 images an hour', async () => {
    const student = await createStudent(server);
    await uploadImage(student, 'chat');
    await server.query("UPDATE rate_limits SET points = 599 WHERE key LIKE 'image_uploads:%'");
    await uploadImage(student, 'chat');
    await postImage(student, 'chat', await createPng()).expect(429);
  });

  test.each(['cover', 'question'])('a student cannot upload a %s image', async (purpose) => {
    await postImage(await createStudent(server), purpose, await createPng()).expect(403);
  });
});

describe('who may read', () => {
  test('a guest reads a cover', async () => {
    const key = await uploadImage(await createTeacher(server), 'cover');
    await server.guest.get(`/images/${key}`).expect(200).expect('Content-Type', 'image/webp');
  });

  test('a question image needs access on this device', async () => {
    const { student, imageKey } = await createImageQuiz();
    await getImage(student, imageKey).expect(200);
    await getImage(await addDevice(server, student), imageKey).expect(404);
    await getImage(await createStudent(server), imageKey).expect(404);
    await server.guest.get(`/images/${imageKey}`).expect(404);
  });

  test("a draft quiz's image is for its teacher only", async () => {
    const { teacher, student, imageKey } = await createImageQuiz({ published: false });
    await getImage(teacher, imageKey).expect(200);
    await getImage(student, imageKey).expect(404);
  });

  test('an own attempt keeps a question image readable after revocation', async () => {
    const { teacher, student, code, quiz, imageKey } = await createImageQuiz();
    await student.api
      .post(`/quizzes/${quiz.id}/attempts`)
      .send({ answers: [0] })
      .expect(201);
    await teacher.api.post(`/codes/${code.id}/revoke`);
    await getImage(student, imageKey).expect(200);
  });

  test('a chat image is for the two participants', async () => {
    const { teacher, course, student } = await createClass(server);
    const thread = (await student.api.post('/threads').send({ courseId: course.id })).body;
    const imageKey = await uploadImage(student, 'chat');
    const message = { id: randomUUID(), threadId: thread.id, imageKey };
    await insertMessage(server.context.pool, student.id, message);

    await getImage(teacher, imageKey).expect(200);
    await getImage(await createTeacher(server), imageKey).expect(404);
    await server.guest.get(`/images/${imageKey}`).expect(404);
  });
});

describe('deletion', () => {
  const hasFile = (key) => existsSync(getImagePath(server.context.config, key));

  async function cleanUpAtAge(key, dayCount) {
    await server.query(
      'UPDATE images SET created_at = now() - make_interval(days => $2) WHERE key = $1',
      [key, dayCount],
    );
    await runJob(server, deleteUnreferencedImagesJob);
  }

  test('the job deletes an unreferenced image and keeps a referenced one', async () => {
    const { teacher, imageKey } = await createImageQuiz();
    const keys = [await uploadImage(teacher, 'question'), imageKey];
    await enqueueImageDeletion(server.context.pool, keys);
    await server.runJobs();
    expect(keys.map(hasFile)).toEqual([false, true]);
  });

  test.each([
    [89, true],
    [91, false],
  ])('after %i days, an unreferenced image is kept: %s', async (dayCount, expected) => {
    const key = await uploadImage(await createTeacher(server), 'question');
    await cleanUpAtAge(key, dayCount);
    expect(hasFile(key)).toBe(expected);
  });

  test('an old image that a question shows is kept', async () => {
    const { imageKey } = await createImageQuiz();
    await cleanUpAtAge(imageKey, 365);
    expect(hasFile(imageKey)).toBe(true);
  });
});
