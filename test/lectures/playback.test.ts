import { LecturePlayback } from '@/lib/lectures/playback';
import { GUEST_USER_ID } from '@/lib/storage/collection';
import { getRequests, mockRoute } from '../support/mock-api';
import { FakeVideoPlayer } from '../support/video-mock';

const STREAM_ROUTE = 'GET /lectures/1/stream';
let player, playback, disconnect;

beforeEach(async () => {
  jest.useFakeTimers();
  mockRoute(STREAM_ROUTE, { url: '/master.m3u8', posterUrl: '/poster.jpg', durationSec: 600 });
  player = new FakeVideoPlayer(null);
  playback = new LecturePlayback(player, GUEST_USER_ID, '1');
  disconnect = playback.connect();
  playback.setFocused(true);
  await jest.advanceTimersByTimeAsync(0);
  player.setStatus('readyToPlay');
});

afterEach(() => {
  disconnect();
  jest.useRealTimers();
});

async function failPlayer() {
  player.setStatus('error');
  await jest.advanceTimersByTimeAsync(3000);
}

test('a video that keeps failing is given up after three retries', async () => {
  for (let failureCount = 0; failureCount < 4; failureCount++) await failPlayer();
  expect(playback.store.getState().phase).toBe('failed');
  expect(getRequests(STREAM_ROUTE)).toHaveLength(4);
});

test('failures with playback between them never use up the retries', async () => {
  for (let currentTime = 1; currentTime <= 5; currentTime++) {
    await failPlayer();
    player.setStatus('readyToPlay');
    player.emit('timeUpdate', { currentTime });
  }
  expect(playback.store.getState()).toMatchObject({ phase: 'ready', positionSec: 5 });
});

test('buffering for 30 seconds requests the stream again', async () => {
  player.setStatus('loading');
  await jest.advanceTimersByTimeAsync(30_000);
  expect(getRequests(STREAM_ROUTE)).toHaveLength(2);
});

test('buffering is not a pause', () => {
  player.setStatus('loading');
  player.setPlaying(false);
  expect(playback.store.getState()).toMatchObject({ isBuffering: true, isPaused: false });
});

test('changing the speed while paused does not reach the player, which iOS would start', () => {
  playback.pause();
  playback.setRate(2);
  expect(player).toMatchObject({ playbackRate: 1, playing: false });
});
