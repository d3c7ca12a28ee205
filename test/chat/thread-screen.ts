import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TEST_ID } from 'react-native-gifted-chat';
import { renderApp } from '../support/render-app';
import { signIn } from '../support/users';
import { ChatServer, THREAD_ID } from './chat-server';

/** Signs a student in and starts a server for each test. Read its fields inside the test. */
export function setUpChat() {
  const chat = {};
  beforeEach(async () => {
    chat.student = await signIn();
    chat.server = new ChatServer(chat.student.id);
    await chat.server.start();
  });
  afterEach(() => chat.server.stop());
  return chat;
}

export async function renderThread() {
  await renderApp(`/threads/${THREAD_ID}`);
  // gifted-chat renders nothing before its first layout.
  const layout = { width: 390, height: 700 };
  fireEvent(await screen.findByTestId(TEST_ID.WRAPPER), 'layout', { nativeEvent: { layout } });
}

export async function renderJoinedThread(server) {
  await renderThread();
  await waitFor(() => expect(server.getPayloads('thread:join')).toEqual([{ threadId: THREAD_ID }]));
}

export function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

export function typeText(text) {
  fireEvent.changeText(screen.getByLabelText('Write your message'), text);
}

export function sendText(text) {
  typeText(text);
  pressButton('Send');
}

// Under Reanimated's mock, every render remounts the list's cells, so a found element goes stale.
export function waitForText(text) {
  return waitFor(() => expect(screen.getByText(text)).toBeOnTheScreen());
}

export function waitForStatus(text, status) {
  const label = new RegExp(`You.*${text}.*${status}`);
  return waitFor(() => expect(screen.getByLabelText(label)).toBeOnTheScreen());
}
