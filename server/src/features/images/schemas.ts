import { z } from 'zod';
import { idSchema } from '../../http/schemas.ts';

export const imagePurposeSchema = z
  .enum(['cover', 'question', 'chat'])
  .meta({ id: 'ImagePurpose' });
export type ImagePurpose = z.output<typeof imagePurposeSchema>;

export const imageSchema = z
  .object({ key: idSchema, width: z.int(), height: z.int() })
  .meta({ id: 'Image' });
export type Image = z.output<typeof imageSchema>;
