export interface AnswerKey {
  correctIndex: number;
  marks: number;
}

/** The sum of the marks of the questions answered correctly. A null answer earns nothing. */
export function gradeAnswers(questions: AnswerKey[], answers: (number | null)[]): number {
  return questions.reduce(
    (score, question, index) =>
      answers[index] === question.correctIndex ? score + question.marks : score,
    0,
  );
}

export function calculateMaxScore(questions: AnswerKey[]): number {
  return questions.reduce((total, question) => total + question.marks, 0);
}

/** Describes why `answers` cannot be graded against `questions`; undefined if they can. */
export function findAnswerError(
  questions: { options: string[] }[],
  answers: (number | null)[],
): string | undefined {
  if (answers.length !== questions.length) {
    return `answers has ${answers.length} items, expected ${questions.length}`;
  }
  for (const [index, { options }] of questions.entries()) {
    const answer = answers[index];
    if (typeof answer === 'number' && answer >= options.length) {
      return `answers[${index}] is ${answer}, expected less than ${options.length}`;
    }
  }
  return undefined;
}
