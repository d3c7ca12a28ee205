import { z } from 'zod';
import { idSchema, timestampSchema } from '../../http/schemas.ts';

export const userSchema = z
  .object({
    id: idSchema,
    phone: z.string(),
    displayName: z.string().nullable(),
    role: z.enum(['student', 'teacher']),
    teacherStatus: z.enum(['none', 'pending', 'approved']),
    locale: z.enum(['ar', 'en']),
    theme: z.enum(['day', 'night', 'system']),
    createdAt: timestampSchema,
  })
  .meta({ id: 'User' });
export type User = z.output<typeof userSchema>;
