import { getSetupProgress } from '@/lib/editor/setup-progress';

function createCourse(id, overrides = {}) {
  return { id, lectureCount: 0, studentCount: 0, published: false, hasCodes: false, ...overrides };
}

test('a teacher without courses has completed no step', () => {
  expect(getSetupProgress([])).toEqual({ courseId: undefined, completedSteps: [] });
});

test('the guide follows the course that is furthest along', () => {
  const courses = [createCourse('1'), createCourse('2', { lectureCount: 1 })];
  expect(getSetupProgress(courses)).toEqual({
    courseId: '2',
    completedSteps: ['course', 'lecture'],
  });
});

test('the guide ends with a published course that has a lecture and codes', () => {
  const course = createCourse('1', { lectureCount: 1, published: true, hasCodes: true });
  expect(getSetupProgress([createCourse('2'), course])).toBeNull();
});

test('the guide does not return when a teacher with students unpublishes', () => {
  expect(getSetupProgress([createCourse('1', { studentCount: 3 })])).toBeNull();
});
