import { captureScreen, STATE_VARIANT, translateMessage } from '../support/capture';
import { sendReply } from '../support/chat';
import { getButton } from '../support/controls';
import { createClass, createLecture, createReel } from '../support/factories';
import { expect, test } from '../support/fixtures';
import { createPhysicsQuiz, submitAttempt } from '../support/physics-quiz';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const LOADING_LABEL = translateMessage(STATE_VARIANT, 'Loading');
const SERVER_ERROR = { status: 500, json: { code: 'internal_error', message: 'Failed' } };

/** Each screen's path. A `:name` segment stands for the id of that record. */
const SCREEN_PATHS = {
  home: '/',
  course: '/courses/:course',
  'teacher-profile': '/teachers/:teacher',
  player: '/lectures/:lecture',
  reels: '/reels',
  'quiz-start': '/quizzes/:quiz',
  'quiz-result': '/attempts/:attempt',
  progress: '/progress',
  'course-progress': '/course-progress/:course',
  mistakes: '/mistakes',
  'chats-student': '/chats',
  thread: '/threads/:thread',
  notifications: '/notifications',
  'notification-settings': '/notification-settings',
};

let records;

test.beforeAll(async ({ backend }) => {
  const members = await createClass(backend);
  const { teacher, course, student } = members;
  const lecture = await createLecture(teacher, course, { durationSec: 30 });
  const quiz = await createPhysicsQuiz(teacher, course);
  const attempt = await submitAttempt(student, quiz, [1, 3]);
  const thread = await sendReply(backend, members, 'لاحظي أن الشحنة تبقى ثابتة هنا.');
  await createReel(teacher);
  records = { ...members, lecture, quiz, attempt, thread };
});

for (const [name, pathTemplate] of Object.entries(SCREEN_PATHS)) {
  test(`${name}: loading, error, offline and not found`, async ({ backend, openApp }) => {
    const path = pathTemplate.replace(/:(\w+)/, (_, recordName) => records[recordName].id);
    const page = await openApp('/privacy', { user: records.student, ...STATE_VARIANT });

    await page.route(`${backend.url}/**`, () => {});
    await page.goto(path);
    await expect(page.getByRole('progressbar').last()).toBeVisible();
    await captureScreen(page, `${name}-loading`, STATE_VARIANT, { isLoading: true });

    await page.route(`${backend.url}/**`, (route) => route.fulfill(SERVER_ERROR));
    await page.reload();
    await expect(getButton(page, STATE_VARIANT, 'Try again')).toBeVisible();
    await captureScreen(page, `${name}-error`, STATE_VARIANT);

    await page.unrouteAll();
    await page.reload();
    await expect(page.getByRole('button').first()).toBeVisible();
    await expect(page.getByRole('progressbar', { name: LOADING_LABEL })).toHaveCount(0);
    await page.context().setOffline(true);
    await captureScreen(page, `${name}-offline`, STATE_VARIANT);

    if (path === pathTemplate) return;
    await page.context().setOffline(false);
    await page.goto(pathTemplate.replace(/:\w+/, UNKNOWN_ID));
    await captureScreen(page, `${name}-not-found`, STATE_VARIANT);
  });
}
