import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { findLectureToContinue } from '@/lib/courses/content';
import { getRequests, mockRoute } from '../support/mock-api';
import { renderApp } from '../support/render-app';
import { signIn, signInTeacher } from '../support/users';
import { createCourseDetail, createLecture } from './fixtures';

async function openCourse(overrides) {
  mockRoute('GET /courses/course-1', createCourseDetail(overrides));
  await renderApp('/courses/course-1');
  await screen.findByText('Sixth Grade Physics');
}

afterEach(() => jest.restoreAllMocks());

test('a locked lecture leads a student to Redeem Code, and then to the lecture', async () => {
  await signIn();
  await openCourse({ access: 'not_enrolled' });
  const navigate = jest.spyOn(router, 'navigate').mockImplementation(() => {});
  fireEvent.press(screen.getByText('Dielectrics'));
  expect(navigate).toHaveBeenCalledWith('/redeem?courseId=course-1&next=%2Flectures%2Flecture-2');
});

test('a student on an unbound device is offered to activate it', async () => {
  await signIn();
  await openCourse({ access: 'device_not_bound' });
  expect(screen.getByRole('button', { name: 'Activate on this device' })).toBeOnTheScreen();
});

test('a chat that is ready after the student has left the course does not open', async () => {
  await signIn();
  await openCourse();
  let sendReply;
  mockRoute('POST /threads', () => new Promise((resolve) => (sendReply = resolve)));
  fireEvent.press(screen.getByRole('button', { name: 'Ask the teacher' }));
  await waitFor(() => expect(getRequests('POST /threads')).toHaveLength(1));
  await act(async () => router.back());
  const navigate = jest.spyOn(router, 'navigate').mockImplementation(() => {});

  await act(async () => sendReply({ id: 'thread-1' }));

  expect(navigate).not.toHaveBeenCalled();
});

test('the owner sees only the lectures that students see', async () => {
  await signInTeacher();
  const lectures = [
    createLecture({ id: 'upload', title: 'Draft', status: 'failed' }),
    createLecture(),
  ];
  await openCourse({ access: 'owner', lectures });
  expect(screen.getByText('Lectures 1')).toBeOnTheScreen();
  expect(screen.queryByText('Draft')).toBeNull();
});

describe('findLectureToContinue', () => {
  const UNPLAYED = {};
  const STARTED = { positionSec: 10 };
  const COMPLETED = { positionSec: 600, completed: true };

  test.each([
    ['the first of an unplayed course', [UNPLAYED, UNPLAYED], 1],
    ['the furthest one started', [STARTED, STARTED, UNPLAYED], 2],
    ['the one after a completed lecture', [UNPLAYED, COMPLETED, UNPLAYED], 3],
    ['a skipped one when the rest are completed', [UNPLAYED, COMPLETED], 1],
    ['none in a completed course', [COMPLETED], undefined],
  ])('is %s', (_name, states, expectedPosition) => {
    const lectures = states.map((state, index) => createLecture({ ...state, position: index + 1 }));
    expect(findLectureToContinue(lectures)?.position).toBe(expectedPosition);
  });
});
