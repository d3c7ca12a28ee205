import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { type FrameSize, renderSlide } from './artwork.ts';
import type { DemoCourse, DemoSlide } from './types.ts';

const SECONDS_PER_SLIDE = 8;

/** A silent MP4 that shows each slide in turn. */
export async function renderSlideVideo(
  course: DemoCourse,
  slides: DemoSlide[],
  size: FrameSize,
): Promise<Buffer> {
  const directory = await mkdtemp(path.join(tmpdir(), 'mirqat-slides-'));
  try {
    for (const [index, slide] of slides.entries()) {
      await writeFile(path.join(directory, `${index}.png`), await renderSlide(course, slide, size));
    }
    const inputArgs = ['-framerate', `1/${SECONDS_PER_SLIDE}`, '-i', '%d.png'];
    const outputArgs = ['-vf', 'fps=2', '-pix_fmt', 'yuv420p', '-preset', 'ultrafast', 'video.mp4'];
    await promisify(execFile)('ffmpeg', [...inputArgs, ...outputArgs], { cwd: directory });
    return await readFile(path.join(directory, 'video.mp4'));
  } finally {
    await rm(directory, { recursive: true });
  }
}
