import { onlineManager } from '@tanstack/react-query';
import { loadSavedPosition } from '@/lib/lectures/positions';
import {
  enqueueProgress,
  getQueuedPosition,
  sendQueuedProgress,
} from '@/lib/lectures/progress-queue';
import { createErrorReply, getRequests, mockRoute } from '../support/mock-api';
import { signIn } from '../support/users';

const ROUTE = 'PUT /lectures/1/progress';
const REPLY = { positionSec: 0, completed: false };
let user;

beforeEach(async () => {
  user = await signIn();
  mockRoute(ROUTE, REPLY);
});

afterEach(() => jest.restoreAllMocks());

function enqueueRange(startSec, endSec, lectureId = '1') {
  const progress = { lectureId, positionSec: endSec, watchedRanges: [[startSec, endSec]] };
  return enqueueProgress(user.id, progress);
}

test('progress made offline is sent later, merged into one request', async () => {
  onlineManager.setOnline(false);
  await enqueueRange(50, 60);
  await sendQueuedProgress();
  await enqueueRange(0, 10);
  await enqueueRange(10, 20);
  onlineManager.setOnline(true);
  await sendQueuedProgress();
  expect(getRequests(ROUTE)).toMatchObject([
    {
      body: {
        positionSec: 20,
        watchedRanges: [
          [0, 20],
          [50, 60],
        ],
      },
    },
  ]);
});

test.each([
  ['an hour later', 3600, 3600],
  ['after the clock was set back', -3600, 0],
])('a request sent %s states the age of its position', async (_name, elapsedSec, ageSec) => {
  const getNow = jest.spyOn(Date, 'now').mockReturnValue(1e12);
  await enqueueRange(0, 10);
  getNow.mockReturnValue(1e12 + elapsedSec * 1000);
  await sendQueuedProgress();
  expect(getRequests(ROUTE)[0].body.ageSec).toBe(ageSec);
});

test('progress saved during a send stays in the queue', async () => {
  mockRoute(ROUTE, () => enqueueRange(10, 20).then(() => REPLY));
  await enqueueRange(0, 10);
  await sendQueuedProgress();
  expect(await getQueuedPosition(user.id, '1')).toBe(20);
});

test('a refused lecture is dropped and does not block the next', async () => {
  mockRoute('PUT /lectures/deleted/progress', createErrorReply(404, 'not_found'));
  await enqueueRange(0, 10, 'deleted');
  await enqueueRange(0, 10);
  await sendQueuedProgress();
  expect(await getQueuedPosition(user.id, 'deleted')).toBeUndefined();
  expect(getRequests(ROUTE)).toHaveLength(1);
});

test("a user's queue is sent only while that user is signed in", async () => {
  await enqueueRange(0, 10);
  await signIn();
  await sendQueuedProgress();
  await signIn(user);
  await sendQueuedProgress();
  expect(getRequests(ROUTE)).toMatchObject([{ token: `token-${user.id}` }]);
});

test('the server decides the saved position once the queue is sent', async () => {
  mockRoute('GET /lectures/1/progress', { positionSec: 300, completed: false });
  await enqueueRange(0, 10);
  expect(await loadSavedPosition(user.id, '1')).toBe(300);
});

test('a position that could not be sent is the saved position', async () => {
  mockRoute(ROUTE, createErrorReply(503, 'service_unavailable'));
  await enqueueRange(0, 10);
  expect(await loadSavedPosition(user.id, '1')).toBe(10);
});
