import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createClass, createLecture } from '../support/factories.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();

async function createClassWithLectures(titles = ['A', 'B', 'C']) {
  const classroom = await createClass(server);
  const lectures = [];
  for (const title of titles)
    lectures.push(await createLecture(server, classroom.course, { title }));
  return { ...classroom, lectures };
}

function addLecture(teacher, course, body = { title: 'New' }) {
  return teacher.api.post(`/courses/${course.id}/lectures`).send(body);
}

function reorderLectures(teacher, course, lectures) {
  const lectureIds = lectures.map(({ id }) => id);
  return teacher.api.put(`/courses/${course.id}/lecture-order`).send({ lectureIds });
}

/** The stored order, such as ['1 A', '2 B']. */
async function getStoredOrder(course) {
  const rows = await server.query(
    'SELECT position, title FROM lectures WHERE course_id = $1 ORDER BY position',
    [course.id],
  );
  return rows.map(({ position, title }) => `${position} ${title}`);
}

test('a new lecture is last, paid and awaiting its video', async () => {
  const { teacher, course } = await createClassWithLectures();
  const response = await addLecture(teacher, course).expect(201);
  expect(response.body).toMatchObject({ position: 4, isFree: false, status: 'uploading' });
});

test.each([' ', 'م'.repeat(121), 'A\0'])('an invalid title is refused (%#)', async (title) => {
  const { teacher, course } = await createClass(server);
  await addLecture(teacher, course, { title }).expect(400);
  expect(await getStoredOrder(course)).toEqual([]);
});

test('a course holds at most 1,000 lectures', async () => {
  const { teacher, course } = await createClass(server);
  await server.query(
    "INSERT INTO lectures (course_id, title, position) SELECT $1, 'A', generate_series(1, 1000)",
    [course.id],
  );
  expect((await addLecture(teacher, course).expect(409)).body.code).toBe('lecture_limit_reached');
});

test('an update changes only the fields that it names', async () => {
  const { teacher, lectures } = await createClassWithLectures();
  const path = `/lectures/${lectures[0].id}`;
  await teacher.api.patch(path).send({ isFree: true }).expect(200);
  const response = await teacher.api.patch(path).send({ title: 'Renamed' }).expect(200);
  expect(response.body).toMatchObject({ title: 'Renamed', isFree: true, position: 1 });
});

test('deleting a lecture closes the gap in the positions', async () => {
  const { teacher, course, lectures } = await createClassWithLectures();
  await teacher.api.delete(`/lectures/${lectures[1].id}`).expect(204);
  expect(await getStoredOrder(course)).toEqual(['1 A', '2 C']);
});

test('a deleted lecture is not found', async () => {
  const { teacher, lectures } = await createClassWithLectures();
  await teacher.api.delete(`/lectures/${lectures[0].id}`).expect(204);
  await teacher.api.delete(`/lectures/${lectures[0].id}`).expect(404);
});

test('students see the order that the teacher sets', async () => {
  const { teacher, course, student, lectures } = await createClassWithLectures([...'ABCDE']);
  await fc.assert(
    fc.asyncProperty(fc.shuffledSubarray(lectures, { minLength: 5 }), async (order) => {
      await reorderLectures(teacher, course, order).expect(204);
      const response = await student.api.get(`/courses/${course.id}`).expect(200);
      expect(response.body.lectures.map(({ id }) => id)).toEqual(order.map(({ id }) => id));
    }),
    { numRuns: 15 },
  );
});

test('an order that misses a lecture is refused as stale', async () => {
  const { teacher, course, lectures } = await createClassWithLectures();
  const response = await reorderLectures(teacher, course, lectures.slice(1)).expect(409);
  expect(response.body.code).toBe('lecture_order_stale');
  expect(await getStoredOrder(course)).toEqual(['1 A', '2 B', '3 C']);
});

test("an order cannot move another course's lecture", async () => {
  const { teacher, course, lectures } = await createClassWithLectures(['A', 'B']);
  const otherClass = await createClassWithLectures(['X']);
  await reorderLectures(teacher, course, [lectures[0], otherClass.lectures[0]]).expect(409);
  expect(await getStoredOrder(otherClass.course)).toEqual(['1 X']);
});

test('an order that repeats a lecture is invalid', async () => {
  const { teacher, course, lectures } = await createClassWithLectures(['A', 'B']);
  await reorderLectures(teacher, course, [lectures[0], lectures[0]]).expect(400);
});

test('positions stay contiguous under concurrent additions, deletions and reorders', async () => {
  const { teacher, course, lectures } = await createClassWithLectures([...'ABCDEF']);
  const responses = await Promise.all(
    lectures
      .slice(0, 4)
      .flatMap(({ id }) => [
        reorderLectures(teacher, course, [...lectures].reverse()),
        addLecture(teacher, course),
        teacher.api.delete(`/lectures/${id}`),
      ]),
  );
  expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
  const positions = (await getStoredOrder(course)).map((entry) => parseInt(entry));
  expect(positions).toEqual([1, 2, 3, 4, 5, 6]);
});
