import { captureScreen, STATE_VARIANT, translateMessage } from '../support/capture';
import { getButton } from '../support/controls';
import { createClass, createQuiz, createTeacher } from '../support/factories';
import { expect, test } from '../support/fixtures';

const SCREEN_PATHS = {
  dashboard: () => '/dashboard',
  'course-editor': ({ course }) => `/teacher/courses/${course.id}`,
  'course-form': ({ course }) => `/teacher/courses/${course.id}/details`,
  'lecture-upload': ({ course }) => `/teacher/courses/${course.id}/upload`,
  codes: ({ course }) => `/teacher/courses/${course.id}/codes`,
  'reports-students': ({ course }) => `/teacher/courses/${course.id}/reports`,
  'reports-student': ({ course, student }) =>
    `/teacher/courses/${course.id}/students/${student.id}`,
  builder: ({ quiz }) => `/teacher/quizzes/${quiz.id}/edit`,
  'quiz-statistics': ({ quiz }) => `/teacher/quizzes/${quiz.id}/statistics`,
  'my-reels': () => '/teacher/reels',
};

for (const [name, getPath] of Object.entries(SCREEN_PATHS)) {
  test(`${name}: loading, error and offline`, async ({ backend, openApp }) => {
    const { teacher, course, student } = await createClass(backend);
    const quiz = await createQuiz(teacher, course);
    const page = await openApp('/privacy', { user: teacher, ...STATE_VARIANT });
    let failRequests;
    const failure = new Promise((resolve) => (failRequests = resolve));
    await page.route(`${backend.url}/**`, async (route) => {
      await failure;
      await route.fulfill({ status: 500, json: { code: 'internal_error' } });
    });

    await page.goto(getPath({ course, student, quiz }));
    await captureScreen(page, `${name}-loading`, STATE_VARIANT, { isLoading: true });

    failRequests();
    await expect(getButton(page, STATE_VARIANT, 'Try again')).toBeVisible();
    await captureScreen(page, `${name}-error`, STATE_VARIANT);

    await page.unrouteAll({ behavior: 'wait' });
    await page.reload();
    await expect(page.getByRole('heading').first()).toBeVisible();
    const loadingLabel = translateMessage(STATE_VARIANT, 'Loading');
    await expect(page.getByRole('progressbar', { name: loadingLabel })).toHaveCount(0);
    await page.context().setOffline(true);
    await captureScreen(page, `${name}-offline`, STATE_VARIANT);
  });
}

test("another teacher's course", async ({ backend, openApp }) => {
  const { course } = await createClass(backend);
  const user = await createTeacher(backend);
  const page = await openApp(`/teacher/courses/${course.id}`, { user, ...STATE_VARIANT });
  await captureScreen(page, 'course-editor-not-owner', STATE_VARIANT);
  await page.goto(`/teacher/courses/${course.id}/codes`);
  await captureScreen(page, 'codes-locked', STATE_VARIANT);
  await page.goto(`/teacher/courses/${course.id}/reports?tab=quizzes`);
  await captureScreen(page, 'reports-locked', STATE_VARIANT);
});
