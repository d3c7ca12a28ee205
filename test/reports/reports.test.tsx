import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDeviceServices } from '@/lib/device/services';
import { mockDashboard } from '../dashboard/support';
import { getRequests, mockRoute } from '../support/mock-api';
import { renderApp } from '../support/render-app';
import { signInTeacher } from '../support/users';

const REPORTS_PATH = '/teacher/courses/course-1/reports';
const STUDENTS_ROUTE = 'GET /courses/course-1/students';
const STUDENT = {
  id: 'student-1',
  displayName: 'Zainab Adel',
  completedLectureCount: 1,
  lectureCount: 4,
  completionPercentage: 25,
  attemptCount: 0,
  averagePercentage: null,
  firstAttemptAveragePercentage: null,
  lastActiveAt: null,
};

beforeEach(async () => {
  await signInTeacher();
  mockDashboard();
  mockRoute(STUDENTS_ROUTE, { items: [STUDENT], nextCursor: null, totalCount: 1 });
  mockRoute('GET /courses/course-1/quizzes', { items: [], nextCursor: null, totalCount: 0 });
});

test('a student without attempts has a dash for an average', async () => {
  await renderApp(REPORTS_PATH);
  expect(await screen.findByRole('button', { name: /Zainab Adel.*average –/ })).toBeOnTheScreen();
});

test('a search is sent to the server', async () => {
  await renderApp(REPORTS_PATH);
  fireEvent.changeText(await screen.findByLabelText('Search for a student'), ' zain ');
  await waitFor(() => expect(getRequests(STUDENTS_ROUTE).at(-1).query.search).toBe('zain'));
});

test('a course without students leads to its codes', async () => {
  mockRoute(STUDENTS_ROUTE, { items: [], nextCursor: null, totalCount: 0 });
  await renderApp(REPORTS_PATH);
  expect(await screen.findByRole('button', { name: 'Subscription codes' })).toBeOnTheScreen();
});

test('the export opens the share sheet with the CSV', async () => {
  mockRoute('GET /courses/course-1/students/export', 'Student\r\n');
  await renderApp(REPORTS_PATH);
  await screen.findByText('Zainab Adel');
  fireEvent.press(screen.getByRole('button', { name: 'Export the students as CSV' }));
  await waitFor(() =>
    expect(getDeviceServices().sharing.shareCsv).toHaveBeenCalledWith(
      expect.stringMatching(/^mirqat-students-[\d-]+\.csv$/),
      '\uFEFFStudent\r\n',
    ),
  );
});
