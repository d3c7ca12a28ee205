import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { queryClient } from '@/lib/api/query-client';
import { mockRoute } from '../support/mock-api';
import { renderApp } from '../support/render-app';
import { signIn, signInTeacher } from '../support/users';

function getTabLabels() {
  return screen
    .getAllByRole('tab', { name: /^(Dashboard|Courses|Home|Reels|Progress|Chats|Settings)$/ })
    .map((tab) => tab.props.accessibilityLabel ?? tab.props['aria-label']);
}

test('a student has the Home, Reels, Progress, Chats and Settings tabs', async () => {
  await signIn();
  await renderApp();
  expect(getTabLabels()).toEqual(['Home', 'Reels', 'Progress', 'Chats', 'Settings']);
});

test('a teacher has the Dashboard, Courses, Reels, Chats and Settings tabs', async () => {
  await signInTeacher();
  await renderApp();
  expect(getTabLabels()).toEqual(['Dashboard', 'Courses', 'Reels', 'Chats', 'Settings']);
});

test('an unknown link shows the not-found screen', async () => {
  await renderApp('/unknown/path');
  expect(await screen.findByText("This page doesn't exist")).toBeOnTheScreen();
});

test("a student who follows a link to a teacher's screen is told that it is for teachers", async () => {
  await signIn();
  await renderApp('/teacher/reels');
  expect(await screen.findByText('Only approved teachers can do this.')).toBeOnTheScreen();
});

test("trying again after an outage reloads the screen's other failed queries too", async () => {
  await renderApp();
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  mockRoute('GET /courses', { items: [], nextCursor: null });
  mockRoute('GET /subjects', { subjects: ['Physics', 'Biology'] });
  fireEvent.press(retryButton);
  expect(await screen.findByRole('button', { name: 'Biology' })).toBeOnTheScreen();
});
