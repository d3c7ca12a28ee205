import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';

const TRANSPORT_PACKET_BYTES = 188;

/**
 * Throws if a file of an HLS output is cut short. ffmpeg's HLS muxer ignores failed writes, so on
 * a full disk it leaves empty and partial segments and still exits with 0.
 */
export async function assertOutputComplete(outputPath: string): Promise<void> {
  for (const fileName of await readdir(outputPath)) {
    const { size } = await stat(path.join(outputPath, fileName));
    const hasPartialPacket = fileName.endsWith('.ts') && size % TRANSPORT_PACKET_BYTES !== 0;
    if (size === 0 || hasPartialPacket) {
      throw new Error(`Output fileName=${fileName} is incomplete with size=${size}`);
    }
  }
}

/** The sum of a media playlist's segment durations, in seconds. */
export async function readPlaylistDuration(playlistPath: string): Promise<number> {
  const playlist = await readFile(playlistPath, 'utf8');
  if (!playlist.includes('#EXT-X-ENDLIST')) throw new Error(`${playlistPath} is incomplete`);
  const segments = [...playlist.matchAll(/^#EXTINF:([\d.]+)/gm)];
  return segments.reduce((totalSec, [, durationSec]) => totalSec + Number(durationSec), 0);
}
