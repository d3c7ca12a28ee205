import { expect, test } from 'vitest';
import { createClass, createStudent, createTeacher } from '../support/factories.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();

async function createReel(teacher, status = 'ready') {
  const { body } = await teacher.api.post('/reels').send({ caption: 'قاعدة سريعة' }).expect(201);
  await server.query('UPDATE reels SET status = $2 WHERE id = $1', [body.id, status]);
  return body.id;
}

async function listReelIds(api, path = '/reels?limit=100') {
  const { body } = await api.get(path).expect(200);
  return body.items.map(({ id }) => id);
}

test("a guest sees every teacher's reels", async () => {
  const ids = [
    await createReel(await createTeacher(server)),
    await createReel(await createTeacher(server)),
  ];
  expect(await listReelIds(server.guest)).toEqual(expect.arrayContaining(ids));
});

test('a student sees only the reels of the teachers they subscribe to', async () => {
  const { teacher, student } = await createClass(server);
  const reelId = await createReel(teacher);
  await createReel(await createTeacher(server));
  expect(await listReelIds(student.api)).toEqual([reelId]);
});

test('a student with no subscription has an empty feed', async () => {
  await createReel(await createTeacher(server));
  expect(await listReelIds((await createStudent(server)).api)).toEqual([]);
});

test("revoking the code removes the teacher's reels from the feed", async () => {
  const { teacher, student, code } = await createClass(server);
  await createReel(teacher);
  await teacher.api.post(`/codes/${code.id}/revoke`);
  expect(await listReelIds(student.api)).toEqual([]);
});

test("a teacher's profile lists their reels for a student with no subscription", async () => {
  const teacher = await createTeacher(server);
  const reelId = await createReel(teacher);
  const student = await createStudent(server);
  expect(await listReelIds(student.api, `/reels?teacherId=${teacher.id}`)).toEqual([reelId]);
});

test('a reel that is not ready is listed only for its teacher', async () => {
  const teacher = await createTeacher(server);
  const reelId = await createReel(teacher, 'processing');
  expect(await listReelIds(server.guest)).not.toContain(reelId);
  expect(await listReelIds(teacher.api, '/me/reels')).toEqual([reelId]);
});

test('paging returns each reel once', async () => {
  const teacher = await createTeacher(server);
  const ids = await Promise.all([1, 2, 3].map(() => createReel(teacher)));
  const firstPage = (await teacher.api.get('/me/reels?limit=2')).body;
  const remainingIds = await listReelIds(teacher.api, `/me/reels?cursor=${firstPage.nextCursor}`);
  expect([...firstPage.items.map(({ id }) => id), ...remainingIds].sort()).toEqual(ids.sort());
});

test.each([
  [200, 201],
  [201, 400],
])('a caption of %i code points gets status %i', async (length, expectedStatus) => {
  const teacher = await createTeacher(server);
  const response = await teacher.api.post('/reels').send({ caption: '🎓'.repeat(length) });
  expect(response.status).toBe(expectedStatus);
});

test('a teacher deletes their own reel', async () => {
  const teacher = await createTeacher(server);
  await teacher.api.delete(`/reels/${await createReel(teacher)}`).expect(204);
  expect(await listReelIds(teacher.api, '/me/reels')).toEqual([]);
});

test("a teacher cannot delete another teacher's reel", async () => {
  const reelId = await createReel(await createTeacher(server));
  await (await createTeacher(server)).api.delete(`/reels/${reelId}`).expect(403);
  expect(await listReelIds(server.guest)).toContain(reelId);
});
