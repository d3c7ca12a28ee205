import { palettes } from '@/lib/theme/tokens';
import { getScoreTone, toneColors } from '@/lib/theme/tones';

function parseColor(color) {
  if (color.startsWith('rgba')) return color.match(/[\d.]+/g).map(Number);
  return [...color.match(/\w\w/g).map((pair) => parseInt(pair, 16)), 1];
}

/** Composites `layers`, bottom first, and returns the WCAG relative luminance. */
function getLuminance(...layers) {
  const channels = layers
    .map(parseColor)
    .reduce((below, above) =>
      below.map((value, index) => value + (above[index] - value) * above[3]),
    );
  const [red, green, blue] = channels
    .map((value) => value / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const textOnFills = [
  ...Object.values(toneColors),
  { foreground: 'text', background: 'surfaceRaised' },
  { foreground: 'textMuted', background: 'accentSurface' },
  { foreground: 'onPrimary', background: 'primary' },
  { foreground: 'onPrimary', background: 'dangerFill' },
];

describe.each(Object.entries(palettes))('%s', (_name, palette) => {
  test.each(textOnFills)('$foreground on $background in a card reaches 4.5:1', (pair) => {
    const luminances = [
      getLuminance(palette[pair.foreground]),
      getLuminance(palette.backgroundEnd, palette.surface, palette[pair.background]),
    ];
    const ratio = (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
    expect(ratio).toBeGreaterThanOrEqual(4.5);
  });
});

test.each([
  [75, 'success'],
  [74, 'warning'],
  [50, 'warning'],
  [49, 'danger'],
  [null, 'neutral'],
])('a score of %s has the %s tone', (percentage, expected) => {
  expect(getScoreTone(percentage)).toBe(expected);
});
