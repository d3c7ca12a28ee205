import {
  captureScreen,
  LONG_TITLE,
  NARROW_VARIANT,
  STATE_VARIANT,
  translateMessage,
  VARIANTS,
} from '../support/capture';
import { answerQuestions, getButton } from '../support/controls';
import { createClass, createStudent } from '../support/factories';
import { expect, test } from '../support/fixtures';
import { createPhysicsQuiz, submitAttempt } from '../support/physics-quiz';

function pressButton(page, variant, message) {
  return getButton(page, variant, message, { exact: false }).last().click();
}

for (const variant of [...VARIANTS, NARROW_VARIANT]) {
  const isNarrow = variant === NARROW_VARIANT;

  test(`quiz ${variant.locale} ${variant.theme}${isNarrow ? ' narrow' : ''}`, async ({
    backend,
    openApp,
  }) => {
    const { teacher, course, student } = await createClass(backend);
    const quiz = await createPhysicsQuiz(teacher, course, isNarrow ? { title: LONG_TITLE } : {});
    await submitAttempt(student, quiz, [0, 1, 2, 3, 4, 5]);
    await submitAttempt(student, quiz, [1, 2, 3, 4]);
    const page = await openApp(`/quizzes/${quiz.id}`, { user: student, ...variant });
    await captureScreen(page, 'quiz-start', variant);

    await pressButton(page, variant, 'Start the quiz');
    await answerQuestions(page, variant, [0, 0, 2, 1]);
    await captureScreen(page, 'quiz-take', variant);
    await pressButton(page, variant, 'Close');
    await captureScreen(page, 'quiz-leave', variant);
    await pressButton(page, variant, 'Stay');
    await pressButton(page, variant, 'All questions');
    await captureScreen(page, 'quiz-grid', variant);
    await pressButton(page, variant, '5');
    await answerQuestions(page, variant, [0, 1, 0, 2, 0, 0]);

    await pressButton(page, variant, 'Submit');
    await page.getByRole('tab', { name: /2$/ }).click();
    await captureScreen(page, 'quiz-result', variant);
  });
}

test('quiz states while taking', async ({ backend, openApp }) => {
  const variant = STATE_VARIANT;
  const { teacher, course, student } = await createClass(backend);
  const quiz = await createPhysicsQuiz(teacher, course, { timeLimitSec: 60 });
  const page = await openApp(`/quizzes/${quiz.id}`, { user: student, ...variant });
  await captureScreen(page, 'quiz-start-first', variant);

  await pressButton(page, variant, 'Start the quiz');
  await answerQuestions(page, variant, [0, 1, 2, 1, 0, 1, 0, 2, null, 0]);
  await captureScreen(page, 'quiz-take-last-minute', variant);
  await pressButton(page, variant, 'Close');
  await pressButton(page, variant, 'Leave');
  await captureScreen(page, 'quiz-continue-card', variant);

  await pressButton(page, variant, 'Continue your quiz');
  await page.context().setOffline(true);
  await pressButton(page, variant, 'Previous');
  await answerQuestions(page, variant, [1, 0]);
  await pressButton(page, variant, 'Submit');
  await captureScreen(page, 'quiz-waiting-to-send', variant);

  await backend.query('DELETE FROM attempts WHERE user_id = $1', [student.id]);
  await page.context().setOffline(false);
  await expect(
    page.getByText(translateMessage(variant, "Your answers weren't accepted")),
  ).toBeVisible();
  await captureScreen(page, 'quiz-refused', variant);
});

test('quiz states when reading', async ({ backend, openApp }) => {
  const variant = STATE_VARIANT;
  const { teacher, course, student } = await createClass(backend);
  const quiz = await createPhysicsQuiz(teacher, course);
  const attempt = await submitAttempt(student, quiz, [0, 3]);
  quiz.questions[0].correctIndex = 1;
  await teacher.api.put(`/quizzes/${quiz.id}`, quiz);

  const teacherPage = await openApp(`/attempts/${attempt.id}`, { user: teacher, ...variant });
  await captureScreen(teacherPage, 'quiz-result-teacher-regraded', variant);

  const page = await openApp(`/quizzes/${quiz.id}`, {
    user: await createStudent(backend),
    ...variant,
  });
  await captureScreen(page, 'quiz-start-locked', variant);
});
