import type { SourceVideo } from './probe.ts';

export interface Rendition {
  name: string;
  width: number;
  height: number;
  maxKbps: number;
}

// A level is named by the frame's short side, so a portrait reel at 720p is 720 pixels wide.
const LEVELS = [
  { shortSide: 360, maxKbps: 500 },
  { shortSide: 540, maxKbps: 1100 },
  { shortSide: 720, maxKbps: 2000 },
] as const;
const MAX_FRAME_RATE = 30;

function roundDownToEven(length: number): number {
  return 2 * Math.floor(length / 2);
}

/** The levels that the source reaches, smallest first. A source below 360p keeps its own size. */
export function selectRenditions(source: Pick<SourceVideo, 'width' | 'height'>): Rendition[] {
  const sourceShortSide = Math.min(source.width, source.height);
  const reachedLevels = LEVELS.filter((level) => level.shortSide <= sourceShortSide);
  const levels =
    reachedLevels.length > 0 ? reachedLevels : [{ ...LEVELS[0], shortSide: sourceShortSide }];
  return levels.map(({ shortSide, maxKbps }) => ({
    name: `${roundDownToEven(shortSide)}p`,
    width: roundDownToEven((source.width * shortSide) / sourceShortSide),
    height: roundDownToEven((source.height * shortSide) / sourceShortSide),
    maxKbps,
  }));
}

/** A constant rate of at most 30 that divides the source's, so motion stays even: 50 gives 25. */
export function selectFrameRate(sourceFrameRate: number): number {
  const frameRate = Math.max(1, Math.round(sourceFrameRate));
  return Math.round(frameRate / Math.ceil(frameRate / MAX_FRAME_RATE));
}
