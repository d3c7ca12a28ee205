import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  calculateMaxScore,
  findAnswerError,
  gradeAnswers,
} from '../../src/features/attempts/grading.ts';
import { isSubmissionLate } from '../../src/features/attempts/timing.ts';

const answeredQuestionArbitrary = fc.integer({ min: 2, max: 6 }).chain((optionCount) =>
  fc.record({
    options: fc.constant(Array(optionCount).fill('option')),
    correctIndex: fc.nat(optionCount - 1),
    marks: fc.integer({ min: 1, max: 100 }),
    answer: fc.option(fc.nat(optionCount - 1)),
  }),
);
const quizArbitrary = fc.array(answeredQuestionArbitrary, {
  minLength: 1,
  maxLength: 200,
  size: 'max',
});

const getAnswers = (questions) => questions.map((question) => question.answer);

test('the answer key earns the maximum score', () => {
  fc.assert(
    fc.property(quizArbitrary, (questions) => {
      const key = questions.map((question) => question.correctIndex);
      expect(gradeAnswers(questions, key)).toBe(calculateMaxScore(questions));
    }),
  );
});

test('unanswered questions earn nothing', () => {
  fc.assert(
    fc.property(quizArbitrary, (questions) => {
      expect(gradeAnswers(questions, Array(questions.length).fill(null))).toBe(0);
    }),
  );
});

test("a correct answer is worth exactly its question's marks more than any other answer", () => {
  fc.assert(
    fc.property(quizArbitrary, fc.nat(), (questions, seed) => {
      const index = seed % questions.length;
      const { answer, correctIndex, marks } = questions[index];
      fc.pre(answer !== correctIndex);
      const answers = getAnswers(questions);
      const correctedScore = gradeAnswers(questions, answers.with(index, correctIndex));
      expect(correctedScore - gradeAnswers(questions, answers)).toBe(marks);
    }),
  );
});

test('the order of the questions does not change the score', () => {
  fc.assert(
    fc.property(quizArbitrary, (questions) => {
      const reversed = questions.toReversed();
      expect(gradeAnswers(reversed, getAnswers(reversed))).toBe(
        gradeAnswers(questions, getAnswers(questions)),
      );
    }),
  );
});

test('any mix of valid options and unanswered questions is accepted', () => {
  fc.assert(
    fc.property(quizArbitrary, (questions) => {
      expect(findAnswerError(questions, getAnswers(questions))).toBeUndefined();
    }),
  );
});

test('an index past the options of any one question is reported', () => {
  fc.assert(
    fc.property(quizArbitrary, fc.nat(), (questions, seed) => {
      const index = seed % questions.length;
      const answers = getAnswers(questions).with(index, questions[index].options.length);
      expect(findAnswerError(questions, answers)).toContain(`answers[${index}]`);
    }),
  );
});

test.each([
  [660, false],
  [660.001, true],
])('arriving %d s after the start of a 600 s attempt gives isLate=%s', (ageSec, expected) => {
  expect(isSubmissionLate({ timeLimitSec: 600, ageSec })).toBe(expected);
});
