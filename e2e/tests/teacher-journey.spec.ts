import path from 'node:path';
import { translateMessage } from '../support/capture';
import { createStudent, generateClip, generatePhone, getSignInCode } from '../support/factories';
import { expect, test } from '../support/fixtures';
import { chooseFile } from '../support/uploads';

const COVER_PATH = path.join(__dirname, '../../assets/logo.png');
const NOTE = {
  name: 'ملزمة.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.4\n%%EOF'),
};
const COURSE_TITLE = 'فيزياء السادس العلمي';
const QUIZ_TITLE = 'اختبار المتسعات';
const PASTED_QUESTIONS = [
  'وحدة السعة؟\nأ) أوم\nب) فاراد\nالجواب: ب',
  'وحدة الحث؟\nأ) هنري\nب) تسلا\nالجواب: أ',
].join('\n\n');

function translate(message) {
  return translateMessage({ locale: 'ar' }, message);
}

test("a new teacher goes from requesting the role to reading a class's results, in Arabic", async ({
  backend,
  openApp,
}) => {
  const phone = generatePhone();
  const video = { name: 'clip.mp4', mimeType: 'video/mp4', buffer: await generateClip() };
  const student = await createStudent(backend);
  const page = await openApp('/sign-in', { locale: null });
  const getControl = (role, message) => page.getByRole(role, { name: translate(message) }).last();
  const press = (message, role = 'button') => getControl(role, message).click();
  const fill = (message, text) => getControl('textbox', message).fill(text);

  await test.step('request the role and be approved', async () => {
    await fill('Phone number', phone.replace('+964', '0'));
    await press('Send the code');
    await expect(getControl('textbox', 'Verification code')).toBeEditable();
    await fill('Verification code', await getSignInCode(backend, phone));
    await fill('Your name', 'أ. حيدر كاظم');
    await press("I'm a teacher", 'switch');
    await press('Save and continue');
    await expect(getControl('tab', 'Home')).toBeVisible();
    await backend.query(
      "UPDATE users SET role = 'teacher', teacher_status = 'approved' WHERE phone = $1 AND teacher_status = 'pending'",
      [phone],
    );
    // A return to the foreground reloads the account.
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await press('Dashboard', 'tab');
  });

  await test.step('publish a course with a lecture and its note', async () => {
    await press('Create your course');
    await press('Add a cover');
    await chooseFile(page, translate('Choose from gallery'), COVER_PATH);
    await expect(getControl('button', 'Change cover')).toBeVisible();
    await fill('Course title', COURSE_TITLE);
    await press('Physics');
    await press('Create course');
    await press('Add a lecture');
    await chooseFile(page, translate('Choose a video'), video);
    await fill('Lecture title', 'مقدمة في المتسعات');
    await chooseFile(page, translate('Attach a PDF note'), NOTE);
    await press('Upload lecture');
    await expect(getControl('heading', 'Uploads')).toBeVisible();
    await press('Back');
    await press('Publish the course', 'switch');
    await expect(getControl('button', 'PDF note')).toBeVisible({ timeout: 120_000 });
  });

  await test.step('publish a quiz', async () => {
    await press('Quizzes', 'tab');
    await press('New quiz');
    await fill('Quiz title', QUIZ_TITLE);
    await press('Paste questions');
    await fill('Pasted questions', PASTED_QUESTIONS);
    await page.getByRole('dialog').getByRole('button', { name: 'سؤالين' }).click();
    await press('Publish the quiz');
    await expect(getControl('button', QUIZ_TITLE)).toBeVisible();
  });

  await test.step('give a code to a student, who opens the note and takes the quiz', async () => {
    await press('Codes');
    await press('Create codes');
    await press('Generate');
    await press('Done');
    await press('No expiry');
    await press('Copy');
    await expect(page.getByText(translate('Code copied.'))).toBeVisible();
    const code = await page.evaluate(() => navigator.clipboard.readText());
    const { course } = await student.api.post('/codes/redeem', { code });
    const { lectures, quizzes, coverUrl } = await student.api.get(`/courses/${course.id}`);
    expect(coverUrl).not.toBeNull();

    const note = await student.api.get(`/lectures/${lectures[0].id}/note`);
    expect(await (await page.request.get(backend.url + note.url)).body()).toEqual(NOTE.buffer);
    await student.api.post(`/quizzes/${quizzes[0].id}/attempts`, { answers: [1, 1] });
    await press('Back');
  });

  await test.step('read the results and message the student', async () => {
    await press('Students');
    await expect(getControl('button', student.displayName)).toContainText('50%');
    await press(student.displayName);
    await press('Message the student');
    await fill('Write your message', 'أحسنتِ، راجعي السؤال الثاني');
    await press('Send');
    await expect
      .poll(async () => JSON.stringify(await student.api.get('/threads')))
      .toContain('راجعي السؤال الثاني');
  });
});
