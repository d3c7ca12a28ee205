import type { ColorToken } from './tokens';

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

export const toneColors: Record<Tone, { foreground: ColorToken; background: ColorToken }> = {
  neutral: { foreground: 'textMuted', background: 'track' },
  accent: { foreground: 'accent', background: 'accentSurface' },
  success: { foreground: 'success', background: 'successSurface' },
  warning: { foreground: 'warning', background: 'warningSurface' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
};

export function getScoreTone(percentage: number | null): Tone {
  if (percentage === null) return 'neutral';
  if (percentage >= 75) return 'success';
  return percentage >= 50 ? 'warning' : 'danger';
}
