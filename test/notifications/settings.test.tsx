import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { offerNotificationPermission } from '@/lib/notifications/permission';
import { createErrorReply, getRequests, mockRoute } from '../support/mock-api';
import { renderApp } from '../support/render-app';
import { setUpStudent } from './helpers';

const PREFERENCES_PATH = '/me/notification-preferences';
const COURSE = { id: 'course-1', title: 'Physics', teacherName: 'Haider', isMuted: false };

async function openApp(location, permission) {
  const { device } = await setUpStudent('active');
  device.permission = permission;
  mockRoute(`GET ${PREFERENCES_PATH}`, { mutedTypes: [], courses: [COURSE] });
  await renderApp(location);
  return device;
}

const findButton = (name) => screen.findByRole('button', { name });
const findSwitch = (name, checked) => screen.findByRole('switch', { name, checked });

describe('the permission sheet', () => {
  test("leads to the system's prompt", async () => {
    const device = await openApp('/', 'requestable');
    await act(offerNotificationPermission);
    fireEvent.press(await findButton('Turn on notifications'));
    await waitFor(() => expect(device.permission).toBe('granted'));
  });

  test('is offered once', async () => {
    await openApp('/', 'requestable');
    await act(offerNotificationPermission);
    fireEvent.press(await findButton('Not now'));
    await act(offerNotificationPermission);
    expect(screen.queryByText('Never miss a lecture')).toBeNull();
  });

  test.each(['granted', 'denied'])(
    'is not offered when the permission is %s',
    async (permission) => {
      await openApp('/', permission);
      await act(offerNotificationPermission);
      expect(screen.queryByText('Never miss a lecture')).toBeNull();
    },
  );
});

describe('with the permission denied', () => {
  test("Settings leads to the phone's settings", async () => {
    await openApp('/settings', 'denied');
    fireEvent.press(await screen.findByText(/Off on this phone/));
    fireEvent.press(await findButton('Open phone settings'));
    expect(openSettings).toHaveBeenCalled();
  });

  test('the explanation goes once the user returns with it granted', async () => {
    const device = await openApp('/notification-settings', 'denied');
    await findButton('Open phone settings');
    act(() => focusManager.setFocused(false));
    device.permission = 'granted';
    act(() => focusManager.setFocused(true));
    await waitFor(() => expect(screen.queryByText('Open phone settings')).toBeNull());
  });

  test('a refused prompt turns into the explanation', async () => {
    const device = await openApp('/notification-settings', 'requestable');
    device.promptResult = 'denied';
    fireEvent.press(await findButton('Turn on notifications'));
    expect(await findButton('Open phone settings')).toBeOnTheScreen();
  });
});

describe('a switch', () => {
  test('mutes its type', async () => {
    const route = `PUT ${PREFERENCES_PATH}/types/chat_reply`;
    mockRoute(route, { mutedTypes: ['chat_reply'], courses: [COURSE] });
    await openApp('/notification-settings', 'granted');
    fireEvent.press(await findSwitch('Teacher replies', true));
    await findSwitch('Teacher replies', false);
    expect(getRequests(route)).toMatchObject([{ body: { isMuted: true } }]);
  });

  test('moves before the server answers, and back when saving fails', async () => {
    let sendReply;
    const reply = new Promise((resolve) => (sendReply = resolve));
    mockRoute(`PUT ${PREFERENCES_PATH}/courses/course-1`, () => reply);
    await openApp('/notification-settings', 'granted');
    fireEvent.press(await findSwitch('Physics', true));
    await findSwitch('Physics', false);

    sendReply(createErrorReply(500, 'internal_error'));
    expect(await findSwitch('Physics', true)).toBeOnTheScreen();
    expect(screen.getByText(/failed on our side/)).toBeOnTheScreen();
  });
});
