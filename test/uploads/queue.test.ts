import { onlineManager } from '@tanstack/react-query';
import fc from 'fast-check';
import { runBackgroundWork } from '@/lib/background-work';
import { getDeviceServices } from '@/lib/device/services';
import { endSession } from '@/lib/session/store';
import { deleteUploadFiles, getJobs, jobStore } from '@/lib/uploads/jobs';
import { listParts, PART_BYTES } from '@/lib/uploads/parts';
import { transferStore } from '@/lib/uploads/progress';
import {
  cancelUpload,
  dropTargetUploads,
  enqueueUpload,
  pauseUpload,
  resumeUpload,
  runUploadQueue,
} from '@/lib/uploads/queue';
import { createErrorReply, getRequests, mockRoute } from '../support/mock-api';
import { signIn, signInTeacher } from '../support/users';
import { createPickedFile, getPartStore, mockUploadApi } from './upload-api';

const THREE_PARTS_BYTES = 2 * PART_BYTES + 100;

let teacher;
let uploads;
let partStore;

beforeEach(async () => {
  jest.useFakeTimers();
  teacher = await signInTeacher();
  uploads = mockUploadApi();
  partStore = getPartStore();
});

afterEach(async () => {
  await endSession();
  await runUploadQueue();
  jest.useRealTimers();
});

/** Lets the queue work for `durationMs` of fake time. */
const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);
const runAllRetries = () => jest.runAllTimersAsync();
const getJob = () => getJobs()[0];

async function enqueue({ targetType = 'lecture', targetId = 'target-1' } = {}) {
  const target = { targetType, targetId, title: 'Capacitors' };
  await enqueueUpload(target, createPickedFile(THREE_PARTS_BYTES));
  await advanceTime();
}

async function runQueue() {
  void runUploadQueue();
  await advanceTime();
}

async function finishProcessing(changes) {
  Object.assign(uploads.at(-1), changes);
  await runQueue();
}

test('the parts of any file cover it exactly once', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 2 ** 31 }), (totalBytes) => {
      let expectedOffset = 0;
      for (const { offset, byteCount } of listParts(totalBytes)) {
        expect(offset).toBe(expectedOffset);
        expect(byteCount).toBeGreaterThan(0);
        expectedOffset += byteCount;
      }
      expect(expectedOffset).toBe(totalBytes);
    }),
  );
});

describe('sending', () => {
  test('a file goes up in 10 MiB parts, and is then processing', async () => {
    await enqueue();
    expect([...partStore.uploads.get(uploads[0].id)]).toEqual([
      [1, { offset: 0, byteCount: PART_BYTES }],
      [2, { offset: PART_BYTES, byteCount: PART_BYTES }],
      [3, { offset: 2 * PART_BYTES, byteCount: 100 }],
    ]);
    expect(getJob().state).toBe('processing');
  });

  test('one part is in flight at a time, across jobs and callers', async () => {
    partStore.holdCall(1);
    await enqueue();
    await enqueue({ targetId: 'target-2' });
    await runQueue();
    expect(partStore.sentPartNumbers).toEqual([1]);
  });

  test('the time left follows the measured rate', async () => {
    partStore.holdCall(1);
    await enqueue();
    await advanceTime(10_000);
    partStore.heldRequest.onProgress(PART_BYTES / 2);
    expect(transferStore.getState().transfer).toMatchObject({
      bytesSent: PART_BYTES / 2,
      remainingSec: 31,
    });
  });

  test('progress within a part does not change the jobs', async () => {
    partStore.holdCall(1);
    await enqueue();
    const jobsBefore = jobStore.getState();
    await advanceTime(1000);
    partStore.heldRequest.onProgress(1000);
    expect(jobStore.getState()).toBe(jobsBefore);
  });

  test('a new file for the same lecture replaces the earlier job and its file', async () => {
    onlineManager.setOnline(false);
    await enqueue();
    await enqueue();
    expect(getJobs().map((job) => job.id)).toEqual([...partStore.keptFiles]);
    expect(getJobs()).toHaveLength(1);
  });
});

describe('retries', () => {
  const failCalls = (callNumbers, reply?) =>
    callNumbers.forEach((callNumber) => partStore.failCall(callNumber, reply));

  test('a failed part is retried after 2, 8 and 30 seconds, and then the job fails', async () => {
    failCalls([2, 3, 4, 5]);
    await enqueue();
    for (const [retryIndex, delayMs] of [2000, 8000, 30_000].entries()) {
      await advanceTime(delayMs - 1);
      expect(partStore.sentPartNumbers).toHaveLength(2 + retryIndex);
      await advanceTime(1);
    }
    expect(partStore.sentPartNumbers).toEqual([1, 2, 2, 2, 2]);
    expect(getJob()).toMatchObject({ state: 'failed', failureReason: 'network_error' });
  });

  test('each part has its own three retries', async () => {
    failCalls([1, 2, 3, 5, 6, 7]);
    await enqueue();
    await runAllRetries();
    expect(getJob().state).toBe('processing');
  });

  test('retrying a failed job sends only the missing parts', async () => {
    failCalls([2, 3, 4, 5]);
    await enqueue();
    await runAllRetries();
    await resumeUpload(getJob().id);
    await advanceTime();
    expect(partStore.sentPartNumbers.slice(5)).toEqual([2, 3]);
  });

  test('a failed job does not block the next one', async () => {
    failCalls([1, 2, 3, 4]);
    await enqueue();
    await enqueue({ targetId: 'target-2' });
    await runAllRetries();
    expect(getJobs().map((job) => job.state)).toEqual(['failed', 'processing']);
  });

  test("the job keeps the server's reason", async () => {
    failCalls([1, 2, 3, 4], { status: 503, body: '{"code":"storage_unavailable"}' });
    await enqueue();
    await runAllRetries();
    expect(getJob()).toMatchObject({ failureReason: 'storage_unavailable', canRetry: true });
  });

  test("a captive portal's 200 does not count as a stored part", async () => {
    failCalls([1], { status: 200, body: '<html>Top up your balance</html>' });
    await enqueue();
    await runAllRetries();
    expect(partStore.sentPartNumbers).toEqual([1, 1, 2, 3]);
  });

  test('a part that makes no progress is sent again', async () => {
    partStore.holdCall(1);
    await enqueue();
    await runAllRetries();
    expect(partStore.sentPartNumbers).toEqual([1, 1, 2, 3]);
  });

  test('time offline uses up no retry', async () => {
    [1, 2, 3, 4, 5].forEach((callNumber) => partStore.holdCall(callNumber));
    await enqueue();
    for (let outageCount = 0; outageCount < 5; outageCount++) {
      onlineManager.setOnline(false);
      await advanceTime(3_600_000);
      onlineManager.setOnline(true);
      await runQueue();
    }
    expect(getJob().state).toBe('processing');
  });

  test('a refused file fails at once, and cannot be retried', async () => {
    failCalls([3]);
    await enqueue({ targetType: 'note' });
    uploads[0].refusalCode = 'note_invalid';
    await advanceTime(2000);
    expect(getJob()).toMatchObject({ failureReason: 'note_invalid', canRetry: false });
  });

  test('a file that is gone from the phone is reported as such', async () => {
    failCalls([1]);
    await enqueue();
    partStore.keptFiles.clear();
    await runAllRetries();
    expect(getJob().failureReason).toBe('file_unreadable');
  });
});

describe('interruptions', () => {
  beforeEach(async () => {
    partStore.holdCall(2);
    await enqueue();
  });

  test('pausing stops the part in flight, and resuming continues with it', async () => {
    await pauseUpload(getJob().id);
    await runAllRetries();
    expect(getJob()).toMatchObject({ state: 'paused', bytesSent: PART_BYTES });

    await resumeUpload(getJob().id);
    await advanceTime();
    expect(partStore.sentPartNumbers).toEqual([1, 2, 2, 3]);
  });

  test("a job loaded from SQLite resumes from the server's part list", async () => {
    await endSession();
    partStore.uploads.get(uploads[0].id).set(2, {});
    await signIn(teacher);
    await runQueue();
    expect(partStore.sentPartNumbers).toEqual([1, 2, 3]);
    expect(getJob().state).toBe('processing');
  });

  test("another user neither sees nor sends the first one's job", async () => {
    await endSession();
    await signInTeacher();
    await runQueue();
    await runAllRetries();
    expect(getJobs()).toEqual([]);
    expect(partStore.sentPartNumbers).toEqual([1, 2]);
  });

  test('an upload that expired on the server starts again', async () => {
    uploads[0].isDeleted = true;
    await runAllRetries();
    expect(partStore.getReceivedParts(uploads[1].id)).toEqual([1, 2, 3]);
  });

  test('a job whose lecture was deleted elsewhere is dropped with its file', async () => {
    uploads[0].isDeleted = true;
    mockRoute('POST /uploads', createErrorReply(404, 'not_found'));
    await runAllRetries();
    expect([getJobs(), [...partStore.keptFiles]]).toEqual([[], []]);
  });

  test('deleting the lecture on this phone stops its job', async () => {
    await dropTargetUploads('target-1');
    expect([getJobs(), partStore.heldRequest.signal.aborted]).toEqual([[], true]);
  });

  test("cancelling deletes the file and the server's upload", async () => {
    await cancelUpload(getJob().id);
    expect([getJobs(), [...partStore.keptFiles], uploads[0].isDeleted]).toEqual([[], [], true]);
  });

  test("account deletion erases the user's files", async () => {
    await endSession();
    await deleteUploadFiles(teacher.id);
    expect(partStore.keptFiles.size).toBe(0);
  });
});

test('cancelling a reel deletes the reel', async () => {
  mockRoute('DELETE /reels/target-1', undefined);
  partStore.holdCall(1);
  await enqueue({ targetType: 'reel' });
  await cancelUpload(getJob().id);
  expect(getRequests('DELETE /reels/target-1')).toHaveLength(1);
});

describe('processing', () => {
  beforeEach(() => enqueue());

  test('a ready video is done, and its file is deleted', async () => {
    await finishProcessing({ status: 'ready' });
    expect([getJob().state, partStore.keptFiles.size]).toEqual(['done', 0]);
  });

  test('a damaged video fails with its reason, and cannot be retried', async () => {
    await finishProcessing({ status: 'failed', failureReason: 'video_damaged' });
    expect(getJob()).toMatchObject({ failureReason: 'video_damaged', canRetry: false });
  });

  test('after a fault of the server, a retry sends the kept file again', async () => {
    await finishProcessing({ status: 'failed', failureReason: 'processing_error' });
    await resumeUpload(getJob().id);
    await advanceTime();
    expect(partStore.getReceivedParts(uploads[1].id)).toEqual([1, 2, 3]);
  });

  test('a job whose lecture was deleted is dropped', async () => {
    await finishProcessing({ isDeleted: true });
    expect(getJobs()).toEqual([]);
  });
});

test('the background task continues a stored upload', async () => {
  onlineManager.setOnline(false);
  await enqueue();
  jobStore.setState({ jobs: undefined });
  onlineManager.setOnline(true);

  void runBackgroundWork(getDeviceServices());
  await advanceTime();

  expect(getJob().state).toBe('processing');
});
