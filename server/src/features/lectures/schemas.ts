import { z } from 'zod';
import {
  createNullableSchema,
  idSchema,
  timestampSchema,
  titleSchema,
} from '../../http/schemas.ts';
import { failureReasonSchema, uploadStatusSchema } from '../media/schemas.ts';

export const MAX_LECTURE_COUNT = 1000;

export const lectureSchema = z
  .object({
    id: idSchema,
    courseId: idSchema,
    title: z.string(),
    position: z.int(),
    isFree: z.boolean(),
    status: uploadStatusSchema,
    failureReason: createNullableSchema(failureReasonSchema),
    durationSec: z.int().nullable(),
    hasNote: z.boolean(),
    publishedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Lecture' });
export type Lecture = z.output<typeof lectureSchema>;

export const lectureInputSchema = z.object({
  title: titleSchema,
  isFree: z.boolean().default(false),
});
export type LectureInput = z.output<typeof lectureInputSchema>;

export const lectureChangesSchema = z.object({
  title: titleSchema.optional(),
  isFree: z.boolean().optional(),
});
export type LectureChanges = z.output<typeof lectureChangesSchema>;

export const lectureOrderSchema = z.object({
  lectureIds: z
    .array(idSchema)
    .max(MAX_LECTURE_COUNT)
    .refine((ids) => new Set(ids).size === ids.length, 'must not repeat an id'),
});
