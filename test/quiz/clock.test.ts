import fc from 'fast-check';
import {
  advanceClock,
  advanceClockAfterPause,
  createClock,
  restoreClock,
  synchronizeClock,
} from '@/lib/quiz/clock';

const LIMIT_MS = 600_000;
const YEAR_MS = 365 * 86_400_000;
const START_MS = Date.parse('2027-01-11T09:00:00.000Z');
const DEADLINE_AT = new Date(START_MS + LIMIT_MS).toISOString();

const offsetArbitrary = fc.integer({ min: -YEAR_MS, max: YEAR_MS });

/** Steps of a phone's life. The wall clock changes by `shiftMs` during the step. */
function createStepsArbitrary({ activities, isOnline = fc.boolean(), shiftMs = offsetArbitrary }) {
  const step = fc.record({
    activity: fc.constantFrom(...activities),
    durationMs: fc.nat(120_000),
    isOnline,
    shiftMs: fc.oneof(fc.constant(0), shiftMs),
  });
  return fc.array(step, { minLength: 1 });
}
const ALL_ACTIVITIES = ['foreground', 'sleep', 'killed'];

/** Returns the phone's time left and the true time left after each step. */
function simulatePhone(initialOffsetMs, steps) {
  let serverMs = START_MS;
  let now = { wallMs: START_MS + initialOffsetMs, monotonicMs: 5000 };
  const readServerClock = () => createClock(DEADLINE_AT, new Date(serverMs).toISOString(), now);
  let clock = readServerClock();

  return steps.map(({ activity, durationMs, isOnline, shiftMs }) => {
    serverMs += durationMs;
    const monotonicMs = {
      foreground: now.monotonicMs + durationMs,
      sleep: now.monotonicMs,
      killed: 0,
    }[activity];
    now = { wallMs: now.wallMs + durationMs + shiftMs, monotonicMs };

    if (activity === 'killed') clock = restoreClock(JSON.parse(JSON.stringify(clock)), now);
    if (isOnline) clock = synchronizeClock(clock, readServerClock());
    else if (activity === 'foreground') clock = advanceClock(clock, now);
    else clock = advanceClockAfterPause(clock, now);
    return { actualMs: clock.remainingMs, expectedMs: readServerClock().remainingMs };
  });
}

function assertExactTimeLeft(stepsArbitrary) {
  fc.assert(
    fc.property(offsetArbitrary, stepsArbitrary, (offsetMs, steps) => {
      for (const { actualMs, expectedMs } of simulatePhone(offsetMs, steps)) {
        expect(actualMs).toBe(expectedMs);
      }
    }),
  );
}

test('time left never increases and is never negative, whatever the phone does', () => {
  const stepsArbitrary = createStepsArbitrary({ activities: ALL_ACTIVITIES });
  fc.assert(
    fc.property(offsetArbitrary, stepsArbitrary, (offsetMs, steps) => {
      let previousMs = LIMIT_MS;
      for (const { actualMs } of simulatePhone(offsetMs, steps)) {
        expect(actualMs).toBeLessThanOrEqual(previousMs);
        expect(actualMs).toBeGreaterThanOrEqual(0);
        previousMs = actualMs;
      }
    }),
  );
});

test('offline, a wall clock that is wrong but steady gives the exact time through sleep and kills', () => {
  assertExactTimeLeft(
    createStepsArbitrary({
      activities: ALL_ACTIVITIES,
      isOnline: fc.constant(false),
      shiftMs: fc.constant(0),
    }),
  );
});

test('in the foreground, changing the wall clock has no effect', () => {
  assertExactTimeLeft(createStepsArbitrary({ activities: ['foreground'] }));
});

test('online, the time is exact through sleep, kills and changes of the wall clock', () => {
  assertExactTimeLeft(
    createStepsArbitrary({ activities: ALL_ACTIVITIES, isOnline: fc.constant(true) }),
  );
});

test('time gained by setting the wall clock back offline is taken away on reconnection', () => {
  const stepsArbitrary = createStepsArbitrary({
    activities: ALL_ACTIVITIES,
    shiftMs: fc.integer({ min: -YEAR_MS, max: 0 }),
  });
  const reconnection = { activity: 'foreground', durationMs: 0, isOnline: true, shiftMs: 0 };
  fc.assert(
    fc.property(offsetArbitrary, stepsArbitrary, (offsetMs, steps) => {
      const { actualMs, expectedMs } = simulatePhone(offsetMs, [...steps, reconnection]).at(-1);
      expect(actualMs).toBe(expectedMs);
    }),
  );
});
