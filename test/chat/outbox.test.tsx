import { act, screen, waitFor } from '@testing-library/react-native';
import { enqueueMessage, outbox } from '@/lib/chat/outbox';
import { getRequests, mockRoute } from '../support/mock-api';
import { killApp, renderApp, setOnline } from '../support/render-app';
import { signIn } from '../support/users';
import { THREAD_ID } from './chat-server';
import {
  pressButton,
  renderJoinedThread,
  sendText,
  setUpChat,
  waitForStatus,
} from './thread-screen';

const IMAGE = { base64: 'AAAA', width: 4, height: 3 };
const chat = setUpChat();

function enqueueText(text) {
  return enqueueMessage(chat.student.id, THREAD_ID, { text });
}

function waitForEmptyOutbox(user = chat.student) {
  return waitFor(async () => expect(await outbox.list(user.id)).toEqual([]));
}

function getStoredTexts() {
  return chat.server.messages.map(({ text }) => text);
}

test('messages written offline survive a restart and are sent with the thread closed', async () => {
  await renderJoinedThread(chat.server);
  await setOnline(false);
  sendText('First');
  sendText('Second');
  await waitForStatus('Second', 'Sending');
  killApp();
  expect(getStoredTexts()).toEqual([]);

  await setOnline(true);
  await renderApp('/settings');
  await waitForEmptyOutbox();
  expect(getStoredTexts()).toEqual(['First', 'Second']);
});

test('a lost acknowledgement resends the same id and shows the message once', async () => {
  chat.server.losesNextAcknowledgement = true;
  await renderJoinedThread(chat.server);
  sendText('Once');
  await waitForStatus('Once', 'Sent');
  await waitForEmptyOutbox();

  const [firstSend, secondSend] = chat.server.getPayloads('message:send');
  expect(secondSend.id).toBe(firstSend.id);
  expect(screen.getAllByText('Once')).toHaveLength(1);
});

test('a rate-limited message is retried before the messages behind it', async () => {
  chat.server.sendErrorCodes = ['rate_limited'];
  await enqueueText('First');
  await enqueueText('Second');
  await renderApp('/settings');
  await waitForEmptyOutbox();
  expect(getStoredTexts()).toEqual(['First', 'Second']);
});

test('an image is uploaded once, although its message is retried', async () => {
  mockRoute('POST /images', { key: 'image-1' });
  chat.server.sendErrorCodes = ['service_unavailable'];
  await enqueueMessage(chat.student.id, THREAD_ID, { text: '', image: IMAGE });
  await renderApp('/settings');
  await waitForEmptyOutbox();

  expect(chat.server.messages).toMatchObject([{ imageKey: 'image-1' }]);
  expect(getRequests('POST /images')).toHaveLength(1);
});

test("a user's messages wait while another user is signed in", async () => {
  await enqueueText('From the first user');
  const secondUser = await signIn();
  await enqueueMessage(secondUser.id, THREAD_ID, { text: 'From the second user' });
  await renderApp('/settings');
  await waitForEmptyOutbox(secondUser);
  expect(getStoredTexts()).toEqual(['From the second user']);

  await act(() => signIn(chat.student));
  await waitForEmptyOutbox();
  expect(chat.server.events.at(-1)).toMatchObject({
    payload: { text: 'From the first user' },
    token: `token-${chat.student.id}`,
  });
});

test('a message to a deleted thread is dropped', async () => {
  chat.server.sendErrorCodes = ['not_found'];
  await enqueueText('Too late');
  await renderApp('/settings');
  await waitForEmptyOutbox();
  expect(getStoredTexts()).toEqual([]);
});

describe('a refused message', () => {
  beforeEach(async () => {
    chat.server.sendErrorCodes = ['access_revoked'];
    await renderJoinedThread(chat.server);
    sendText('Refused');
    await waitForStatus('Refused', 'Not sent');
  });

  test('shows the reason', () => {
    expect(screen.getByText(/Your teacher cancelled your subscription code/)).toBeOnTheScreen();
  });

  test('does not block the next message', async () => {
    sendText('Next');
    await waitForStatus('Next', 'Sent');
    expect(getStoredTexts()).toEqual(['Next']);
  });

  test('can be sent again', async () => {
    pressButton('Try again');
    await waitForStatus('Refused', 'Sent');
  });

  test('can be deleted', async () => {
    pressButton('Delete');
    await waitFor(() => expect(screen.queryByText('Refused')).toBeNull());
    expect(await outbox.list(chat.student.id)).toEqual([]);
  });
});
