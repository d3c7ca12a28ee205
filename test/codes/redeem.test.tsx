import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import { createCourseDetail } from '../editor/support';
import { createErrorReply, getRequests, mockRoute } from '../support/mock-api';
import { renderApp } from '../support/render-app';
import { signIn } from '../support/users';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

async function openRedeem(access = 'not_enrolled') {
  await signIn();
  // Home lies behind this screen, and stays loading.
  for (const path of ['/courses', '/subjects', '/me/courses', '/me/continue-watching']) {
    mockRoute(`GET ${path}`, () => new Promise(() => {}));
  }
  mockRoute('GET /courses/1', createCourseDetail({ access, hasAccess: access === 'enrolled' }));
  const replaceRoute = jest.fn();
  jest.spyOn(router, 'replace').mockImplementation(replaceRoute);
  jest.spyOn(router, 'dismissTo').mockImplementation(replaceRoute);
  await renderApp('/redeem?courseId=1&next=%2Flectures%2FA');
  return replaceRoute;
}

async function submitCode(text) {
  fireEvent.changeText(await screen.findByLabelText('Subscription code'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Redeem' }));
}

test('the paste button takes the code out of a copied message', async () => {
  await openRedeem();
  getStringAsync.mockResolvedValue('هذا رمز اشتراكك\nk7m2p-xq9rd');
  fireEvent.press(await screen.findByRole('button', { name: 'Paste the code' }));
  expect(await screen.findByDisplayValue('K7M2P-XQ9RD')).toBeOnTheScreen();
});

test.each([
  ['K7M2P', /Enter all 10 characters/],
  ['K7M2P-XQ9R0', /never contain 0/],
])(
  '%s is corrected without spending one of the allowed failures',
  async (text, expectedMessage) => {
    await openRedeem();
    await submitCode(text);
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(getRequests('POST /codes/redeem')).toEqual([]);
  },
);

test('a refusal gives its reason and keeps the code', async () => {
  await openRedeem();
  mockRoute('POST /codes/redeem', createErrorReply(409, 'code_already_used'));
  await submitCode('k7m2pxq9rd');
  expect(await screen.findByText(/already used by another account/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('K7M2P-XQ9RD')).toBeOnTheScreen();
});

test.each([
  ['1', '/lectures/A'],
  ['2', '/courses/2'],
])('a code of course %s continues to %s', async (id, expectedPath) => {
  const replaceRoute = await openRedeem();
  mockRoute('POST /codes/redeem', { course: createCourseDetail({ id }) });
  await submitCode('k7m2pxq9rd');
  fireEvent.press(await screen.findByRole('button', { name: 'Start learning' }));
  expect(replaceRoute).toHaveBeenCalledWith(expectedPath);
});

test('the screen skips itself when the student already has access', async () => {
  const replaceRoute = await openRedeem('enrolled');
  await waitFor(() => expect(replaceRoute).toHaveBeenCalledWith('/lectures/A'));
});

test('an enrolled student on a new phone needs no code', async () => {
  await openRedeem('device_not_bound');
  mockRoute('POST /courses/1/bind-device', { course: createCourseDetail() });
  fireEvent.press(await screen.findByRole('button', { name: 'Use this device' }));
  expect(await screen.findByText("You're subscribed")).toBeOnTheScreen();
});

test('"Use this device" at the limit says to ask the teacher for a reset', async () => {
  await openRedeem('device_not_bound');
  mockRoute('POST /courses/1/bind-device', createErrorReply(409, 'device_limit_reached'));
  fireEvent.press(await screen.findByRole('button', { name: 'Use this device' }));
  expect(await screen.findByText(/Ask your teacher to reset/)).toBeOnTheScreen();
});
