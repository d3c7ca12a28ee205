import { calculatePercentage } from '../../lib/percentage.ts';
import type { Question } from '../quizzes/schemas.ts';
import type { QuestionStatistics, ScoreRange } from './schemas.ts';

const RANGE_COUNT = 10;
const RANGE_WIDTH = 100 / RANGE_COUNT;

export interface ScoreCount {
  score: number;
  maxScore: number;
  studentCount: number;
}

/** How many students gave one answer to one version of a question. */
export interface AnswerCount {
  questionId: string;
  options: string[];
  correctIndex: number;
  optionIndex: number | null;
  studentCount: number;
}

function sumStudents(counts: { studentCount: number }[]): number {
  return counts.reduce((sum, { studentCount }) => sum + studentCount, 0);
}

/** The ranges 0–9, 10–19 and so on, to 90–100. */
export function calculateDistribution(scoreCounts: ScoreCount[]): ScoreRange[] {
  return Array.from({ length: RANGE_COUNT }, (_, index) => {
    const minPercentage = index * RANGE_WIDTH;
    const maxPercentage = index === RANGE_COUNT - 1 ? 100 : minPercentage + RANGE_WIDTH - 1;
    const countsInRange = scoreCounts.filter(({ score, maxScore }) => {
      const percentage = calculatePercentage(score, maxScore);
      return percentage >= minPercentage && percentage <= maxPercentage;
    });
    return { minPercentage, maxPercentage, studentCount: sumStudents(countsInRange) };
  });
}

/**
 * The index in `currentOptions` of the option at `seenIndex` in `seenOptions`, or -1 if it was
 * removed. An option is followed by its text, or by its index when it was edited in place.
 */
function findCurrentIndex(
  seenOptions: string[],
  seenIndex: number,
  currentOptions: string[],
): number {
  const seenText = seenOptions[seenIndex] ?? '';
  const currentText = currentOptions[seenIndex];
  if (currentText === seenText) return seenIndex;
  if (currentOptions.includes(seenText)) return currentOptions.indexOf(seenText);
  return currentText !== undefined && !seenOptions.includes(currentText) ? seenIndex : -1;
}

export function calculateQuestionStatistics(
  question: Question,
  answerCounts: AnswerCount[],
): QuestionStatistics {
  const counts = answerCounts.filter(({ questionId }) => questionId === question.id);
  const totalCount = sumStudents(counts);

  function calculateShare(currentIndex: number | null): QuestionStatistics['unanswered'] {
    const studentCount = sumStudents(
      counts.filter(({ options, optionIndex }) =>
        optionIndex === null
          ? currentIndex === null
          : currentIndex === findCurrentIndex(options, optionIndex, question.options),
      ),
    );
    return { studentCount, percentage: calculatePercentage(studentCount, totalCount) };
  }

  // Each answer counts as it was graded, by the key of the version that the student saw.
  const correctCount = sumStudents(counts.filter((row) => row.optionIndex === row.correctIndex));
  return {
    ...question,
    studentCount: totalCount,
    correctPercentage: totalCount === 0 ? null : calculatePercentage(correctCount, totalCount),
    options: question.options.map((text, index) => ({ text, ...calculateShare(index) })),
    unanswered: calculateShare(null),
    removedOptions: calculateShare(-1),
  };
}
