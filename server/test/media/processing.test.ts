import type { ChildProcess } from 'node:child_process';
import { existsSync } from 'node:fs';
import { readdir, rm, symlink } from 'node:fs/promises';
import { constants, getPriority } from 'node:os';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import {
  processVideoJob,
  recoverStaleVideosJob,
} from '../../src/features/media/processing-jobs.ts';
import { createStudent, enrollStudent } from '../support/factories.ts';
import { startTestServer } from '../support/test-server.ts';
import { generateClip } from './clips.ts';
import {
  createEmptyLecture,
  createEmptyReel,
  getMediaPath,
  getUpload,
  PDF,
  runJob,
  selectLecture,
  uploadFile,
} from './support.ts';

// Lets a test act at the moment when ffmpeg starts. The process itself is real.
const onEncodeStart = vi.hoisted(() => vi.fn());
vi.mock('node:child_process', async (importOriginal) => {
  const original = await importOriginal<typeof import('node:child_process')>();
  const spawn = (program, programArguments, options) => {
    const child = original.spawn(program, programArguments, options);
    if (program === 'ffmpeg') queueMicrotask(() => onEncodeStart(child));
    return child;
  };
  return { ...original, spawn };
});

const server = await startTestServer({ environment: { JOB_HEARTBEAT_TIMEOUT_SEC: '2' } });
const clip = await generateClip();

async function uploadLecture() {
  const { teacher, course, lecture } = await createEmptyLecture(server);
  const student = await createStudent(server);
  await enrollStudent(teacher, course, student);
  const upload = await uploadFile(teacher, 'lecture', lecture, clip);
  return { teacher, course, lecture, student, upload };
}

function runProcessing(upload, abortSignal = new AbortController().signal) {
  return processVideoJob.run(server.context, { uploadId: upload.id }, { abortSignal } as never);
}

/** Resolves with the next ffmpeg process, which is suspended so that it cannot finish. */
function suspendNextEncode() {
  return new Promise<ChildProcess>((resolve) => {
    onEncodeStart.mockImplementationOnce((child) => {
      child.kill('SIGSTOP');
      resolve(child);
    });
  });
}

function lockJobAsKilledWorker(upload) {
  return server.query(
    `UPDATE graphile_worker._private_jobs SET locked_at = now(), locked_by = 'killed-worker'
     WHERE payload->>'uploadId' = $1`,
    [upload.id],
  );
}

function setHeartbeatAge(upload, ageSec) {
  return server.query(
    'UPDATE uploads SET heartbeat_at = now() - make_interval(secs => $2) WHERE id = $1',
    [upload.id, ageSec],
  );
}

async function countNotices(student) {
  return (await student.api.get('/notifications').expect(200)).body.items.length;
}

describe('a finished encode', () => {
  test('releases the lecture of a published course', async () => {
    const { student } = await uploadLecture();
    await server.runJobs();
    expect(await countNotices(student)).toBe(1);
  });

  test('does not release the lecture of an unpublished course', async () => {
    const { teacher, course, lecture } = await uploadLecture();
    await teacher.api.patch(`/courses/${course.id}`).send({ published: false }).expect(200);
    await server.runJobs();
    expect(await selectLecture(server, lecture)).toMatchObject({
      status: 'ready',
      published_at: null,
    });
  });

  test('deletes the source', async () => {
    const { upload } = await uploadLecture();
    await server.runJobs();
    expect(existsSync(getMediaPath(server, 'uploads', upload.id))).toBe(false);
  });

  test('two overlapping runs give one video and one notice', async () => {
    const { lecture, student, upload } = await uploadLecture();
    await Promise.all([runProcessing(upload), runProcessing(upload)]);
    await server.runJobs();

    const fileNames = await readdir(getMediaPath(server, 'videos', lecture.id));
    expect(fileNames.sort()).toEqual(['90p.m3u8', '90p_0.ts', 'master.m3u8', 'poster.jpg']);
    expect(await countNotices(student)).toBe(1);
  });
});

describe('a running encode', () => {
  test('has the lowest CPU priority', async () => {
    const { upload } = await uploadLecture();
    let priority;
    onEncodeStart.mockImplementationOnce((child) => (priority = getPriority(child.pid)));
    await runProcessing(upload);
    expect(priority).toBe(constants.priority.PRIORITY_LOW);
  });

  test('renews its heartbeat', async () => {
    const { upload } = await uploadLecture();
    const encode = suspendNextEncode();
    const run = runProcessing(upload);
    const child = await encode;
    await setHeartbeatAge(upload, 3600);

    const selectRenewed = () =>
      server.query(
        "SELECT FROM uploads WHERE id = $1 AND heartbeat_at > now() - interval '1 min'",
        [upload.id],
      );
    await expect.poll(selectRenewed, { timeout: 30_000 }).toHaveLength(1);
    child.kill('SIGCONT');
    await run;
  });

  test('stops, and leaves no file, when its lecture is deleted', async () => {
    const { teacher, lecture, upload } = await uploadLecture();
    const encode = suspendNextEncode();
    const run = runProcessing(upload);
    const child = await encode;
    await teacher.api.delete(`/lectures/${lecture.id}`).expect(204);
    await run;
    await server.runJobs();

    expect(child.signalCode).toBe('SIGKILL');
    expect(existsSync(getMediaPath(server, 'videos', lecture.id))).toBe(false);
    expect(existsSync(getMediaPath(server, 'uploads', upload.id))).toBe(false);
  });

  test('stops at a shutdown, which does not count as a failed run', async () => {
    const { teacher, upload } = await uploadLecture();
    for (let shutdownCount = 0; shutdownCount < 3; shutdownCount++) {
      const controller = new AbortController();
      void suspendNextEncode().then(() => controller.abort());
      await expect(runProcessing(upload, controller.signal)).rejects.toThrow('aborted');
    }
    await runProcessing(upload);
    expect((await getUpload(teacher, upload)).status).toBe('ready');
  });

  test('fails with processing_timeout when it takes too long', async () => {
    const { teacher, upload } = await uploadLecture();
    const setTimeoutSpy = vi.spyOn(globalThis, 'setTimeout');
    onTestFinished(() => setTimeoutSpy.mockRestore());
    const encode = suspendNextEncode();
    const run = runProcessing(upload);
    await encode;
    const [expireTimeout] = setTimeoutSpy.mock.calls.findLast(([, delayMs]) => delayMs > 600_000);
    expireTimeout();
    await run;
    expect((await getUpload(teacher, upload)).failureReason).toBe('processing_timeout');
  });
});

describe('server faults', () => {
  test('a killed ffmpeg is retried, and not blamed on the file', async () => {
    const { teacher, upload } = await uploadLecture();
    onEncodeStart.mockImplementationOnce((child) => child.kill('SIGKILL'));
    await expect(runProcessing(upload)).rejects.toThrow('signal=SIGKILL');
    await runProcessing(upload);
    expect((await getUpload(teacher, upload)).status).toBe('ready');
  });

  test.skipIf(!existsSync('/dev/full'))('a segment lost to a full disk is retried', async () => {
    const { teacher, upload } = await uploadLecture();
    const encode = suspendNextEncode();
    const run = runProcessing(upload);
    const child = await encode;
    const directory = getMediaPath(server, 'uploads', upload.id);
    const outputName = (await readdir(directory)).find((name) => name.startsWith('output-'));
    await symlink('/dev/full', `${directory}/${outputName}/90p_0.ts`);
    child.kill('SIGCONT');
    await expect(run).rejects.toThrow(/incomplete|No space left/);

    await runProcessing(upload);
    expect((await getUpload(teacher, upload)).status).toBe('ready');
  });

  test('three faults in a row fail with processing_error', async () => {
    const { teacher, upload } = await uploadLecture();
    await rm(getMediaPath(server, 'uploads', upload.id, '1'));
    for (let runCount = 0; runCount < 3; runCount++) {
      await expect(runProcessing(upload)).rejects.toThrow('No such file');
    }
    await runProcessing(upload);
    expect((await getUpload(teacher, upload)).failureReason).toBe('processing_error');
  });

  test("a killed worker's job is recovered once its heartbeat is stale", async () => {
    const { lecture, upload } = await uploadLecture();
    await lockJobAsKilledWorker(upload);
    await setHeartbeatAge(upload, 3);
    await runJob(server, recoverStaleVideosJob);
    expect((await selectLecture(server, lecture)).status).toBe('ready');
  });

  test('a job with a fresh heartbeat is left to its worker', async () => {
    const { lecture, upload } = await uploadLecture();
    await lockJobAsKilledWorker(upload);
    await setHeartbeatAge(upload, -3600);
    await runJob(server, recoverStaleVideosJob);
    expect((await selectLecture(server, lecture)).status).toBe('processing');
  });
});

test('deleting a lecture deletes its video and its note', async () => {
  const { teacher, lecture } = await uploadLecture();
  await uploadFile(teacher, 'note', lecture, PDF);
  await server.runJobs();
  const directories = ['videos', 'notes'].map((name) => getMediaPath(server, name, lecture.id));
  expect(directories.filter(existsSync)).toHaveLength(2);

  await teacher.api.delete(`/lectures/${lecture.id}`).expect(204);
  await server.runJobs();
  expect(directories.filter(existsSync)).toEqual([]);
});

test('deleting a reel deletes its video', async () => {
  const { teacher, reel } = await createEmptyReel(server);
  await uploadFile(teacher, 'reel', reel, clip);
  await server.runJobs();
  const directory = getMediaPath(server, 'videos', reel.id);
  expect(existsSync(directory)).toBe(true);

  await teacher.api.delete(`/reels/${reel.id}`).expect(204);
  await server.runJobs();
  expect(existsSync(directory)).toBe(false);
});
