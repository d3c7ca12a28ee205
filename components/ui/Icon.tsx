import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { useDirection } from '@/hooks/app/useDirection';
import { useColors } from '@/hooks/app/useTheme';
import type { ColorToken } from '@/lib/theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Icons that point along the reading direction. Media controls are deliberately absent. */
const MIRRORED_ICONS = new Set<IconName>([
  'arrow-back',
  'arrow-forward',
  'chevron-back',
  'chevron-forward',
  'log-in-outline',
  'log-out-outline',
  'send',
]);

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** A decorative icon. The control that holds it carries the label. */
export function Icon({ name, size = 22, color = 'text' }: IconProps): ReactNode {
  const colors = useColors();
  const isMirrored = useDirection() === 'rtl' && MIRRORED_ICONS.has(name);
  return (
    <Ionicons
      name={name}
      size={size}
      color={colors[color]}
      style={isMirrored && { transform: [{ scaleX: -1 }] }}
      aria-hidden
    />
  );
}
