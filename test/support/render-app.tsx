import { onlineManager } from '@tanstack/react-query';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { AppProviders } from '@/components/root/AppProviders';
import { queryClient } from '@/lib/api/query-client';
import { getDeviceServices } from '@/lib/device/services';

/** Renders the whole app at `location`, with real timers, which `renderRouter` does not allow. */
export async function renderApp(location = '/') {
  render(
    <AppProviders services={getDeviceServices()}>
      <ExpoRoot context={getMockContext('./app')} location={location} />
    </AppProviders>,
  );
  await waitFor(() => expect(screen.UNSAFE_queryByType(ExpoRoot)).not.toBeNull());
}

/** Unmounts the app and empties the query cache. Stored data stays, as after a killed app. */
export function killApp() {
  screen.unmount();
  queryClient.clear();
}

export function setOnline(isOnline) {
  return act(async () => onlineManager.setOnline(isOnline));
}
