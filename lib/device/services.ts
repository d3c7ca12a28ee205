import type { Settings } from '../settings';
import type { SystemNotifications } from './notifications';
import type { UploadFiles } from './upload-files';

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}

export interface Sharing {
  shareText(text: string): Promise<void>;
  shareCsv(fileName: string, content: string): Promise<void>;
}

/** What only a phone can do. The entry point supplies the implementation. */
export interface DeviceServices {
  apiBaseUrl: string;
  secureStorage: SecureStorage;
  sharing: Sharing;
  notifications: SystemNotifications;
  uploadFiles: UploadFiles;
  /** An id for this phone that survives reinstalling the app. */
  getInstallId(): Promise<string>;
  registerBackgroundTask(): Promise<void>;
  /** Applies `theme` to what the system draws for the app: pickers, menus and the share sheet. */
  setNativeTheme(theme: Settings['theme']): void;
}

let currentServices: DeviceServices | undefined;

export function setDeviceServices(services: DeviceServices): void {
  currentServices = services;
}

export function getDeviceServices(): DeviceServices {
  if (!currentServices) throw new Error('getDeviceServices was called before initializeApp');
  return currentServices;
}
