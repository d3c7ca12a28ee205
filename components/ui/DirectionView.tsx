import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

/** Lays its children out in `direction`. Use `ltr` for a seek bar, a chart or code boxes. */
export function DirectionView({
  direction,
  style,
  ...viewProps
}: ViewProps & { direction: 'ltr' | 'rtl' }): ReactNode {
  return <View style={[{ direction }, style]} {...viewProps} />;
}
