import fc from 'fast-check';
import { PLAYBACK_RATES } from '@/lib/lectures/playback-state';
import {
  mergeRanges,
  TIME_UPDATE_INTERVAL_SEC,
  WatchedRangeTracker,
} from '@/lib/lectures/watched-ranges';

function listSeconds(ranges) {
  return ranges.flatMap(([startSec, endSec]) =>
    Array.from({ length: endSec - startSec }, (_, index) => startSec + index),
  );
}

test('merged ranges cover the same seconds, each once and in order', () => {
  const rangeArbitrary = fc
    .tuple(fc.nat(50), fc.nat(10))
    .map(([start, length]) => [start, start + length]);
  fc.assert(
    fc.property(fc.array(rangeArbitrary), (ranges) => {
      const expectedSeconds = [...new Set(listSeconds(ranges))].sort(
        (first, second) => first - second,
      );
      expect(listSeconds(mergeRanges(ranges))).toEqual(expectedSeconds);
    }),
  );
});

test('the tracker reports exactly the seconds played, whatever the seeks, stalls and saves', () => {
  const actionArbitrary = fc.oneof(
    fc.record({ type: fc.constant('play'), stepSec: fc.integer({ min: 1, max: 2 }) }),
    fc.record({ type: fc.constant('seek'), stepSec: fc.integer({ min: -30, max: 30 }) }),
    fc.record({ type: fc.constant('systemSeek'), stepSec: fc.constantFrom(-15, -1, 5, 15) }),
    fc.record({ type: fc.constantFrom('buffer', 'save'), stepSec: fc.constant(0) }),
  );
  fc.assert(
    fc.property(fc.array(actionArbitrary, { maxLength: 60, size: 'max' }), (actions) => {
      const tracker = new WatchedRangeTracker(0);
      const playedRanges = [];
      const savedRanges = [];
      let positionSec = 0;
      for (const { type, stepSec } of actions) {
        if (type === 'play') playedRanges.push([positionSec, positionSec + stepSec]);
        positionSec = Math.max(0, positionSec + stepSec);
        if (type === 'save') savedRanges.push(...tracker.takeRanges());
        else if (type === 'seek') tracker.seekTo(positionSec);
        else tracker.playTo(positionSec);
      }
      savedRanges.push(...tracker.takeRanges());
      expect(new Set(listSeconds(savedRanges))).toEqual(new Set(listSeconds(playedRanges)));
    }),
  );
});

test('a range is taken once', () => {
  const tracker = new WatchedRangeTracker(10);
  tracker.playTo(11);
  expect([tracker.takeRanges(), tracker.takeRanges()]).toEqual([[[10, 11]], []]);
});

test.each(PLAYBACK_RATES)('playback at %d× counts every second', (rate) => {
  const tracker = new WatchedRangeTracker(0);
  const stepSec = rate * TIME_UPDATE_INTERVAL_SEC;
  for (let stepCount = 1; stepCount <= 40; stepCount++) tracker.playTo(stepCount * stepSec);
  expect(tracker.takeRanges()).toEqual([[0, 40 * stepSec]]);
});
