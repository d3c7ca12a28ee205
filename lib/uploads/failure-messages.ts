import type { I18n, MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { Schemas } from '../api/types';

export const REEL_TOO_LONG_MESSAGE = msg`A reel can be up to 90 seconds long. Trim it and try again.`;

const PROCESSING_MESSAGES: Record<Schemas['VideoFailureReason'], MessageDescriptor> = {
  video_unreadable: msg`This file isn't a video we can play. Choose an MP4 or MOV video.`,
  video_track_missing: msg`This file has sound but no picture. Choose a video.`,
  video_damaged: msg`This video is damaged or cut short. Save it again, then upload the new copy.`,
  lecture_too_long: msg`A lecture can be up to 8 hours long. Split it into parts.`,
  reel_too_long: REEL_TOO_LONG_MESSAGE,
  processing_timeout: msg`Preparing this video took too long. Upload a shorter or smaller copy.`,
  processing_error: msg`We couldn't prepare this video because of a problem on our side. Upload it again.`,
};

const FAILURE_MESSAGES: Partial<Record<string, MessageDescriptor>> = {
  ...PROCESSING_MESSAGES,
  network_error: msg`The connection kept dropping. Try again to continue from where it stopped.`,
  storage_unavailable: msg`We can't store files right now. Try again later to continue.`,
  note_invalid: msg`This file isn't a valid PDF. Choose another one.`,
  video_exists: msg`This video has already been uploaded.`,
  service_unavailable: msg`Mirqat is busy right now. Try again in a moment.`,
  teacher_required: msg`Only approved teachers can do this.`,
  file_unreadable: msg`We couldn't read the file on this phone. Free up some space and try again.`,
};

/** The teacher's wording for why a video's processing, or an upload, failed. */
export function describeFailureReason(
  i18n: I18n,
  failureReason: string | null | undefined,
): string {
  return i18n.t(FAILURE_MESSAGES[failureReason ?? ''] ?? msg`Something went wrong. Try again.`);
}
