import { getAndroidId } from 'expo-application';
import Constants from 'expo-constants';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { Appearance, Platform, Share } from 'react-native';
import { registerBackgroundTask } from './expo-background-task';
import { expoNotifications } from './expo-notifications';
import { expoUploadFiles } from './expo-upload-files';
import type { DeviceServices, SecureStorage, Sharing } from './services';

const INSTALL_ID_KEY = 'installId';
const COLOR_SCHEMES = { day: 'light', night: 'dark', system: 'unspecified' } as const;

// Readable by the background task while the phone is locked, and never restored to another phone.
const SECURE_STORE_OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

const secureStorage: SecureStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, SECURE_STORE_OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, SECURE_STORE_OPTIONS),
  deleteItem: (key) => SecureStore.deleteItemAsync(key, SECURE_STORE_OPTIONS),
};

const sharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  async shareCsv(fileName, content) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },
};

async function getInstallId(): Promise<string> {
  if (Platform.OS === 'android') {
    return digestStringAsync(CryptoDigestAlgorithm.SHA256, `mirqat:${getAndroidId()}`);
  }
  const storedId = await secureStorage.getItem(INSTALL_ID_KEY);
  if (storedId) return storedId;
  const installId = randomUUID();
  await secureStorage.setItem(INSTALL_ID_KEY, installId);
  return installId;
}

/** API_BASE_URL from the build, or else API_PORT on the computer that serves the bundle. */
function getApiBaseUrl(): string {
  const { extra, hostUri } = Constants.expoConfig ?? {};
  if (extra?.apiBaseUrl) return extra.apiBaseUrl;
  if (!hostUri || !extra?.apiPort) throw new Error('API_BASE_URL was not set for this build');
  return `http://${hostUri.replace(/:\d+$/, '')}:${extra.apiPort}`;
}

export const expoDeviceServices: DeviceServices = {
  apiBaseUrl: getApiBaseUrl(),
  secureStorage,
  sharing,
  notifications: expoNotifications,
  uploadFiles: expoUploadFiles,
  getInstallId,
  registerBackgroundTask,
  setNativeTheme: (theme) => Appearance.setColorScheme(COLOR_SCHEMES[theme]),
};
