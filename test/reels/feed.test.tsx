import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { mockRoute } from '../support/mock-api';
import { renderApp } from '../support/render-app';
import { activePlayers } from '../support/video-mock';

const PAGE_SIZE = { width: 390, height: 800 };
const REEL_COUNT = 60;

function createReel(index) {
  return {
    id: `reel-${index}`,
    caption: `Caption ${index}`,
    teacher: { id: 'teacher', displayName: 'Haider Kadhim' },
    status: 'ready',
    url: `/reels/${index}/stream/master.m3u8`,
    posterUrl: `/reels/${index}/stream/poster.jpg`,
  };
}

function getReelIndexes(predicate = (_player) => true) {
  return [...activePlayers]
    .filter(predicate)
    .map((player) => Number(player.source.uri.match(/reels\/(\d+)/)[1]));
}

const getPlayingIndexes = () => getReelIndexes((player) => player.playing);

function finishLoading() {
  act(() => activePlayers.forEach((player) => player.setStatus('readyToPlay')));
}

function swipeTo(index) {
  const contentHeight = REEL_COUNT * PAGE_SIZE.height;
  fireEvent(
    screen.UNSAFE_getByType(ScrollView),
    'contentSizeChange',
    PAGE_SIZE.width,
    contentHeight,
  );
  fireEvent.scroll(screen.UNSAFE_getByType(ScrollView), {
    nativeEvent: {
      contentOffset: { x: 0, y: index * PAGE_SIZE.height },
      contentSize: { ...PAGE_SIZE, height: contentHeight },
      layoutMeasurement: PAGE_SIZE,
    },
  });
}

beforeEach(async () => {
  const items = Array.from({ length: REEL_COUNT }, (_, index) => createReel(index));
  mockRoute('GET /reels', { items, nextCursor: null });
  await renderApp('/reels');
  fireEvent(await screen.findByTestId('reel-pager'), 'layout', {
    nativeEvent: { layout: PAGE_SIZE },
  });
  finishLoading();
});

afterEach(() => act(() => focusManager.setFocused(undefined)));

test('the visible reel plays and the next is only preloaded', () => {
  expect(getReelIndexes()).toEqual([0, 1]);
  expect(getPlayingIndexes()).toEqual([0]);
});

test('fifty swipes leave at most three players alive', async () => {
  for (let index = 1; index <= 50; index++) {
    swipeTo(index);
    await screen.findByText(`Caption ${index}`);
    expect(activePlayers.size).toBeLessThanOrEqual(3);
  }
  finishLoading();
  expect(getPlayingIndexes()).toEqual([50]);
});

test('a tap pauses the reel', () => {
  fireEvent.press(screen.getByRole('button', { name: 'Pause' }));
  expect(getPlayingIndexes()).toEqual([]);
});

test('muting applies to the next reel too', () => {
  fireEvent.press(screen.getByRole('button', { name: 'Turn sound off' }));
  expect(getReelIndexes((player) => player.muted)).toEqual([0, 1]);
});

test('leaving the app stops playback', () => {
  act(() => focusManager.setFocused(false));
  expect(getPlayingIndexes()).toEqual([]);
});

test('a failed reel plays after a retry', () => {
  act(() => [...activePlayers][0].setStatus('error'));
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  finishLoading();
  expect(getPlayingIndexes()).toEqual([0]);
});
