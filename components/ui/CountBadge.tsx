import type { ReactNode } from 'react';
import { View } from 'react-native';
import { isolateLtr } from '@/lib/format/bidi';
import { AppText } from './AppText';

const MAX_SHOWN_COUNT = 99;

/** The red count on a bell, a tab or a row. It renders nothing for zero. */
export function CountBadge({
  count,
  className = '',
}: {
  count: number;
  className?: string;
}): ReactNode {
  if (count === 0) return null;
  return (
    <View
      className={`h-5 min-w-5 items-center justify-center rounded-full bg-dangerFill px-1 ${className}`}
    >
      <AppText variant="small" weight="bold" color="onPrimary" allowFontScaling={false}>
        {count > MAX_SHOWN_COUNT ? isolateLtr(`${MAX_SHOWN_COUNT}+`) : count}
      </AppText>
    </View>
  );
}
