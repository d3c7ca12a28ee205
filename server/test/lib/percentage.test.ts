import fc from 'fast-check';
import { expect, test } from 'vitest';
import { calculatePercentage } from '../../src/lib/percentage.ts';

test.each([
  [2, 3, 67],
  [1, 8, 13],
  [29, 200, 15],
  [0, 0, 0],
])('%i of %i is %i percent', (part, total, expected) => {
  expect(calculatePercentage(part, total)).toBe(expected);
});

test('every score rounds as exact integer arithmetic does, with halves up', () => {
  const scores = fc
    .integer({ min: 1, max: 20_000 })
    .chain((total) => fc.tuple(fc.nat(total), fc.constant(total)));
  const property = fc.property(scores, ([part, total]) => {
    const expected = (200n * BigInt(part) + BigInt(total)) / (2n * BigInt(total));
    expect(calculatePercentage(part, total)).toBe(Number(expected));
  });
  fc.assert(property, { numRuns: 1000 });
});
