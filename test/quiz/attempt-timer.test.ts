import { focusManager, onlineManager } from '@tanstack/react-query';
import { startAttemptTimer } from '@/lib/quiz/attempt-timer';
import { readDeviceClocks } from '@/lib/quiz/clock';
import { mockRoute } from '../support/mock-api';
import { createStartedAttempt, mockServerTime } from './fixtures';

const HOUR_MS = 3_600_000;

let secondsLeft;
let stopTimer;

/** Changes the wall clock alone, as sleep or the phone's settings do. */
function shiftWallClock(shiftMs) {
  jest.setSystemTime(Date.now() + shiftMs);
}

async function runInBackground(changeClocks) {
  focusManager.setFocused(false);
  await changeClocks();
  focusManager.setFocused(true);
  await jest.advanceTimersByTimeAsync(0);
}

// Each test begins three minutes into a ten-minute attempt.
beforeEach(async () => {
  jest.useFakeTimers();
  mockServerTime(0);
  stopTimer = startAttemptTimer({
    clock: { ...readDeviceClocks(), remainingMs: 600_000 },
    deadlineAt: createStartedAttempt({ timeLimitSec: 600 }).deadlineAt,
    onTick: (clock) => (secondsLeft = clock.remainingMs / 1000),
    onUncertain: () => (secondsLeft = undefined),
  });
  await jest.advanceTimersByTimeAsync(180_000);
});

afterEach(() => {
  stopTimer();
  jest.useRealTimers();
});

test('the timer ticks on each whole second', async () => {
  expect(secondsLeft).toBe(420);
  await jest.advanceTimersByTimeAsync(1000);
  expect(secondsLeft).toBe(419);
});

test('sleep counts while offline', async () => {
  onlineManager.setOnline(false);
  await runInBackground(() => shiftWallClock(120_000));
  expect(secondsLeft).toBe(300);
});

test('sleep counts when the server does not answer', async () => {
  mockRoute('GET /health', () => Promise.reject(new Error('timeout')));
  await runInBackground(() => shiftWallClock(120_000));
  expect(secondsLeft).toBe(300);
});

test('setting the clock forward costs no time while online', async () => {
  mockServerTime(190);
  await runInBackground(() => shiftWallClock(HOUR_MS));
  expect(secondsLeft).toBe(410);
});

test('setting the clock back in the background gains no time while offline', async () => {
  onlineManager.setOnline(false);
  await runInBackground(async () => {
    await jest.advanceTimersByTimeAsync(20_000);
    shiftWallClock(-HOUR_MS);
  });
  expect(secondsLeft).toBe(400);
});

test('reconnecting takes the time left from the server', async () => {
  onlineManager.setOnline(false);
  mockServerTime(500);
  onlineManager.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(secondsLeft).toBe(100);
});

test('a reply that was delayed by sleep does not cancel that sleep', async () => {
  let sendReply;
  mockRoute('GET /health', () => new Promise((resolve) => (sendReply = resolve)));
  await runInBackground(() => {});

  await runInBackground(async () => {
    shiftWallClock(120_000);
    sendReply({ serverTime: createStartedAttempt().serverTime });
    await jest.advanceTimersByTimeAsync(0);
    onlineManager.setOnline(false);
  });

  expect(secondsLeft).toBe(300);
});
