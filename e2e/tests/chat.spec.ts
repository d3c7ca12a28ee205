import { drawCircuit, sendMessage } from '../support/chat';
import { createClass } from '../support/factories';
import { expect, test } from '../support/fixtures';

function getField(page) {
  return page.getByRole('textbox', { name: 'Write your message' });
}

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

async function sendText(page, text) {
  await getField(page).fill(text);
  await getButton(page, 'Send').click();
}

async function createThread(backend) {
  const { teacher, course, student } = await createClass(backend);
  return { teacher, student, thread: await student.api.post('/threads', { courseId: course.id }) };
}

test('a question reaches the teacher live, with typing and read marks', async ({
  backend,
  openApp,
}) => {
  const { teacher, student, thread } = await createThread(backend);
  const teacherPage = await openApp('/chats', { user: teacher });
  const studentPage = await openApp(`/threads/${thread.id}`, { user: student });
  await expect(teacherPage.getByText('No chats yet')).toBeVisible();

  await sendText(studentPage, 'Why do they add up');
  await expect(getButton(studentPage, /add up.*Sent/)).toBeVisible();
  await getButton(teacherPage, /add up.*1 unread message/).click();
  await expect(getButton(studentPage, /add up.*Read/)).toBeVisible();

  await getField(teacherPage).fill('The voltage is equal');
  await expect(studentPage.getByText('Typing…')).toBeVisible();
  await getButton(teacherPage, 'Send').click();
  await expect(studentPage.getByText('The voltage is equal')).toBeVisible();
  await expect(studentPage.getByText('Typing…')).toBeHidden();

  await getButton(teacherPage, 'Back').click();
  await expect(getButton(teacherPage, /فيزياء.*The voltage is equal.*Read/)).toBeVisible();
  await expect(teacherPage.getByRole('tab', { name: 'Chats', exact: true })).toBeVisible();
});

test('after being offline, each side has the missed message once', async ({ backend, openApp }) => {
  const { teacher, student, thread } = await createThread(backend);
  const teacherPage = await openApp(`/threads/${thread.id}`, { user: teacher });
  const studentPage = await openApp(`/threads/${thread.id}`, { user: student });
  await expect(studentPage.getByText('Ask your teacher')).toBeVisible();

  await studentPage.context().setOffline(true);
  await expect(studentPage.getByText('Your messages will be sent')).toBeVisible();
  await sendText(studentPage, 'Written offline');
  await expect(getButton(studentPage, /Written offline.*Sending/)).toBeVisible();
  await sendText(teacherPage, 'Sent meanwhile');
  await expect(getButton(teacherPage, /Sent meanwhile.*Sent/)).toBeVisible();
  await studentPage.context().setOffline(false);

  await expect(getButton(studentPage, /Written offline.*Read/)).toBeVisible();
  await expect(studentPage.getByText('Sent meanwhile')).toHaveCount(1);
  await expect(teacherPage.getByText('Written offline')).toHaveCount(1);
});

test('scrolling up loads the history back to the first message', async ({ backend, openApp }) => {
  const { teacher, student, thread } = await createThread(backend);
  for (let number = 1; number <= 40; number++) {
    await sendMessage(backend, student, thread, `Question ${number}.`);
  }
  const page = await openApp(`/threads/${thread.id}`, { user: teacher });
  await page.getByText('Question 40.').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1000);
    await expect(page.getByText('Question 1.')).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 30_000 });

  await getButton(page, 'Go to the latest message').click();
  await expect(page.getByText('Question 40.')).toBeInViewport();
});

test('Acceptance 10: an image reaches the teacher, and the reply notice opens the thread', async ({
  backend,
  browser,
  openApp,
}) => {
  const { teacher, student } = await createClass(backend);
  const teacherPage = await openApp('/chats', { user: teacher });
  const studentPage = await openApp('/chats', { user: student });
  await getButton(studentPage, 'Ask your teacher').click();
  await getButton(studentPage, /فيزياء السادس العلمي/).click();

  await getButton(studentPage, 'Add an image').click();
  const fileChooser = studentPage.waitForEvent('filechooser');
  await getButton(studentPage, 'Choose from gallery').click();
  const file = { name: 'circuit.png', mimeType: 'image/png', buffer: await drawCircuit(browser) };
  await (await fileChooser).setFiles(file);
  await getButton(studentPage, 'Send').click();
  await getButton(studentPage, 'Back').click();
  await studentPage.getByRole('tab', { name: 'Home' }).click();

  await getButton(teacherPage, /Image.*1 unread message/).click();
  const image = getButton(teacherPage, /Image/).locator('img');
  await expect(image).toHaveJSProperty('naturalWidth', 750);
  await sendText(teacherPage, 'They are in parallel');

  await getButton(studentPage, 'Dismiss notification').click();
  await getButton(studentPage, 'Notifications, 1').click();
  await getButton(studentPage, /Unread.*They are in parallel/).click();
  await expect(getField(studentPage)).toBeVisible();
  await expect(getButton(teacherPage, /They are in parallel.*Read/)).toBeVisible();
});
