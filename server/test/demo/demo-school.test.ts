import { expect, test } from 'vitest';
import { describeLogins, loadDemoDataOnce } from '../../dev/demo/load.ts';
import { DEMO_STUDENT } from '../../dev/demo/school.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer({ environment: { PROCESS_ROLE: 'all' } });
const { pool, codeSender } = server.context;
const demoServer = { url: server.url, pool, codeSender };

// The state that an interrupted load leaves behind.
await server.query('CREATE TABLE demo_data_loading ()');
await server.query('INSERT INTO users (phone) VALUES ($1)', [DEMO_STUDENT.phone]);
await loadDemoDataOnce(demoServer);

test('the catalogue has six courses with covers', async () => {
  const { body } = await server.guest.get('/courses');
  expect(body.items.filter((course) => course.coverUrl)).toHaveLength(6);
});

test('every lecture and reel is ready', async () => {
  const statuses = await server.query('SELECT status FROM lectures UNION SELECT status FROM reels');
  expect(statuses).toEqual([{ status: 'ready' }]);
});

test('the demo student has a month of attempts', async () => {
  const [{ dayCount }] = await server.query(
    `SELECT extract(day FROM now() - min(submitted_at)) AS "dayCount"
     FROM attempts JOIN users ON users.id = user_id WHERE phone = $1`,
    [DEMO_STUDENT.phone],
  );
  expect(dayCount).toBe(30);
});

test('the demo student can ask for a sign-in code at once', async () => {
  const response = await server.guest.post('/auth/send-code').send({ phone: DEMO_STUDENT.phone });
  expect(response.status).toBe(200);
});

test('the logins list an unused code of each course', async () => {
  expect((await describeLogins(pool)).match(/^ {2}[A-Z2-9]{10} /gm)).toHaveLength(6);
});

test('a second start keeps the data', async () => {
  const selectCourseIds = () => server.query('SELECT id FROM courses ORDER BY id');
  const expectedIds = await selectCourseIds();
  await loadDemoDataOnce(demoServer);
  expect(await selectCourseIds()).toEqual(expectedIds);
});
