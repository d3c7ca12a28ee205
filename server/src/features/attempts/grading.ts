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
