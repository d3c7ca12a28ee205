import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { enqueueMessage } from '@/lib/chat/outbox';
import { endSession } from '@/lib/session/store';
import { getRequests, mockRoute } from '../support/mock-api';
import { renderApp, setOnline } from '../support/render-app';
import { signInTeacher } from '../support/users';
import { createThread, THREAD_ID } from './chat-server';
import { pressButton, setUpChat } from './thread-screen';

const EMPTY_PAGE = { items: [], nextCursor: null };
const chat = setUpChat();

test('a guest is invited to sign in', async () => {
  await endSession();
  await renderApp('/chats');
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(getRequests('GET /threads')).toEqual([]);
});

test('a student without courses is led to the catalogue', async () => {
  mockRoute('GET /threads', EMPTY_PAGE);
  mockRoute('GET /me/courses', EMPTY_PAGE);
  await renderApp('/chats');
  expect(await screen.findByRole('button', { name: 'Browse courses' })).toBeOnTheScreen();
});

test("a student starts a chat with a course's teacher", async () => {
  const course = { id: 'course-1', title: 'Physics', teacherName: 'Haider Kadhim' };
  mockRoute('GET /threads', EMPTY_PAGE);
  mockRoute('GET /me/courses', { items: [course], nextCursor: null });
  mockRoute('POST /threads', createThread());
  await renderApp('/chats');
  fireEvent.press(await screen.findByRole('button', { name: 'Ask your teacher' }));
  pressButton(/Physics/);

  expect(await screen.findByRole('heading', { name: 'Haider Kadhim' })).toBeOnTheScreen();
  expect(getRequests('POST /threads')).toMatchObject([{ body: { courseId: course.id } }]);
});

test('a reply updates the row without a refresh', async () => {
  await renderApp('/chats');
  await screen.findByText('No messages yet');
  await waitFor(() => expect(chat.server.io.sockets.sockets.size).toBe(1));

  const lastMessage = { sequence: 1, senderId: 'teacher-1', text: 'Because', imageKey: null };
  chat.server.thread = createThread({ lastMessage, unreadCount: 1 });
  chat.server.sendReply('Because');
  expect(await screen.findByLabelText(/Because.*1 unread message/)).toBeOnTheScreen();
});

test('a row shows the message that waits to be sent', async () => {
  await renderApp('/chats');
  await screen.findByText('No messages yet');
  await setOnline(false);
  await act(() => enqueueMessage(chat.student.id, THREAD_ID, { text: 'Why?' }));
  expect(await screen.findByLabelText(/Why.*Sending/)).toBeOnTheScreen();
});

describe('a teacher', () => {
  beforeEach(async () => {
    await signInTeacher();
    mockRoute('GET /threads', ({ query }) => {
      const isNarrowed = query.search || query.filter === 'unanswered';
      return {
        ...EMPTY_PAGE,
        items: isNarrowed ? [] : [createThread({ otherUserName: 'Zainab' })],
      };
    });
    await renderApp('/chats');
    await screen.findByText('Zainab');
  });

  test('filters to unanswered threads', async () => {
    fireEvent.press(screen.getByRole('tab', { name: 'Awaiting reply' }));
    expect(await screen.findByText('No questions are waiting')).toBeOnTheScreen();
  });

  test('returns from a search without matches to all threads', async () => {
    fireEvent.changeText(screen.getByLabelText('Search for a student or course'), 'Ali');
    await screen.findByText('No matching chats');
    pressButton('Show all chats');
    expect(await screen.findByText('Zainab')).toBeOnTheScreen();
  });
});
