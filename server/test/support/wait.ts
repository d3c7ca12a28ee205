import { vi } from 'vitest';

/** Polls `callback` until it returns a truthy value, and returns that value. */
export function waitUntil(callback) {
  return vi.waitUntil(callback, { timeout: 45_000, interval: 50 });
}
