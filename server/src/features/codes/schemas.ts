import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import {
  createTextSchema,
  idSchema,
  inputTimestampSchema,
  searchSchema,
  timestampSchema,
} from '../../http/schemas.ts';
import { exportQuerySchema } from '../exports/csv-export.ts';

const MAX_EXPIRY_MS = 100 * 365 * 24 * 3600 * 1000;

const codeStateSchema = z
  .enum(['unused', 'active', 'expired', 'revoked'])
  .meta({ id: 'CodeState' });

export const codeSchema = z
  .object({
    id: idSchema,
    code: z.string(),
    courseId: idSchema,
    batchId: idSchema,
    state: codeStateSchema,
    maxDevices: z.int(),
    expiresAt: timestampSchema.nullable(),
    redeemedAt: timestampSchema.nullable(),
    revokedAt: timestampSchema.nullable(),
    createdAt: timestampSchema,
    student: z
      .object({ id: idSchema, displayName: z.string().nullable() })
      .nullable()
      .describe('Null before redemption and after the student deletes the account'),
    devices: z.array(
      z.object({ platform: z.string(), boundAt: timestampSchema, lastSeenAt: timestampSchema }),
    ),
  })
  .meta({ id: 'SubscriptionCode' });
export type SubscriptionCode = z.output<typeof codeSchema>;

const codeCountsSchema = z
  .object({
    all: z.int(),
    unused: z.int(),
    active: z.int(),
    expired: z.int(),
    revoked: z.int(),
  })
  .meta({ id: 'CodeCounts' });
export type CodeCounts = z.output<typeof codeCountsSchema>;

export const codeBatchSchema = createPageSchema(codeSchema).meta({ id: 'CodeBatch' });
export const codePageSchema = createPageSchema(codeSchema)
  .extend({ counts: codeCountsSchema })
  .meta({ id: 'CodePage' });

export const codeBatchInputSchema = z.object({
  codeCount: z.int().min(1).max(500),
  maxDevices: z.int().min(1).max(5),
  expiresAt: inputTimestampSchema
    .refine((time) => {
      const remainingMs = Date.parse(time) - Date.now();
      return remainingMs > 0 && remainingMs <= MAX_EXPIRY_MS;
    }, 'must be in the future, within 100 years')
    .nullish(),
});
export type CodeBatchInput = z.output<typeof codeBatchInputSchema>;

export const codeListQuerySchema = pageQuerySchema.extend({
  search: searchSchema,
  state: codeStateSchema.optional(),
});
export type CodeListQuery = z.output<typeof codeListQuerySchema>;

export const codeExportQuerySchema = exportQuerySchema.extend({ batchId: idSchema.optional() });

export const redemptionInputSchema = z.object({ code: createTextSchema(1, 100) });

export const redemptionSchema = z
  .object({
    course: z.object({
      id: idSchema,
      title: z.string(),
      subject: z.string(),
      coverUrl: z.string().nullable(),
    }),
  })
  .meta({ id: 'Redemption' });
export type Redemption = z.output<typeof redemptionSchema>;
