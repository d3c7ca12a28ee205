import { z } from 'zod';
import { createNullableSchema, idSchema } from '../../http/schemas.ts';
import { MEBIBYTE } from '../../lib/bytes.ts';

export const PART_BYTES = 10 * MEBIBYTE;

const targetTypeSchema = z.enum(['lecture', 'reel', 'note']).meta({ id: 'UploadTargetType' });
export type TargetType = z.output<typeof targetTypeSchema>;

export const MAX_UPLOAD_BYTES: Record<TargetType, number> = {
  lecture: 2048 * MEBIBYTE,
  reel: 100 * MEBIBYTE,
  note: 50 * MEBIBYTE,
};

export const uploadStatusSchema = z
  .enum(['uploading', 'processing', 'ready', 'failed'])
  .meta({ id: 'UploadStatus' });
export type UploadStatus = z.output<typeof uploadStatusSchema>;

/** A `processing_` reason is a fault of the server. The others are faults of the file. */
export const failureReasonSchema = z
  .enum([
    'video_unreadable',
    'video_track_missing',
    'video_damaged',
    'lecture_too_long',
    'reel_too_long',
    'processing_timeout',
    'processing_error',
  ])
  .meta({ id: 'VideoFailureReason' });
export type FailureReason = z.output<typeof failureReasonSchema>;

export const newUploadSchema = z.object({
  targetType: targetTypeSchema,
  targetId: idSchema,
  totalBytes: z.int().min(1),
});
export type NewUpload = z.output<typeof newUploadSchema>;

export const uploadSchema = newUploadSchema
  .extend({
    id: idSchema,
    status: uploadStatusSchema,
    failureReason: createNullableSchema(failureReasonSchema),
    receivedParts: z.array(z.int()),
  })
  .meta({ id: 'Upload' });
export type Upload = z.output<typeof uploadSchema>;
export type UploadRow = Omit<Upload, 'receivedParts'>;

export const partParamsSchema = z.object({
  id: idSchema,
  partNumber: z.coerce
    .number()
    .int()
    .min(1)
    .max(Math.ceil(MAX_UPLOAD_BYTES.lecture / PART_BYTES)),
});

export const tokenSchema = z.string().max(200);
export const streamFileNameSchema = z.string().regex(/^\w{1,30}\.(m3u8|ts|jpg)$/);

export const lectureStreamSchema = z
  .object({ url: z.string(), posterUrl: z.string(), durationSec: z.int() })
  .meta({ id: 'LectureStream' });
