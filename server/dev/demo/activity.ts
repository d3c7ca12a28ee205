import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';
import { executeStatement } from '../../src/database/query.ts';
import type { PublishedCourse } from './publish-course.ts';
import type { DemoServer, DemoUser } from './users.ts';

export async function createCodes(course: PublishedCourse, codeCount: number): Promise<string[]> {
  const { items } = await course.teacher.request<{ items: { code: string }[] }>(
    'POST',
    `/courses/${course.id}/codes`,
    { codeCount, maxDevices: 5 },
  );
  return items.map(({ code }) => code);
}

export async function enrollStudent(student: DemoUser, course: PublishedCourse): Promise<void> {
  const [code] = await createCodes(course, 1);
  await student.request('POST', '/codes/redeem', { code });
}

/** Completes the first `completedCount` lectures and stops halfway through the next. */
export async function watchLectures(
  student: DemoUser,
  course: PublishedCourse,
  completedCount: number,
): Promise<void> {
  const { lectures } = await student.request<{ lectures: { id: string; durationSec: number }[] }>(
    'GET',
    `/courses/${course.id}`,
  );
  for (const [index, { id, durationSec }] of lectures.slice(0, completedCount + 1).entries()) {
    const positionSec = index < completedCount ? durationSec : Math.floor(durationSec / 2);
    const progress = { positionSec, watchedRanges: [[0, positionSec]] };
    await student.request('PUT', `/lectures/${id}/progress`, progress);
  }
}

/** Submits an attempt with `mistakeCount` wrong answers, and dates it `daysAgo`. */
export async function takeQuiz(
  server: DemoServer,
  student: DemoUser,
  quiz: PublishedCourse['quizzes'][number],
  { mistakeCount, daysAgo }: { mistakeCount: number; daysAgo: number },
): Promise<void> {
  const answers = quiz.questions.map(({ correctIndex, options }, index) => {
    const isMistake = (index + daysAgo) % quiz.questions.length < mistakeCount;
    return isMistake ? (correctIndex + 1) % options.length : correctIndex;
  });
  const { attemptId } = await student.request<{ attemptId: string }>(
    'POST',
    `/quizzes/${quiz.id}/start`,
  );
  const elapsedSec = 70 + daysAgo * 4;
  await student.request('POST', `/quizzes/${quiz.id}/attempts`, { attemptId, answers, elapsedSec });
  await executeStatement(
    server.pool,
    `UPDATE attempts SET started_at = started_at - make_interval(days => $2),
       submitted_at = submitted_at - make_interval(days => $2)
     WHERE id = $1`,
    [attemptId, daysAgo],
  );
}

export async function sendMessages(
  server: DemoServer,
  threadId: string,
  messages: [sender: DemoUser, text: string][],
): Promise<void> {
  for (const [{ token }, text] of messages) {
    const socket = io(server.url, { transports: ['websocket'], auth: { token }, forceNew: true });
    await socket.emitWithAck('message:send', { id: randomUUID(), threadId, text });
    socket.close();
  }
}
