import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { newUploadSchema, partParamsSchema, uploadSchema } from './schemas.ts';
import {
  cancelUpload,
  completeUpload,
  createUpload,
  deleteNote,
  getUpload,
  receivePart,
} from './upload-service.ts';

export const uploadRoutes = [
  defineRoute({
    operationId: 'createUpload',
    summary: 'Start the upload of a lecture video (2 GiB), reel (100 MiB) or PDF note (50 MiB)',
    method: 'post',
    path: '/uploads',
    auth: 'teacher',
    body: newUploadSchema,
    reply: uploadSchema,
    status: 201,
    errorCodes: ['video_exists'],
    handler: ({ context, session, body }) => createUpload(context, session.userId, body),
  }),

  defineRoute({
    operationId: 'getUpload',
    summary: 'Get the received parts and the processing status of an upload',
    method: 'get',
    path: '/uploads/:id',
    auth: 'teacher',
    params: idParamsSchema,
    reply: uploadSchema,
    errorCodes: ['storage_unavailable'],
    handler: ({ context, session, params }) => getUpload(context, session.userId, params.id),
  }),

  defineRoute({
    operationId: 'putUploadPart',
    summary: 'Store one part. Parts are numbered from 1, and all but the last are 10 MiB',
    method: 'put',
    path: '/uploads/:id/parts/:partNumber',
    auth: 'teacher',
    params: partParamsSchema,
    binaryBodyTypes: ['application/octet-stream'],
    errorCodes: ['part_incomplete', 'upload_completed', 'storage_unavailable'],
    handler: async ({ context, session, params, request }) => {
      try {
        await receivePart(context, session.userId, params, request);
      } finally {
        // A phone reads the reply only after it has sent the whole body, so discard the rest.
        request.resume();
      }
    },
  }),

  defineRoute({
    operationId: 'completeUpload',
    summary: 'Finish an upload: attach the note, or start processing the video',
    method: 'post',
    path: '/uploads/:id/complete',
    auth: 'teacher',
    params: idParamsSchema,
    reply: uploadSchema,
    errorCodes: ['parts_missing', 'note_invalid', 'storage_unavailable'],
    handler: ({ context, session, params }) => completeUpload(context, session.userId, params.id),
  }),

  defineRoute({
    operationId: 'cancelUpload',
    summary: 'Cancel an upload and delete its parts',
    method: 'delete',
    path: '/uploads/:id',
    auth: 'teacher',
    params: idParamsSchema,
    handler: ({ context, session, params }) => cancelUpload(context, session.userId, params.id),
  }),

  defineRoute({
    operationId: 'deleteLectureNote',
    summary: "Remove a lecture's PDF note",
    method: 'delete',
    path: '/lectures/:id/note',
    auth: 'teacher',
    params: idParamsSchema,
    handler: ({ context, session, params }) => deleteNote(context, session.userId, params.id),
  }),
];
