import { readdir, readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { PART_BYTES } from '../../src/features/media/schemas.ts';
import { startTestServer } from '../support/test-server.ts';
import { generateClip, generateRotatedClip, padClip, probeFile, runFfmpeg } from './clips.ts';
import {
  createEmptyLecture,
  createEmptyReel,
  getMediaPath,
  getUpload,
  selectLecture,
  uploadFile,
} from './support.ts';

const server = await startTestServer();

async function processUpload(teacher, targetType, target, bytes) {
  const upload = await uploadFile(teacher, targetType, target, bytes);
  await server.runJobs();
  const getOutputPath = (fileName = '') => getMediaPath(server, 'videos', target.id, fileName);
  return { ...(await getUpload(teacher, upload)), target, getOutputPath };
}

async function processLecture(bytes) {
  const { teacher, lecture } = await createEmptyLecture(server);
  return processUpload(teacher, 'lecture', lecture, bytes);
}

async function processReel(bytes) {
  const { teacher, reel } = await createEmptyReel(server);
  return processUpload(teacher, 'reel', reel, bytes);
}

async function listResolutions(result) {
  const playlist = await readFile(result.getOutputPath('master.m3u8'), 'utf8');
  return [...playlist.matchAll(/RESOLUTION=(\w+)/g)].map(([, resolution]) => resolution);
}

const probeFirstSegment = (result) => probeFile(result.getOutputPath('90p_0.ts'));

describe('renditions', () => {
  test('a 1080p video gets 360p, 540p and 720p', async () => {
    const result = await processLecture(await generateClip({ size: '1920x1080', frameRate: 2 }));
    expect(await listResolutions(result)).toEqual(['640x360', '960x540', '1280x720']);
  });

  test('no rendition is larger than the source', async () => {
    const result = await processLecture(await generateClip({ size: '1024x576', frameRate: 2 }));
    expect(await listResolutions(result)).toEqual(['640x360', '960x540']);
  });

  test('a portrait reel stays portrait', async () => {
    const result = await processReel(await generateClip({ size: '720x1280', frameRate: 2 }));
    expect(await listResolutions(result)).toEqual(['360x640', '540x960', '720x1280']);
  });

  test('the lecture becomes ready with its duration', async () => {
    const { target } = await processLecture(await generateClip({ durationSec: 9 }));
    expect(await selectLecture(server, target)).toMatchObject({ status: 'ready', duration_sec: 9 });
  });

  test('a video whose index is in its last part is read across parts', async () => {
    const result = await processLecture(padClip(await generateClip(), 2 * PART_BYTES));
    expect(result).toMatchObject({ status: 'ready', receivedParts: [1, 2, 3] });
  });

  test('a video of one frame is playable', async () => {
    const result = await processLecture(await generateClip({ frameRate: 1 }));
    expect(await readdir(result.getOutputPath())).toEqual(
      expect.arrayContaining(['90p_0.ts', 'master.m3u8', 'poster.jpg']),
    );
  });
});

describe('unusual sources', () => {
  test('rotated video comes out upright', async () => {
    const result = await processLecture(await generateRotatedClip());
    const frame = await runFfmpeg(`-i ${result.getOutputPath('90p_0.ts')} -frames:v 1 frame.png`);
    const { data, info } = await sharp(frame).raw().toBuffer({ resolveWithObject: true });
    const [topRed, , topBlue] = data.subarray(3 * (info.width - 1));

    expect(info).toMatchObject({ width: 90, height: 160 });
    expect(topRed - topBlue).toBeGreaterThan(200);
  });

  test('HEVC comes out as H.264 with AAC', async () => {
    const result = await processLecture(await generateClip({ options: '-c:v libx265' }));
    const { streams } = await probeFirstSegment(result);
    expect(streams.map((stream) => stream.codec_name)).toEqual(['h264', 'aac']);
  });

  test.each(['smpte2084', 'arib-std-b67'])('%s HDR comes out as 8-bit BT.709', async (transfer) => {
    const options = `-c:v libx265 -pix_fmt yuv420p10le -color_trc ${transfer}
      -color_primaries bt2020 -colorspace bt2020nc`;
    const result = await processLecture(await generateClip({ options }));
    expect((await probeFirstSegment(result)).streams[0]).toMatchObject({
      codec_name: 'h264',
      pix_fmt: 'yuv420p',
      color_transfer: 'bt709',
    });
  });

  test('silent video comes out with no audio stream', async () => {
    const result = await processLecture(await generateClip({ options: '-an' }));
    const { streams } = await probeFirstSegment(result);
    expect(streams.map((stream) => stream.codec_name)).toEqual(['h264']);
  });

  test('odd-sized video comes out even-sized', async () => {
    const clip = await generateClip({ size: '161x91', options: '-pix_fmt yuv444p' });
    expect(await listResolutions(await processLecture(clip))).toEqual(['160x90']);
  });

  test('non-square pixels come out square, in the displayed shape', async () => {
    const clip = await generateClip({ size: '80x90', options: '-vf setsar=2' });
    expect(await listResolutions(await processLecture(clip))).toEqual(['160x90']);
  });

  test('variable frame rate comes out constant', async () => {
    const options = "-vf select='lt(n,5)+not(mod(n,4))' -fps_mode vfr -an";
    const result = await processLecture(await generateClip({ durationSec: 3, options }));
    const times = (await probeFirstSegment(result)).frames.map((frame) => frame.pts);
    const intervals = times.slice(1).map((time, index) => time - times[index]);
    expect(new Set(intervals).size).toBe(1);
  });

  test('Matroska is accepted', async () => {
    const result = await processLecture(await generateClip({ extension: 'mkv' }));
    expect(result.status).toBe('ready');
  });

  test('location metadata is in no output file', async () => {
    const location = '+33.3152+044.3661/';
    const options = `-metadata location=${location} -metadata title=${location}`;
    const clip = await generateClip({ options, extension: 'mov' });
    const result = await processLecture(clip);

    expect(clip.includes(location)).toBe(true);
    for (const fileName of await readdir(result.getOutputPath())) {
      expect((await readFile(result.getOutputPath(fileName))).includes('33.3152')).toBe(false);
    }
  });
});

describe('files that are not a whole video', () => {
  const truncate = (clip) => clip.subarray(0, Math.floor(clip.length * 0.7));

  test('a truncated MP4 that has its index is damaged', async () => {
    const clip = await generateClip({ durationSec: 8, options: '-movflags faststart' });
    expect((await processLecture(truncate(clip))).failureReason).toBe('video_damaged');
  });

  test('a truncated MP4 that lost its index is unreadable', async () => {
    const clip = await generateClip({ durationSec: 8 });
    expect((await processLecture(truncate(clip))).failureReason).toBe('video_unreadable');
  });

  test('a truncated Matroska file is damaged', async () => {
    const clip = await generateClip({ durationSec: 8, extension: 'mkv' });
    expect((await processLecture(truncate(clip))).failureReason).toBe('video_damaged');
  });

  test('an audio file has no video track', async () => {
    const clip = await generateClip({ options: '-vn' });
    expect((await processLecture(clip)).failureReason).toBe('video_track_missing');
  });

  test('a playlist that names a real video is unreadable', async () => {
    const segmentPath = (await processLecture(await generateClip())).getOutputPath('90p_0.ts');
    const playlist = `#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXTINF:1,\n${segmentPath}\n#EXT-X-ENDLIST\n`;
    expect((await processLecture(Buffer.from(playlist))).failureReason).toBe('video_unreadable');
  });

  test('the lecture shows the reason', async () => {
    const { target } = await processLecture(Buffer.from('not a video'));
    expect(await selectLecture(server, target)).toMatchObject({
      status: 'failed',
      failure_reason: 'video_unreadable',
    });
  });
});

test('a lecture of over 8 hours is refused', async () => {
  const clip = await generateClip({
    size: '32x32',
    frameRate: 0.01,
    durationSec: 8 * 3600 + 100,
    options: '-an',
  });
  expect((await processLecture(clip)).failureReason).toBe('lecture_too_long');
});

describe('reel length', () => {
  const generateLongClip = (durationSec) =>
    generateClip({ size: '32x32', frameRate: 1, durationSec, options: '-an' });

  test('90 seconds is accepted', async () => {
    expect((await processReel(await generateLongClip(90))).status).toBe('ready');
  });

  test('91 seconds is refused', async () => {
    expect((await processReel(await generateLongClip(91))).failureReason).toBe('reel_too_long');
  });
});
