import { getPermissionsAsync } from 'expo-notifications';
import { expoNotifications } from '@/lib/device/expo-notifications';

jest.mock('expo-notifications', () => ({
  PermissionStatus: { GRANTED: 'granted' },
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
}));

test.each([
  ['allowed', 'granted', { status: 'granted', granted: true, canAskAgain: true }],
  [
    'iOS, never asked',
    'requestable',
    { status: 'undetermined', granted: false, canAskAgain: true },
  ],
  [
    'Android 13, never asked',
    'requestable',
    { status: 'denied', granted: false, canAskAgain: true },
  ],
  ['Android 13, switched off', 'denied', { status: 'denied', granted: true, canAskAgain: true }],
  ['refused for good', 'denied', { status: 'denied', granted: false, canAskAgain: false }],
])('the permission "%s" is %s', async (_name, expectedPermission, response) => {
  getPermissionsAsync.mockResolvedValue(response);
  expect(await expoNotifications.getPermission()).toBe(expectedPermission);
});
