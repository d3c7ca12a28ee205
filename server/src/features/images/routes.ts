import { promisify } from 'node:util';
import express from 'express';
import { z } from 'zod';
import { ApiError, createNotFoundError } from '../../http/errors.ts';
import { consumeRateLimit, type RateLimit } from '../../http/rate-limit.ts';
import { defineRoute } from '../../http/route.ts';
import { idSchema } from '../../http/schemas.ts';
import { sendFile } from '../../http/send-file.ts';
import { MEBIBYTE } from '../../lib/bytes.ts';
import { getImagePath } from './files.ts';
import { canReadImage } from './queries.ts';
import { type ImagePurpose, imagePurposeSchema, imageSchema } from './schemas.ts';
import { storeImage } from './service.ts';

const MAX_BYTES: Record<ImagePurpose, number> = {
  cover: 10 * MEBIBYTE,
  question: 10 * MEBIBYTE,
  chat: 2 * MEBIBYTE,
};
const IMAGE_UPLOAD_LIMIT: RateLimit = { name: 'image_uploads', points: 600, durationSec: 3600 };

export const imageRoutes = [
  defineRoute({
    operationId: 'createImage',
    summary: 'Upload a cover or question image (10 MiB, teachers) or a chat image (2 MiB)',
    method: 'post',
    path: '/images',
    auth: 'user',
    query: z.object({ purpose: imagePurposeSchema }),
    binaryBodyTypes: ['image/jpeg', 'image/png'],
    reply: imageSchema,
    status: 201,
    errorCodes: ['image_invalid'],
    handler: async ({ context, session, query: { purpose }, request, response }) => {
      if (purpose !== 'chat' && session.role !== 'teacher') {
        throw new ApiError(403, 'teacher_required', `purpose=${purpose} is for teachers`);
      }
      await consumeRateLimit(context, IMAGE_UPLOAD_LIMIT, session.userId);
      const readBody = promisify(express.raw({ type: '*/*', limit: MAX_BYTES[purpose] }));
      await readBody(request, response);
      return storeImage(context, session.userId, purpose, request.body ?? Buffer.alloc(0));
    },
  }),

  defineRoute({
    operationId: 'getImage',
    summary: 'Get an image that the caller may see',
    method: 'get',
    path: '/images/:key',
    auth: 'optional',
    params: z.object({ key: idSchema }),
    rawReplyType: 'image/webp',
    handler: async ({ context, session, params: { key }, response }) => {
      if (!(await canReadImage(context.pool, session, key)))
        throw createNotFoundError('Image', key);
      await sendFile(response, getImagePath(context.config, key), {
        'Cache-Control': 'private, max-age=31536000, immutable',
        Vary: 'Authorization, Origin',
      });
    },
  }),
];
