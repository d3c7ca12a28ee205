import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { formatCode } from '@/lib/codes/code-text';
import { isolateLtr } from '@/lib/format/bidi';

export function CodeText({
  code,
  isLarge = false,
}: {
  code: string;
  isLarge?: boolean;
}): ReactNode {
  return (
    <AppText
      variant={isLarge ? 'title' : 'label'}
      weight="bold"
      isCentered={isLarge}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={{ letterSpacing: isLarge ? 2.5 : 1.2 }}
    >
      {isolateLtr(formatCode(code))}
    </AppText>
  );
}
