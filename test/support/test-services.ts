import { FakeNotifications } from './fake-notifications';
import { InMemoryPartStore } from './in-memory-part-store';

export function createTestServices() {
  const secureValues = new Map();
  return {
    // Requests go to the mock adapter. A test of the socket sets the address of its own server.
    apiBaseUrl: 'http://127.0.0.1:9',
    secureStorage: {
      getItem: async (key) => secureValues.get(key) ?? null,
      setItem: async (key, value) => void secureValues.set(key, value),
      deleteItem: async (key) => void secureValues.delete(key),
    },
    sharing: { shareText: jest.fn(), shareCsv: jest.fn() },
    notifications: new FakeNotifications(),
    uploadFiles: new InMemoryPartStore(),
    getInstallId: async () => 'test-install-id',
    registerBackgroundTask: async () => {},
    setNativeTheme: jest.fn(),
  };
}
