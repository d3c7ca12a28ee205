import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { json } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { createCourse, createQuiz, createTeacher } from '../support/factories.ts';
import { createDeployment } from '../support/processes.ts';
import { waitUntil } from '../support/wait.ts';
import { insertStudents } from './support.ts';

const STUDENT_COUNT = 3000;
const ARRIVAL_PERIOD_MS = 10_000;
const RETRY_DELAY_MS = 1000;
const MAX_CONNECTIONS = 100;

// The quiz's questions are worth 2, 3 and 5 marks, and their correct indexes are 0, 1 and 2.
const ANSWER_SHEETS = [
  { answers: [0, 1, 2], score: 10 },
  { answers: [0, 1, 0], score: 5 },
  { answers: [1, 1, 2], score: 8 },
  { answers: [0, null, 1], score: 2 },
  { answers: [null, null, null], score: 0 },
];

/** Gives each student an open attempt and an answer sheet. */
async function startAttempts(server, quiz, students) {
  // An attempt takes its student's id, which is as unique as a new one.
  await server.query(
    `INSERT INTO attempts (id, user_id, course_id, quiz_id, revision_id)
     SELECT student_id, student_id, course_id, id, revision_id
     FROM quizzes, unnest($2::uuid[]) student_id WHERE id = $1`,
    [quiz.id, students.map((student) => student.id)],
  );
  return students.map(({ id, token }, index) => ({
    attemptId: id,
    token,
    ...ANSWER_SHEETS[index % ANSWER_SHEETS.length],
  }));
}

/** Submits as phones do: again after a network error or a 503, and after no other reply. */
function createSubmitter(url) {
  const agent = new Agent({ keepAlive: true, maxSockets: MAX_CONNECTIONS });
  const controller = new AbortController();
  onTestFinished(() => {
    controller.abort();
    agent.destroy();
  });
  const counts = { answered: 0, retried: 0 };

  async function sendRequest({ token, attemptId, answers }) {
    const headers = { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' };
    const outgoing = request(url, { method: 'POST', agent, headers });
    const [response] = await once(outgoing.end(JSON.stringify({ attemptId, answers })), 'response');
    return { status: response.statusCode, score: (await json(response)).score };
  }

  async function submit(attempt) {
    while (!controller.signal.aborted) {
      const reply = await sendRequest(attempt).catch(() => undefined);
      if (reply && reply.status !== 503) {
        counts.answered += 1;
        return reply;
      }
      counts.retried += 1;
      await setTimeout(RETRY_DELAY_MS);
    }
  }
  return { submit, counts };
}

test('3,000 submissions across a kill and a restart are each stored once and scored', async () => {
  const deployment = await createDeployment();
  const server = await deployment.startProcess();
  const teacher = await createTeacher(deployment);
  const course = await createCourse(deployment, teacher);
  const quiz = await createQuiz(teacher, course);
  const students = await insertStudents(deployment, course, STUDENT_COUNT);
  const attempts = await startAttempts(deployment, quiz, students);
  const { submit, counts } = createSubmitter(`${deployment.url}/quizzes/${quiz.id}/attempts`);

  const replies = attempts.map(async (attempt, index) => {
    await setTimeout((index * ARRIVAL_PERIOD_MS) / STUDENT_COUNT);
    return submit(attempt);
  });
  await waitUntil(() => counts.answered >= STUDENT_COUNT / 3);
  const exit = server.kill();
  deployment.apiProxy.disconnect();
  await exit;
  await deployment.startProcess();

  expect(await Promise.all(replies)).toEqual(attempts.map(({ score }) => ({ status: 201, score })));
  expect(counts.retried).toBeGreaterThan(0);
  const rows = await deployment.query('SELECT id, answers, score, attempt_number FROM attempts');
  const rowsById = new Map(rows.map(({ id, ...row }) => [id, row]));
  expect(rows).toHaveLength(STUDENT_COUNT);
  expect(attempts.map(({ attemptId }) => rowsById.get(attemptId))).toEqual(
    attempts.map(({ answers, score }) => ({ answers, score, attempt_number: 1 })),
  );
}, 120_000);
