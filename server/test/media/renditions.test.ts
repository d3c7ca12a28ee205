import fc from 'fast-check';
import { expect, test } from 'vitest';
import { selectFrameRate, selectRenditions } from '../../src/features/media/renditions.ts';

const side = fc.integer({ min: 2, max: 5000 });

test('every source gets a rendition, and each is even-sized and no larger than the source', () => {
  fc.assert(
    fc.property(side, side, (width, height) => {
      const renditions = selectRenditions({ width, height });
      expect(renditions).not.toHaveLength(0);
      for (const rendition of renditions) {
        expect([rendition.width % 2, rendition.height % 2]).toEqual([0, 0]);
        expect(rendition.width).toBeLessThanOrEqual(width);
        expect(rendition.height).toBeLessThanOrEqual(height);
      }
    }),
  );
});

test.each([
  [0.2, 1],
  [29.97, 30],
  [50, 25],
  [59.94, 30],
  [90_000, 30],
])('a source at %d frames a second is encoded at %i', (sourceFrameRate, expected) => {
  expect(selectFrameRate(sourceFrameRate)).toBe(expected);
});
