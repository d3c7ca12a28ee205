import { z } from 'zod';
import {
  createNullableSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from '../../http/schemas.ts';
import { failureReasonSchema, uploadStatusSchema } from '../media/schemas.ts';

export const reelInputSchema = z.object({ caption: createTextSchema(0, 200).default('') });

export const reelSchema = z
  .object({
    id: idSchema,
    caption: z.string(),
    teacher: z.object({ id: idSchema, displayName: z.string().nullable() }),
    status: uploadStatusSchema,
    failureReason: createNullableSchema(failureReasonSchema),
    durationSec: z.int().nullable(),
    /** The URLs answer once the reel is ready. */
    url: z.string(),
    posterUrl: z.string(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Reel' });
export type Reel = z.output<typeof reelSchema>;
