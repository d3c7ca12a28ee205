import path from 'node:path';
import { createClass, createLecture, createTeacher } from '../support/factories';
import { expect, test } from '../support/fixtures';

const COVER_PATH = path.join(__dirname, '../../assets/icon.png');

function getLectureTitles(page) {
  return page.getByText(/^Lecture [ABC]$/);
}

async function dragLecture(page, title, targetTitle) {
  const target = await page.getByText(targetTitle).boundingBox();
  await page.getByText(title).hover();
  await page.mouse.down();
  // The press must be held long enough to lift the row before it moves.
  await page.waitForTimeout(500);
  await page.mouse.move(target.x + target.width / 2, target.y, { steps: 30 });
  await page.mouse.up();
}

test('Acceptance 9: dragging C to the top shows students C, A, B', async ({ backend, openApp }) => {
  const { teacher, course, student } = await createClass(backend);
  for (const title of ['Lecture A', 'Lecture B', 'Lecture C'])
    await createLecture(teacher, course, { title });
  const expectedTitles = ['Lecture C', 'Lecture A', 'Lecture B'];

  const teacherPage = await openApp(`/teacher/courses/${course.id}`, { user: teacher });
  const orderResponse = teacherPage.waitForResponse('**/lecture-order');
  await dragLecture(teacherPage, 'Lecture C', 'Lecture A');
  await orderResponse;
  await expect(getLectureTitles(teacherPage)).toHaveText(expectedTitles);

  const studentPage = await openApp(`/courses/${course.id}`, { user: student });
  await expect(getLectureTitles(studentPage)).toHaveText(expectedTitles);
});

test('a new teacher creates a course with a cover and publishes it', async ({
  backend,
  openApp,
}) => {
  const teacher = await createTeacher(backend);
  const page = await openApp('/dashboard', { user: teacher });
  const tapButton = (name) => page.getByRole('button', { name }).last().click();

  await tapButton('Create your course');
  await page.getByLabel('Course title').fill('Organic chemistry');
  await tapButton('Chemistry');
  await tapButton('Add a cover');
  const fileChooserEvent = page.waitForEvent('filechooser');
  await tapButton('Choose from gallery');
  await (await fileChooserEvent).setFiles(COVER_PATH);
  await expect(page.getByRole('button', { name: 'Remove cover' })).toBeVisible();
  await tapButton('Create course');
  await page.getByRole('switch', { name: 'Publish the course' }).click();
  await tapButton('Back');

  await expect(page.getByRole('button', { name: /Organic chemistry.*Published/ })).toBeVisible();
  const { courses } = await teacher.api.get('/me/dashboard');
  expect(courses[0].coverUrl).toMatch(/^\/images\//);
});

test('leaving the course form with unsaved changes asks first', async ({ backend, openApp }) => {
  const page = await openApp('/teacher/courses/new', { user: await createTeacher(backend) });
  await page.getByLabel('Course title').fill('Organic chemistry');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Stay' }).click();
  await expect(page.getByLabel('Course title')).toHaveValue('Organic chemistry');
});

test('a teacher renames one lecture and deletes another', async ({ backend, openApp }) => {
  const { teacher, course } = await createClass(backend);
  for (const title of ['Lecture A', 'Lecture B'])
    await teacher.api.post(`/courses/${course.id}/lectures`, { title });
  const page = await openApp(`/teacher/courses/${course.id}`, { user: teacher });
  const tapButton = (name) => page.getByRole('button', { name }).last().click();

  await tapButton('Options for Lecture B');
  await tapButton('Rename');
  await page.getByLabel('Lecture title').fill('Lecture C');
  await tapButton('Save');
  await tapButton('Options for Lecture A');
  await tapButton('Delete lecture');
  await expect(page.getByText('Delete this lecture?')).toBeVisible();
  await tapButton('Delete lecture');

  await expect(getLectureTitles(page)).toHaveText(['Lecture C']);
});
