import path from 'node:path';
import { buildInputArguments, runProgram } from './ffmpeg.ts';
import { assertOutputComplete, readPlaylistDuration } from './hls-output.ts';
import type { SourceVideo } from './probe.ts';
import { type Rendition, selectFrameRate, selectRenditions } from './renditions.ts';
import { MASTER_PLAYLIST_NAME, POSTER_NAME } from './stream-urls.ts';

const SEGMENT_DURATION_SEC = 4;
const POSTER_SEARCH_SEC = 2;

function buildToneMappingFilters(transfer: string): string[] {
  return [
    `zscale=tin=${transfer}:pin=bt2020:min=bt2020nc:t=linear:npl=203`,
    'format=gbrpf32le',
    'zscale=p=bt709',
    'tonemap=mobius:desat=0',
    'zscale=t=bt709:m=bt709:r=tv',
  ];
}

/** Decodes once, and yields the outputs `[video0]`, `[video1]`, … and `[poster]`. */
function buildFilterGraph(source: SourceVideo, renditions: Rendition[], frameRate: number): string {
  const largest = renditions.at(-1)!;
  const branchLabels = renditions.map((_, index) => `[branch${index}]`).join('');
  const sharedFilters = [
    `fps=${frameRate}:eof_action=pass`,
    // Scaling comes before tone mapping, which needs even sizes and is slow on a 4K frame.
    `scale=${largest.width}:${largest.height}:out_range=tv`,
    ...(source.hdrTransfer ? buildToneMappingFilters(source.hdrTransfer) : []),
    'format=yuv420p',
    `split=${renditions.length + 1}${branchLabels}[opening]`,
  ];
  const posterFrameCount = POSTER_SEARCH_SEC * frameRate;
  return [
    `[0:V:0]${sharedFilters.join(',')}`,
    ...renditions.map(
      ({ width, height }, index) =>
        `[branch${index}]scale=${width}:${height},setsar=1[video${index}]`,
    ),
    `[opening]trim=end_frame=${posterFrameCount},thumbnail=${posterFrameCount},setsar=1[poster]`,
  ].join(';');
}

/** The ffmpeg arguments, after the input's, that write every rendition and the poster. */
function buildOutputArguments(source: SourceVideo, outputDirectory: string): string[] {
  const renditions = selectRenditions(source);
  const frameRate = selectFrameRate(source.frameRate);
  const variants = renditions.map(({ name }, index) =>
    source.hasAudio ? `v:${index},a:${index},name:${name}` : `v:${index},name:${name}`,
  );
  return [
    ...['-filter_complex', buildFilterGraph(source, renditions, frameRate)],
    ...renditions.flatMap(({ maxKbps }, index) => [
      ...['-map', `[video${index}]`, '-map', '0:a:0?'],
      ...[`-maxrate:v:${index}`, `${maxKbps}k`, `-bufsize:v:${index}`, `${2 * maxKbps}k`],
    ]),
    ...['-c:v', 'libx264', '-preset', 'veryfast', '-profile:v', 'main', '-crf', '23'],
    // Keyframes at the same times in every rendition let a player switch between any two segments.
    ...['-g', String(frameRate * SEGMENT_DURATION_SEC), '-sc_threshold', '0'],
    ...['-c:a', 'aac', '-b:a', '64k', '-ac', '2', '-ar', '44100'],
    ...['-map_metadata', '-1', '-map_chapters', '-1'],
    ...['-f', 'hls', '-hls_time', String(SEGMENT_DURATION_SEC), '-hls_playlist_type', 'vod'],
    ...['-hls_flags', 'independent_segments', '-var_stream_map', variants.join(' ')],
    ...['-master_pl_name', MASTER_PLAYLIST_NAME],
    ...['-hls_segment_filename', `${outputDirectory}/%v_%d.ts`, `${outputDirectory}/%v.m3u8`],
    ...['-map', '[poster]', '-map_metadata', '-1', '-frames:v', '1', '-q:v', '5'],
    ...['-update', '1', `${outputDirectory}/${POSTER_NAME}`],
  ];
}

interface EncodeOptions {
  directory: string;
  /** The parts of the source, and the output directory, are relative to `directory`. */
  fileNames: string[];
  outputDirectory: string;
  signal: AbortSignal;
}

/** Encodes the source to HLS and returns the duration of the result in seconds. */
export async function encodeVideo(
  source: SourceVideo,
  { directory, fileNames, outputDirectory, signal }: EncodeOptions,
): Promise<number> {
  await runProgram(
    'ffmpeg',
    [
      '-xerror',
      ...buildInputArguments(fileNames),
      ...buildOutputArguments(source, outputDirectory),
    ],
    { directory, signal, failureReason: 'video_damaged' },
  );
  const outputPath = path.join(directory, outputDirectory);
  await assertOutputComplete(outputPath);
  const durationsSec = await Promise.all(
    selectRenditions(source).map(({ name }) =>
      readPlaylistDuration(path.join(outputPath, `${name}.m3u8`)),
    ),
  );
  return Math.max(...durationsSec);
}
