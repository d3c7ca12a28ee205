const day = {
  backgroundStart: '#F8F6FF',
  backgroundEnd: '#EEF1FD',
  glowViolet: 'rgba(167, 139, 250, 0.22)',
  glowBlue: 'rgba(96, 165, 250, 0.14)',
  surface: '#FFFFFF',
  surfaceRaised: '#FFFFFF',
  border: '#E3E0F2',
  track: '#E6E2F5',
  scrim: 'rgba(23, 20, 43, 0.5)',
  text: '#17142B',
  textMuted: '#5B5876',
  primary: '#7C3AED',
  onPrimary: '#FFFFFF',
  accent: '#6D28D9',
  accentSurface: '#EDE7FE',
  success: '#046C4E',
  successSurface: '#E0EEE9',
  warning: '#92400E',
  warningSurface: '#F3E9E0',
  danger: '#B91C1C',
  dangerSurface: '#F8E5E5',
  dangerFill: '#DC2626',
};

export type ColorToken = keyof typeof day;
export type Palette = Record<ColorToken, string>;

const night: Palette = {
  backgroundStart: '#0F172A',
  backgroundEnd: '#1A1A36',
  glowViolet: 'rgba(124, 58, 237, 0.14)',
  glowBlue: 'rgba(37, 99, 235, 0.09)',
  surface: 'rgba(255, 255, 255, 0.06)',
  surfaceRaised: '#1E2440',
  border: 'rgba(255, 255, 255, 0.1)',
  track: 'rgba(255, 255, 255, 0.1)',
  scrim: 'rgba(5, 8, 20, 0.7)',
  text: '#F8FAFC',
  textMuted: '#A3AEC2',
  primary: '#7C3AED',
  onPrimary: '#FFFFFF',
  accent: '#B9A3FC',
  accentSurface: 'rgba(167, 139, 250, 0.16)',
  success: '#34D399',
  successSurface: 'rgba(52, 211, 153, 0.12)',
  warning: '#FBBF24',
  warningSurface: 'rgba(251, 191, 36, 0.12)',
  danger: '#FB8A8A',
  dangerSurface: 'rgba(251, 138, 138, 0.12)',
  dangerFill: '#DC2626',
};

export const palettes = { day, night };

export type Gradient = readonly [string, string];

/** Gradients are the same in both themes and carry white content. */
export const gradients = {
  hero: ['#6D28D9', '#4338CA'],
  progress: ['#7C3AED', '#A78BFA'],
  player: ['#17142B', '#1E2A78'],
  violet: ['#7C3AED', '#2563EB'],
  teal: ['#0F766E', '#22B8CF'],
  sunset: ['#BE185D', '#F97316'],
  blue: ['#1D4ED8', '#38BDF8'],
  green: ['#15803D', '#84CC16'],
  amber: ['#B45309', '#F59E0B'],
} as const satisfies Record<string, Gradient>;

/** Darkens video behind white text. */
export const videoShade = [
  'rgba(0, 0, 0, 0)',
  'rgba(0, 0, 0, 0.6)',
  'rgba(0, 0, 0, 0.75)',
] as const;

export const fontFamilies = {
  regular: 'IBMPlexSansArabic_400Regular',
  semibold: 'IBMPlexSansArabic_600SemiBold',
  bold: 'IBMPlexSansArabic_700Bold',
};

/** Line heights are about 1.55, so Arabic ascenders and diacritics are not clipped. */
export const textStyles = {
  title: { fontSize: 24, lineHeight: 37, fontFamily: fontFamilies.bold },
  heading: { fontSize: 18, lineHeight: 28, fontFamily: fontFamilies.bold },
  label: { fontSize: 16, lineHeight: 25, fontFamily: fontFamilies.semibold },
  body: { fontSize: 15, lineHeight: 23, fontFamily: fontFamilies.regular },
  caption: { fontSize: 13, lineHeight: 20, fontFamily: fontFamilies.regular },
  small: { fontSize: 12, lineHeight: 18, fontFamily: fontFamilies.regular },
};

export const MAX_FONT_SCALE = 1.6;
