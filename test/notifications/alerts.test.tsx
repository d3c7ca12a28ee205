import { once } from 'node:events';
import { createServer } from 'node:http';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router, usePathname } from 'expo-router';
import { AppState, Text } from 'react-native';
import { Server } from 'socket.io';
import { getDeviceServices } from '@/lib/device/services';
import { pollNotifications } from '@/lib/notifications/poll';
import { endSession } from '@/lib/session/store';
import { getRequests } from '../support/mock-api';
import { killApp, renderApp } from '../support/render-app';
import { signIn, signInTeacher } from '../support/users';
import { setUpStudent } from './helpers';

// These tests are about which screen opens, so each target only shows its path.
function MockTargetScreen() {
  return <Text>Screen {usePathname()}</Text>;
}
const mockScreenModule = { __esModule: true, default: MockTargetScreen };
jest.mock('@/app/(student)/lectures/[id]', () => mockScreenModule);
jest.mock('@/app/(student)/threads/[id]', () => mockScreenModule);
jest.mock('@/app/(student)/take/[attemptId]', () => mockScreenModule);

const pollServer = () => act(() => pollNotifications());
const findBell = (name) => screen.findByRole('button', { name });

/** Puts a lecture's notification in the tray, then brings the phone to the foreground. */
async function setUpTrayNotification() {
  const { inbox, device } = await setUpStudent('background');
  const lecture = inbox.addLecture();
  await pollNotifications();
  AppState.currentState = 'active';
  const tapNotification = () => device.tap(device.presented[0]);
  return { inbox, device, tapNotification, screenText: `Screen /lectures/${lecture.targetId}` };
}

describe('a tap in the tray', () => {
  test('opens the lecture on a cold start, with Home behind it', async () => {
    const { tapNotification, screenText } = await setUpTrayNotification();
    tapNotification();
    await renderApp();
    expect(await screen.findByText(screenText)).toBeOnTheScreen();

    act(() => router.back());
    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
    expect(router.canGoBack()).toBe(false);
  });

  test('is not opened again by the next launch', async () => {
    const { tapNotification, screenText } = await setUpTrayNotification();
    tapNotification();
    await renderApp();
    await screen.findByText(screenText);
    killApp();
    await renderApp();
    await findBell('Notifications');
    expect(screen.queryByText(screenText)).toBeNull();
  });

  test('opens the lecture in a running app and marks it read', async () => {
    const { inbox, tapNotification, screenText } = await setUpTrayNotification();
    await renderApp();
    act(tapNotification);
    expect(await screen.findByText(screenText)).toBeOnTheScreen();
    await waitFor(() => expect(inbox.getUnread().unreadCount).toBe(0));
  });

  test('is ignored when it belongs to another account', async () => {
    const { tapNotification, screenText } = await setUpTrayNotification();
    await signIn();
    tapNotification();
    await renderApp();
    await findBell('Notifications, 1');
    expect(screen.queryByText(screenText)).toBeNull();
    expect(getRequests('POST /notifications/read')).toEqual([]);
  });

  test('on a summary opens the list', async () => {
    const { inbox, device } = await setUpStudent('background');
    for (let index = 0; index < 4; index++) inbox.addLecture();
    await pollNotifications();
    device.tap(device.presented[0]);
    await renderApp();
    expect(await screen.findAllByText('New lecture')).toHaveLength(4);
  });
});

describe('with the app open', () => {
  test('a reply shows a banner that opens its thread, and no system notification', async () => {
    const { inbox, device } = await setUpStudent('active');
    await renderApp();
    inbox.addReply('thread-1');
    await pollServer();
    fireEvent.press(screen.getByText(/Reply from/));
    expect(await screen.findByText('Screen /threads/thread-1')).toBeOnTheScreen();
    expect(device.presented).toEqual([]);
  });

  test('the next banner follows a dismissed one', async () => {
    const { inbox } = await setUpStudent('active');
    await renderApp();
    inbox.addLecture({ lectureTitle: 'First' });
    inbox.addLecture({ lectureTitle: 'Second' });
    await pollServer();
    expect(screen.getByText('First')).toBeOnTheScreen();
    fireEvent.press(screen.getByRole('button', { name: 'Dismiss notification' }));
    expect(screen.getByText('Second')).toBeOnTheScreen();
  });

  test('the thread on screen gets no banner, and another thread does', async () => {
    const { inbox } = await setUpStudent('active');
    await renderApp('/threads/thread-1');
    inbox.addReply('thread-1', 'In this thread');
    inbox.addReply('thread-2', 'In another thread');
    await pollServer();
    expect(screen.queryByText('In this thread')).toBeNull();
    expect(screen.getByText('In another thread')).toBeOnTheScreen();
  });

  test('no banner shows during a quiz, or after it', async () => {
    const { inbox } = await setUpStudent('active');
    await renderApp('/take/attempt-1');
    inbox.addLecture();
    await pollServer();
    expect(screen.queryByText('New lecture')).toBeNull();
    act(() => router.replace('/threads/thread-1'));
    expect(screen.queryByText('New lecture')).toBeNull();
  });

  test('signing out removes the banner', async () => {
    const { inbox } = await setUpStudent('active');
    await renderApp();
    inbox.addLecture();
    await pollServer();
    expect(screen.getByText('New lecture')).toBeOnTheScreen();
    await act(endSession);
    expect(screen.queryByText('New lecture')).toBeNull();
  });

  test.each([
    ['guest', () => {}],
    ['teacher', signInTeacher],
  ])('a %s has no bell', async (_role, setUpUser) => {
    await setUpUser();
    await renderApp();
    expect(screen.queryByRole('button', { name: /^Notifications/ })).toBeNull();
  });
});

describe('over the socket', () => {
  let io;

  beforeEach(async () => {
    const httpServer = createServer().listen(0, '127.0.0.1');
    await once(httpServer, 'listening');
    io = new Server(httpServer);
    getDeviceServices().apiBaseUrl = `http://127.0.0.1:${httpServer.address().port}`;
  });

  afterEach(() => io.close());

  async function renderConnectedApp() {
    await renderApp();
    await waitFor(() => expect(io.sockets.sockets.size).toBe(1));
    await findBell('Notifications');
  }

  test('an event in the background becomes a system notification', async () => {
    const { inbox, device } = await setUpStudent('background');
    await renderConnectedApp();
    const { id, type, targetId } = inbox.addLecture();
    io.emit('notification:new', { type, targetId });
    await waitFor(() => expect(device.presented).toMatchObject([{ id }]));
  });

  test('a reconnection brings the bell up to date', async () => {
    const { inbox } = await setUpStudent('active');
    await renderConnectedApp();
    for (const socket of io.sockets.sockets.values()) socket.conn.close();
    inbox.addLecture();
    expect(await findBell('Notifications, 1')).toBeOnTheScreen();
  });
});
