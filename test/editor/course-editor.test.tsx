import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addJob } from '@/lib/uploads/jobs';
import { mockDashboard } from '../dashboard/support';
import { createErrorReply, getRequests, mockRoute } from '../support/mock-api';
import { renderApp } from '../support/render-app';
import { signInTeacher } from '../support/users';
import { createCourseDetail, createLecture } from './support';

async function openEditor(overrides = {}) {
  const teacher = await signInTeacher();
  mockDashboard();
  mockRoute('GET /courses/1', createCourseDetail(overrides));
  await renderApp('/teacher/courses/1');
  await screen.findByText('Physics');
  return teacher;
}

function getShownOrder() {
  return screen
    .getAllByText(/^[A-D]$/)
    .map((title) => title.props.children)
    .join('');
}

function moveUp(title) {
  fireEvent(screen.getByText(title), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveUp' },
  });
}

/** Holds back the reply to `route`, and returns the function that sends it. */
function deferReply(route) {
  let resolveReply;
  const reply = new Promise((resolve) => (resolveReply = resolve));
  mockRoute(route, () => reply);
  return (body) => act(async () => resolveReply(body));
}

test('a move shows at once and rolls back with a message when saving fails', async () => {
  await openEditor();
  const sendReply = deferReply('PUT /courses/1/lecture-order');
  moveUp('C');
  expect(getShownOrder()).toBe('ACB');

  await sendReply(createErrorReply(500, 'internal_error'));
  expect(await screen.findByText(/The new order wasn't saved/)).toBeOnTheScreen();
  await waitFor(() => expect(getShownOrder()).toBe('ABC'));
});

test('a stale order loads the lectures that another device added', async () => {
  await openEditor();
  const lectures = [...'ABCD'].map((title, index) => createLecture(title, index + 1));
  mockRoute('GET /courses/1', createCourseDetail({ lectures }));
  mockRoute('PUT /courses/1/lecture-order', createErrorReply(409, 'lecture_order_stale'));
  moveUp('C');
  expect(await screen.findByText(/changed on another device/)).toBeOnTheScreen();
  await waitFor(() => expect(getShownOrder()).toBe('ABCD'));
});

test('two quick moves are saved in order, and stay when the refetch has not answered', async () => {
  await openEditor();
  deferReply('GET /courses/1');
  const sendReply = deferReply('PUT /courses/1/lecture-order');
  moveUp('C');
  moveUp('C');
  await sendReply('');
  await waitFor(() => expect(getRequests('GET /courses/1')).toHaveLength(3));
  const savedOrders = getRequests('PUT /courses/1/lecture-order').map(({ body }) =>
    body.lectureIds.join(''),
  );
  expect(savedOrders).toEqual(['ACB', 'CAB']);
  expect(getShownOrder()).toBe('CAB');
});

test('the free toggle returns to its saved value when saving fails', async () => {
  await openEditor();
  const sendReply = deferReply('PATCH /lectures/A');
  const getToggle = () => screen.getByRole('switch', { name: 'Free lecture: A' });
  fireEvent.press(getToggle());
  await waitFor(() => expect(getToggle()).toBeChecked());
  await sendReply(createErrorReply(500, 'internal_error'));
  await waitFor(() => expect(getToggle()).not.toBeChecked());
});

test('a failed lecture gives its reason and offers another upload', async () => {
  await openEditor({
    lectures: [createLecture('A', 1, { status: 'failed', failureReason: 'video_damaged' })],
  });
  expect(screen.getByText(/damaged or cut short/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Upload again' })).toBeOnTheScreen();
});

test("a lecture shows the state of this phone's upload", async () => {
  const teacher = await openEditor({ lectures: [createLecture('A', 1, { status: 'uploading' })] });
  const target = { targetType: 'lecture', targetId: 'A', courseId: '1', title: 'A' };
  await act(() =>
    addJob({
      ...target,
      id: 'job',
      userId: teacher.id,
      totalBytes: 100,
      bytesSent: 40,
      state: 'paused',
    }),
  );
  expect(screen.getByText(/Paused/)).toBeOnTheScreen();
});

async function confirmMenuAction(title, actionLabel) {
  fireEvent.press(screen.getByRole('button', { name: `Options for ${title}` }));
  fireEvent.press(screen.getByRole('button', { name: actionLabel }));
  await screen.findByRole('button', { name: 'Cancel' });
  fireEvent.press(screen.getByRole('button', { name: actionLabel }));
}

test('a removed note leaves its lecture', async () => {
  await openEditor({ lectures: [createLecture('A', 1, { hasNote: true })] });
  expect(screen.getByRole('button', { name: /PDF note/ })).toBeOnTheScreen();
  deferReply('GET /courses/1');
  mockRoute('DELETE /lectures/A/note', undefined);
  await confirmMenuAction('A', 'Remove the PDF note');
  await waitFor(() => expect(screen.queryByText(/PDF note/)).toBeNull());
  expect(getShownOrder()).toBe('A');
});

test('the lectures after a deleted one are renumbered before the refetch answers', async () => {
  await openEditor();
  deferReply('GET /courses/1');
  mockRoute('DELETE /lectures/A', undefined);
  await confirmMenuAction('A', 'Delete lecture');
  await waitFor(() => expect(getShownOrder()).toBe('BC'));
  expect(screen.getAllByText(/^\d$/).map(({ props }) => props.children)).toEqual([1, 2]);
});
