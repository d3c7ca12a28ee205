export function createLecture(overrides = {}) {
  return {
    id: 'lecture-1',
    title: 'Capacitors',
    position: 1,
    isFree: false,
    status: 'ready',
    failureReason: null,
    durationSec: 600,
    hasNote: false,
    publishedAt: '2027-01-01T00:00:00.000Z',
    isNew: false,
    positionSec: 0,
    completed: false,
    ...overrides,
  };
}

export function createCourseSummary(overrides = {}) {
  return {
    id: 'course-1',
    teacherId: 'teacher-1',
    teacherName: 'Haider Kadhim',
    title: 'Sixth Grade Physics',
    subject: 'Physics',
    coverUrl: null,
    published: true,
    createdAt: '2027-01-01T00:00:00.000Z',
    lectureCount: 2,
    freeLectureCount: 1,
    ...overrides,
  };
}

export function createCourseDetail({ access = 'enrolled', ...overrides } = {}) {
  return {
    ...createCourseSummary(),
    description: '',
    coverKey: null,
    teacher: { id: 'teacher-1', displayName: 'Haider Kadhim', courseCount: 1, reelCount: 0 },
    access,
    hasAccess: access === 'enrolled' || access === 'owner',
    lectures: [
      createLecture(),
      createLecture({ id: 'lecture-2', title: 'Dielectrics', position: 2 }),
    ],
    quizzes: [],
    ...overrides,
  };
}
