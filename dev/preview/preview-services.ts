import { randomUUID } from 'expo-crypto';
import type { DeviceServices } from '@/lib/device/services';
import { previewNotifications } from './preview-notifications';
import { previewUploadFiles } from './preview-upload-files';

async function getInstallId(): Promise<string> {
  const installId = localStorage.getItem('installId') ?? randomUUID();
  localStorage.setItem('installId', installId);
  return installId;
}

async function downloadCsv(fileName: string, content: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: 'text/csv' }));
  link.download = fileName;
  link.click();
}

/** Browser stand-ins for what only a phone can do. */
export const previewServices: DeviceServices = {
  // Each end-to-end worker stores the address of its own server.
  apiBaseUrl:
    localStorage.getItem('apiBaseUrl') ??
    `http://localhost:${process.env.EXPO_PUBLIC_API_PORT ?? 4000}`,
  secureStorage: {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    deleteItem: async (key) => localStorage.removeItem(key),
  },
  sharing: { shareText: (text) => navigator.clipboard.writeText(text), shareCsv: downloadCsv },
  notifications: previewNotifications,
  uploadFiles: previewUploadFiles,
  getInstallId,
  registerBackgroundTask: async () => {},
  setNativeTheme: () => {},
};
