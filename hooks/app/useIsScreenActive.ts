import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';

const subscribeToFocus = (listener: () => void): (() => void) => focusManager.subscribe(listener);

/** True while this screen is on top and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const isAppActive = useSyncExternalStore(subscribeToFocus, () => focusManager.isFocused());
  return useIsFocused() && isAppActive;
}
