import type { UploadFiles } from '@/lib/device/upload-files';

export const previewUploadFiles: UploadFiles = {};
