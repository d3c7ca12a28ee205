import { randomUUID } from 'node:crypto';
import { getDeviceServices } from '@/lib/device/services';
import { createErrorReply, mockRoute } from '../support/mock-api';

export function getPartStore() {
  return getDeviceServices().uploadFiles;
}

/** Puts a file in the picker's cache, and returns it as a form holds it. */
export function createPickedFile(sizeBytes) {
  const uri = `file:///cache/${randomUUID()}`;
  getPartStore().pickedFiles.set(uri, sizeBytes);
  return { uri, name: 'lesson.mp4', sizeBytes, durationSec: 60 };
}

/**
 * Mocks the upload routes over the part store. Returns the created uploads, which a test changes
 * to play the server: it sets `status` and `failureReason`, or `isDeleted`.
 */
export function mockUploadApi() {
  const uploads = [];
  mockRoute('POST /uploads', ({ body }) => {
    const upload = { ...body, id: randomUUID(), status: 'uploading', failureReason: null };
    const createReply = () =>
      upload.isDeleted
        ? createErrorReply(404, 'not_found')
        : { ...upload, receivedParts: getPartStore().getReceivedParts(upload.id) };
    mockRoute(`GET /uploads/${upload.id}`, createReply);
    mockRoute(`DELETE /uploads/${upload.id}`, () => void (upload.isDeleted = true));
    mockRoute(`POST /uploads/${upload.id}/complete`, () => {
      if (upload.refusalCode) return createErrorReply(400, upload.refusalCode);
      upload.status = upload.targetType === 'note' ? 'ready' : 'processing';
      return createReply();
    });
    uploads.push(upload);
    return createReply();
  });
  return uploads;
}
