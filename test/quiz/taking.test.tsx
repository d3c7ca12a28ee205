import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';
import { QuestionForm } from '@/components/quiz/QuestionForm';
import { timeLeftStore } from '@/lib/quiz/deadlines';
import { storedAttempts, storedClocks } from '@/lib/quiz/stored-attempts';
import { enqueueSubmission } from '@/lib/quiz/submission-queue';
import { endSession } from '@/lib/session/store';
import { createErrorReply, getRequests, mockRoute } from '../support/mock-api';
import { killApp, renderApp, setOnline } from '../support/render-app';
import { signIn } from '../support/users';
import {
  createStartedAttempt,
  mockProgress,
  mockServerTime,
  mockSubmission,
  QUESTIONS,
  storeOpenAttempt,
} from './fixtures';

const SUBMIT_ROUTE = 'POST /quizzes/quiz-1/attempts';
const ATTEMPT_ID = 'attempt-of-quiz-1';

let student;
beforeEach(async () => {
  student = await signIn();
  mockSubmission(student);
  mockProgress([]);
  mockOverview();
});
afterEach(() => jest.restoreAllMocks());

function mockOverview(overrides = {}) {
  mockRoute('GET /quizzes/quiz-1/overview', {
    id: 'quiz-1',
    title: 'Capacitors',
    courseId: 'course-1',
    courseTitle: 'Physics',
    access: 'enrolled',
    hasAccess: true,
    timeLimitSec: 600,
    questionCount: 3,
    maxScore: 10,
    bestPercentage: null,
    ...overrides,
  });
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function chooseOption(name) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

/** Stops the monotonic clock, and the wall clock at `elapsedSec` after the attempt's start. */
function setPhoneTime(elapsedSec) {
  jest.spyOn(performance, 'now').mockReturnValue(0);
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2020-01-01') + elapsedSec * 1000);
}

async function openAnsweredLastQuestion() {
  await storeOpenAttempt(student);
  await renderApp(`/take/${ATTEMPT_ID}`);
  await pressButton('Next');
  await pressButton('Next');
}

test('offline, the start screen explains that a connection is needed', async () => {
  await renderApp('/quizzes/quiz-1');
  const startButton = await screen.findByRole('button', { name: 'Start the quiz' });
  await setOnline(false);

  expect(screen.getByText(/You need a connection to start/)).toBeOnTheScreen();
  expect(startButton).toBeDisabled();
});

test('a retake is not called a first attempt while the history reloads', async () => {
  await renderApp('/quizzes/quiz-1');
  await screen.findByText(/your first attempt/);
  mockRoute('GET /me/attempts', () => new Promise(() => {}));
  await act(async () => {
    await storeOpenAttempt(student);
    await enqueueSubmission(student.id, ATTEMPT_ID);
  });

  await waitFor(() => expect(screen.queryByText(/your first attempt/)).toBeNull());
});

test('a locked quiz cannot be started', async () => {
  mockOverview({ access: 'not_enrolled', hasAccess: false });
  await renderApp('/quizzes/quiz-1');

  expect(await screen.findByRole('button', { name: /code/i })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start the quiz' })).toBeNull();
});

test("starting prefetches every question's image", async () => {
  const prefetchSpy = jest.spyOn(Image, 'prefetch').mockResolvedValue(true);
  const questions = [QUESTIONS[0], { ...QUESTIONS[1], imageKey: 'diagram' }];
  mockRoute('POST /quizzes/quiz-1/start', { ...createStartedAttempt(), questions });
  await renderApp('/quizzes/quiz-1');

  await pressButton('Start the quiz');

  expect(await screen.findByText('Question 1 of 2')).toBeOnTheScreen();
  expect(prefetchSpy.mock.calls[0][0]).toEqual([expect.stringContaining('/images/diagram')]);
});

test('the grid jumps to a question', async () => {
  await storeOpenAttempt(student);
  await renderApp(`/take/${ATTEMPT_ID}`);
  await pressButton('All questions');
  await pressButton('Question 3, answered');

  expect(await screen.findByText('Text of question 3')).toBeOnTheScreen();
});

test('Submit is disabled and points to the unanswered question until all are answered', async () => {
  await storeOpenAttempt(student, { answers: [0, null, 0] });
  await renderApp(`/take/${ATTEMPT_ID}`);
  await pressButton('All questions');
  await pressButton('Question 3, answered');
  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();

  await pressButton('Go to the unanswered question');
  await chooseOption(/Ohm/);
  await pressButton('All answered. Submit now');

  expect(await screen.findByText(/5\/10/)).toBeOnTheScreen();
  expect(getRequests(SUBMIT_ROUTE)).toMatchObject([{ body: { answers: [0, 1, 0] } }]);
});

test('leaving asks first, and Home then offers to continue', async () => {
  await storeOpenAttempt(student, { answers: [0, null, null] });
  await renderApp(`/take/${ATTEMPT_ID}`);

  await pressButton('Close');
  expect(await screen.findByText('Leave the quiz?')).toBeOnTheScreen();
  await pressButton('Leave');

  expect(await screen.findByRole('button', { name: /1 of 3 answered/ })).toBeOnTheScreen();
});

test('an untimed attempt can be discarded from the start screen', async () => {
  await storeOpenAttempt(student);
  await renderApp('/quizzes/quiz-1');

  await pressButton('Discard this attempt');
  await pressButton('Discard');

  expect(await screen.findByRole('button', { name: 'Start the quiz' })).toBeOnTheScreen();
});

test.each([
  ['online', () => mockServerTime(300)],
  ['offline', () => setOnline(false)],
])(
  'killed at minute 3 of 10 and reopened %s at minute 5: same answers, 5:00 left',
  async (_name, setUpNetwork) => {
    setPhoneTime(0);
    await storeOpenAttempt(student, { timeLimitSec: 600, answers: [null, null, null] });
    setPhoneTime(180);
    await renderApp(`/take/${ATTEMPT_ID}`);
    await screen.findByText(/7:00/);
    await chooseOption(/Henry/);
    await waitFor(async () => {
      expect((await storedAttempts.get(student.id, ATTEMPT_ID)).answers).toEqual([2, null, null]);
    });
    killApp();

    setPhoneTime(300);
    await setUpNetwork();
    await renderApp(`/take/${ATTEMPT_ID}`);

    expect(await screen.findByText(/5:00/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /Henry/ })).toBeChecked();
  },
);

test('an attempt that expired while the app was closed is submitted once at launch', async () => {
  setPhoneTime(0);
  await storeOpenAttempt(student, { timeLimitSec: 600, answers: [0, null, null] });
  setPhoneTime(900);
  mockServerTime(900);

  await renderApp('/');

  expect(await screen.findByText(/Your result in .Capacitors.: .50%/)).toBeOnTheScreen();
  expect(getRequests(SUBMIT_ROUTE)).toMatchObject([
    { body: { answers: [0, null, null], elapsedSec: 600 } },
  ]);
  await waitFor(async () => expect(await storedClocks.list(student.id)).toEqual([]));
});

test('a retake after an expired attempt gets the full time', async () => {
  setPhoneTime(0);
  await storeOpenAttempt(student, { timeLimitSec: 600 });
  setPhoneTime(900);
  await renderApp(`/take/${ATTEMPT_ID}`);
  const retake = { ...createStartedAttempt({ timeLimitSec: 600 }), attemptId: 'retake' };
  mockRoute('POST /quizzes/quiz-1/start', retake);

  await pressButton('Retake');
  await pressButton('Start the quiz');

  expect(await screen.findByRole('timer', { name: /10:00/ })).toBeOnTheScreen();
});

test('the last minute is announced', async () => {
  const announceSpy = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  await storeOpenAttempt(student, { timeLimitSec: 600 });
  mockServerTime(541);

  await renderApp(`/take/${ATTEMPT_ID}`);

  await waitFor(() => expect(announceSpy).toHaveBeenCalledWith('Less than a minute left'));
});

test('a tick renders the timer and not the question', async () => {
  setPhoneTime(0);
  await storeOpenAttempt(student, { timeLimitSec: 600 });
  await renderApp(`/take/${ATTEMPT_ID}`);
  await screen.findByText(/10:00/);
  const { props: propsBefore } = screen.UNSAFE_getByType(QuestionForm);

  act(() => timeLeftStore.setState({ [ATTEMPT_ID]: 599 }));

  expect(screen.getByText(/9:59/)).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(QuestionForm).props).toBe(propsBefore);
});

test('an offline submission shows its result when the connection returns', async () => {
  await openAnsweredLastQuestion();
  await setOnline(false);
  await pressButton('Submit');
  expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();

  await setOnline(true);

  expect(await screen.findByText(/5\/10/)).toBeOnTheScreen();
});

test('a submission is retried by itself while the server is down', async () => {
  await openAnsweredLastQuestion();
  mockRoute(SUBMIT_ROUTE, () => {
    mockSubmission(student);
    return createErrorReply(503, 'service_unavailable');
  });

  await pressButton('Submit');

  expect(await screen.findByText(/5\/10/)).toBeOnTheScreen();
  expect(getRequests(SUBMIT_ROUTE)).toHaveLength(2);
});

test('a refused submission shows its reason', async () => {
  await openAnsweredLastQuestion();
  mockRoute(SUBMIT_ROUTE, createErrorReply(400, 'answers_invalid'));

  await pressButton('Submit');

  expect(await screen.findByText(/don't match the quiz's questions/)).toBeOnTheScreen();
});

test('My Progress lists a waiting submission without a score, and not for the next user', async () => {
  await openAnsweredLastQuestion();
  await setOnline(false);
  await pressButton('Submit');
  await screen.findByText('Waiting to send');
  act(() => router.dismissTo('/progress'));
  const row = await screen.findByRole('button', { name: /Waiting to send/ });
  expect(row).not.toHaveTextContent(/%/);

  await act(endSession);
  await act(() => signIn());
  await setOnline(true);

  expect(await screen.findByText('No results yet')).toBeOnTheScreen();
  expect(screen.queryByText('Waiting to send')).toBeNull();
  expect(getRequests(SUBMIT_ROUTE)).toEqual([]);
});
