import { screen } from '@testing-library/react-native';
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
