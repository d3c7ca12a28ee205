import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatCsv } from '../../src/lib/csv.ts';

test('a file has a BOM and CRLF line ends, and null is an empty cell', () => {
  const rows = [
    ['الاسم', 'الدرجة'],
    [null, 5],
  ];
  expect(formatCsv(rows)).toBe('\uFEFFالاسم,الدرجة\r\n,5\r\n');
});

test.each(['=', '+', '-', '@'])('a cell that starts with %s is not a formula', (prefix) => {
  expect(formatCsv([[`${prefix}A1`]])).toBe(`\uFEFF'${prefix}A1\r\n`);
});

test('a cell with a comma, quote or line break is quoted, with its quotes doubled', () => {
  const texts = fc.string({ unit: fc.constantFrom(',', '"', '\n', '\r'), minLength: 1 });
  const property = fc.property(texts, (text) => {
    expect(formatCsv([[`a${text}`]])).toBe(`\uFEFF"a${text.replaceAll('"', '""')}"\r\n`);
  });
  fc.assert(property);
});
