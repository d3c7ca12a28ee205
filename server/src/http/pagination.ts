import { z } from 'zod';
import { ApiError } from './errors.ts';
import { idSchema, inputTimestampSchema } from './schemas.ts';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const pageQuerySchema = z.object({
  cursor: z.string().max(1000).optional(),
  limit: z.coerce.number().int().min(1).max(100).default(20),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** Builds a page from `rows`, which the query fetched with `LIMIT limit + 1`. */
export function createPage<Item>(
  rows: Item[],
  limit: number,
  getSortKey: (item: Item) => unknown[],
): Page<Item> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  if (rows.length <= limit || lastItem === undefined) return { items, nextCursor: null };
  const nextCursor = Buffer.from(JSON.stringify(getSortKey(lastItem))).toString('base64url');
  return { items, nextCursor };
}

export function decodeCursor<Schema extends z.ZodType>(
  cursor: string,
  sortKeySchema: Schema,
): z.output<Schema> {
  try {
    return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ApiError(400, 'invalid_input', 'cursor: is not a nextCursor of this list');
  }
}

// UTC only: an offset could carry the time into the year 10000, which PostgreSQL would refuse.
const timeSortKeySchema = z.tuple([z.iso.datetime().pipe(inputTimestampSchema), idSchema]);
const LAST_UUID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

/**
 * The bounds for `(time, id) < ($1, $2) ORDER BY time DESC, id DESC`. Without a cursor they lie
 * past every row, so the first page uses the same statement and index as the others.
 */
export function decodeTimeCursor(cursor: string | undefined): [time: string, id: string] {
  return cursor ? decodeCursor(cursor, timeSortKeySchema) : ['infinity', LAST_UUID];
}
