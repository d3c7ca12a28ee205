import {
  captureScreen,
  LONG_NAME,
  LONG_TITLE,
  NARROW_VARIANT,
  STATE_VARIANT,
  translateMessage,
  VARIANTS,
} from '../support/capture';
import { drawCircuit, emitAsUser, sendMessage } from '../support/chat';
import { getButton } from '../support/controls';
import {
  createClass,
  createCourse,
  createStudent,
  createTeacher,
  enrollStudent,
} from '../support/factories';
import { expect, test } from '../support/fixtures';

const QUESTIONS = [
  ['مصطفى كريم', 'أستاذ، هل الفصل الثالث داخل في امتحان نصف السنة؟'],
  ['نور الهدى سامي', 'لم أفهم الخطوة الأخيرة في السؤال الوزاري 2024 الدور الثاني.'],
  ['علي حسين', 'Is the unit F or µF here?'],
];

function getField(page, variant) {
  return page.getByRole('textbox', { name: translateMessage(variant, 'Write your message') });
}

async function createConversation(backend, browser, { teacherName, studentName, title } = {}) {
  const teacher = await createTeacher(backend, teacherName);
  const course = await createCourse(teacher, title && { title });
  const joinCourse = async (name) => {
    const student = await createStudent(backend, name);
    const code = await enrollStudent(teacher, course, student);
    return { student, code, thread: await student.api.post('/threads', { courseId: course.id }) };
  };
  for (const [name, text] of QUESTIONS) {
    const classmate = await joinCourse(name);
    await sendMessage(backend, classmate.student, classmate.thread, text);
    if (name === QUESTIONS[0][0]) {
      await emitAsUser(backend, teacher, 'message:read', {
        threadId: classmate.thread.id,
        sequence: 1,
      });
      await sendMessage(backend, teacher, classmate.thread, 'نعم، حتى نهاية دوائر الرنين.');
    }
  }

  const { student, code, thread } = await joinCourse(studentName);
  const { key } = await student.api.post('/images?purpose=chat', await drawCircuit(browser));
  await sendMessage(backend, student, thread, 'أستاذ، لماذا نجمع السعتين هنا؟', key);
  await emitAsUser(backend, teacher, 'message:read', { threadId: thread.id, sequence: 1 });
  await sendMessage(backend, teacher, thread, 'لأن فرق الجهد واحد على المتسعتين، فتُجمع الشحنات.');
  await sendMessage(backend, teacher, thread, 'راجعي المحاضرة 3 عند الدقيقة 12.');
  await sendMessage(backend, student, thread, 'فهمت، شكراً جزيلاً');
  return { teacher, student, code, thread };
}

async function captureLoadedScreens(backend, openApp, { teacher, student, thread }, variant) {
  const teacherPage = await openApp('/chats', { user: teacher, ...variant });
  await expect(teacherPage.getByText('علي حسين')).toBeVisible();
  await captureScreen(teacherPage, 'chats-teacher', variant);

  const page = await openApp('/chats', { user: student, ...variant });
  await getButton(page, variant, 'New chat').waitFor();
  await captureScreen(page, 'chats-student', variant);
  await getButton(page, variant, 'New chat').click();
  await captureScreen(page, 'chats-new', variant);

  await page.goto(`/threads/${thread.id}`);
  await expect(page.getByText('فهمت، شكراً جزيلاً')).toBeVisible();
  await expect(async () => {
    await emitAsUser(backend, teacher, 'typing', { threadId: thread.id });
    await expect(page.getByText(translateMessage(variant, 'Typing…'))).toBeVisible({
      timeout: 500,
    });
  }).toPass();
  await captureScreen(page, 'thread', variant);
  await getButton(page, variant, 'Add an image').click();
  await captureScreen(page, 'thread-image-source', variant);
}

for (const variant of VARIANTS) {
  test(`chat in ${variant.locale} ${variant.theme}`, async ({ backend, browser, openApp }) => {
    const conversation = await createConversation(backend, browser);
    await captureLoadedScreens(backend, openApp, conversation, variant);
  });
}

test('chat on a narrow screen', async ({ backend, browser, openApp }) => {
  const names = { teacherName: LONG_NAME, studentName: LONG_NAME, title: LONG_TITLE };
  const conversation = await createConversation(backend, browser, names);
  await captureLoadedScreens(backend, openApp, conversation, NARROW_VARIANT);
});

test('chat states without messages', async ({ backend, openApp }) => {
  const variant = STATE_VARIANT;
  const { teacher, course, student } = await createClass(backend);
  await captureScreen(await openApp('/chats', variant), 'chats-guest', variant);
  const teacherPage = await openApp('/chats', { user: teacher, ...variant });
  await captureScreen(teacherPage, 'chats-teacher-empty', variant);
  const page = await openApp('/chats', { user: student, ...variant });
  await captureScreen(page, 'chats-student-empty', variant);

  const thread = await student.api.post('/threads', { courseId: course.id });
  await page.goto(`/threads/${thread.id}`);
  await captureScreen(page, 'thread-empty', variant);
});

test('chat states with messages', async ({ backend, browser, openApp }) => {
  const variant = STATE_VARIANT;
  const { teacher, student, code, thread } = await createConversation(backend, browser);
  const page = await openApp(`/threads/${thread.id}`, { user: student, ...variant });

  await page.getByText('أستاذ، لماذا نجمع').click();
  await captureScreen(page, 'thread-image-viewer', variant);
  await getButton(page, variant, 'Close').click();

  await getButton(page, variant, 'Add an image').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, variant, 'Choose from gallery').click();
  const file = { name: 'circuit.png', mimeType: 'image/png', buffer: await drawCircuit(browser) };
  await (await fileChooser).setFiles(file);
  await getField(page, variant).fill('وماذا لو رُبطتا على التوالي؟ '.repeat(75));
  await captureScreen(page, 'thread-too-long', variant);

  await page.context().setOffline(true);
  await getField(page, variant).fill('وماذا لو رُبطتا على التوالي؟');
  await getButton(page, variant, 'Send').click();
  await captureScreen(page, 'thread-unsent', variant);

  await teacher.api.post(`/codes/${code.id}/revoke`);
  await page.context().setOffline(false);
  await getButton(page, variant, 'Enter subscription code').waitFor();
  await getButton(page, variant, 'Try again').waitFor();
  await captureScreen(page, 'thread-locked', variant);
});
