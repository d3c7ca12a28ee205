import { fireEvent, screen } from '@testing-library/react-native';
import { queryClient } from '@/lib/api/query-client';
import { DASHBOARD_KEY } from '@/lib/editor/course-cache';
import { renderApp } from '../support/render-app';
import { signInTeacher } from '../support/users';
import { mockDashboard } from './support';

const COURSE = {
  id: '1',
  title: 'Physics',
  subject: 'Science',
  coverUrl: null,
  published: true,
  lectureCount: 1,
  studentCount: 1,
  hasCodes: true,
};

test('returning to a stale Dashboard loads the students who joined meanwhile', async () => {
  await signInTeacher();
  mockDashboard({ studentCount: 1, courses: [COURSE] });
  await renderApp('/dashboard');
  await screen.findByLabelText('Students: 1');
  fireEvent.press(screen.getByRole('button', { name: 'Uploads' }));
  mockDashboard({ studentCount: 2, courses: [COURSE] });
  await queryClient.invalidateQueries({ queryKey: DASHBOARD_KEY, refetchType: 'none' });

  fireEvent.press(await screen.findByRole('button', { name: 'Back' }));

  expect(await screen.findByLabelText('Students: 2')).toBeOnTheScreen();
});
