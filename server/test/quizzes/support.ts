/** Sends `quiz` back with `changes` applied. Returns the pending request. */
export function replaceQuiz(teacher, quiz, changes = {}) {
  return teacher.api.put(`/quizzes/${quiz.id}`).send({ ...quiz, ...changes });
}

/** Saves `quiz` with `changes` applied. Returns the saved quiz. */
export async function editQuiz(teacher, quiz, changes) {
  return (await replaceQuiz(teacher, quiz, changes).expect(200)).body;
}

export function editQuestion(teacher, quiz, index, changes) {
  const questions = quiz.questions.with(index, { ...quiz.questions[index], ...changes });
  return editQuiz(teacher, quiz, { questions });
}
