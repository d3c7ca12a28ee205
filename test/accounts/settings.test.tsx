import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { settingsStore } from '@/lib/settings';
import { createErrorReply, getRequests, mockRoute } from '../support/mock-api';
import { renderApp, setOnline } from '../support/render-app';
import { signIn, signInTeacher } from '../support/users';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3', scheme: 'mirqat' } }));

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

test('a guest changes the theme without a request', async () => {
  await renderApp('/settings');
  fireEvent.press(await screen.findByRole('tab', { name: 'Night' }));
  expect(settingsStore.getState().theme).toBe('night');
  expect(getRequests('PATCH /me')).toEqual([]);
});

test('a theme chosen offline reaches the account after reconnecting', async () => {
  const user = await signIn();
  mockRoute('PATCH /me', ({ body }) => ({ ...user, ...body }));
  await renderApp('/settings');
  await setOnline(false);
  fireEvent.press(await screen.findByRole('tab', { name: 'Night' }));
  await setOnline(true);
  await waitFor(() => expect(getRequests('PATCH /me')[0]?.body.theme).toBe('night'));
});

test('the version is shown', async () => {
  await renderApp('/settings');
  expect(await screen.findByText(/version .?1\.2\.3/)).toBeOnTheScreen();
});

test('a guest can read the privacy page', async () => {
  await renderApp('/settings');
  await pressButton('Privacy');
  expect(await screen.findByText('What we never collect')).toBeOnTheScreen();
});

test('a saved name is shown', async () => {
  const user = await signIn();
  mockRoute('PATCH /me', ({ body }) => ({ ...user, ...body }));
  await renderApp('/settings');
  await pressButton('Edit name');
  fireEvent.changeText(screen.getByLabelText('Your name'), 'Zainab Ali');
  await pressButton('Save');
  expect(await screen.findByRole('text', { name: 'Zainab Ali' })).toBeOnTheScreen();
});

test('a teacher request shows as pending', async () => {
  const user = await signIn();
  mockRoute('PATCH /me', { ...user, teacherStatus: 'pending' });
  await renderApp('/settings');
  await pressButton('Request a teacher account');
  await pressButton('Send the request');
  expect(await screen.findByText('Pending')).toBeOnTheScreen();
});

test('an approval adds the Dashboard without signing in again', async () => {
  const user = await signIn({ teacherStatus: 'pending' });
  await renderApp('/settings');
  await setOnline(false);
  mockRoute('GET /me', { ...user, role: 'teacher', teacherStatus: 'approved' });
  await setOnline(true);
  expect(await screen.findByRole('tab', { name: 'Dashboard' })).toBeOnTheScreen();
  expect(await screen.findByText(/approved as a teacher/)).toBeOnTheScreen();
});

test('a teacher is told which courses to unpublish before deletion', async () => {
  await signInTeacher();
  const courses = [{ id: 'course-1', title: 'Sixth Grade Physics' }];
  mockRoute('DELETE /me', createErrorReply(409, 'courses_still_published', { courses }));
  await renderApp('/settings');
  await pressButton('Delete my account');
  await pressButton('Delete permanently');
  expect(await screen.findByRole('button', { name: 'Sixth Grade Physics' })).toBeOnTheScreen();
});
