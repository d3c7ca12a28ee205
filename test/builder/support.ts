export function createStoredQuiz(overrides = {}) {
  return {
    id: 'quiz-1',
    courseId: 'course-1',
    title: 'Capacitors',
    timeLimitSec: null,
    published: true,
    hasAttempts: true,
    createdAt: '2027-01-01T00:00:00.000Z',
    updatedAt: '2027-01-01T00:00:00.000Z',
    questions: ['Unit of capacitance?', 'Unit of resistance?'].map((text, index) => ({
      id: `question-${index + 1}`,
      text,
      imageKey: null,
      options: ['Farad', 'Ohm', 'Henry'],
      correctIndex: index,
      marks: 5,
      explanation: null,
    })),
    ...overrides,
  };
}
