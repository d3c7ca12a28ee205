import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { createClass, createQuiz } from '../support/factories';
import { expect, test } from '../support/fixtures';
import { chooseFile } from '../support/uploads';

const IMAGE_PATH = path.join(__dirname, '../../assets/logo.png');

function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function writeQuestion(page, text, options, correctLetter) {
  await page.getByLabel('Question text').fill(text);
  for (const [index, option] of options.entries()) {
    await page.getByRole('textbox', { name: `Option ${'ABCD'[index]}` }).fill(option);
  }
  await page.getByRole('radio', { name: `Option ${correctLetter} is correct` }).click();
  await page.getByRole('textbox', { name: 'Marks' }).fill('٥');
}

async function getOnlyQuiz(teacher, course) {
  const { items } = await teacher.api.get(`/courses/${course.id}/quizzes`);
  expect(items).toHaveLength(1);
  return teacher.api.get(`/quizzes/${items[0].id}`);
}

async function downloadCsv(page, buttonName) {
  const download = page.waitForEvent('download');
  await pressButton(page, buttonName);
  return readFile(await (await download).path(), 'utf8');
}

test('a teacher builds a quiz with an image and corrects its key, and a student sees 5/10 become 10/10', async ({
  backend,
  openApp,
}) => {
  const { teacher, course, student } = await createClass(backend);
  const teacherPage = await openApp(`/teacher/courses/${course.id}/reports?tab=quizzes`, {
    user: teacher,
  });
  await pressButton(teacherPage, 'New quiz');
  await teacherPage.getByLabel('Quiz title').fill('Capacitors');
  await writeQuestion(
    teacherPage,
    'What does the picture show?',
    ['Steps', 'A coil', 'A cell', 'A lens'],
    'A',
  );
  await pressButton(teacherPage, 'Add an image');
  await chooseFile(teacherPage, 'Choose from gallery', IMAGE_PATH);
  await expect(teacherPage.getByRole('button', { name: 'Remove the image' })).toBeVisible();
  await pressButton(teacherPage, 'New question');
  await writeQuestion(teacherPage, 'Unit of capacitance?', ['Ohm', 'Farad', 'Henry', 'Tesla'], 'A');
  await pressButton(teacherPage, 'Publish the quiz');
  await expect(teacherPage.getByRole('tab', { name: 'Quizzes 1' })).toBeVisible();

  const quiz = await getOnlyQuiz(teacher, course);
  const studentPage = await openApp(`/quizzes/${quiz.id}`, { user: student });
  await pressButton(studentPage, 'Start the quiz');
  const image = studentPage
    .getByRole('button', { name: "Enlarge the question's image" })
    .locator('img');
  await expect.poll(() => image.evaluate((element) => element.naturalWidth)).toBeGreaterThan(0);
  await studentPage.getByRole('radio', { name: 'Steps' }).click();
  await pressButton(studentPage, 'Next');
  await studentPage.getByRole('radio', { name: 'Farad' }).click();
  await pressButton(studentPage, 'Submit');
  await expect(studentPage.getByText('5/10')).toBeVisible();

  await pressButton(teacherPage, 'Edit quiz');
  await pressButton(teacherPage, 'Question 2: Unit of capacitance?');
  await teacherPage.getByRole('radio', { name: 'Option B is correct' }).click();
  await pressButton(teacherPage, 'Save changes');
  await pressButton(teacherPage, 'Save and regrade');
  await expect(teacherPage.getByText('Saved. 1 attempt was regraded.')).toBeVisible();

  await studentPage.reload();
  await expect(studentPage.getByText('10/10')).toBeVisible();
  await expect(studentPage.getByText('5/10')).toBeVisible();
});

test('pasted questions are previewed, reordered and saved, and a bad block is reported by line', async ({
  backend,
  openApp,
}) => {
  const { teacher, course } = await createClass(backend);
  const page = await openApp(`/teacher/quizzes/new?courseId=${course.id}`, { user: teacher });
  await page.getByLabel('Quiz title').fill('الوحدات');
  await pressButton(page, 'Paste questions');
  const lines = [
    ...['١- وحدة السعة؟', 'أ) أوم', 'ب) فاراد', 'الجواب: ب'],
    ...['٢- وحدة الحث؟', 'أ) هنري', 'ب) تسلا'],
    ...['3. Unit of force?', 'A. Newton', 'B. Joule', 'ANSWER: A'],
  ];
  await page.evaluate((text) => navigator.clipboard.writeText(text), lines.join('\r\n'));
  await pressButton(page, 'Paste what you copied');
  await expect(page.getByRole('alert')).toContainText('Line 5');
  await pressButton(page, 'Add 2 questions');

  await pressButton(page, 'Question 2: Unit of force?');
  await pressButton(page, "Change the question's position");
  await pressButton(page, 'To the start');
  await pressButton(page, 'Move the question');
  await expect(page.getByRole('button', { name: 'Collapse question 1' })).toBeVisible();
  await pressButton(page, 'Save as draft');
  await expect(page.getByText('Saved as a draft.')).toBeVisible();

  expect(await getOnlyQuiz(teacher, course)).toMatchObject({
    published: false,
    questions: [
      { text: 'Unit of force?', options: ['Newton', 'Joule'], correctIndex: 0 },
      { text: 'وحدة السعة؟', options: ['أوم', 'فاراد'], correctIndex: 1 },
    ],
  });
});

test('in a quiz of 200 questions, saving scrolls to the question at fault', async ({
  backend,
  openApp,
}) => {
  const { teacher, course } = await createClass(backend);
  const questions = Array(199).fill({ text: 'Q', options: ['x', 'y'], correctIndex: 0, marks: 1 });
  const quiz = await createQuiz(teacher, course, { questions });
  const page = await openApp(`/teacher/quizzes/${quiz.id}/edit`, { user: teacher });
  await pressButton(page, 'New question');
  await expect(page.getByRole('button', { name: 'Collapse question 200' })).toBeInViewport();
  await pressButton(page, 'Collapse question 200');
  await page.getByLabel('Quiz title').scrollIntoViewIfNeeded();

  await pressButton(page, 'Save changes');

  await expect(page.getByText('Write the question or add an image.')).toBeInViewport();
});

test("a teacher exports the students and a quiz's attempts, and opens a student's attempt", async ({
  backend,
  openApp,
}) => {
  const { teacher, course, student } = await createClass(backend);
  const quiz = await createQuiz(teacher, course, { timeLimitSec: 60 });
  await student.api.post(`/quizzes/${quiz.id}/attempts`, { answers: [0, 1, 0] });
  const page = await openApp(`/teacher/courses/${course.id}/reports`, { user: teacher });

  const studentsCsv = await downloadCsv(page, 'Export the students as CSV');
  expect(studentsCsv).toMatch(/^\uFEFFStudent,.*\r\nزينب عادل,0,0,0,1,50,50,/);

  await page.getByRole('tab', { name: 'Quizzes 1' }).click();
  await page.getByRole('button', { name: quiz.title }).click();
  expect(await downloadCsv(page, 'Export the attempts as CSV')).toContain('زينب عادل,1,5,10,50,');

  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Students 1' }).click();
  await page.getByRole('button', { name: student.displayName }).click();
  await page.getByRole('button', { name: /Attempt 1.*Arrived late/ }).click();
  await expect(page.getByRole('tab', { name: 'Wrong 1' })).toBeVisible();
});
