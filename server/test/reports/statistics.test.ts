import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { calculateDistribution } from '../../src/features/reports/statistics.ts';
import { startAttempt, submitAnswers } from '../attempts/support.ts';
import { editQuestion, replaceQuiz } from '../quizzes/support.ts';
import { createQuiz, createTeacher } from '../support/factories.ts';
import { startTestServer } from '../support/test-server.ts';
import { createRoster, getCsvLines, getNames } from './support.ts';

const server = await startTestServer();

async function createQuizWithStudents(overrides = {}) {
  const { teacher, course, students } = await createRoster(server, ['Ali', 'Basim', 'Dana']);
  const quiz = await createQuiz(teacher, course, overrides);
  const getStatistics = async () =>
    (await teacher.api.get(`/quizzes/${quiz.id}/statistics`).expect(200)).body;
  return { teacher, course, students, quiz, getStatistics };
}

function getOptionCounts(question) {
  return question.options.map(({ studentCount }) => studentCount);
}

describe('scores', () => {
  test('a quiz without attempts has no average and no share of correct answers', async () => {
    const statistics = await (await createQuizWithStudents()).getStatistics();
    expect(statistics).toMatchObject({ averagePercentage: null, notAttemptedCount: 3 });
    expect(statistics.questions[0].correctPercentage).toBeNull();
  });

  test('the distribution counts first attempts only', async () => {
    const { students, quiz, getStatistics } = await createQuizWithStudents();
    await submitAnswers(students[0], quiz, [0, 1, 0]);
    await submitAnswers(students[0], quiz, [0, 1, 2]);
    await submitAnswers(students[1], quiz, [0, 1, 2]);
    const { distribution } = await getStatistics();
    expect(distribution.filter(({ studentCount }) => studentCount > 0)).toEqual([
      { minPercentage: 50, maxPercentage: 59, studentCount: 1 },
      { minPercentage: 90, maxPercentage: 100, studentCount: 1 },
    ]);
  });

  test('every score falls in exactly one range', () => {
    fc.assert(
      fc.property(fc.nat(20_000), fc.integer({ min: 1, max: 20_000 }), (seed, maxScore) => {
        const ranges = calculateDistribution([
          { score: seed % (maxScore + 1), maxScore, studentCount: 1 },
        ]);
        expect(ranges.filter(({ studentCount }) => studentCount === 1)).toHaveLength(1);
      }),
    );
  });

  test("a deleted student's attempts and the teacher's own are left out", async () => {
    const { teacher, students, quiz, getStatistics } = await createQuizWithStudents();
    await submitAnswers(teacher, quiz, [0, 1, 2]);
    await submitAnswers(students[0], quiz, [0, 1, 2]);
    await students[0].api.delete('/me').expect(204);
    const statistics = await getStatistics();
    expect([statistics.attemptCount, statistics.questions[0].studentCount]).toEqual([0, 0]);
  });

  test('a student who only started the quiz has not attempted it', async () => {
    const { teacher, students, quiz } = await createQuizWithStudents();
    await submitAnswers(students[0], quiz, [0, 1, 2]);
    await startAttempt(students[1], quiz);
    const { body } = await teacher.api.get(`/quizzes/${quiz.id}/not-attempted-students`);
    expect(getNames(body)).toEqual(['Basim', 'Dana']);
  });

  test('another teacher cannot read the statistics or the attempts', async () => {
    const { quiz } = await createQuizWithStudents();
    const { api } = await createTeacher(server);
    for (const path of ['statistics', 'not-attempted-students', 'attempts/export']) {
      expect((await api.get(`/quizzes/${quiz.id}/${path}`)).status).toBe(403);
    }
  });
});

describe('questions', () => {
  test('each option has its share of the first attempts', async () => {
    const { students, quiz, getStatistics } = await createQuizWithStudents();
    await submitAnswers(students[0], quiz, [0, 1, 2]);
    await submitAnswers(students[1], quiz, [0, 1, 2]);
    await submitAnswers(students[2], quiz, [null, 1, 2]);
    await submitAnswers(students[2], quiz, [1, 1, 2]);
    expect((await getStatistics()).questions[0]).toMatchObject({
      correctPercentage: 67,
      options: [{ percentage: 67 }, { percentage: 0 }, { percentage: 0 }],
      unanswered: { studentCount: 1, percentage: 33 },
    });
  });

  test('answers follow a question that moved', async () => {
    const { teacher, students, quiz, getStatistics } = await createQuizWithStudents();
    await submitAnswers(students[0], quiz, [0, 1, 1]);
    await replaceQuiz(teacher, quiz, { questions: quiz.questions.toReversed() }).expect(200);
    await submitAnswers(students[1], quiz, [2, 1, 0]);
    expect(getOptionCounts((await getStatistics()).questions[0])).toEqual([0, 1, 1]);
  });

  test.each([
    ['moved', ['الثالث', 'الأول', 'الثاني'], [0, 0, 1], 0],
    ['had a typo fixed', ['الأول', 'الثانِي', 'الثالث'], [0, 1, 0], 0],
    ['was removed', ['الأول', 'الثالث'], [0, 0], 1],
  ])('an answer follows an option that %s', async (_, options, expectedCounts, removedCount) => {
    const { teacher, students, quiz, getStatistics } = await createQuizWithStudents();
    await submitAnswers(students[0], quiz, [1, 1, 2]);
    await editQuestion(teacher, quiz, 0, { options, correctIndex: options.indexOf('الأول') });
    const [question] = (await getStatistics()).questions;
    expect(getOptionCounts(question)).toEqual(expectedCounts);
    expect(question.removedOptions.studentCount).toBe(removedCount);
  });

  test('the share of correct answers follows a corrected key', async () => {
    const { teacher, students, quiz, getStatistics } = await createQuizWithStudents();
    await submitAnswers(students[0], quiz, [1, 1, 2]);
    await editQuestion(teacher, quiz, 0, { correctIndex: 1 });
    expect((await getStatistics()).questions[0].correctPercentage).toBe(100);
  });
});

describe("the course's quizzes", () => {
  test('each quiz has its own figures', async () => {
    const { teacher, course, students, quiz } = await createQuizWithStudents();
    const draft = await createQuiz(teacher, course, { published: false });
    await submitAnswers(students[0], quiz, [0, 1, 0]);
    await submitAnswers(students[0], quiz, [0, 1, 2]);
    const { body } = await teacher.api.get(`/courses/${course.id}/quizzes`).expect(200);
    expect(body.items).toMatchObject([
      { id: draft.id, published: false, attemptCount: 0, averagePercentage: null },
      { id: quiz.id, attemptCount: 2, attemptedStudentCount: 1, averagePercentage: 75 },
    ]);
  });

  test('a deleted quiz is left out', async () => {
    const { teacher, course, quiz } = await createQuizWithStudents();
    await teacher.api.delete(`/quizzes/${quiz.id}`).expect(204);
    const { body } = await teacher.api.get(`/courses/${course.id}/quizzes`).expect(200);
    expect(body).toEqual({ items: [], nextCursor: null, totalCount: 0 });
  });
});

test("the attempts CSV is in the teacher's locale and time zone, and flags a late arrival", async () => {
  const { teacher, students, quiz } = await createQuizWithStudents({ timeLimitSec: 60 });
  const attempt = await submitAnswers(students[0], quiz, [0, 1, 0]);
  await server.query("UPDATE attempts SET submitted_at = '2027-01-10 22:30Z' WHERE id = $1", [
    attempt.id,
  ]);
  await teacher.api.patch('/me').send({ locale: 'en' }).expect(200);
  const response = await teacher.api.get(`/quizzes/${quiz.id}/attempts/export?utcOffsetMin=180`);
  expect(getCsvLines(response)).toEqual([
    'Student,Attempt,Score,Maximum,Percentage,Score before regrading,Seconds taken,Submitted,Arrived late',
    'Ali,1,5,10,50,,,2027-01-11 01:30,Yes',
  ]);
});
