import { z } from 'zod';

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

/** A timestamp in a reply. For a timestamp in a request, use `inputTimestampSchema`. */
export const timestampSchema = z.string().meta({ format: 'date-time' });
export const inputTimestampSchema = z.iso
  .datetime({ offset: true })
  .refine((text) => Date.parse(text) >= 0, 'must not be before 1970')
  .transform((text) => new Date(text).toISOString());

// PostgreSQL rejects NUL in text, and an unpaired surrogate has no UTF-8 encoding.
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u;

/** Trimmed user text whose length is counted in Unicode code points. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  const hasValidLength = (text: string): boolean => {
    // A code point is at most two UTF-16 units, so longer text is refused without counting.
    if (text.length > maxLength * 2) return false;
    const length = [...text].length;
    return length >= minLength && length <= maxLength;
  };
  return z
    .string()
    .trim()
    .refine(hasValidLength, `must have ${minLength} to ${maxLength} characters`)
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), 'must not contain NUL or a lone surrogate')
    .meta({ minLength, maxLength });
}

export const titleSchema = createTextSchema(1, 120);
export const searchSchema = createTextSchema(0, 120).optional();

/** Use this for a schema with an OpenAPI id: its `.nullable()` would alter the shared component. */
export function createNullableSchema<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodUnion<[Schema, z.ZodNull]> {
  return z.union([schema, z.null()]);
}
