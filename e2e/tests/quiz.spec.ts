import { answerQuestions } from '../support/controls';
import { createClass, createQuiz } from '../support/factories';
import { expect, test } from '../support/fixtures';

async function createClassWithQuiz(backend, quizOverrides?) {
  const { teacher, course, student } = await createClass(backend);
  return { student, course, quiz: await createQuiz(teacher, course, quizOverrides) };
}

function pressButton(page, name) {
  return page.getByRole('button', { name }).click();
}

/** Starts the quiz from its start screen and chooses an option for each question in turn. */
async function answerQuiz(page, optionIndexes) {
  await pressButton(page, 'Start the quiz');
  await answerQuestions(page, { locale: 'en' }, optionIndexes);
}

async function readSecondsLeft(page) {
  const timer = page.getByRole('timer');
  await expect(timer).toHaveText(/\d:\d\d/);
  const [, minutes, seconds] = (await timer.innerText()).match(/(\d+):(\d\d)/);
  return Number(minutes) * 60 + Number(seconds);
}

test('Acceptance 6: two right answers and a wrong one score 5/10, with the correct option shown', async ({
  backend,
  openApp,
}) => {
  const { student, quiz } = await createClassWithQuiz(backend);
  const page = await openApp(`/quizzes/${quiz.id}`, { user: student });

  await answerQuiz(page, [0, 1, 0]);
  await pressButton(page, 'Submit');

  await expect(page.getByText('5/10')).toBeVisible();
  await expect(page.getByText('50%').first()).toBeVisible();
  await page.getByRole('tab', { name: 'Wrong 1' }).click();
  await expect(page.getByRole('heading', { name: /^Question/ })).toHaveText(['Question 3']);
  await expect(page.getByText('Your answer').locator('..')).toContainText('يزداد');
  await expect(page.getByText('Correct answer').locator('..')).toContainText('يقلّ');
});

test('Acceptance 7: My Progress lists two attempts, and its line has two points that open them', async ({
  backend,
  openApp,
}) => {
  const { student, quiz } = await createClassWithQuiz(backend);
  const page = await openApp(`/quizzes/${quiz.id}`, { user: student });
  await answerQuiz(page, [0, 1, 0]);
  await pressButton(page, 'Submit');
  await pressButton(page, 'Retake');
  await answerQuiz(page, [0, 1, 2]);
  await pressButton(page, 'Submit');
  await expect(page.getByText(/\+50.* from last time/)).toBeVisible();

  await pressButton(page, 'My Progress');

  await expect(page.getByRole('button', { name: /Attempt \d/ })).toHaveText([/10\/10/, /5\/10/]);
  await expect(page.getByTestId('score-point')).toHaveCount(2);
  await page.getByTestId('score-point').first().click();
  await page.getByTestId('selected-attempt').click();
  await expect(page.getByRole('tab', { name: 'Wrong 1' })).toBeVisible();
});

test('when the timer runs out, the saved answers are submitted and the rest count as wrong', async ({
  backend,
  openApp,
}) => {
  const { student, quiz } = await createClassWithQuiz(backend, { timeLimitSec: 600 });
  const page = await openApp('/', { user: student });
  await page.clock.install();
  await page.goto(`/quizzes/${quiz.id}`);
  await answerQuiz(page, [0]);
  await expect(page.getByRole('timer')).toHaveText(/\d:\d\d/);

  await page.clock.fastForward('10:00');

  await expect(page.getByText('2/10')).toBeVisible();
  await expect(page.getByText('Not answered')).toHaveCount(2);
  const [attempt] = (await student.api.get('/me/attempts')).items;
  expect((await student.api.get(`/attempts/${attempt.id}`)).elapsedSec).toBe(600);
});

test('a reload in mid-quiz keeps the answers, the question and the deadline', async ({
  backend,
  openApp,
}) => {
  const { student, quiz } = await createClassWithQuiz(backend, { timeLimitSec: 600 });
  const page = await openApp(`/quizzes/${quiz.id}`, { user: student });
  await answerQuiz(page, [0, 1]);
  const secondsLeftAtAnswer = await readSecondsLeft(page);
  await expect.poll(() => readSecondsLeft(page)).toBeLessThan(secondsLeftAtAnswer - 1);

  await page.reload();

  await expect(page.getByText('Question 2 of 3')).toBeVisible();
  await expect(page.getByRole('radio').nth(1)).toBeChecked();
  expect(await readSecondsLeft(page)).toBeLessThan(secondsLeftAtAnswer);
  await pressButton(page, 'Previous');
  await expect(page.getByRole('radio').first()).toBeChecked();
});

test('an offline submission waits, and arrives once although its first reply is lost', async ({
  backend,
  openApp,
}) => {
  const { student, quiz } = await createClassWithQuiz(backend);
  const page = await openApp(`/quizzes/${quiz.id}`, { user: student });
  await answerQuiz(page, [0, 1, 0]);
  await page.context().setOffline(true);
  await pressButton(page, 'Submit');
  await expect(page.getByText('Waiting to send')).toBeVisible();
  expect((await student.api.get('/me/attempts')).items).toEqual([]);

  const dropReply = async (route) => {
    await route.fetch();
    await route.abort();
  };
  await page.route(`${backend.url}/quizzes/*/attempts`, dropReply, { times: 1 });
  await page.context().setOffline(false);

  await expect(page.getByText('5/10')).toBeVisible();
  expect((await student.api.get('/me/attempts')).items).toMatchObject([{ score: 5 }]);
});
