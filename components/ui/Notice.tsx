import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useErrorAnnouncement } from '@/hooks/app/useErrorAnnouncement';
import { useColors } from '@/hooks/app/useTheme';
import { type Tone, toneColors } from '@/lib/theme/tones';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  accent: 'information-circle-outline',
  success: 'checkmark-circle',
  warning: 'warning-outline',
  danger: 'alert-circle',
};

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
}

/** A tinted line for a form's error, a warning or an explanation. */
export function Notice({ message, tone = 'danger', icon }: NoticeProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = toneColors[tone];
  useErrorAnnouncement(tone === 'danger' ? message : undefined);
  return (
    <View
      accessible
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      className="flex-row items-center gap-2 rounded-xl px-3 py-2.5"
      style={{ backgroundColor: colors[background] }}
    >
      <Icon name={icon ?? DEFAULT_ICONS[tone]} size={18} color={foreground} />
      <AppText variant="caption" color={foreground} className="flex-1">
        {message}
      </AppText>
    </View>
  );
}
