import { act, fireEvent, screen } from '@testing-library/react-native';
import { getOptionLetter } from '@/lib/quiz/option-letters';
import { enqueueSubmission, sendQueuedSubmissions } from '@/lib/quiz/submission-queue';
import { mockRoute } from '../support/mock-api';
import { killApp, renderApp, setOnline } from '../support/render-app';
import { createUser, signIn, signInTeacher } from '../support/users';
import { createResult, mockSubmission, storeOpenAttempt } from './fixtures';

async function openResult(result) {
  mockRoute(`GET /attempts/${result.id}`, result);
  await renderApp(`/attempts/${result.id}`);
  await screen.findByText('Time taken');
}

function getQuestionHeadings() {
  return screen.queryAllByText(/^Question \d+$/).map((heading) => heading.props.children);
}

test('the filters keep the numbers that the questions had in the quiz', async () => {
  await openResult(createResult(await signIn()));

  fireEvent.press(screen.getByRole('tab', { name: 'Wrong 1' }));
  expect(getQuestionHeadings()).toEqual(['Question 3']);

  fireEvent.press(screen.getByRole('tab', { name: 'Right 2' }));
  expect(getQuestionHeadings()).toEqual(['Question 1', 'Question 2']);
});

test('a personal best shows the time taken and the change from the previous attempt', async () => {
  await openResult(createResult(await signIn(), { previousPercentage: 30, isPersonalBest: true }));

  expect(screen.getByText('Your best yet!')).toBeOnTheScreen();
  expect(screen.getByText(/\+20. from last time/)).toBeOnTheScreen();
  expect(screen.getByText(/8:12/)).toBeOnTheScreen();
});

test('a result that was regraded from 0 shows the score first given', async () => {
  await openResult(createResult(await signIn(), { originalScore: 0 }));
  expect(screen.getByText(/score first given was .0\/10/)).toBeOnTheScreen();
});

test('a deleted quiz offers no retake', async () => {
  await openResult(createResult(await signIn(), { isQuizAvailable: false }));
  expect(screen.queryByRole('button', { name: 'Retake' })).toBeNull();
});

test("the teacher sees the student's name and a late arrival, and no retake", async () => {
  await signInTeacher();
  await openResult(createResult(createUser(), { isLate: true }));

  expect(screen.getByText('Zainab Adel')).toBeOnTheScreen();
  expect(screen.getByText('Arrived late')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retake' })).toBeNull();
});

test('a result of 200 questions renders only the first few', async () => {
  const result = createResult(await signIn());
  const questions = Array.from({ length: 200 }, (_, index) => ({
    ...result.questions[0],
    id: `q${index}`,
  }));
  await openResult({ ...result, questions });

  expect(screen.getByRole('tab', { name: 'All 200' })).toBeOnTheScreen();
  expect(getQuestionHeadings().length).toBeLessThan(30);
});

test('a result that came from the queue opens offline after a restart', async () => {
  const student = await signIn();
  mockSubmission(student);
  const attemptId = await storeOpenAttempt(student);
  await renderApp('/');
  await act(async () => {
    await enqueueSubmission(student.id, attemptId);
    await sendQueuedSubmissions();
  });
  killApp();

  await setOnline(false);
  await renderApp(`/attempts/${attemptId}`);

  expect(await screen.findByText('Explanation 3')).toBeOnTheScreen();
});

test('Arabic option letters follow the abjad order', () => {
  const letters = [0, 1, 2, 3, 4, 5].map((index) => getOptionLetter('ar', index));
  expect(letters).toEqual(['أ', 'ب', 'ج', 'د', 'هـ', 'و']);
});
