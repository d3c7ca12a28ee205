import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { getDeviceServices } from '@/lib/device/services';
import { mockDashboard } from '../dashboard/support';
import { createCourseDetail } from '../editor/support';
import { createErrorReply, getRequests, mockRoute } from '../support/mock-api';
import { renderApp } from '../support/render-app';
import { signInTeacher } from '../support/users';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const TIMESTAMP = '2027-01-01T00:00:00.000Z';
const ACTIVE_CODE = {
  id: 'code-1',
  code: 'K7M2PXQ9RD',
  courseId: '1',
  batchId: 'batch-1',
  state: 'active',
  maxDevices: 2,
  expiresAt: null,
  redeemedAt: TIMESTAMP,
  revokedAt: null,
  student: { id: 'student-1', displayName: 'Zainab Adel' },
  devices: [{ platform: 'android', boundAt: TIMESTAMP, lastSeenAt: TIMESTAMP }],
};

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

beforeEach(async () => {
  await signInTeacher();
  mockDashboard();
  mockRoute('GET /courses/1', createCourseDetail());
  mockRoute('GET /courses/1/codes', {
    items: [ACTIVE_CODE],
    nextCursor: null,
    counts: { all: 1, active: 1, unused: 0, revoked: 0, expired: 0 },
  });
  await renderApp('/teacher/courses/1/codes');
});

const openCode = () => pressButton(/K7M2P-XQ9RD/);

async function resetDevices() {
  await openCode();
  await pressButton('Reset devices');
  await screen.findByText("Reset this code's devices?");
  await pressButton('Reset devices');
}

test('a shared message names the course and ends with the code', async () => {
  const shareText = getDeviceServices().sharing.shareText.mockResolvedValue();
  await openCode();
  await pressButton('Share');
  await waitFor(() =>
    expect(shareText).toHaveBeenCalledWith(expect.stringMatching(/Physics.*\nK7M2P-XQ9RD$/s)),
  );
});

test("a reset shows on the code's row before the refetch answers", async () => {
  await screen.findByText(/Devices .1\/2/);
  mockRoute('GET /courses/1/codes', () => new Promise(() => {}));
  mockRoute('POST /codes/code-1/reset-devices', { ...ACTIVE_CODE, devices: [] });
  await resetDevices();
  expect(await screen.findByText(/Devices .0\/2/)).toBeOnTheScreen();
});

test('a failed reset keeps its sheet open with the reason', async () => {
  mockRoute('POST /codes/code-1/reset-devices', createErrorReply(500, 'internal_error'));
  await resetDevices();
  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(screen.getByText("Reset this code's devices?")).toBeOnTheScreen();
});

test('Copy puts the code alone on the clipboard', async () => {
  await openCode();
  await pressButton('Copy');
  await screen.findByText('Code copied.');
  expect(setStringAsync).toHaveBeenCalledWith('K7M2P-XQ9RD');
});

test('the form says that the expiry is the last day to redeem', async () => {
  await pressButton('Create codes');
  fireEvent.press(screen.getByRole('switch', { name: 'Last day to redeem' }));
  expect(
    await screen.findByText(/until the end of .* keep their access after that/),
  ).toBeOnTheScreen();
});

test('the number of codes can be typed in Arabic digits', async () => {
  await pressButton('Create codes');
  fireEvent.changeText(screen.getByLabelText('Number of codes'), '١٢');
  await pressButton('Generate');
  await waitFor(() =>
    expect(getRequests('POST /courses/1/codes')).toMatchObject([{ body: { codeCount: 12 } }]),
  );
});
