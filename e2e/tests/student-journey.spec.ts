import { translateMessage } from '../support/capture';
import { sendMessage } from '../support/chat';
import { answerQuestions, getButton } from '../support/controls';
import {
  createCode,
  createCourse,
  createLecture,
  createQuiz,
  createTeacher,
  generatePhone,
  getSignInCode,
} from '../support/factories';
import { expect, test } from '../support/fixtures';
import { waitForVideoTime } from '../support/player';

const ARABIC = { locale: 'ar' };

test('a new student goes from a free lecture to an answered question, in Arabic', async ({
  backend,
  openApp,
}) => {
  const teacher = await createTeacher(backend);
  const course = await createCourse(teacher, { title: 'أساسيات الكهرباء' });
  const freeLecture = await createLecture(teacher, course, { isFree: true });
  const lockedLecture = await createLecture(teacher, course, { title: 'العازل الكهربائي' });
  const quiz = await createQuiz(teacher, course);
  const { code } = await createCode(teacher, course);

  const page = await openApp('/', { locale: null });
  const translate = (message) => translateMessage(ARABIC, message);
  const pressButton = (message) => getButton(page, ARABIC, message).click();
  const openRow = (title) => page.getByRole('button', { name: title }).click();
  const openTab = (message) => page.getByRole('tab', { name: translate(message) }).click();
  const fillField = (label, text) => page.getByLabel(translate(label), { exact: true }).fill(text);

  await test.step('a guest watches the free lecture', async () => {
    await openRow(course.title);
    await openRow(freeLecture.title);
    await waitForVideoTime(page, 0.5);
  });

  await test.step('the locked lecture plays after signing in and redeeming', async () => {
    const phone = generatePhone();
    await openRow(lockedLecture.title);
    await fillField('Phone number', phone);
    await pressButton('Send the code');
    await expect(page.getByLabel(translate('Verification code'))).toBeEditable();
    await fillField('Verification code', await getSignInCode(backend, phone));
    await fillField('Your name', 'زينب عادل');
    await pressButton('Save and continue');
    await fillField('Subscription code', code);
    await pressButton('Redeem');
    await pressButton('Not now');
    await pressButton('Start learning');
    await expect(page).toHaveURL(`/lectures/${lockedLecture.id}`);
    await waitForVideoTime(page, 0.5);
  });

  await test.step('Back leads to the course', async () => {
    await pressButton('Back');
    await expect(page).toHaveURL(`/courses/${course.id}`);
  });

  await test.step('a second attempt improves the score', async () => {
    await page.getByRole('tablist').last().getByRole('tab').last().click();
    await openRow(quiz.title);
    await pressButton('Start the quiz');
    await answerQuestions(page, ARABIC, [1, 1, 0]);
    await pressButton('Submit');
    await expect(page.getByText('3/10')).toBeVisible();
    await pressButton('Retake');
    await pressButton('Start the quiz');
    await answerQuestions(page, ARABIC, [0, 1, 0]);
    await pressButton('Submit');
    await expect(page.getByText('+20')).toBeVisible();
  });

  await test.step('My Progress has both attempts and the missed question', async () => {
    await pressButton('My Progress');
    await expect(page.getByTestId('score-point')).toHaveCount(2);
    await openRow(translate('Review your mistakes'));
    await answerQuestions(page, ARABIC, [2]);
    await pressButton('Finish the review');
    await expect(page.getByText(translate('You got them all right!'))).toBeVisible();
    await pressButton('Done');
  });

  await test.step("the banner of the teacher's reply opens the thread", async () => {
    await openTab('Chats');
    await pressButton('Ask your teacher');
    await page.getByRole('dialog').getByRole('button', { name: course.title }).click();
    await fillField('Write your message', 'لماذا يقلّ فرق الجهد؟');
    await pressButton('Send');
    await pressButton('Back');
    await openTab('Home');
    const getThreads = async () => (await teacher.api.get('/threads')).items;
    await expect.poll(getThreads).toMatchObject([{ unreadCount: 1 }]);
    const [thread] = await getThreads();
    await sendMessage(backend, teacher, thread, 'لأن الشحنة ثابتة.');
    await openRow('لأن الشحنة ثابتة.');
    await expect(page).toHaveURL(`/threads/${thread.id}`);
    await pressButton('Back');
  });

  await test.step('signing out leaves a guest', async () => {
    await openTab('Settings');
    await pressButton('Sign out');
    await getButton(page.getByRole('dialog'), ARABIC, 'Sign out').click();
    await openTab('Home');
    await expect(getButton(page, ARABIC, 'Sign in').first()).toBeVisible();
    await expect(page.getByText(translate('My courses'))).toHaveCount(0);
  });
});
