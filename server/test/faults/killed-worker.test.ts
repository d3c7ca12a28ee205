import { expect, test } from 'vitest';
import { createEmptyLecture, selectLecture, uploadFile } from '../media/support.ts';
import { releaseLecture } from '../notifications/support.ts';
import { createClass } from '../support/factories.ts';
import { createDeployment } from '../support/processes.ts';
import { connectSocket, waitForEvent } from '../support/sockets.ts';
import { lockUser, prepareSlowEncode } from '../support/stalls.ts';
import { insertStudents, selectNotifiedUserIds, waitForRecovery } from './support.ts';

const WORKER = { PROCESS_ROLE: 'worker', JOB_HEARTBEAT_TIMEOUT_SEC: '2' };

async function startApiAndWorker(workerEnvironment = {}) {
  const deployment = await createDeployment();
  const [worker] = await Promise.all([
    deployment.startProcess({ ...WORKER, ...workerEnvironment }),
    deployment.startProcess({ PROCESS_ROLE: 'api' }),
  ]);
  return { deployment, worker };
}

function waitForNotifications(deployment, lecture) {
  return waitForRecovery(deployment, async () => {
    const userIds = await selectNotifiedUserIds(deployment, lecture);
    return userIds.length > 0 && userIds;
  });
}

function getSortedIds(users) {
  return users.map((user) => user.id).sort();
}

test('after a kill during an encode, the lecture plays and each student has one notice', async () => {
  const { clip, PATH, waitForEncode } = await prepareSlowEncode();
  const { deployment, worker } = await startApiAndWorker({ PATH });
  const { teacher, course, lecture } = await createEmptyLecture(deployment);
  const students = await insertStudents(deployment, course, 50);
  await uploadFile(teacher, 'lecture', lecture, clip);
  await waitForEncode();

  await worker.kill();
  expect(await selectLecture(deployment, lecture)).toMatchObject({ status: 'processing' });
  await deployment.startProcess(WORKER);

  expect(await waitForNotifications(deployment, lecture)).toEqual(getSortedIds(students));
  const stream = await teacher.api.get(`/lectures/${lecture.id}/stream`).expect(200);
  expect(stream.body.durationSec).toBe(120);
  await deployment.guest.get(stream.body.url).expect(200);
});

test("after a kill during a fan-out, each student has one notice and the API's sockets hear of it", async () => {
  const { deployment, worker } = await startApiAndWorker();
  const { course, student } = await createClass(deployment);
  const students = [student, ...(await insertStudents(deployment, course, 2000))];
  const event = waitForEvent(await connectSocket(deployment, student), 'notification:new');
  const lock = await lockUser(deployment, students[1000]);
  const lecture = await releaseLecture(deployment, course);
  await lock.waitForBlockedStatement();

  await worker.kill();
  await lock.release();
  await deployment.startProcess(WORKER);

  expect(await waitForNotifications(deployment, lecture)).toEqual(getSortedIds(students));
  expect(await event).toEqual({ type: 'new_lecture', targetId: lecture.id });
});
