import {
  captureScreen,
  LONG_TITLE,
  NARROW_VARIANT,
  STATE_VARIANT,
  VARIANTS,
} from '../support/capture';
import { getButton } from '../support/controls';
import { createClass, createStudent } from '../support/factories';
import { test } from '../support/fixtures';
import { createPhysicsQuiz, submitAttempt } from '../support/physics-quiz';

const WRONG_INDEX_ORDER = [1, 3, 7, 2, 8, 4, 5, 9, 0, 6];

/** A student with 15 of 24 lectures done and one attempt for each of `wrongCounts`, over a month. */
async function createHistory(backend, wrongCounts, title?) {
  const { teacher, course, student } = await createClass(backend);
  if (title) await teacher.api.patch(`/courses/${course.id}`, { title });
  const quizzes = [
    await createPhysicsQuiz(teacher, course, title ? { title } : {}),
    await createPhysicsQuiz(teacher, course, { title: 'المراجعة الشهرية' }),
  ];
  for (const [index, wrongCount] of wrongCounts.entries()) {
    await submitAttempt(student, quizzes[index % 2], WRONG_INDEX_ORDER.slice(0, wrongCount));
  }
  await backend.query(
    `UPDATE attempts SET submitted_at = now() - interval '30 days' * ranked.age
     FROM (SELECT id, percent_rank() OVER (ORDER BY submitted_at DESC) AS age
           FROM attempts WHERE user_id = $1) ranked
     WHERE attempts.id = ranked.id`,
    [student.id],
  );
  await backend.query(
    `WITH lecture AS (
       INSERT INTO lectures (course_id, title, position, status, duration_sec)
       SELECT $1, 'المحاضرة ' || n, n, 'ready', 1800 FROM generate_series(1, 24) n
       RETURNING id, position)
     INSERT INTO lecture_progress (user_id, lecture_id, position_sec, completed)
     SELECT $2, id, 1800, true FROM lecture WHERE position <= 15`,
    [course.id, student.id],
  );
  return { course, student };
}

for (const variant of [...VARIANTS, NARROW_VARIANT]) {
  const isNarrow = variant === NARROW_VARIANT;

  test(`progress ${variant.locale} ${variant.theme}${isNarrow ? ' narrow' : ''}`, async ({
    backend,
    openApp,
  }) => {
    const title = isNarrow ? LONG_TITLE : undefined;
    const { student } = await createHistory(backend, [6, 4, 5, 3, 4, 1, 2], title);
    const page = await openApp('/progress', { user: student, ...variant });
    await captureScreen(page, 'progress', variant);

    await page.getByRole('button', { name: /15.+24/ }).click();
    await page.getByRole('img', { name: /40%/ }).last().click();
    await captureScreen(page, 'course-progress', variant);

    await getButton(page, variant, 'Review your mistakes', { exact: false }).click();
    await page.getByRole('radio').first().click();
    await captureScreen(page, 'mistakes', variant);

    for (const optionIndex of [1, 2]) {
      await getButton(page, variant, 'Next').click();
      await page.getByRole('radio').nth(optionIndex).click();
    }
    await getButton(page, variant, 'Finish the review').click();
    await captureScreen(page, 'mistakes-summary', variant);
  });
}

for (const attemptCount of [1, 2, 500]) {
  test(`progress chart of ${attemptCount} attempts`, async ({ backend, openApp }) => {
    // Scores improve over time, with scatter.
    const wrongCounts = Array.from({ length: attemptCount }, (_, index) =>
      Math.max(0, Math.round(6 - (5 * index) / attemptCount + 2.4 * Math.sin(5 * index ** 2))),
    );
    const { course, student } = await createHistory(backend, wrongCounts);
    const page = await openApp(`/course-progress/${course.id}`, {
      user: student,
      ...STATE_VARIANT,
    });
    await captureScreen(page, `course-progress-${attemptCount}-attempts`, STATE_VARIANT);
  });
}

test('progress states', async ({ backend, openApp }) => {
  const variant = STATE_VARIANT;
  await captureScreen(await openApp('/progress', variant), 'progress-guest', variant);

  const page = await openApp('/mistakes', { user: await createStudent(backend), ...variant });
  await captureScreen(page, 'mistakes-empty', variant);
  await page.goto('/progress');
  await captureScreen(page, 'progress-empty', variant);
  await page.context().setOffline(true);
  await captureScreen(page, 'progress-empty-offline', variant);
});
