import {
  captureScreen,
  LONG_NAME,
  LONG_TITLE,
  NARROW_VARIANT,
  STATE_VARIANT,
  translateMessage,
  VARIANTS,
} from '../support/capture';
import { getButton } from '../support/controls';
import {
  createClass,
  createCode,
  createCourse,
  createQuiz,
  createStudent,
  createTeacher,
  enrollStudent,
  signInDevice,
} from '../support/factories';
import { expect, test } from '../support/fixtures';

const LECTURES = [
  ['مقدمة في المتسعات', 'ready', 1680],
  ['العازل الكهربائي', 'ready', 2100],
  ['ربط المتسعات على التوازي', 'processing', null],
  ['الطاقة المختزنة', 'failed', null],
  ['الشحن والتفريغ', 'uploading', null],
];

async function createSchool(
  backend,
  { studentName = 'زينب عادل', title = 'فيزياء السادس العلمي' } = {},
) {
  const teacher = await createTeacher(backend);
  await createCourse(teacher, { title: 'المراجعة المركّزة', subject: 'رياضيات', published: false });
  await createCourse(teacher, { title: 'فيزياء الثالث المتوسط' });
  const course = await createCourse(teacher, { title });
  for (const [index, [lectureTitle, status, durationSec]] of LECTURES.entries()) {
    await backend.query(
      `INSERT INTO lectures (course_id, title, status, duration_sec, position, is_free, failure_reason)
       VALUES ($1, $2, $3, $4, $5, $5 = 1, CASE $3 WHEN 'failed' THEN 'video_damaged' END)`,
      [
        course.id,
        title === LONG_TITLE && index === 0 ? title : lectureTitle,
        status,
        durationSec,
        index + 1,
      ],
    );
  }
  const quiz = await createQuiz(teacher, course, { timeLimitSec: 600 });
  await createQuiz(teacher, course, { title: 'اختبار الحث الكهرومغناطيسي', published: false });

  await teacher.api.post(`/courses/${course.id}/codes`, { codeCount: 24, maxDevices: 2 });
  await teacher.api.post(`/codes/${(await createCode(teacher, course)).id}/revoke`);
  const unusedCode = await createCode(teacher, course);
  await enrollStudent(teacher, course, await createStudent(backend, 'مصطفى رعد'));
  const student = await createStudent(backend, studentName);
  await enrollStudent(teacher, course, student, { maxDevices: 2 });
  await student.api.post(`/quizzes/${quiz.id}/attempts`, { answers: [1, 1, 2] });
  return { teacher, course, student, unusedCode };
}

function pressButton(page, variant, message) {
  return getButton(page, variant, message).last().click();
}

for (const variant of [...VARIANTS, NARROW_VARIANT]) {
  const variantName = `${variant.locale} ${variant.theme}${variant.viewport ? ' narrow' : ''}`;
  const content = variant.viewport ? { studentName: LONG_NAME, title: LONG_TITLE } : {};

  test(`dashboard and course editor, ${variantName}`, async ({ backend, openApp }) => {
    const { teacher, course } = await createSchool(backend, content);
    const page = await openApp('/dashboard', { user: teacher, ...variant });
    await captureScreen(page, 'dashboard', variant);

    await page.getByText(course.title).last().click();
    await captureScreen(page, 'course-editor', variant);
    await page.getByRole('button', { name: /^(Options for|خيارات) العازل/ }).click();
    await captureScreen(page, 'course-editor-menu', variant);
    await pressButton(page, variant, 'Rename');
    await captureScreen(page, 'course-editor-rename', variant);
    await page.keyboard.press('Escape');
    await page.getByRole('tab', { name: translateMessage(variant, 'Quizzes') }).click();
    await captureScreen(page, 'course-editor-quizzes', variant);
    await page.getByText(translateMessage(variant, 'Edit details')).click();
    await captureScreen(page, 'course-form', variant);
  });

  test(`codes, ${variantName}`, async ({ backend, openApp }) => {
    const { teacher, course, student } = await createSchool(backend, content);
    const page = await openApp(`/teacher/courses/${course.id}/codes`, {
      user: teacher,
      ...variant,
    });
    await captureScreen(page, 'codes', variant);

    await page.getByText(student.displayName).click();
    await captureScreen(page, 'codes-details', variant);
    await pressButton(page, variant, 'Revoke code');
    await captureScreen(page, 'codes-revoke', variant);
    await pressButton(page, variant, 'Keep code');
    await page.getByText(student.displayName).first().click();
    await pressButton(page, variant, 'Reset devices');
    await captureScreen(page, 'codes-reset', variant);
    await pressButton(page, variant, 'Cancel');

    await pressButton(page, variant, 'Create codes');
    await page.getByRole('switch').click();
    await captureScreen(page, 'codes-generate', variant);
    await pressButton(page, variant, 'Generate');
    await captureScreen(page, 'codes-generated', variant);
  });

  test(`redeem, ${variantName}`, async ({ backend, openApp }) => {
    const { course, unusedCode } = await createSchool(backend, content);
    const user = await createStudent(backend);
    const page = await openApp(`/redeem?courseId=${course.id}`, { user, ...variant });
    await page.getByRole('textbox').fill(unusedCode.code);
    await captureScreen(page, 'redeem', variant);
    await pressButton(page, variant, 'Redeem');
    await pressButton(page, variant, 'Not now');
    await captureScreen(page, 'redeem-success', variant);
  });
}

test('states of a new teacher', async ({ backend, openApp }) => {
  const variant = STATE_VARIANT;
  const page = await openApp('/dashboard', { user: await createTeacher(backend), ...variant });
  await captureScreen(page, 'dashboard-first-run', variant);
  await pressButton(page, variant, 'Create your course');
  await pressButton(page, variant, 'Create course');
  await captureScreen(page, 'course-form-errors', variant);
  await page.getByLabel(translateMessage(variant, 'Course title')).fill('الكيمياء من الأساس');
  await pressButton(page, variant, 'Chemistry');
  await pressButton(page, variant, 'Create course');
  await captureScreen(page, 'course-editor-empty', variant);
  await pressButton(page, variant, 'Codes');
  await captureScreen(page, 'codes-empty', variant);
  await page.goto('/dashboard');
  await captureScreen(page, 'dashboard-setup', variant);
  await pressButton(page, variant, 'My reels');
  await captureScreen(page, 'my-reels-empty', variant);
});

test('states of Redeem Code', async ({ backend, openApp }) => {
  const variant = STATE_VARIANT;
  const { course, student } = await createClass(backend);
  const newDevice = await signInDevice(backend, student.phone);
  const page = await openApp(`/redeem?courseId=${course.id}`, { user: newDevice, ...variant });
  await pressButton(page, variant, 'Use this device');
  await page.getByRole('textbox').fill('K7M2PXQ9RD');
  await pressButton(page, variant, 'Redeem');
  await expect(page.getByRole('alert')).toHaveCount(2);
  await captureScreen(page, 'redeem-refused', variant);
  await page.goto(`/teacher/courses/${course.id}`);
  await captureScreen(page, 'course-editor-locked', variant);
  await captureScreen(await openApp('/redeem', variant), 'redeem-guest', variant);
});

test('a reorder that fails offline', async ({ backend, openApp }) => {
  const variant = STATE_VARIANT;
  const { teacher, course } = await createSchool(backend);
  const page = await openApp(`/teacher/courses/${course.id}`, { user: teacher, ...variant });

  await page.getByText('العازل الكهربائي').click();
  await page.context().setOffline(true);
  await pressButton(page, variant, 'Move up');
  await captureScreen(page, 'course-editor-rollback', variant);
  await pressButton(page, variant, 'Codes');
  await captureScreen(page, 'codes-offline-empty', variant);
});
