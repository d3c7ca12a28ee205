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
  createCourse,
  createLecture,
  createQuiz,
  createStudent,
  createTeacher,
  enrollStudent,
  uploadFile,
} from '../support/factories';
import { expect, test } from '../support/fixtures';
import { pressControl } from '../support/player';

const OTHER_COURSES = [
  { teacherName: 'أ. سارة مهدي', title: 'قواعد الإنكليزية', subject: 'إنكليزي' },
  { teacherName: 'أ. سيف علي', title: 'التفاضل والتكامل', subject: 'رياضيات' },
  { teacherName: 'أ. نور جاسم', title: 'الكيمياء من الأساس', subject: 'كيمياء' },
];
const LECTURE_TITLES = [
  'مقدمة في المتسعات',
  'العازل الكهربائي',
  'ربط المتسعات على التوازي',
  'الطاقة المختزنة',
  'الشحن والتفريغ',
];

/** A course whose student has completed two lectures and is midway through the third. */
async function createClassInProgress(backend, { name, title } = {}) {
  const teacher = await createTeacher(backend, name);
  const student = await createStudent(backend, name);
  const course = await createCourse(teacher, title && { title, description: title.repeat(4) });
  const lectures = [];
  for (const [index, lectureTitle] of LECTURE_TITLES.entries()) {
    // Only lectures released after the enrollment are marked as new.
    if (index === 4) await enrollStudent(teacher, course, student);
    const options = { title: title ?? lectureTitle, isFree: index < 2 };
    const durationSec = index === 2 ? 120 : 4;
    lectures.push(await createLecture(teacher, course, { ...options, durationSec }));
  }
  await uploadFile(teacher, 'note', lectures[2].id, Buffer.from('%PDF-1.4\n%%EOF'));
  for (const [index, positionSec] of [4, 4, 50].entries()) {
    const progress = { positionSec, watchedRanges: [[0, positionSec]] };
    await student.api.put(`/lectures/${lectures[index].id}/progress`, progress);
  }
  const quiz = await createQuiz(teacher, course, title && { title });
  await createQuiz(teacher, course, { title: 'اختبار الحث', timeLimitSec: 600 });
  await student.api.post(`/quizzes/${quiz.id}/attempts`, { answers: [1, 1, 2] });
  return { teacher, student, course, lecture: lectures[2] };
}

async function captureScreens(openApp, variant, { teacher, student, course, lecture }) {
  const page = await openApp('/', { ...variant, user: student });
  await captureScreen(page, 'home', variant);

  await page.getByRole('button', { name: translateMessage(variant, 'Continue watching') }).click();
  await expect(page).toHaveURL(`/lectures/${lecture.id}`);
  await pressControl(page, 'Pause', variant);
  await captureScreen(page, 'player', variant);
  await page.getByRole('button', { name: '1×' }).click();
  await captureScreen(page, 'player-speed', variant);

  await page.goto(`/courses/${course.id}`);
  await captureScreen(page, 'course', variant);
  await page.getByRole('tablist').last().getByRole('tab').last().click();
  await captureScreen(page, 'course-quizzes', variant);

  await page.getByRole('button', { name: teacher.displayName }).click();
  await captureScreen(page, 'teacher-profile', variant);
  await page.close();

  const guestPage = await openApp(`/courses/${course.id}`, variant);
  await captureScreen(guestPage, 'course-guest', variant);
  await getButton(guestPage, variant, 'Back').click();
  await captureScreen(guestPage, 'home-guest', variant);
  await guestPage.close();
}

let school;

test.beforeAll(async ({ backend }) => {
  for (const { teacherName, ...details } of OTHER_COURSES) {
    const teacher = await createTeacher(backend, teacherName);
    await createLecture(teacher, await createCourse(teacher, details), { isFree: true });
  }
  school = await createClassInProgress(backend);
});

for (const variant of VARIANTS) {
  test(`catalogue screens in ${variant.locale}-${variant.theme}`, ({ openApp }) =>
    captureScreens(openApp, variant, school));
}

test('catalogue states', async ({ backend, openApp }) => {
  const { teacher, course, lecture } = school;
  const variant = STATE_VARIANT;
  const student = await createStudent(backend);
  const page = await openApp('/', { ...variant, user: student });
  await page.getByRole('textbox').fill('جغرافية');
  await expect(getButton(page, variant, 'Show all courses')).toBeVisible();
  await captureScreen(page, 'home-no-matches', variant);

  const code = await enrollStudent(teacher, course, student);
  await teacher.api.post(`/codes/${code.id}/revoke`);
  await page.goto(`/lectures/${lecture.id}`);
  await captureScreen(page, 'player-locked', variant);

  await page.goto(`/courses/${course.id}`);
  await expect(getButton(page, variant, 'Enter subscription code')).toBeVisible();
  await captureScreen(page, 'course-locked', variant);

  const emptyCourse = await createCourse(teacher, { published: false });
  const teacherPage = await openApp(`/courses/${emptyCourse.id}`, { ...variant, user: teacher });
  await captureScreen(teacherPage, 'course-empty', variant);

  const guestPage = await openApp('/privacy', variant);
  await guestPage.route(`${backend.url}/courses?*`, (route) =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await guestPage.route(`${backend.url}/subjects`, (route) =>
    route.fulfill({ json: { subjects: [] } }),
  );
  await guestPage.goto('/');
  await captureScreen(guestPage, 'home-empty', variant);
});

test('catalogue screens with long text on a narrow phone', async ({ backend, openApp }) => {
  const longClass = await createClassInProgress(backend, { name: LONG_NAME, title: LONG_TITLE });
  await captureScreens(openApp, NARROW_VARIANT, longClass);
});
