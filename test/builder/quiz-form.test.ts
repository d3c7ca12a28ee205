import { getKeyChange } from '@/lib/builder/key-changes';
import { createQuizForm, removeOption } from '@/lib/builder/quiz-form';
import { createStoredQuiz } from './support';

const quiz = createStoredQuiz();
// Its options are Farad, Ohm and Henry, and Ohm is correct.
const question = createQuizForm(quiz).questions[1];

test.each([
  [0, 0],
  [1, null],
  [2, 1],
])('removing option %i leaves correctIndex=%s', (removedIndex, expectedIndex) => {
  expect(removeOption(question, removedIndex).correctIndex).toBe(expectedIndex);
});

test.each([
  ['another option', { correctIndex: 0 }, 'correction'],
  [
    'another option, with a trailing space',
    { options: ['Farad ', 'Ohm', 'Henry'], correctIndex: 0 },
    'correction',
  ],
  ['another option at the same index', { options: ['Ohm', 'Farad', 'Henry'] }, 'correction'],
  [
    'the same option at another index',
    { options: ['Ohm', 'Farad', 'Henry'], correctIndex: 0 },
    undefined,
  ],
  ['the same option, reworded', { options: ['Farad', 'The ohm', 'Henry'] }, undefined],
  [
    'another option among edited ones',
    { options: ['Farad', 'Ohm'], correctIndex: 0 },
    'options_edited',
  ],
])('marking %s as correct is classified', (_, changes, expectedChange) => {
  expect(getKeyChange(quiz, { ...question, ...changes })).toBe(expectedChange);
});

test('a draft that nobody attempted has no key change to confirm', () => {
  const draftQuiz = createStoredQuiz({ published: false, hasAttempts: false });
  expect(getKeyChange(draftQuiz, { ...question, correctIndex: 0 })).toBeUndefined();
});
