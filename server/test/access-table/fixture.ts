import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { insertMessage } from '../../src/features/chat/message-queries.ts';
import { getImagePath } from '../../src/features/images/files.ts';
import { getNoteDirectoryKey, getVideoKey, resolveKey } from '../../src/features/media/storage.ts';
import { openThread } from '../chat/support.ts';
import { PDF, sendParts } from '../media/support.ts';
import {
  addDevice,
  createCourse,
  createLecture,
  createQuiz,
  createStudent,
  createTeacher,
} from '../support/factories.ts';
import { createPng } from '../support/images.ts';

export const PNG = await createPng();

async function storeFile(filePath, content) {
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, content);
}

async function storeImage(server, owner, purpose) {
  const [{ key }] = await server.query(
    'INSERT INTO images (owner_id, purpose, width, height) VALUES ($1, $2, 64, 48) RETURNING key',
    [owner.id, purpose],
  );
  await storeFile(getImagePath(server.context.config, key), PNG);
  return key;
}

async function storeVideo(server, targetId) {
  const videoKey = getVideoKey(targetId);
  await storeFile(resolveKey(server.context.config, videoKey, 'master.m3u8'), '#EXTM3U\n');
  return videoKey;
}

async function createPlayableLecture(server, course, options = {}) {
  const lecture = await createLecture(server, course, options);
  const noteKey = `${getNoteDirectoryKey(lecture.id)}/note.pdf`;
  await storeFile(resolveKey(server.context.config, noteKey), PDF);
  await server.query('UPDATE lectures SET video_key = $2, note_key = $3 WHERE id = $1', [
    lecture.id,
    await storeVideo(server, lecture.id),
    noteKey,
  ]);
  return lecture;
}

async function createPlayableReel(server, teacher) {
  const id = randomUUID();
  await server.query(
    `INSERT INTO reels (id, teacher_id, caption, status, video_key, duration_sec)
     VALUES ($1, $2, 'قانون أوم', 'ready', $3, 30)`,
    [id, teacher.id, await storeVideo(server, id)],
  );
  return { id };
}

/** Redeems `code`, submits `quiz` and opens the thread. */
async function joinCourse(student, { course, quiz, code }) {
  await student.api.post('/codes/redeem').send({ code: code.code }).expect(200);
  const { body: attempt } = await student.api
    .post(`/quizzes/${quiz.id}/attempts`)
    .send({ answers: [0] })
    .expect(201);
  return { attempt, thread: await openThread(student, course) };
}

/** One course with one of everything, and a user in each role of the access table. */
export async function createFixture(server) {
  const owner = await createTeacher(server);
  const course = await createCourse(server, owner);
  const questionImageKey = await storeImage(server, owner, 'question');
  const questions = [
    { imageKey: questionImageKey, options: ['أ', 'ب'], correctIndex: 0, marks: 1 },
  ];
  const quiz = await createQuiz(owner, course, { questions });
  const batch = await owner.api
    .post(`/courses/${course.id}/codes`)
    .send({ codeCount: 4, maxDevices: 2 })
    .expect(201);
  const [code, revokedCode, deletedUserCode, unusedCode] = batch.body.items;

  const enrolled = await createStudent(server);
  const { attempt, thread } = await joinCourse(enrolled, { course, quiz, code });
  const chatImageKey = await storeImage(server, enrolled, 'chat');
  const message = { id: randomUUID(), threadId: thread.id, imageKey: chatImageKey };
  await insertMessage(server.context.pool, enrolled.id, message);

  const revoked = await createStudent(server);
  const revokedHistory = await joinCourse(revoked, { course, quiz, code: revokedCode });
  await owner.api.post(`/codes/${revokedCode.id}/revoke`).expect(200);

  const deleted = await createStudent(server);
  await deleted.api.post('/codes/redeem').send({ code: deletedUserCode.code }).expect(200);
  const deletedSessionId = await selectSessionId(server, deleted);
  await deleted.api.delete('/me').expect(204);

  const pending = await createStudent(server);
  await server.query("UPDATE users SET teacher_status = 'pending' WHERE id = $1", [pending.id]);

  const emptyLecture = await createLecture(server, course, { status: 'uploading' });
  return {
    server,
    course,
    quiz,
    code,
    unusedCode,
    attempt,
    thread,
    revokedAttempt: revokedHistory.attempt,
    revokedThread: revokedHistory.thread,
    questionImageKey,
    chatImageKey,
    coverKey: await storeImage(server, owner, 'cover'),
    draftQuiz: await createQuiz(owner, course, { published: false }),
    emptyLecture,
    lecture: await createPlayableLecture(server, course),
    freeLecture: await createPlayableLecture(server, course, { isFree: true }),
    reel: await createPlayableReel(server, owner),
    upload: await sendParts(owner, 'note', emptyLecture, PDF),
    users: {
      guest: { api: server.guest },
      student: await createStudent(server),
      enrolled,
      unbound: await addDevice(server, enrolled),
      revoked,
      deleted: { ...deleted, endedSessionId: deletedSessionId },
      pending,
      otherTeacher: await createTeacher(server),
      owner,
    },
  };
}

/** The user's session, or the one that a deleted user had. Undefined for a guest. */
export async function selectSessionId(server, user) {
  const [session] = await server.query(
    `SELECT sessions.id FROM sessions JOIN devices ON devices.id = device_id
     WHERE user_id = $1 AND install_id = $2`,
    [user.id, user.installId],
  );
  return session?.id ?? user.endedSessionId;
}
