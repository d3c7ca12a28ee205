export function createLecture(title, position, overrides = {}) {
  return {
    id: title,
    title,
    position,
    isFree: false,
    status: 'ready',
    failureReason: null,
    durationSec: 600,
    hasNote: false,
    publishedAt: null,
    isNew: false,
    positionSec: 0,
    completed: false,
    ...overrides,
  };
}

/** The reply of GET /courses/1 for its teacher, with the lectures A, B and C. */
export function createCourseDetail(overrides = {}) {
  return {
    id: '1',
    title: 'Physics',
    subject: 'Science',
    description: '',
    coverUrl: null,
    coverKey: null,
    published: true,
    access: 'owner',
    hasAccess: true,
    teacher: { id: 'teacher', displayName: 'Haider Kadhim', courseCount: 1, reelCount: 0 },
    lectures: ['A', 'B', 'C'].map((title, index) => createLecture(title, index + 1)),
    quizzes: [],
    ...overrides,
  };
}
