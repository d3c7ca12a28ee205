import type { UploadFiles } from './upload-files';

export const expoUploadFiles: UploadFiles = {};
