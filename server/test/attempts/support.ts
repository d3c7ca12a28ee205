import { createClass, createQuiz } from '../support/factories.ts';

/** Answers to the default quiz, whose questions are worth 2, 3 and 5 marks. */
export const ALL_RIGHT = [0, 1, 2];
export const LAST_WRONG = [0, 1, 0];
export const ALL_WRONG = [1, 0, 0];

export async function createClassWithQuiz(server, quizOverrides = {}) {
  const members = await createClass(server);
  return { ...members, quiz: await createQuiz(members.teacher, members.course, quizOverrides) };
}

export function createQuestions(questionCount) {
  return Array.from({ length: questionCount }, (_, index) => ({
    text: `السؤال ${index + 1}`,
    options: ['صح', 'خطأ'],
    correctIndex: 0,
    marks: 1,
  }));
}

export async function getBody(user, path) {
  return (await user.api.get(path).expect(200)).body;
}

export async function startAttempt(student, quiz) {
  return (await student.api.post(`/quizzes/${quiz.id}/start`).expect(201)).body;
}

export function sendSubmission(student, quiz, submission) {
  return student.api.post(`/quizzes/${quiz.id}/attempts`).send(submission);
}

export async function submitAttempt(student, quiz, submission) {
  return (await sendSubmission(student, quiz, submission).expect(201)).body;
}

/** Submits `answers` without starting an attempt, and returns the result. */
export function submitAnswers(student, quiz, answers) {
  return submitAttempt(student, quiz, { answers });
}

/** Starts an attempt, submits `answers` and returns the result. */
export async function takeQuiz(student, quiz, answers) {
  const { attemptId } = await startAttempt(student, quiz);
  return submitAttempt(student, quiz, { attemptId, answers });
}

export function getAttempt(user, attempt) {
  return getBody(user, `/attempts/${attempt.id}`);
}
