import fc from 'fast-check';
import { expect, test } from 'vitest';
import { gradeAnswers } from '../../src/features/attempts/grading.ts';
import { getAttempt, startAttempt, submitAnswers, submitAttempt } from '../attempts/support.ts';
import { createClass, createQuiz } from '../support/factories.ts';
import { startTestServer } from '../support/test-server.ts';
import { editQuestion, replaceQuiz } from './support.ts';

const server = await startTestServer();
const { teacher, course, student } = await createClass(server);

/** An attempt worth 5/10, which chose the first option of the last question instead of the third. */
async function createAttemptedQuiz() {
  const quiz = await createQuiz(teacher, course);
  return { quiz, attempt: await submitAnswers(student, quiz, [0, 1, 0]) };
}

test('correcting the key turns 5/10 into 10/10 and keeps the score first given', async () => {
  const { quiz, attempt } = await createAttemptedQuiz();
  await editQuestion(teacher, quiz, 2, { correctIndex: 0 });
  expect(await getAttempt(student, attempt)).toMatchObject({
    score: 10,
    percentage: 100,
    originalScore: 5,
    correctIndexes: [0, 1, 0],
  });
});

test('an answer that matched the wrong key loses its marks', async () => {
  const { quiz, attempt } = await createAttemptedQuiz();
  await editQuestion(teacher, quiz, 1, { correctIndex: 0 });
  expect(await getAttempt(student, attempt)).toMatchObject({ score: 2, originalScore: 5 });
});

test('the reply counts only the attempts whose score changed', async () => {
  const { quiz } = await createAttemptedQuiz();
  await submitAnswers(student, quiz, [0, 1, null]);
  const saved = await editQuestion(teacher, quiz, 2, { correctIndex: 0 });
  expect(saved.regradedAttemptCount).toBe(1);
});

test('a second correction keeps the score first given', async () => {
  const { quiz, attempt } = await createAttemptedQuiz();
  const corrected = await editQuestion(teacher, quiz, 2, { correctIndex: 0 });
  await editQuestion(teacher, corrected, 0, { correctIndex: 1 });
  expect(await getAttempt(student, attempt)).toMatchObject({ score: 8, originalScore: 5 });
});

test('a correction replaces the explanation of the wrong key', async () => {
  const { quiz, attempt } = await createAttemptedQuiz();
  await editQuestion(teacher, quiz, 2, { correctIndex: 0, explanation: 'الشرح الصحيح' });
  expect((await getAttempt(student, attempt)).questions[2].explanation).toBe('الشرح الصحيح');
});

test('a correction follows the question after a typo fix and a move', async () => {
  const { quiz, attempt } = await createAttemptedQuiz();
  const fixed = await editQuestion(teacher, quiz, 2, { text: 'نص مصحّح' });
  const moved = await replaceQuiz(teacher, fixed, { questions: fixed.questions.toReversed() });
  await editQuestion(teacher, moved.body, 0, { correctIndex: 0 });
  expect((await getAttempt(student, attempt)).score).toBe(10);
});

test('a correction awards the marks that the attempt started with', async () => {
  const { quiz, attempt } = await createAttemptedQuiz();
  await editQuestion(teacher, quiz, 2, { correctIndex: 0, marks: 90 });
  expect(await getAttempt(student, attempt)).toMatchObject({ score: 10, maxScore: 10 });
});

test('an open attempt on an older revision is graded with the corrected key', async () => {
  const quiz = await createQuiz(teacher, course);
  const { attemptId } = await startAttempt(student, quiz);
  const fixed = await editQuestion(teacher, quiz, 2, { text: 'نص مصحّح' });
  await editQuestion(teacher, fixed, 2, { correctIndex: 0 });
  expect((await submitAttempt(student, quiz, { attemptId, answers: [0, 1, 0] })).score).toBe(10);
});

test.each([
  ['saving it as a new question', { id: undefined, correctIndex: 0 }],
  ['reordering its options', { options: ['الثالث', 'الأول', 'الثاني'], correctIndex: 0 }],
  ['replacing an option', { options: ['الرابع', 'الثاني', 'الثالث'], correctIndex: 0 }],
  ['removing an option', { options: ['الثاني', 'الثالث'], correctIndex: 0 }],
  ['adding an option', { options: ['الأول', 'الثاني', 'الثالث', 'الرابع'], correctIndex: 0 }],
])('a correct index changed by %s regrades nothing', async (_, changes) => {
  const { quiz, attempt } = await createAttemptedQuiz();
  await editQuestion(teacher, quiz, 2, changes);
  expect(await getAttempt(student, attempt)).toEqual(attempt);
});

test('a correction with reordered options regrades by the text of the option', async () => {
  const { quiz, attempt } = await createAttemptedQuiz();
  await editQuestion(teacher, quiz, 2, { options: ['الثالث', 'الثاني', 'الأول'], correctIndex: 2 });
  expect(await getAttempt(student, attempt)).toMatchObject({
    score: 10,
    correctIndexes: [0, 1, 0],
  });
});

test('a correction skips the attempts that saw other options', async () => {
  const { quiz, attempt } = await createAttemptedQuiz();
  const edited = await editQuestion(teacher, quiz, 2, { options: ['س', 'ص', 'ع'] });
  const laterAttempt = await submitAnswers(student, quiz, [0, 1, 0]);
  await editQuestion(teacher, edited, 2, { correctIndex: 0 });
  expect((await getAttempt(student, attempt)).score).toBe(5);
  expect((await getAttempt(student, laterAttempt)).score).toBe(10);
});

test('submissions that race a correction all end with the new key', async () => {
  const quiz = await createQuiz(teacher, course);
  const submitMany = () => Array.from({ length: 8 }, () => submitAnswers(student, quiz, [0, 1, 0]));
  await Promise.all([
    ...submitMany(),
    editQuestion(teacher, quiz, 2, { correctIndex: 0 }),
    ...submitMany(),
  ]);
  const attempts = await server.query('SELECT score FROM attempts WHERE quiz_id = $1', [quiz.id]);
  expect(attempts.map(({ score }) => score)).toEqual(Array(16).fill(10));
});

test('after any edits, each score equals grading against the key that its result shows', async () => {
  const indexArbitrary = fc.nat(2);
  const questionEditArbitrary = fc.record(
    {
      options: fc.array(fc.constantFrom('أ', 'ب', 'ج'), { minLength: 3, maxLength: 3 }),
      correctIndex: indexArbitrary,
      marks: fc.integer({ min: 1, max: 100 }),
    },
    { requiredKeys: ['correctIndex'] },
  );
  const stepArbitrary = fc.record({
    answers: fc.array(fc.option(indexArbitrary), { minLength: 3, maxLength: 3 }),
    edits: fc.array(questionEditArbitrary, { minLength: 3, maxLength: 3 }),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 1, maxLength: 4 }), async (steps) => {
      let quiz = await createQuiz(teacher, course);
      const submissions = [];
      for (const { answers, edits } of steps) {
        submissions.push({ answers, attempt: await submitAnswers(student, quiz, answers) });
        const questions = quiz.questions.map((question, index) => ({
          ...question,
          ...edits[index],
        }));
        quiz = (await replaceQuiz(teacher, quiz, { questions }).expect(200)).body;
      }
      for (const { answers, attempt } of submissions) {
        const { score, questions } = await getAttempt(student, attempt);
        expect(score).toBe(gradeAnswers(questions, answers));
      }
    }),
    { numRuns: 20 },
  );
});
