import { z } from 'zod';
import { idSchema } from '../../http/schemas.ts';

const MAX_POSITION_SEC = 1_000_000;
const MAX_RANGE_COUNT = 2000;
const MAX_AGE_SEC = 365 * 24 * 60 * 60;

const secondSchema = z.number().min(0).max(MAX_POSITION_SEC);
const watchedRangeSchema = z
  .tuple([secondSchema, secondSchema])
  .refine(([startSec, endSec]) => startSec <= endSec, 'startSec must not exceed endSec');

export const progressReportSchema = z
  .object({
    positionSec: secondSchema,
    watchedRanges: z.array(watchedRangeSchema).max(MAX_RANGE_COUNT),
    // An age instead of a time, so that ordering does not depend on the phone's clock being right.
    ageSec: z.number().min(0).max(MAX_AGE_SEC).optional().meta({
      description: 'Seconds since the user was at `positionSec`, for progress made offline',
    }),
  })
  .meta({ id: 'LectureProgressReport' });
export type ProgressReport = z.output<typeof progressReportSchema>;

export const lectureProgressSchema = z
  .object({ positionSec: z.int(), completed: z.boolean() })
  .meta({ id: 'LectureProgress' });
export type LectureProgress = z.output<typeof lectureProgressSchema>;

export const resumableLectureSchema = z
  .object({
    id: idSchema,
    title: z.string(),
    courseId: idSchema,
    subject: z.string(),
    durationSec: z.int(),
    positionSec: z.int(),
  })
  .meta({ id: 'ResumableLecture' });
export type ResumableLecture = z.output<typeof resumableLectureSchema>;
