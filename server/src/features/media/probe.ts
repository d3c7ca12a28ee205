import { z } from 'zod';
import { buildInputArguments, runProgram } from './ffmpeg.ts';
import { ProcessingFailure } from './processing-failure.ts';

export interface SourceVideo {
  /** The size as displayed, after rotation and pixel aspect ratio. */
  width: number;
  height: number;
  frameRate: number;
  /** Undefined when the container does not state it. */
  durationSec: number | undefined;
  hasAudio: boolean;
  /** The transfer function of an HDR source. */
  hdrTransfer: string | undefined;
}

const HDR_TRANSFERS = ['smpte2084', 'arib-std-b67'];
const DEFAULT_FRAME_RATE = 30;

const streamSchema = z.object({
  codec_type: z.string().optional(),
  width: z.number().default(0),
  height: z.number().default(0),
  sample_aspect_ratio: z.string().optional(),
  r_frame_rate: z.string().optional(),
  color_transfer: z.string().optional(),
  disposition: z.object({ attached_pic: z.number() }),
  side_data_list: z.array(z.object({ rotation: z.number().optional() })).default([]),
});
const reportSchema = z.object({
  streams: z.array(streamSchema),
  format: z.object({ duration: z.coerce.number().optional() }),
});

/** Parses `30000/1001` or `4:3`. ffprobe writes an unknown ratio with a zero. */
function parseRatio(text = ''): number | undefined {
  const [numerator, denominator] = text.split(/[/:]/).map(Number);
  return numerator && denominator ? numerator / denominator : undefined;
}

export async function probeVideo(
  directory: string,
  fileNames: string[],
  signal: AbortSignal,
): Promise<SourceVideo> {
  const output = await runProgram(
    'ffprobe',
    ['-of', 'json', '-show_streams', '-show_format', ...buildInputArguments(fileNames)],
    { directory, signal, failureReason: 'video_unreadable' },
  );
  const { streams, format } = reportSchema.parse(JSON.parse(output));
  const video = streams.find(
    (stream) => stream.codec_type === 'video' && !stream.disposition.attached_pic,
  );
  if (!video) throw new ProcessingFailure('video_track_missing', 'No video stream');

  const width = Math.round(video.width * (parseRatio(video.sample_aspect_ratio) ?? 1));
  const { height } = video;
  if (Math.min(width, height) < 2) {
    throw new ProcessingFailure('video_unreadable', `Frame size is ${width}x${height}`);
  }
  const isSideways = video.side_data_list.some(
    ({ rotation = 0 }) => Math.abs(rotation) % 180 === 90,
  );
  return {
    width: isSideways ? height : width,
    height: isSideways ? width : height,
    frameRate: parseRatio(video.r_frame_rate) ?? DEFAULT_FRAME_RATE,
    durationSec: format.duration,
    hasAudio: streams.some((stream) => stream.codec_type === 'audio'),
    hdrTransfer: HDR_TRANSFERS.find((transfer) => transfer === video.color_transfer),
  };
}
