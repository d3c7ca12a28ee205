import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createSummary, mockProgress, QUESTIONS } from '../quiz/fixtures';
import { getRequests, mockRoute, requests } from '../support/mock-api';
import { killApp, renderApp, setOnline } from '../support/render-app';
import { signIn } from '../support/users';

const ATTEMPTS = [
  createSummary({ id: 'third', attemptNumber: 2, score: 8, percentage: 80 }),
  createSummary({
    id: 'second',
    quizId: 'quiz-2',
    quizTitle: 'Induction',
    score: 9,
    percentage: 90,
  }),
  createSummary({ id: 'first' }),
];
const MISTAKES = QUESTIONS.map((question) => ({
  ...question,
  correctIndex: 1,
  chosenIndex: 0,
  explanation: `Explanation of ${question.id}`,
  quizId: 'quiz-1',
  quizTitle: 'Capacitors',
  submittedAt: ATTEMPTS[0].submittedAt,
}));

function mockMistakePages(...pages) {
  mockRoute('GET /me/incorrect-answers', ({ query }) => {
    const pageIndex = Number(query.cursor ?? 0);
    return {
      items: pages[pageIndex],
      nextCursor: pageIndex + 1 < pages.length ? String(pageIndex + 1) : null,
      totalCount: pages.flat().length,
    };
  });
}

async function answerAndContinue(optionName) {
  fireEvent.press(await screen.findByRole('radio', { name: optionName }));
  fireEvent.press(screen.getByRole('button', { name: /^(Next|Finish the review)$/ }));
}

test('a guest is invited to sign in', async () => {
  await renderApp('/progress');
  expect(await screen.findByText('Follow your progress')).toBeOnTheScreen();
});

describe('for a student', () => {
  beforeEach(() => signIn());

  test('no attempts show a dash for the average', async () => {
    mockProgress([]);
    await renderApp('/progress');
    expect(await screen.findByLabelText('Average score: –')).toBeOnTheScreen();
  });

  test('the chart has a text summary and a marker for each attempt', async () => {
    mockProgress(ATTEMPTS);
    await renderApp('/progress');

    const chart = await screen.findByLabelText(/3 attempts: first .50%., latest .80%., best .90%/);
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });

    expect(screen.getAllByTestId('score-point')).toHaveLength(3);
  });

  test('the attempts are requested without waiting for the overview', async () => {
    mockRoute('GET /me/progress', () => new Promise(() => {}));
    await renderApp('/progress');
    await waitFor(() => expect(getRequests('GET /me/attempts')).not.toEqual([]));
  });

  test('My Progress opens offline after a restart', async () => {
    mockProgress(ATTEMPTS);
    await renderApp('/progress');
    await screen.findByText('Induction');
    killApp();

    await setOnline(false);
    await renderApp('/progress');

    expect(await screen.findByText('15 of 24 lectures completed')).toBeOnTheScreen();
    expect(await screen.findByText('Induction')).toBeOnTheScreen();
  });

  test("choosing a quiz filters a course's chart and attempts", async () => {
    mockProgress(ATTEMPTS);
    await renderApp('/course-progress/course-1');
    await screen.findByText(/8\/10/);

    fireEvent.press(screen.getByLabelText('Induction'));

    expect(screen.getByText(/One attempt so far, with .90%/)).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByText(/8\/10/)).toBeNull());
  });

  test('practice gives feedback and the explanation as soon as an option is chosen', async () => {
    mockMistakePages(MISTAKES);
    await renderApp('/mistakes');
    const wrongOption = await screen.findByRole('radio', { name: /Farad/ });
    expect(screen.queryByText(/Explanation/)).toBeNull();

    fireEvent.press(wrongOption);

    expect(screen.getByRole('radio', { name: /Ohm/ })).toHaveTextContent(/Correct answer/);
    expect(screen.getByText('Explanation of question-1')).toBeOnTheScreen();
  });

  test('practice runs across pages to a summary and creates no attempt', async () => {
    mockMistakePages(MISTAKES.slice(0, 2), MISTAKES.slice(2));
    await renderApp('/mistakes');

    for (const optionName of [/Ohm/, /Farad/, /Ohm/]) await answerAndContinue(optionName);

    expect(await screen.findByText(/2\/3/)).toBeOnTheScreen();
    expect(requests.filter(({ route }) => route.startsWith('POST /quizzes'))).toEqual([]);
  });
});
