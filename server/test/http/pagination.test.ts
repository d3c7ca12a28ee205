import fc from 'fast-check';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { createPage, decodeCursor, decodeTimeCursor } from '../../src/http/pagination.ts';

const numberKeySchema = z.tuple([z.number()]);

test('following nextCursor returns every row once, with no empty page', () => {
  const rowsArbitrary = fc.uniqueArray(fc.nat(), { minLength: 1, maxLength: 30 });
  const property = fc.property(rowsArbitrary, fc.integer({ min: 1, max: 10 }), (rows, limit) => {
    const sortedRows = rows.toSorted((first, second) => first - second);
    const pages = [];
    let cursor;
    do {
      const [lastRow] = cursor ? decodeCursor(cursor, numberKeySchema) : [-1];
      const fetchedRows = sortedRows.filter((row) => row > lastRow).slice(0, limit + 1);
      const page = createPage(fetchedRows, limit, (row) => [row]);
      pages.push(page.items);
      cursor = page.nextCursor;
    } while (cursor);

    expect(pages.flat()).toEqual(sortedRows);
    expect(pages).toHaveLength(Math.ceil(rows.length / limit));
  });
  fc.assert(property);
});

test('an empty list has no nextCursor', () => {
  expect(createPage([], 20, () => [])).toEqual({ items: [], nextCursor: null });
});

test('a cursor carries any text and needs no escaping in a URL', () => {
  const property = fc.property(fc.string({ unit: 'binary' }), (name) => {
    const { nextCursor } = createPage([name, name], 1, (item) => [item]);
    expect(encodeURIComponent(nextCursor)).toBe(nextCursor);
    expect(decodeCursor(nextCursor, z.tuple([z.string()]))).toEqual([name]);
  });
  fc.assert(property);
});

test('arbitrary text is refused as a time cursor', () => {
  const property = fc.property(fc.string({ minLength: 1 }), (cursor) => {
    expect(() => decodeTimeCursor(cursor)).toThrow(expect.objectContaining({ status: 400 }));
  });
  fc.assert(property);
});

test("another list's cursor is refused", () => {
  const { nextCursor } = createPage([1, 2], 1, (row) => [row]);
  expect(() => decodeTimeCursor(nextCursor)).toThrow('cursor: is not a nextCursor of this list');
});
