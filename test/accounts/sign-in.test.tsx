import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { router } from 'expo-router';
import { sessionStore } from '@/lib/session/store';
import { settingsStore } from '@/lib/settings';
import { createErrorReply, getRequests, mockRoute } from '../support/mock-api';
import { renderApp } from '../support/render-app';
import { createUser, signIn } from '../support/users';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

beforeEach(() => mockRoute('POST /auth/send-code', { resendAfterSec: 60 }));
afterEach(() => jest.restoreAllMocks());

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function submitPhone(text = '07701234567', location = '/sign-in') {
  await renderApp(location);
  fireEvent.changeText(await screen.findByLabelText('Phone number'), text);
  await pressButton('Send the code');
}

async function enterCode(reply) {
  mockRoute('POST /auth/verify', reply);
  fireEvent.changeText(await screen.findByLabelText('Verification code'), '123456');
}

test('a guest who tapped locked content is told that a subscription code comes next', async () => {
  await renderApp('/sign-in?next=%2Fredeem');
  expect(await screen.findByText(/then enter the subscription code/)).toBeOnTheScreen();
});

test('an invalid number shows its error and sends nothing', async () => {
  await submitPhone('0770');
  expect(await screen.findByText('Enter a valid mobile number.')).toBeOnTheScreen();
  expect(getRequests('POST /auth/send-code')).toEqual([]);
});

test.each([
  [createErrorReply(503, 'service_unavailable'), /Mirqat is busy/],
  [createErrorReply(502, 'code_send_failed'), /couldn't send the code/],
  [createErrorReply(429, 'rate_limited', { retryAfterSec: 2500 }), /in 42 minutes/],
])('a failed send gives the reason and keeps the number (%#)', async (reply, expectedMessage) => {
  mockRoute('POST /auth/send-code', reply);
  await submitPhone();
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('07701234567');
});

test('a number that just got a code continues to the code form', async () => {
  mockRoute('POST /auth/send-code', createErrorReply(429, 'resend_too_soon', { retryAfterSec: 9 }));
  await submitPhone();
  expect(await screen.findByText(/moments ago/)).toBeOnTheScreen();
});

test('going back from the code form keeps the number', async () => {
  await submitPhone();
  await screen.findByLabelText('Verification code');
  act(() => router.back());
  expect(await screen.findByLabelText('Phone number')).toHaveDisplayValue('07701234567');
});

test('time in the background counts toward the resend', async () => {
  await submitPhone();
  await screen.findByText(/You can ask for a new code in/);
  const getRealTime = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + 60_000);
  await pressButton('Send a new code');
  await waitFor(() => expect(getRequests('POST /auth/send-code')).toHaveLength(2));
});

test('an expired code offers a new one', async () => {
  await submitPhone();
  await enterCode(createErrorReply(400, 'sign_in_code_expired'));
  expect(await screen.findByText(/has expired/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeOnTheScreen();
});

test("a pasted code is sent with the install id and the guest's settings", async () => {
  Clipboard.getStringAsync.mockResolvedValue('٤٨١ ٩٠٢');
  settingsStore.setState({ theme: 'night' });
  await submitPhone();
  await pressButton('Paste the code');
  await screen.findByText(/couldn't connect/);
  expect(getRequests('POST /auth/verify')[0].body).toMatchObject({
    code: '481902',
    installId: 'test-install-id',
    locale: 'en',
    theme: 'night',
  });
});

test("an existing account's theme replaces the guest's", async () => {
  await submitPhone();
  await enterCode({ token: 'token', user: createUser({ theme: 'day' }) });
  await waitFor(() => expect(settingsStore.getState().theme).toBe('day'));
});

test('signing in continues to next, with no sign-in screen behind it', async () => {
  await submitPhone('07701234567', '/sign-in?next=/privacy');
  await enterCode({ token: 'token', user: createUser() });
  await screen.findByText('What we keep');
  act(() => router.back());
  expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
  expect(router.canGoBack()).toBe(false);
});

test('a teacher without next lands on the Dashboard', async () => {
  await submitPhone();
  await enterCode({ token: 'token', user: createUser({ role: 'teacher' }) });
  expect(await screen.findByRole('tab', { name: 'Dashboard', selected: true })).toBeOnTheScreen();
});

describe('an account without a name', () => {
  beforeEach(async () => {
    const user = await signIn({ displayName: null });
    mockRoute('PATCH /me', ({ body }) => ({ ...user, displayName: body.displayName }));
    await renderApp();
  });

  test('must give a name of at least two characters', async () => {
    fireEvent.changeText(await screen.findByLabelText('Your name'), ' Z ');
    await pressButton('Save and continue');
    expect(await screen.findByText(/Use 2 to 40 characters/)).toBeOnTheScreen();
  });

  test('can request the teacher role with its name', async () => {
    fireEvent.changeText(await screen.findByLabelText('Your name'), 'Noor Jasim');
    fireEvent.press(screen.getByRole('switch', { name: "I'm a teacher" }));
    await pressButton('Save and continue');
    await screen.findByRole('tab', { name: 'Home' });
    expect(getRequests('PATCH /me')[0].body).toEqual({
      displayName: 'Noor Jasim',
      requestTeacherRole: true,
    });
    expect(screen.getByText(/request was sent/)).toBeOnTheScreen();
  });

  test('leaves Profile Setup only by signing out', async () => {
    await screen.findByLabelText('Your name');
    act(() => router.back());
    await pressButton('Sign out');
    await screen.findByRole('tab', { name: 'Home' });
    expect(sessionStore.getState().user).toBeNull();
  });
});
