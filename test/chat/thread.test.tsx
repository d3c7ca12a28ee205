import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { router } from 'expo-router';
import { createErrorReply, getRequests, mockRoute } from '../support/mock-api';
import { killApp, renderApp, setOnline } from '../support/render-app';
import { createThread, THREAD_ID } from './chat-server';
import {
  pressButton,
  renderJoinedThread,
  renderThread,
  sendText,
  setUpChat,
  typeText,
  waitForStatus,
  waitForText,
} from './thread-screen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const HISTORY_ROUTE = `GET /threads/${THREAD_ID}/messages`;
const chat = setUpChat();

afterEach(() => focusManager.setFocused(undefined));

/** Sends a message and waits for it, so every earlier event of the app has reached the server. */
async function flushEvents() {
  sendText('Last event');
  await waitForStatus('Last event', 'Sent');
}

describe('live messages', () => {
  test('a message is marked sent, and then read', async () => {
    await renderJoinedThread(chat.server);
    sendText('Why?');
    await waitForStatus('Why', 'Sent');
    chat.server.markReadByTeacher(1);
    await waitForStatus('Why', 'Read');
  });

  test('a reply appears and is reported as read', async () => {
    await renderJoinedThread(chat.server);
    chat.server.sendReply('Because');
    await waitForText('Because');
    await waitFor(() =>
      expect(chat.server.getPayloads('message:read')).toEqual([
        { threadId: THREAD_ID, sequence: 1 },
      ]),
    );
  });

  test('a reply is not read until the app returns to the foreground', async () => {
    await renderJoinedThread(chat.server);
    act(() => focusManager.setFocused(false));
    chat.server.sendReply('Because');
    await screen.findByText('Because');
    await flushEvents();
    expect(chat.server.getPayloads('message:read')).toEqual([]);

    act(() => focusManager.setFocused(true));
    await waitFor(() => expect(chat.server.getPayloads('message:read')).toHaveLength(1));
  });

  test('a reply is not read while another screen covers the thread', async () => {
    await renderJoinedThread(chat.server);
    act(() => router.navigate('/privacy'));
    chat.server.sendReply('Because');
    await screen.findByText('Because', { includeHiddenElements: true });
    act(() => router.back());

    await waitFor(() => expect(chat.server.getPayloads('message:read')).toHaveLength(1));
    expect(chat.server.events.map(({ name }) => name)).toEqual([
      'thread:join',
      'thread:leave',
      'thread:join',
      'message:read',
    ]);
  });
});

describe('typing', () => {
  test("the header shows the teacher's typing until it stops", async () => {
    await renderJoinedThread(chat.server);
    chat.server.io.emit('typing', { threadId: THREAD_ID, isTyping: true });
    await screen.findByText('Typing…');
    chat.server.io.emit('typing', { threadId: THREAD_ID, isTyping: false });
    await waitFor(() => expect(screen.queryByText('Typing…')).toBeNull());
  });

  test('sending ends the typing signal', async () => {
    await renderJoinedThread(chat.server);
    await flushEvents();
    const signals = chat.server.getPayloads('typing');
    expect(signals.map(({ isTyping }) => isTyping)).toEqual([true, false]);
  });
});

describe('history', () => {
  test('a reconnect fetches only what was missed', async () => {
    chat.server.storeMessage();
    await renderJoinedThread(chat.server);
    await screen.findByText('Message 1');
    await setOnline(false);
    chat.server.storeMessage();
    await setOnline(true);

    await waitForText('Message 2');
    const queries = getRequests(HISTORY_ROUTE).map(({ query }) => query.afterSequence);
    expect(queries.filter((afterSequence) => afterSequence === undefined)).toHaveLength(1);
  });

  test('a gap in the live sequence fetches the lost message', async () => {
    await renderJoinedThread(chat.server);
    await screen.findByText('Ask your teacher');
    chat.server.storeMessage({ text: 'Lost' });
    chat.server.sendReply('Delivered');
    await waitForText('Lost');
  });

  test('earlier messages load from the cursor until none are left', async () => {
    for (let count = 0; count < 31; count++) chat.server.storeMessage();
    await renderThread();
    await waitForText('Load earlier messages');
    pressButton('Load earlier messages');

    await waitFor(() => expect(screen.queryByText('Load earlier messages')).toBeNull());
    expect(getRequests(HISTORY_ROUTE).map(({ query }) => query.cursor)).toContain('2');
  });

  test('it is readable offline after a restart', async () => {
    await renderJoinedThread(chat.server);
    chat.server.sendReply('Because');
    await waitFor(() => expect(chat.server.getPayloads('message:read')).toHaveLength(1));
    killApp();
    await setOnline(false);
    await renderThread();
    await waitForText('Because');
  });

  test('a long press copies the text', async () => {
    chat.server.storeMessage({ text: 'C = Q / V' });
    await renderThread();
    await waitForText('C = Q / V');
    fireEvent(screen.getByText('C = Q / V'), 'longPress');
    pressButton('Copy text');
    await screen.findByText('Text copied');
    expect(setStringAsync).toHaveBeenCalledWith('C = Q / V');
  });

  test('a thread that is gone says so', async () => {
    mockRoute(`GET /threads/${THREAD_ID}`, createErrorReply(404, 'not_found'));
    await renderApp(`/threads/${THREAD_ID}`);
    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });
});

describe('the composer', () => {
  test('typed text survives a restart', async () => {
    await renderJoinedThread(chat.server);
    typeText('Half a question');
    killApp();
    await renderThread();
    expect(await screen.findByDisplayValue('Half a question')).toBeOnTheScreen();
  });

  test('text over the limit is kept, explained and not sendable', async () => {
    const text = 'م'.repeat(2001);
    await renderJoinedThread(chat.server);
    typeText(text);
    expect(screen.getByDisplayValue(text)).toBeOnTheScreen();
    expect(screen.getByText(/limit is 2,000 characters and you wrote 2,001/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('an emoji counts as one character', async () => {
    await renderJoinedThread(chat.server);
    typeText('😀'.repeat(2000));
    expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
  });

  test.each([
    ['access_revoked', /code was cancelled/],
    ['device_not_bound', /isn't active on this device/],
  ])('with access=%s it gives the reason below the history', async (access, reason) => {
    chat.server.thread = createThread({ access });
    chat.server.storeMessage();
    await renderThread();
    await waitForText('Message 1');
    expect(screen.getByText(reason)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Write your message')).toBeNull();
  });

  test('a denied camera permission leads to the settings', async () => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    await renderJoinedThread(chat.server);
    expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
    pressButton('Add an image');
    pressButton('Take a photo');
    fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));

    expect(openSettings).toHaveBeenCalled();
    expect(launchCameraAsync).not.toHaveBeenCalled();
  });
});
