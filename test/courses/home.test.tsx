import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { Collection } from '@/lib/storage/collection';
import { getRequests, mockRoute } from '../support/mock-api';
import { killApp, renderApp, setOnline } from '../support/render-app';
import { signIn } from '../support/users';
import { createCourseSummary } from './fixtures';

const PHYSICS = createCourseSummary();
const CHEMISTRY = createCourseSummary({ id: 'course-2', title: 'Acids', subject: 'Chemistry' });

beforeEach(() => {
  mockRoute('GET /subjects', { subjects: ['Physics', 'Chemistry'] });
  mockRoute('GET /courses', ({ query }) => ({
    items: query.search || query.subject ? [CHEMISTRY] : [PHYSICS],
    nextCursor: null,
  }));
});

test('an empty catalogue says so', async () => {
  mockRoute('GET /courses', { items: [], nextCursor: null });
  await renderApp();
  expect(await screen.findByText('No courses yet')).toBeOnTheScreen();
});

test('a card shows the title, teacher, subject and number of free lectures', async () => {
  await renderApp();
  const card = await screen.findByRole('button', { name: /Sixth Grade Physics/ });
  expect(card).toHaveTextContent(/Sixth Grade Physics.*Haider Kadhim.*Physics.*1 free/);
});

test('typing sends one search, after the last key', async () => {
  await renderApp();
  const searchField = screen.getByPlaceholderText('Search courses or teachers');
  for (const text of ['a', 'ac', 'acid']) fireEvent.changeText(searchField, text);
  await screen.findByText('Acids');
  expect(getRequests('GET /courses').map(({ query }) => query.search)).toEqual(['', 'acid']);
});

test('a subject chip filters the catalogue', async () => {
  await renderApp();
  fireEvent.press(await screen.findByRole('button', { name: 'Chemistry' }));
  await screen.findByText('Acids');
  expect(getRequests('GET /courses').at(-1).query.subject).toBe('Chemistry');
});

test('reaching the end loads the next page', async () => {
  mockRoute('GET /courses', ({ query }) =>
    query.cursor ? { items: [CHEMISTRY], nextCursor: null } : { items: [PHYSICS], nextCursor: '2' },
  );
  await renderApp();
  await screen.findByText(PHYSICS.title);
  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');
  expect(await screen.findByText('Acids')).toBeOnTheScreen();
});

describe('after a cold start', () => {
  beforeEach(async () => {
    const user = await signIn();
    await renderApp();
    await waitFor(async () => {
      const cachedQueries = await new Collection('query-cache').list(user.id);
      expect(cachedQueries.join()).toContain(PHYSICS.title);
    });
    killApp();
  });

  test('the saved catalogue renders while the request is still unanswered', async () => {
    mockRoute('GET /courses', () => new Promise(() => {}));
    await renderApp();
    expect(await screen.findByText(PHYSICS.title)).toBeOnTheScreen();
  });

  test('the saved catalogue renders under the banner without a network', async () => {
    await setOnline(false);
    await renderApp();
    expect(await screen.findByText(PHYSICS.title)).toBeOnTheScreen();
    expect(screen.getByText(/Showing the last saved copy/)).toBeOnTheScreen();
  });
});
