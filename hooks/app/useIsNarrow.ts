import { useWindowDimensions } from 'react-native';

/** In points at the default font size. */
const MIN_REGULAR_WIDTH = 360;

/** True on a small phone or with large text, where a row has no room for secondary parts. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
