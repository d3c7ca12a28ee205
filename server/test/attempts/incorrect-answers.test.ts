import { expect, test } from 'vitest';
import { editQuestion, editQuiz } from '../quizzes/support.ts';
import { createCourse, createQuiz, enrollStudent } from '../support/factories.ts';
import { startTestServer } from '../support/test-server.ts';
import {
  ALL_RIGHT,
  ALL_WRONG,
  createClassWithQuiz,
  createQuestions,
  getBody,
  LAST_WRONG,
  startAttempt,
  submitAttempt,
  takeQuiz,
} from './support.ts';

const server = await startTestServer();

async function getMissedTexts(student, query = '') {
  const { items } = await getBody(student, `/me/incorrect-answers${query}`);
  return items.map((item) => item.text).sort();
}

/** A class whose student got the third question wrong. */
async function createClassWithMistake() {
  const members = await createClassWithQuiz(server);
  await takeQuiz(members.student, members.quiz, LAST_WRONG);
  return members;
}

test('a missed question comes with its key and explanation', async () => {
  const { student } = await createClassWithMistake();
  expect((await getBody(student, '/me/incorrect-answers')).items).toMatchObject([
    { text: 'السؤال 3', chosenIndex: 0, correctIndex: 2, explanation: 'الشرح 3' },
  ]);
});

test('a question left unanswered in a submitted attempt is missed', async () => {
  const { student, quiz } = await createClassWithQuiz(server);
  await takeQuiz(student, quiz, [null, 1, 2]);
  expect(await getMissedTexts(student)).toEqual(['السؤال 1']);
});

test('only the latest submitted answer decides', async () => {
  const { student, quiz } = await createClassWithMistake();
  await takeQuiz(student, quiz, [1, 1, 2]);
  await startAttempt(student, quiz);
  expect(await getMissedTexts(student)).toEqual(['السؤال 1']);
});

test('a question follows a typo fix and a move', async () => {
  const { teacher, student, quiz } = await createClassWithMistake();
  const [first, second, third] = quiz.questions;
  await editQuiz(teacher, quiz, { questions: [{ ...third, text: 'نص مصحّح' }, first, second] });
  expect(await getMissedTexts(student)).toEqual(['نص مصحّح']);
});

test('a right answer to a later version clears the mistake', async () => {
  const { teacher, student, quiz } = await createClassWithMistake();
  await editQuestion(teacher, quiz, 2, { text: 'نص مصحّح' });
  await takeQuiz(student, quiz, ALL_RIGHT);
  expect(await getMissedTexts(student)).toEqual([]);
});

test('a later submission that lacks the question leaves its mistake', async () => {
  const { teacher, student, quiz } = await createClassWithQuiz(server);
  const { attemptId } = await startAttempt(student, quiz);
  await editQuiz(teacher, quiz, { questions: [...quiz.questions, ...createQuestions(1)] });
  await takeQuiz(student, quiz, [...ALL_RIGHT, 1]);
  await submitAttempt(student, quiz, { attemptId, answers: ALL_RIGHT });

  const { items } = await getBody(student, '/me/incorrect-answers');
  expect(items).toMatchObject([{ options: ['صح', 'خطأ'] }]);
});

test('the key of a question added after the attempt is not revealed', async () => {
  const { teacher, student, quiz } = await createClassWithMistake();
  await editQuiz(teacher, quiz, { questions: [...quiz.questions, ...createQuestions(1)] });
  expect(await getMissedTexts(student)).toEqual(['السؤال 3']);
});

test('the key of options that changed after the attempt is not revealed', async () => {
  const { teacher, student, quiz } = await createClassWithMistake();
  await editQuestion(teacher, quiz, 2, { options: ['واحد', 'اثنان', 'ثلاثة'] });
  expect(await getMissedTexts(student)).toEqual([]);
});

test("a key correction in the student's favour clears the mistake", async () => {
  const { teacher, student, quiz } = await createClassWithMistake();
  await editQuestion(teacher, quiz, 2, { correctIndex: 0 });
  expect(await getMissedTexts(student)).toEqual([]);
});

test.each([
  [
    'removed',
    (teacher, quiz) => editQuiz(teacher, quiz, { questions: quiz.questions.slice(0, 2) }),
  ],
  ['in a draft', (teacher, quiz) => editQuiz(teacher, quiz, { published: false })],
  ['in a deleted quiz', (teacher, quiz) => teacher.api.delete(`/quizzes/${quiz.id}`)],
])('a question that is now %s is left out', async (_name, changeQuiz) => {
  const { teacher, student, quiz } = await createClassWithMistake();
  await changeQuiz(teacher, quiz);
  expect(await getMissedTexts(student)).toEqual([]);
});

test('the list is filtered by course, and My Progress has the same counts', async () => {
  const { teacher, course, student } = await createClassWithMistake();
  const otherCourse = await createCourse(server, teacher);
  await enrollStudent(teacher, otherCourse, student);
  await takeQuiz(student, await createQuiz(teacher, otherCourse), ALL_WRONG);

  const progress = await getBody(student, '/me/progress');

  expect(await getMissedTexts(student, `?courseId=${course.id}`)).toEqual(['السؤال 3']);
  expect(progress.items.map((item) => item.incorrectAnswerCount)).toEqual([3, 1]);
  expect(progress.totals.incorrectAnswerCount).toBe(4);
});

test('pages cover every missed question once', async () => {
  const { student, quiz } = await createClassWithQuiz(server);
  await takeQuiz(student, quiz, ALL_WRONG);

  const first = await getBody(student, '/me/incorrect-answers?limit=2');
  const second = await getBody(student, `/me/incorrect-answers?limit=2&cursor=${first.nextCursor}`);

  const texts = [...first.items, ...second.items].map((item) => item.text);
  expect(texts.sort()).toEqual(['السؤال 1', 'السؤال 2', 'السؤال 3']);
  expect(first.totalCount).toBe(3);
});
