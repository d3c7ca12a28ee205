import type { Config } from '../../config.ts';
import { createMediaToken, type MediaClaims } from './media-token.ts';

export const MASTER_PLAYLIST_NAME = 'master.m3u8';
export const POSTER_NAME = 'poster.jpg';

const TOKEN_MARGIN_SEC = 30 * 60;

export interface StreamUrls {
  url: string;
  posterUrl: string;
}

function buildStreamUrls(basePath: string): StreamUrls {
  return { url: `${basePath}/${MASTER_PLAYLIST_NAME}`, posterUrl: `${basePath}/${POSTER_NAME}` };
}

/** The token is in the path because players drop a query string from child playlists' URLs. */
export function buildLectureStreamUrls(
  config: Config,
  claims: MediaClaims,
  durationSec: number,
): StreamUrls {
  const token = createMediaToken(config, 'stream', claims, durationSec + TOKEN_MARGIN_SEC);
  return buildStreamUrls(`/streams/${token}`);
}

/** A ready reel is public, so its URLs have no token and never expire. */
export function buildReelStreamUrls(reelId: string): StreamUrls {
  return buildStreamUrls(`/reels/${reelId}/stream`);
}

export function buildNoteUrl(config: Config, claims: MediaClaims): string {
  return `/notes/${createMediaToken(config, 'note', claims, TOKEN_MARGIN_SEC)}/note.pdf`;
}
