import { sendReply } from '../support/chat';
import { createClass, createLecture, createQuiz } from '../support/factories';
import { expect, test } from '../support/fixtures';

const COURSE_TITLE = 'Offline Physics';

/** Opens each screen in turn from Home, and checks that it shows its content. */
async function readScreens(page) {
  const getVisibleText = (text) => page.getByText(text).filter({ visible: true }).first();
  const goBack = () => page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(getVisibleText('زينب عادل')).toBeVisible();
  await page.getByRole('button', { name: new RegExp(`${COURSE_TITLE}.*1 lecture`) }).click();
  await expect(getVisibleText('Dielectrics')).toBeVisible();
  await goBack();

  await page.getByRole('button', { name: 'Notifications' }).click();
  await expect(getVisibleText('See minute 12')).toBeVisible();
  await goBack();

  await page.getByRole('tab', { name: 'Progress' }).click();
  await expect(getVisibleText('Capacitors quiz')).toBeVisible();

  await page.getByRole('tab', { name: 'Chats' }).click();
  await page.getByRole('button', { name: 'See minute 12' }).click();
  await expect(getVisibleText('Good question')).toBeVisible();
  await goBack();
}

test('opened screens are readable, still signed in, after a cold start with no network', async ({
  backend,
  openApp,
}) => {
  const members = await createClass(backend);
  const { teacher, course, student } = members;
  await teacher.api.patch(`/courses/${course.id}`, { title: COURSE_TITLE });
  await createLecture(teacher, course, { title: 'Dielectrics' });
  const quiz = await createQuiz(teacher, course, { title: 'Capacitors quiz' });
  await student.api.post(`/quizzes/${quiz.id}/attempts`, { answers: [0, 1, 2] });
  await sendReply(backend, members, 'Good question');
  await sendReply(backend, members, 'See minute 12');

  const page = await openApp('/', { user: student });
  await readScreens(page);

  // The browser's offline mode would also block the bundle, which a phone has installed.
  await page.route(`${backend.url}/**`, (route) => route.abort());
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await page.goto('/');

  await expect(page.getByText('Showing the last saved copy')).toBeVisible();
  await readScreens(page);
});
