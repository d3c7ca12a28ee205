import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Feeds the network and foreground state to TanStack Query, which the whole app reads it from. */
export function trackConnectivity(): void {
  // The reachability probe would call a third party's address on the user's data plan.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener((state) => setOnline(state.isConnected !== false)),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => {
      setFocused(state === 'active');
      // A suspended app receives no network events, so its last state can be out of date.
      if (state === 'active') void NetInfo.refresh();
    });
    return () => subscription.remove();
  });
}

/** Calls `listener` when the connection returns and when the app comes to the foreground. */
export function subscribeToResume(listener: () => void): () => void {
  const unsubscribeOnline = onlineManager.subscribe((isOnline) => isOnline && listener());
  const unsubscribeFocus = focusManager.subscribe((isFocused) => isFocused && listener());
  return () => {
    unsubscribeOnline();
    unsubscribeFocus();
  };
}
