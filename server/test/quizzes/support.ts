/** Sends `quiz` back with `changes` applied. Returns the pending request. */
export function replaceQuiz(teacher, quiz, changes = {}) {
  return teacher.api.put(`/quizzes/${quiz.id}`).send({ ...quiz, ...changes });
}

/** Saves `quiz` with `changes` applied to the question at `index`. Returns the saved quiz. */
export async function editQuestion(teacher, quiz, index, changes) {
  const questions = quiz.questions.with(index, { ...quiz.questions[index], ...changes });
  return (await replaceQuiz(teacher, quiz, { questions }).expect(200)).body;
}

export async function submitAnswers(student, quiz, answers, attemptId?) {
  const request = student.api.post(`/quizzes/${quiz.id}/attempts`).send({ answers, attemptId });
  return (await request.expect(201)).body;
}

export async function startAttempt(student, quiz) {
  return (await student.api.post(`/quizzes/${quiz.id}/start`).expect(201)).body.attemptId;
}

export async function getAttempt(student, attempt) {
  return (await student.api.get(`/attempts/${attempt.id}`).expect(200)).body;
}
