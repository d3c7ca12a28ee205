import { randomUUID } from 'node:crypto';
import { truncate, writeFile } from 'node:fs/promises';
import { test } from './fixtures';

export const MEBIBYTE = 1024 ** 2;

/** Writes `clip` padded to `totalBytes` with an MP4 `free` box, and returns the file's path. */
export async function writePaddedClip(clip, totalBytes, fileName = `${randomUUID()}.mp4`) {
  const freeBoxHeader = Buffer.from('sizefree');
  freeBoxHeader.writeUInt32BE(totalBytes - clip.length);
  const filePath = test.info().outputPath(fileName);
  await writeFile(filePath, Buffer.concat([clip, freeBoxHeader]));
  await truncate(filePath, totalBytes);
  return filePath;
}

/** Taps the button that opens a picker, and picks `file`. */
export async function chooseFile(page, buttonName, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await fileChooser).setFiles(file);
}

/** Limits the page's upload rate. -1 lifts the limit. */
export async function createUplinkLimiter(page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Network.enable');
  return (bytesPerSec) =>
    session.send('Network.emulateNetworkConditions', {
      offline: false,
      latency: 0,
      downloadThroughput: -1,
      uploadThroughput: bytesPerSec,
    });
}
