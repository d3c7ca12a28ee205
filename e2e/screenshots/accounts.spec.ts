import {
  captureScreen,
  LONG_NAME,
  LONG_TITLE,
  NARROW_VARIANT,
  STATE_VARIANT,
  translateMessage,
  VARIANTS,
} from '../support/capture';
import {
  createCourse,
  createStudent,
  createTeacher,
  generatePhone,
  getSignInCode,
} from '../support/factories';
import { expect, test } from '../support/fixtures';

function createActions(page, variant) {
  const getName = (message) => translateMessage(variant, message);
  return {
    getField: (label) => page.getByLabel(getName(label), { exact: true }),
    pressButton: (label) => page.getByRole('button', { name: getName(label) }).click(),
    capture: (name) => captureScreen(page, name, variant),
  };
}

for (const variant of [...VARIANTS, NARROW_VARIANT]) {
  const isNarrow = variant === NARROW_VARIANT;
  const suffix = `${variant.locale} ${variant.theme}${isNarrow ? ' narrow' : ''}`;

  test(`sign-in ${suffix}`, async ({ openApp, backend }) => {
    const page = await openApp('/sign-in', variant);
    const { getField, pressButton, capture } = createActions(page, variant);
    const phone = generatePhone();
    await capture('sign-in');
    await page.getByRole('button', { name: '+964' }).click();
    await capture('sign-in-countries');
    await page.getByRole('dialog').getByRole('button', { name: '+964' }).click();
    await getField('Phone number').fill(phone);
    await pressButton('Send the code');
    await expect(getField('Verification code')).toBeEditable();
    await capture('sign-in-code');
    await getField('Verification code').fill(await getSignInCode(backend, phone));
    await getField('Your name').fill(isNarrow ? LONG_NAME : 'زينب عادل');
    await capture('profile-setup');
  });

  test(`settings ${suffix}`, async ({ openApp, backend }) => {
    const user = await createStudent(backend, isNarrow ? LONG_NAME : undefined);
    const page = await openApp('/settings', { ...variant, user });
    const { pressButton, capture } = createActions(page, variant);
    await capture('settings');
    for (const [label, name] of [
      ['Edit name', 'settings-name'],
      ['Request a teacher account', 'settings-teacher-request'],
      ['Sign out', 'settings-sign-out'],
      ['Delete my account', 'settings-delete-account'],
    ]) {
      await pressButton(label);
      await capture(name);
      await page.keyboard.press('Escape');
      await expect(page.getByRole('dialog')).toHaveCount(0);
    }
    await pressButton('Privacy');
    await capture('privacy');
  });
}

test('sign-in states', async ({ openApp, backend }) => {
  const page = await openApp('/sign-in', STATE_VARIANT);
  const { getField, pressButton, capture } = createActions(page, STATE_VARIANT);
  const phone = generatePhone();
  await getField('Phone number').fill('0770 12');
  await pressButton('Send the code');
  await capture('sign-in-invalid');

  await page.context().setOffline(true);
  await getField('Phone number').fill(phone);
  await pressButton('Send the code');
  await capture('sign-in-offline');

  await page.context().setOffline(false);
  await pressButton('Send the code');
  await expect(getField('Verification code')).toBeEditable();
  const code = await getSignInCode(backend, phone);
  await getField('Verification code').fill(code === '481902' ? '481903' : '481902');
  await capture('sign-in-wrong-code');

  await backend.query('UPDATE sign_in_codes SET try_count = 4');
  await pressButton('Verify');
  await capture('sign-in-locked');
});

test('settings states', async ({ openApp, backend }) => {
  await captureScreen(await openApp('/settings', STATE_VARIANT), 'settings-guest', STATE_VARIANT);

  const student = await createStudent(backend);
  await student.api.patch('/me', { requestTeacherRole: true });
  const studentPage = await openApp('/settings', { ...STATE_VARIANT, user: student });
  await captureScreen(studentPage, 'settings-pending', STATE_VARIANT);

  const teacher = await createTeacher(backend);
  await createCourse(teacher);
  await createCourse(teacher, { title: LONG_TITLE });
  const teacherPage = await openApp('/settings', { ...STATE_VARIANT, user: teacher });
  const { pressButton, capture } = createActions(teacherPage, STATE_VARIANT);
  await capture('settings-teacher');
  await pressButton('Delete my account');
  await pressButton('Delete permanently');
  await capture('settings-delete-blocked');
});
