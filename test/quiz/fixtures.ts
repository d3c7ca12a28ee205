import { startAttempt, updateAttempt } from '@/lib/quiz/stored-attempts';
import { mockRoute } from '../support/mock-api';

export const START_TIME_MS = Date.parse('2027-01-11T09:00:00.000Z');

/** Three questions worth 2, 3 and 5 marks, whose correct indexes are 0, 1 and 2. */
export const QUESTIONS = [2, 3, 5].map((marks, index) => ({
  id: `question-${index + 1}`,
  text: `Text of question ${index + 1}`,
  imageKey: null,
  imageAspectRatio: null,
  options: ['Farad', 'Ohm', 'Henry'],
  marks,
}));

export function createStartedAttempt({ quizId = 'quiz-1', timeLimitSec = null } = {}) {
  return {
    attemptId: `attempt-of-${quizId}`,
    quizId,
    quizTitle: 'Capacitors',
    courseId: 'course-1',
    timeLimitSec,
    questions: QUESTIONS,
    serverTime: new Date(START_TIME_MS).toISOString(),
    deadlineAt: timeLimitSec && new Date(START_TIME_MS + timeLimitSec * 1000).toISOString(),
  };
}

export function createSummary(overrides = {}) {
  return {
    id: 'attempt-of-quiz-1',
    quizId: 'quiz-1',
    quizTitle: 'Capacitors',
    courseId: 'course-1',
    attemptNumber: 1,
    score: 5,
    maxScore: 10,
    percentage: 50,
    isLate: false,
    submittedAt: new Date(START_TIME_MS).toISOString(),
    ...overrides,
  };
}

/** A result of 5/10, with the third question wrong. */
export function createResult(student, overrides = {}) {
  return {
    ...createSummary(),
    studentId: student.id,
    studentName: student.displayName,
    elapsedSec: 492,
    originalScore: null,
    previousPercentage: null,
    bestPercentage: 50,
    isPersonalBest: false,
    isQuizAvailable: true,
    correctIndexes: [0, 1, 2],
    questions: QUESTIONS.map((question, index) => ({
      ...question,
      correctIndex: index,
      chosenIndex: [0, 1, 0][index],
      explanation: `Explanation ${index + 1}`,
    })),
    ...overrides,
  };
}

/** Stores an open attempt with `answers`, as starting the quiz and answering would. */
export async function storeOpenAttempt(student, { answers = [0, 1, 0], ...options } = {}) {
  const started = createStartedAttempt(options);
  mockRoute(`POST /quizzes/${started.quizId}/start`, started);
  const attemptId = await startAttempt(student.id, started.quizId);
  await updateAttempt(student.id, attemptId, 'open', () => ({ answers }));
  return attemptId;
}

export function mockSubmission(student, quizId = 'quiz-1') {
  mockRoute(`POST /quizzes/${quizId}/attempts`, ({ body }) =>
    createResult(student, { id: body.attemptId, quizId }),
  );
}

export function mockServerTime(secondsAfterStart) {
  mockRoute('GET /health', {
    serverTime: new Date(START_TIME_MS + secondsAfterStart * 1000).toISOString(),
  });
}

export function mockProgress(attempts, courseOverrides = {}) {
  const totals = {
    attemptCount: attempts.length,
    averagePercentage: attempts.length > 0 ? 64 : null,
    completedLectureCount: 15,
    incorrectAnswerCount: 0,
  };
  const points = [...attempts].reverse();
  const course = {
    ...totals,
    id: 'course-1',
    title: 'Physics',
    lectureCount: 24,
    completionPercentage: 63,
    recentScores: points,
    ...courseOverrides,
  };
  mockRoute('GET /me/progress', { items: [course], nextCursor: null, totals });
  mockRoute('GET /me/scores', { points });
  mockRoute('GET /me/attempts', ({ query }) => ({
    items: attempts.filter((attempt) => !query.quizId || attempt.quizId === query.quizId),
    nextCursor: null,
  }));
}
