import { createCourse, createStudent, createTeacher, enrollStudent } from '../support/factories.ts';

/** A new course with one enrolled student for each of `displayNames`. */
export async function createRoster(server, displayNames) {
  const teacher = await createTeacher(server);
  const course = await createCourse(server, teacher);
  const students = [];
  for (const displayName of displayNames) {
    const student = await createStudent(server, { displayName });
    students.push({ ...student, code: await enrollStudent(teacher, course, student) });
  }
  return { teacher, course, students };
}

export function completeLecture(student, lecture) {
  return student.api
    .put(`/lectures/${lecture.id}/progress`)
    .send({ positionSec: 100, watchedRanges: [[0, 100]] })
    .expect(200);
}

export function getNames(page) {
  return page.items.map(({ displayName }) => displayName);
}

/** The lines of a CSV reply, without the byte order mark. */
export function getCsvLines(response) {
  return response.text
    .replace(/^\uFEFF/, '')
    .trimEnd()
    .split('\r\n');
}
