import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import { VideoView } from 'expo-video';
import { AppState } from 'react-native';
import * as lectureRowModule from '@/components/courses/LectureRow';
import { endSession } from '@/lib/session/store';
import { settingsStore } from '@/lib/settings';
import { createCourseDetail, createLecture } from '../courses/fixtures';
import { createErrorReply, getRequests, mockRoute } from '../support/mock-api';
import { killApp, renderApp, setOnline } from '../support/render-app';
import { signIn } from '../support/users';
import { activePlayers } from '../support/video-mock';

const STREAM_ROUTE = 'GET /lectures/lecture-1/stream';
const SAVE_ROUTE = 'PUT /lectures/lecture-1/progress';

function mockLecture(id, { positionSec = 0, course = createCourseDetail() } = {}) {
  let linkCount = 0;
  mockRoute(`GET /lectures/${id}/stream`, () => ({
    url: `/streams/${id}-link-${++linkCount}/master.m3u8`,
    posterUrl: '/poster.jpg',
    durationSec: 600,
  }));
  mockRoute(`GET /lectures/${id}/course`, course);
  mockRoute(`GET /lectures/${id}/progress`, { positionSec, completed: false });
  mockRoute(`PUT /lectures/${id}/progress`, { positionSec, completed: false });
}

function getPlayer() {
  return [...activePlayers].at(-1);
}

/** Waits until the player is given a URL that contains `link`, and reports it as ready. */
async function finishLoading(link = 'link') {
  await waitFor(() => expect(getPlayer().source?.uri).toContain(link));
  await act(async () => getPlayer().setStatus('readyToPlay'));
}

async function openLecture() {
  await renderApp('/lectures/lecture-1');
  await finishLoading();
  await screen.findByText('Now playing');
}

function playFor(durationSec) {
  return act(async () => {
    const player = getPlayer();
    for (let elapsedSec = 0; elapsedSec < durationSec; elapsedSec++) {
      player.emit('timeUpdate', { currentTime: ++player.currentTime });
    }
  });
}

function failPlayer() {
  return act(async () => getPlayer().setStatus('error'));
}

function pressButton(name) {
  return act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

function waitForSave(body) {
  return waitFor(() => expect(getRequests(SAVE_ROUTE).at(-1)?.body).toMatchObject(body));
}

beforeEach(async () => {
  jest
    .spyOn(AppState, 'addEventListener')
    .mockClear()
    .mockReturnValue({ remove() {} });
  await signIn();
  mockLecture('lecture-1');
});

afterEach(() => jest.restoreAllMocks());

describe('position', () => {
  test('playback starts where the server says, not where the cached course does', async () => {
    mockLecture('lecture-1', { positionSec: 120 });
    await openLecture();
    expect(getPlayer()).toMatchObject({ currentTime: 120, playing: true });
  });

  test('a lecture that was left at its end starts again', async () => {
    mockLecture('lecture-1', { positionSec: 600 });
    await openLecture();
    expect(getPlayer().currentTime).toBe(0);
  });

  test('it is saved after 10 seconds of playback', async () => {
    await openLecture();
    await playFor(9);
    jest.spyOn(performance, 'now').mockReturnValue(performance.now() + 10_000);
    await playFor(1);
    await waitForSave({ positionSec: 10, watchedRanges: [[0, 10]] });
  });

  test('it is saved on leaving, without the seconds that were skipped', async () => {
    await openLecture();
    await playFor(2);
    fireEvent(screen.getByLabelText('Playback position'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    await playFor(2);
    await pressButton('Back');
    await waitForSave({
      positionSec: 14,
      watchedRanges: [
        [0, 2],
        [12, 14],
      ],
    });
  });

  test("a guest's is kept on the phone", async () => {
    await endSession();
    await openLecture();
    await playFor(5);
    killApp();
    await openLecture();
    expect(getPlayer().currentTime).toBe(5);
    expect(getRequests(SAVE_ROUTE)).toEqual([]);
  });

  test("a guest's is kept after signing in", async () => {
    await endSession();
    await openLecture();
    await playFor(5);
    await act(signIn);
    await finishLoading('link-2');
    expect(getPlayer().currentTime).toBe(5);
  });
});

describe('recovery', () => {
  test('an expired link is replaced, and playback continues at the same position', async () => {
    await openLecture();
    await playFor(30);
    await failPlayer();
    await finishLoading('link-2');
    expect(getPlayer()).toMatchObject({ currentTime: 30, playing: true });
  });

  test('when nothing loaded, one retry brings back the video and the lecture list', async () => {
    const serverError = createErrorReply(500, 'internal_error');
    mockRoute(STREAM_ROUTE, serverError);
    mockRoute('GET /lectures/lecture-1/course', serverError);
    await renderApp('/lectures/lecture-1');
    await screen.findByText("We couldn't load this");
    await waitFor(() => expect(screen.UNSAFE_queryByType(VideoView)).toBeNull());
    mockLecture('lecture-1');
    await pressButton('Try again');
    await finishLoading();
    expect(await screen.findByText('Now playing')).toBeOnTheScreen();
  });

  test('a paused lecture stays paused', async () => {
    await openLecture();
    await pressButton('Pause');
    await failPlayer();
    await finishLoading('link-2');
    expect(getPlayer().playing).toBe(false);
  });

  test('a dropped connection is shown, and playback continues when it returns', async () => {
    await openLecture();
    await playFor(30);
    await setOnline(false);
    await failPlayer();
    await screen.findByText(/We couldn't connect/);
    await setOnline(true);
    await finishLoading('link-2');
    expect(getPlayer()).toMatchObject({ currentTime: 30, playing: true });
  });
});

describe('lock screen', () => {
  const REVOKED = createErrorReply(403, 'access_revoked');

  test('it shows when the stream is refused, although the course says there is access', async () => {
    mockRoute(STREAM_ROUTE, REVOKED);
    await renderApp('/lectures/lecture-1');
    expect(await screen.findByText('Your subscription has ended')).toBeOnTheScreen();
    expect(getPlayer().source).toBeNull();
  });

  test('it stops a lecture whose access is lost in mid-play', async () => {
    await openLecture();
    mockRoute(STREAM_ROUTE, REVOKED);
    await failPlayer();
    expect(await screen.findByText('Your subscription has ended')).toBeOnTheScreen();
    expect(getPlayer().playing).toBe(false);
  });

  test('it gives way to the lecture on returning from Redeem Code with access', async () => {
    mockRoute(STREAM_ROUTE, REVOKED);
    await renderApp('/lectures/lecture-1');
    await screen.findByText('Your subscription has ended');
    await act(async () => router.navigate('/redeem'));
    mockLecture('lecture-1');
    await act(async () => router.back());
    await finishLoading();
    expect(getPlayer().playing).toBe(true);
  });
});

test('playback pauses behind another screen', async () => {
  await openLecture();
  await act(async () => router.navigate('/teachers/teacher-1'));
  expect(getPlayer().playing).toBe(false);
});

describe('in the background', () => {
  function sendAppToBackground() {
    return act(async () => {
      for (const [eventName, listener] of AppState.addEventListener.mock.calls) {
        if (eventName === 'change') listener('background');
      }
    });
  }

  test('a lecture that finishes loading does not start', async () => {
    await renderApp('/lectures/lecture-1');
    await sendAppToBackground();
    await finishLoading();
    expect(getPlayer().playing).toBe(false);
  });

  test('a lecture in full screen, which Android reports as background, plays on', async () => {
    await openLecture();
    fireEvent(screen.UNSAFE_getByType(VideoView), 'fullscreenEnter');
    await sendAppToBackground();
    expect(getPlayer().playing).toBe(true);
  });
});

test('the screen stays awake during playback', async () => {
  await openLecture();
  expect(getPlayer().keepScreenOnWhilePlaying).toBe(true);
});

test('full screen is landscape', async () => {
  await openLecture();
  const { fullscreenOptions } = screen.UNSAFE_getByType(VideoView).props;
  expect(fullscreenOptions).toEqual({ enable: true, orientation: 'landscape' });
});

test('the chosen speed is applied and remembered', async () => {
  await openLecture();
  await pressButton(/^Speed/);
  await pressButton(/1\.5×/);
  expect(getPlayer().playbackRate).toBe(1.5);
  expect(settingsStore.getState().playbackRate).toBe(1.5);
});

test('the end offers the next lecture, which replaces the player', async () => {
  mockLecture('lecture-2');
  await openLecture();
  await act(async () => getPlayer().emit('playToEnd'));
  await pressButton('Play next');
  await finishLoading('lecture-2');
  expect(activePlayers.size).toBe(1);
});

test('the note opens through a signed URL', async () => {
  const course = createCourseDetail({ lectures: [createLecture({ hasNote: true })] });
  mockLecture('lecture-1', { course });
  mockRoute('GET /lectures/lecture-1/note', { url: '/notes/token/note.pdf' });
  await openLecture();
  await pressButton('Note');
  await waitFor(() =>
    expect(openURL).toHaveBeenCalledWith(expect.stringContaining('/notes/token')),
  );
});

test('a time update re-renders the seek bar and not the lecture list', async () => {
  const renderLectureRow = jest.spyOn(lectureRowModule, 'LectureRow');
  await openLecture();
  expect(renderLectureRow).toHaveBeenCalled();
  renderLectureRow.mockClear();
  act(() => getPlayer().emit('timeUpdate', { currentTime: 2 }));
  expect(screen.getByLabelText('Playback position')).toHaveAccessibilityValue({ now: 2 });
  expect(renderLectureRow).not.toHaveBeenCalled();
});
