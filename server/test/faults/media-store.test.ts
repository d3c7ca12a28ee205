import { rename, rm, writeFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { PART_BYTES } from '../../src/features/media/schemas.ts';
import { generateClip, padClip } from '../media/clips.ts';
import {
  createEmptyLecture,
  getMediaPath,
  getUpload,
  putPart,
  startUpload,
} from '../media/support.ts';
import { createDeployment } from '../support/processes.ts';
import { waitUntil } from '../support/wait.ts';

/** Puts a file in the place of `directory`, which fails writes even for root. Returns the repair. */
async function breakDirectory(directory) {
  await rename(directory, `${directory}.moved`);
  await writeFile(directory, '');
  return async () => {
    await rm(directory);
    await rename(`${directory}.moved`, directory);
  };
}

test('a part that cannot be written gets a clear error, and the upload resumes', async () => {
  const deployment = await createDeployment();
  await deployment.startProcess();
  const { teacher, lecture } = await createEmptyLecture(deployment);
  const clip = padClip(await generateClip(), PART_BYTES);
  const upload = await startUpload(teacher, 'lecture', lecture, clip.length);
  await putPart(teacher, upload, 1, clip.subarray(0, PART_BYTES)).expect(204);

  const repairDirectory = await breakDirectory(getMediaPath(deployment, 'uploads'));
  const response = await putPart(teacher, upload, 2, clip.subarray(PART_BYTES)).expect(503);
  expect(response.body.code).toBe('storage_unavailable');
  await repairDirectory();

  expect((await getUpload(teacher, upload)).receivedParts).toEqual([1]);
  await putPart(teacher, upload, 2, clip.subarray(PART_BYTES)).expect(204);
  await teacher.api.post(`/uploads/${upload.id}/complete`).expect(200);
  await waitUntil(async () => (await getUpload(teacher, upload)).status !== 'processing');
  expect((await getUpload(teacher, upload)).status).toBe('ready');
});
