import fc from 'fast-check';
import {
  calculatePositions,
  calculateTrend,
  findNearestIndex,
} from '@/lib/progress/chart-geometry';

const AREA = { left: 40, right: 300, top: 30, bottom: 150 };
const percentagesArbitrary = fc.array(fc.nat(100), { minLength: 1, maxLength: 500, size: 'max' });

test('a single attempt is centered', () => {
  expect(calculatePositions(AREA, [50])).toEqual([{ x: 170, y: 90 }]);
});

test('two attempts span the plot from left to right', () => {
  expect(calculatePositions(AREA, [0, 100])).toEqual([
    { x: 40, y: 150 },
    { x: 300, y: 30 },
  ]);
});

test('a tap on a point selects that point', () => {
  fc.assert(
    fc.property(percentagesArbitrary, (percentages) => {
      const indexes = calculatePositions(AREA, percentages).map(({ x }) =>
        findNearestIndex(AREA, percentages.length, x),
      );
      expect(indexes).toEqual([...percentages.keys()]);
    }),
  );
});

test('a tap beside the plot selects the first or the last point', () => {
  expect([-20, 900].map((x) => findNearestIndex(AREA, 7, x))).toEqual([0, 6]);
});

test('the trend stays between the lowest and the highest score', () => {
  fc.assert(
    fc.property(percentagesArbitrary, (percentages) => {
      const trend = calculateTrend(percentages);
      expect(Math.min(...trend)).toBeGreaterThanOrEqual(Math.min(...percentages));
      expect(Math.max(...trend)).toBeLessThanOrEqual(Math.max(...percentages));
    }),
  );
});
