import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

// A leading title such as "أ." or "Dr." is not part of the name.
const LEADING_TITLE = /^\S{1,4}\.\s*(?=\S)/;

export function Avatar({ name, size = 44 }: { name: string | null; size?: number }): ReactNode {
  const [initial = ''] = (name ?? '').trim().replace(LEADING_TITLE, '');
  return (
    <View
      className="items-center justify-center rounded-full bg-accentSurface"
      style={{ width: size, height: size }}
      aria-hidden
    >
      <AppText
        weight="bold"
        color="accent"
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.6 }}
      >
        {initial.toUpperCase()}
      </AppText>
    </View>
  );
}
