import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { settingsStore } from '@/lib/settings';
import { mockRoute } from '../support/mock-api';
import { renderApp } from '../support/render-app';

test('the first launch is in Arabic', async () => {
  // The test set-up switches to English, so this restores the state of a new install.
  settingsStore.setState(settingsStore.getInitialState());
  await AsyncStorage.clear();
  mockRoute('GET /subjects', { subjects: [] });
  mockRoute('GET /courses', { items: [], nextCursor: null });

  await renderApp();

  expect(await screen.findByRole('tab', { name: 'الرئيسية' })).toBeOnTheScreen();
});
