import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { settingsStore } from '@/lib/settings';
import { createErrorReply, getRequests, mockRoute } from '../support/mock-api';
import { killApp, renderApp, setOnline } from '../support/render-app';
import { setUpStudent } from './helpers';

/** A student with an unread lecture from yesterday and an unread reply from today. */
async function setUpList() {
  const student = await setUpStudent('background');
  student.inbox.addLecture({ createdAt: dayjs().subtract(1, 'day').toISOString() });
  student.inbox.addReply();
  return student;
}

async function openList() {
  await renderApp('/notifications');
  await screen.findByText('Capacitors');
}

test('notifications are grouped by day', async () => {
  await setUpList();
  await openList();
  const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
  expect(headings).toEqual(['Notifications', 'Today', 'Yesterday']);
});

test('a reply that is only an image is described as a photo', async () => {
  const { inbox } = await setUpList();
  inbox.addReply('thread-2', null);
  await openList();
  expect(screen.getByText('Image')).toBeOnTheScreen();
});

test('old notifications follow a language switch', async () => {
  await setUpList();
  await openList();
  await act(async () => settingsStore.setState({ locale: 'ar' }));
  expect(await screen.findByText('محاضرة جديدة')).toBeOnTheScreen();
});

test('the type filter works offline', async () => {
  await setUpList();
  await openList();
  await setOnline(false);
  fireEvent.press(screen.getByRole('tab', { name: 'Replies' }));
  expect(await screen.findByText('The charge is constant')).toBeOnTheScreen();
  expect(screen.queryByText('Capacitors')).toBeNull();
});

test('what the bell counted is readable after an offline restart, without opening it first', async () => {
  await setUpList();
  await renderApp();
  await screen.findByRole('button', { name: 'Notifications, 2' });
  await waitFor(() => expect(getRequests('GET /notifications')).toHaveLength(1));
  await setOnline(false);
  killApp();

  await renderApp();
  fireEvent.press(await screen.findByRole('button', { name: 'Notifications, 2' }));
  expect(await screen.findByText('Capacitors')).toBeOnTheScreen();
});

test('marking all read clears the unread marks', async () => {
  await setUpList();
  await openList();
  expect(screen.getAllByLabelText('Unread')).toHaveLength(2);
  fireEvent.press(await screen.findByRole('button', { name: 'Mark all read' }));
  await waitFor(() => expect(screen.queryAllByLabelText('Unread')).toHaveLength(0));
});

test('a failure to mark all read is shown, and the notifications stay unread', async () => {
  await setUpList();
  mockRoute('POST /notifications/read', createErrorReply(500, 'internal_error'));
  await openList();
  fireEvent.press(await screen.findByRole('button', { name: 'Mark all read' }));
  expect(await screen.findByText(/failed on our side/)).toBeOnTheScreen();
  expect(screen.getAllByLabelText('Unread')).toHaveLength(2);
});

test('the list works with the permission denied', async () => {
  const { device } = await setUpList();
  device.permission = 'denied';
  await renderApp('/notifications');
  expect(await screen.findByText('Capacitors')).toBeOnTheScreen();
});

test('a guest who follows a link is invited to sign in', async () => {
  await renderApp('/notifications');
  expect(await screen.findByText('Sign in to get notifications')).toBeOnTheScreen();
});
