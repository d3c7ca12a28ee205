import {
  createClass,
  createStudent,
  generatePhone,
  getSignInCode,
  resetRateLimits,
} from '../support/factories';
import { expect, test } from '../support/fixtures';

async function requestCode(page, backend, phone) {
  await resetRateLimits(backend);
  await page.getByLabel('Phone number').fill(phone.replace('+964', '0'));
  await page.getByRole('button', { name: 'Send the code' }).click();
  await expect(page.getByLabel('Verification code')).toBeEditable();
  return getSignInCode(backend, phone);
}

async function signIn(page, backend, phone) {
  const code = await requestCode(page, backend, phone);
  await page.getByLabel('Verification code').fill(code);
}

test('Acceptance 2: a first sign-in asks for a name, which Home then shows', async ({
  openApp,
  backend,
}) => {
  const page = await openApp('/sign-in');
  await signIn(page, backend, generatePhone());
  await page.getByLabel('Your name').fill('Zainab');
  await page.getByRole('button', { name: 'Save and continue' }).click();
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Zainab' })).toBeVisible();
});

test('Acceptance 3: five wrong codes block further tries, and a resend is offered', async ({
  openApp,
  backend,
}) => {
  const page = await openApp('/sign-in');
  const phone = generatePhone();
  const code = await requestCode(page, backend, phone);
  const codeField = page.getByLabel('Verification code');
  const messages = ['4 tries left', '3 tries left', '2 tries left', '1 try left', 'Too many wrong'];
  for (const [index, message] of messages.entries()) {
    await codeField.fill(String((Number(code) + index + 1) % 1_000_000).padStart(6, '0'));
    await expect(page.getByRole('alert')).toContainText(message);
  }
  await expect(codeField).not.toBeEditable();

  await resetRateLimits(backend);
  await page.clock.setSystemTime(Date.now() + 60_000);
  await page.getByRole('button', { name: 'Send a new code' }).click();
  await expect(codeField).toBeEditable();
  await codeField.fill(await getSignInCode(backend, phone));
  await expect(page.getByLabel('Your name')).toBeVisible();
});

test('Acceptance 11: switching to English turns the layout with no restart', async ({
  openApp,
  backend,
}) => {
  const student = await createStudent(backend);
  const page = await openApp('/settings', { user: student, locale: 'ar' });
  const getTabX = async (name) => (await page.getByRole('tab', { name }).boundingBox()).x;
  expect(await getTabX('الرئيسية')).toBeGreaterThan(await getTabX('الإعدادات'));
  const startTime = await page.evaluate(() => performance.timeOrigin);

  await page.getByRole('tab', { name: 'English' }).click();

  expect(await getTabX('Home')).toBeLessThan(await getTabX('Settings'));
  expect(await page.evaluate(() => performance.timeOrigin)).toBe(startTime);
  await expect(page.getByText(student.displayName)).toBeVisible();
  await expect.poll(async () => (await student.api.get('/me')).locale).toBe('en');
});

test("after an offline sign-out, the next user sees nothing of the first user's", async ({
  openApp,
  backend,
}) => {
  const { student, course } = await createClass(backend);
  const nextStudent = await createStudent(backend, 'Ali Hassan');
  await nextStudent.api.patch('/me', { locale: 'en' });
  await backend.query(
    "UPDATE courses SET title = 'Private class', published = false WHERE id = $1",
    [course.id],
  );
  const page = await openApp('/', { user: student });
  await expect(page.getByText('Private class')).toBeVisible();
  await page.getByRole('tab', { name: 'Settings' }).click();

  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await page.context().setOffline(false);
  await signIn(page, backend, nextStudent.phone);

  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(page.getByRole('heading', { name: 'Ali' })).toBeVisible();
  await expect(page.getByText('Private class')).toHaveCount(0);
  await expect(() => expect(student.api.get('/me')).rejects.toThrow('401')).toPass();
});

test("a deleted account's number signs in as a new user", async ({ openApp, backend }) => {
  const { student } = await createClass(backend);
  const page = await openApp('/settings', { user: student });
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByText('You lose your subscriptions')).toBeVisible();
  await page.getByRole('button', { name: 'Delete permanently' }).click();
  await expect(page.getByText('Your account was deleted.')).toBeVisible();

  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await signIn(page, backend, student.phone);
  await expect(page.getByLabel('Your name')).toBeEmpty();
});
