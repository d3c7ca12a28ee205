import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { getAttempt, submitAnswers } from '../attempts/support.ts';
import { createClass, createCourse, createQuiz, createTeacher } from '../support/factories.ts';
import { uploadImage } from '../support/images.ts';
import { startTestServer } from '../support/test-server.ts';
import { editQuestion, replaceQuiz } from './support.ts';

const server = await startTestServer();
const { teacher, course, student } = await createClass(server);
const otherTeacher = await createTeacher(server);

const QUESTION = { text: 'وحدة السعة؟', options: ['فاراد', 'أوم'], correctIndex: 0, marks: 1 };

function postQuiz(overrides) {
  const body = { title: 'اختبار', published: true, questions: [QUESTION], ...overrides };
  return teacher.api.post(`/courses/${course.id}/quizzes`).send(body);
}

async function countRevisions(quiz) {
  return (await server.query('SELECT FROM quiz_revisions WHERE quiz_id = $1', [quiz.id])).length;
}

describe('creating', () => {
  test('a created quiz is returned with its answer key', async () => {
    const quiz = await createQuiz(teacher, course);
    const { body } = await teacher.api.get(`/quizzes/${quiz.id}`).expect(200);
    expect(body.questions.map(({ correctIndex }) => correctIndex)).toEqual([0, 1, 2]);
  });

  test('a question may be an image without text', async () => {
    const imageKey = await uploadImage(teacher, 'question');
    const { body } = await postQuiz({ questions: [{ ...QUESTION, text: ' ', imageKey }] });
    expect(body.questions[0]).toMatchObject({ text: null, imageKey });
  });

  test('options with quotes, braces and the word NULL are stored as typed', async () => {
    const options = ['NULL', '{"a", b}', 'back\\slash', '😀'];
    const { body } = await postQuiz({ questions: [{ ...QUESTION, options }] });
    expect(body.questions[0].options).toEqual(options);
  });

  test('200 questions with every text at its limit are accepted', async () => {
    const question = {
      ...QUESTION,
      text: 'س'.repeat(2000),
      explanation: 'ش'.repeat(2000),
      options: Array(6).fill('خ'.repeat(500)),
    };
    const { body } = await postQuiz({ questions: Array(200).fill(question) }).expect(201);
    expect(body.questions).toHaveLength(200);
  });

  test('a body over 4 MB is refused', async () => {
    const { body } = await postQuiz({ title: 'x'.repeat(4 * 1024 ** 2) }).expect(413);
    expect(body.code).toBe('payload_too_large');
  });

  test.each([
    ['no questions', { questions: [] }],
    ['201 questions', { questions: Array(201).fill(QUESTION) }],
    ['a blank title', { title: ' ' }],
    ['a time limit of 9 s', { timeLimitSec: 9 }],
    ['a time limit over 5 h', { timeLimitSec: 18_001 }],
  ])('a quiz with %s is refused', async (_, overrides) => {
    const { body } = await postQuiz(overrides).expect(400);
    expect(body.code).toBe('invalid_input');
  });

  test.each([
    ['text', { text: '' }],
    ['text', { text: 'س'.repeat(2001) }],
    ['options', { options: ['واحد'] }],
    ['options', { options: [...'1234567'] }],
    ['options', { options: ['أ', ' '] }],
    ['correctIndex', { correctIndex: 2 }],
    ['marks', { marks: 0 }],
    ['marks', { marks: 101 }],
  ])('invalid %s is reported with the index of its question (%#)', async (field, changes) => {
    const { body } = await postQuiz({ questions: [QUESTION, { ...QUESTION, ...changes }] });
    expect(body.details.issues[0].path.slice(0, 3)).toEqual(['questions', 1, field]);
  });

  test("another teacher's image is refused, and nothing is stored", async () => {
    const id = randomUUID();
    const imageKey = await uploadImage(otherTeacher, 'question');
    const { body } = await postQuiz({ id, questions: [{ ...QUESTION, imageKey }] }).expect(400);
    expect(body).toMatchObject({ code: 'image_unknown', details: { key: imageKey } });
    await teacher.api.get(`/quizzes/${id}`).expect(404);
  });

  test('three parallel requests with one id create one quiz with one revision', async () => {
    const id = randomUUID();
    const replies = await Promise.all([1, 2, 3].map(() => postQuiz({ id }).expect(201)));
    expect(new Set(replies.map(({ body }) => body.questions[0].id)).size).toBe(1);
    expect(await countRevisions({ id })).toBe(1);
  });

  test('a repeated create applies the edits made since the first request', async () => {
    const id = randomUUID();
    await postQuiz({ id }).expect(201);
    const { body } = await postQuiz({ id, title: 'عنوان جديد' }).expect(201);
    expect(body).toMatchObject({ id, title: 'عنوان جديد' });
  });

  test("the id of another course's quiz is refused", async () => {
    const { id } = await createQuiz(otherTeacher, await createCourse(server, otherTeacher));
    const { body } = await postQuiz({ id }).expect(409);
    expect(body.code).toBe('quiz_id_in_use');
  });
});

describe('replacing', () => {
  test('changing only the settings adds no revision', async () => {
    const quiz = await createQuiz(teacher, course);
    const changes = { title: 'جديد', timeLimitSec: 600, published: false };
    const { body } = await replaceQuiz(teacher, quiz, changes).expect(200);
    expect(body).toMatchObject(changes);
    expect(await countRevisions(quiz)).toBe(1);
  });

  test('questions keep their ids when they are reordered', async () => {
    const quiz = await createQuiz(teacher, course);
    const questions = quiz.questions.toReversed();
    const { body } = await replaceQuiz(teacher, quiz, { questions }).expect(200);
    expect(body.questions).toEqual(questions);
  });

  test('a repeated request that adds a question adds one revision', async () => {
    const quiz = await createQuiz(teacher, course);
    const questions = [...quiz.questions, QUESTION];
    await replaceQuiz(teacher, quiz, { questions }).expect(200);
    await replaceQuiz(teacher, quiz, { questions }).expect(200);
    expect(await countRevisions(quiz)).toBe(2);
  });

  test('a repeated question id is refused', async () => {
    const quiz = await createQuiz(teacher, course);
    const questions = [quiz.questions[0], quiz.questions[0]];
    const { body } = await replaceQuiz(teacher, quiz, { questions }).expect(400);
    expect(body.message).toContain(questions[0].id);
  });

  test("another quiz's question id is refused", async () => {
    const { questions } = await createQuiz(teacher, course);
    const quiz = await createQuiz(teacher, course);
    const { body } = await replaceQuiz(teacher, quiz, { questions }).expect(400);
    expect(body.message).toContain(questions[0].id);
  });

  test('a submitted attempt keeps the text and marks that it saw', async () => {
    const quiz = await createQuiz(teacher, course);
    const attempt = await submitAnswers(student, quiz, [0, 1, 2]);
    await editQuestion(teacher, quiz, 0, { text: 'نص جديد', marks: 50 });
    expect(await getAttempt(student, attempt)).toEqual(attempt);
  });
});

describe('deleting', () => {
  test('a deleted quiz can be neither read nor replaced', async () => {
    const quiz = await createQuiz(teacher, course);
    await teacher.api.delete(`/quizzes/${quiz.id}`).expect(204);
    expect((await teacher.api.get(`/quizzes/${quiz.id}`)).status).toBe(404);
    expect((await replaceQuiz(teacher, quiz)).status).toBe(404);
  });

  test('a deleted quiz keeps its attempts', async () => {
    const quiz = await createQuiz(teacher, course);
    const attempt = await submitAnswers(student, quiz, [0, 1, 0]);
    await teacher.api.delete(`/quizzes/${quiz.id}`).expect(204);
    expect(await getAttempt(student, attempt)).toMatchObject({ score: 5, maxScore: 10 });
  });
});

test.each([
  ['a student', student],
  ['another teacher', otherTeacher],
])('%s cannot read, replace or delete a quiz', async (_, user) => {
  const quiz = await createQuiz(teacher, course);
  const replies = [
    await user.api.get(`/quizzes/${quiz.id}`),
    await replaceQuiz(user, quiz),
    await user.api.delete(`/quizzes/${quiz.id}`),
  ];
  expect(replies.map(({ status }) => status)).toEqual([403, 403, 403]);
});

test('a save advances updatedAt', async () => {
  const { id } = await createQuiz(teacher, course);
  await server.query("UPDATE quizzes SET updated_at = now() - interval '1 day' WHERE id = $1", [
    id,
  ]);
  const { body: quiz } = await teacher.api.get(`/quizzes/${id}`).expect(200);
  const savedQuiz = await editQuestion(teacher, quiz, 0, { correctIndex: 1 });
  expect(Date.parse(savedQuiz.updatedAt)).toBeGreaterThan(Date.parse(quiz.updatedAt));
});
