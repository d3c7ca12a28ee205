import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { quizDrafts } from '@/lib/builder/drafts';
import { mockDashboard } from '../dashboard/support';
import { createCourseDetail } from '../editor/support';
import { getRequests, mockRoute } from '../support/mock-api';
import { killApp, renderApp } from '../support/render-app';
import { signInTeacher } from '../support/users';
import { createStoredQuiz } from './support';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('@/lib/images', () => ({
  ...jest.requireActual('@/lib/images'),
  compressImage: async () => ({ base64: 'AAAA', width: 1, height: 1 }),
}));

const NEW_QUIZ_PATH = '/teacher/quizzes/new?courseId=course-1';
const EDIT_PATH = '/teacher/quizzes/quiz-1/edit';
const CREATE_ROUTE = 'POST /courses/course-1/quizzes';
const REPLACE_ROUTE = 'PUT /quizzes/quiz-1';

let teacher;
beforeEach(async () => {
  teacher = await signInTeacher();
  mockDashboard();
  mockRoute('GET /quizzes/quiz-1', createStoredQuiz());
  mockRoute(REPLACE_ROUTE, createStoredQuiz({ regradedAttemptCount: 0 }));
});

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

function waitForDraftCount(count) {
  return waitFor(async () => expect(await quizDrafts.list(teacher.id)).toHaveLength(count));
}

async function waitForSavedQuestions() {
  await waitFor(() => expect(getRequests(REPLACE_ROUTE)).toHaveLength(1));
  return getRequests(REPLACE_ROUTE)[0].body.questions;
}

async function fillQuizForm() {
  await typeText('Quiz title', 'Induction');
  await typeText('Question text', 'Unit of inductance?');
  for (const letter of 'ABCD') await typeText(`Option ${letter}`, `Unit ${letter}`);
  fireEvent.press(screen.getByRole('radio', { name: 'Option C is correct' }));
}

async function writeNewQuiz() {
  await renderApp(NEW_QUIZ_PATH);
  await fillQuizForm();
}

describe('unsaved work', () => {
  test('a new quiz survives a killed app', async () => {
    await writeNewQuiz();
    await waitForDraftCount(1);
    killApp();

    await renderApp(NEW_QUIZ_PATH);
    await pressButton('Continue editing');
    expect(screen.getByLabelText('Quiz title')).toHaveDisplayValue('Induction');
    await pressButton('Question 1: Unit of inductance?');
    expect(screen.getByRole('radio', { name: 'Option C is correct' })).toBeChecked();
  });

  test('discarding an edit after a killed app shows the saved quiz', async () => {
    await renderApp(EDIT_PATH);
    await typeText('Quiz title', 'Edited');
    await waitForDraftCount(1);
    killApp();

    await renderApp(EDIT_PATH);
    await pressButton('Discard changes');
    await pressButton('Discard');
    expect(await screen.findByLabelText('Quiz title')).toHaveDisplayValue('Capacitors');
  });

  test("another teacher on the same phone is not offered the first one's draft", async () => {
    await writeNewQuiz();
    await waitForDraftCount(1);
    killApp();

    await signInTeacher();
    await renderApp(NEW_QUIZ_PATH);
    expect(await screen.findByLabelText('Quiz title')).toHaveDisplayValue('');
  });

  test("the Course Editor lists a new quiz's draft", async () => {
    await writeNewQuiz();
    await waitForDraftCount(1);
    killApp();

    mockRoute('GET /courses/course-1', createCourseDetail({ id: 'course-1' }));
    await renderApp('/teacher/courses/course-1');
    fireEvent.press(await screen.findByRole('tab', { name: /Quizzes/ }));
    expect(await screen.findByRole('button', { name: /Induction/ })).toHaveTextContent(/Not saved/);
  });

  test('a failed create is retried with the same id, and success removes the draft', async () => {
    await writeNewQuiz();
    await pressButton('Publish the quiz');
    await screen.findByText(/Your work is kept on this phone/);
    await waitForDraftCount(1);

    mockRoute(CREATE_ROUTE, createStoredQuiz());
    await pressButton('Publish the quiz');
    await waitForDraftCount(0);
    const [firstRequest, secondRequest] = getRequests(CREATE_ROUTE);
    expect(firstRequest.body.id).toBeDefined();
    expect(secondRequest.body.id).toBe(firstRequest.body.id);
  });
});

test('a new quiz is in the Course Editor before the refetch answers', async () => {
  mockRoute('GET /courses/course-1', createCourseDetail({ id: 'course-1' }));
  mockRoute(CREATE_ROUTE, createStoredQuiz({ title: 'Induction' }));
  await renderApp('/teacher/courses/course-1');
  fireEvent.press(await screen.findByRole('tab', { name: /Quizzes/ }));
  mockRoute('GET /courses/course-1', () => new Promise(() => {}));
  await pressButton('New quiz');
  await fillQuizForm();
  await pressButton('Publish the quiz');
  expect(await screen.findByRole('button', { name: 'Statistics for Induction' })).toBeOnTheScreen();
});

describe('editing', () => {
  test('saving opens the question at fault and sends nothing', async () => {
    await renderApp(EDIT_PATH);
    await pressButton(/^Question 2/);
    await typeText('Option B', ' ');
    await pressButton(/^Question 1/);
    await pressButton('Save changes');
    expect(screen.getByLabelText('Question text')).toHaveDisplayValue('Unit of resistance?');
    expect(screen.getByText('Write this option or remove it.')).toBeOnTheScreen();
    expect(getRequests(REPLACE_ROUTE)).toEqual([]);
  });

  test('a duplicate follows its original and has no id', async () => {
    await renderApp(EDIT_PATH);
    await pressButton(/^Question 1/);
    await pressButton('Duplicate the question');
    await pressButton('Save changes');
    const questions = await waitForSavedQuestions();
    expect(questions.map(({ id }) => id)).toEqual(['question-1', undefined, 'question-2']);
  });

  test('a question is deleted after a confirmation', async () => {
    await renderApp(EDIT_PATH);
    await pressButton(/^Question 1/);
    await pressButton('Delete the question');
    await pressButton('Delete');
    await pressButton('Save changes');
    expect(await waitForSavedQuestions()).toMatchObject([{ id: 'question-2' }]);
  });

  test('deleting the quiz also removes its draft', async () => {
    mockRoute('DELETE /quizzes/quiz-1', undefined);
    await renderApp(EDIT_PATH);
    await typeText('Quiz title', 'Edited');
    await waitForDraftCount(1);
    await pressButton('Quiz options');
    await pressButton('Delete the quiz');
    await pressButton('Delete');
    await waitForDraftCount(0);
    expect(getRequests('DELETE /quizzes/quiz-1')).toHaveLength(1);
  });

  test('a failed image upload is retried without choosing the image again', async () => {
    launchImageLibraryAsync.mockResolvedValueOnce({ assets: [{ uri: 'file:///diagram.jpg' }] });
    await renderApp(EDIT_PATH);
    await pressButton(/^Question 1/);
    await pressButton('Add an image');
    await pressButton('Choose from gallery');
    await screen.findByText(/The image wasn't uploaded/);

    mockRoute('POST /images', { key: 'image-1' });
    await pressButton(/The image wasn't uploaded/);
    await screen.findByRole('button', { name: 'Remove the image' });
    await waitFor(() => expect(screen.getByRole('button', { name: 'Save changes' })).toBeEnabled());
    await pressButton('Save changes');
    expect((await waitForSavedQuestions())[0].imageKey).toBe('image-1');
  });

  test('a quiz of 200 questions renders only the first rows', async () => {
    const [question] = createStoredQuiz().questions;
    const questions = Array.from({ length: 200 }, (_, index) => ({ ...question, id: `q${index}` }));
    mockRoute('GET /quizzes/quiz-1', createStoredQuiz({ questions }));
    await renderApp(EDIT_PATH);
    const rows = await screen.findAllByRole('button', { name: /^Question \d+:/ });
    expect(rows.length).toBeLessThan(30);
  });
});

describe('changing the correct option', () => {
  async function saveChangedKey() {
    await renderApp(EDIT_PATH);
    await pressButton(/^Question 2/);
    fireEvent.press(screen.getByRole('radio', { name: 'Option C is correct' }));
    await pressButton('Save changes');
    await screen.findByText('You changed the correct answer');
  }

  test('nothing is sent before the teacher answers', async () => {
    await saveChangedKey();
    expect(getRequests(REPLACE_ROUTE)).toEqual([]);
  });

  test("regrading keeps the question's id", async () => {
    await saveChangedKey();
    await pressButton('Save and regrade');
    expect((await waitForSavedQuestions())[1]).toMatchObject({ id: 'question-2', correctIndex: 2 });
  });

  test('saving as a new question drops only that id', async () => {
    await saveChangedKey();
    await pressButton('Save as a new question');
    expect((await waitForSavedQuestions()).map(({ id }) => id)).toEqual(['question-1', undefined]);
  });
});

describe('a quiz that was saved on another phone', () => {
  function mockNewerQuiz() {
    const quiz = createStoredQuiz({ title: 'Newer', updatedAt: '2027-01-02T00:00:00.000Z' });
    mockRoute('GET /quizzes/quiz-1', quiz);
    return quiz;
  }

  async function editTitle() {
    await renderApp(EDIT_PATH);
    await typeText('Quiz title', 'Edited');
    await waitForDraftCount(1);
  }

  test('is not overwritten before the teacher confirms', async () => {
    await editTitle();
    mockNewerQuiz();
    await pressButton('Save changes');
    await screen.findByText('This quiz has a newer version');
    expect(getRequests(REPLACE_ROUTE)).toEqual([]);
  });

  test('is overwritten after the teacher confirms', async () => {
    await editTitle();
    mockNewerQuiz();
    await pressButton('Save changes');
    await pressButton('Replace it with my version');
    await waitForDraftCount(0);
    expect(getRequests(REPLACE_ROUTE)).toMatchObject([{ body: { title: 'Edited' } }]);
  });

  test('is reported when an older draft is offered', async () => {
    await editTitle();
    killApp();
    mockNewerQuiz();
    await renderApp(EDIT_PATH);
    expect(await screen.findByText(/A newer version of this quiz was saved/)).toBeOnTheScreen();
  });

  test('does not have its key reverted without asking', async () => {
    await editTitle();
    mockNewerQuiz().questions[0].correctIndex = 2;
    await pressButton('Save changes');
    await pressButton('Replace it with my version');
    expect(await screen.findByText('You changed the correct answer')).toBeOnTheScreen();
  });
});
