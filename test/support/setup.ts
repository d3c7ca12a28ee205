import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { cleanup, configure } from '@testing-library/react-native';
import fc from 'fast-check';
import { queryClient } from '@/lib/api/query-client';
import { initializeApp } from '@/lib/initialize';
import { settingsStore } from '@/lib/settings';
import { getDatabase } from '@/lib/storage/database';
import { toastStore } from '@/lib/toast';
import { resetMockApi } from './mock-api';
import { createTestServices } from './test-services';

fc.configureGlobal({ seed: 20270111 });
configure({ asyncUtilTimeout: 20_000 });

// Cache timers would keep the process alive, and retry delays would only slow the tests.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity, retryDelay: 0 },
  mutations: { ...mutations, gcTime: Infinity },
});

// Each test starts as a guest, online, in English, with empty storage.
beforeEach(async () => {
  // The app runs on real timers, so it also updates between a test's steps, where React would ask
  // for act(). render, fireEvent and act still flush their own updates.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  resetMockApi();
  await AsyncStorage.clear();
  await initializeApp(createTestServices());
  await getDatabase().execAsync('DELETE FROM records');
  settingsStore.setState({ ...settingsStore.getInitialState(), locale: 'en' });
  toastStore.setState({ toast: null });
  onlineManager.setOnline(true);
});

afterEach(() => {
  cleanup();
  queryClient.clear();
});
