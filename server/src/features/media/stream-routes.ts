import { z } from 'zod';
import { defineRoute } from '../../http/route.ts';
import { idParamsSchema, idSchema } from '../../http/schemas.ts';
import { sendFile } from '../../http/send-file.ts';
import { markTargetRead } from '../notifications/service.ts';
import { verifyMediaToken } from './media-token.ts';
import { lectureStreamSchema, streamFileNameSchema, tokenSchema } from './schemas.ts';
import { resolveKey } from './storage.ts';
import { loadLectureVideo, loadNoteKey, loadReelVideoKey } from './stream-access.ts';
import { buildLectureStreamUrls, buildNoteUrl } from './stream-urls.ts';

export const streamRoutes = [
  defineRoute({
    operationId: 'getLectureStream',
    summary: "Get signed URLs for a lecture's HLS stream and poster, and mark its notice read",
    method: 'get',
    path: '/lectures/:id/stream',
    auth: 'optional',
    params: idParamsSchema,
    reply: lectureStreamSchema,
    handler: async ({ context, session, params }) => {
      const claims = { lectureId: params.id, sessionId: session?.id };
      const { durationSec } = await loadLectureVideo(context.pool, claims);
      if (session) await markTargetRead(context, session.userId, params.id);
      return { ...buildLectureStreamUrls(context.config, claims, durationSec), durationSec };
    },
  }),

  defineRoute({
    operationId: 'getLectureStreamFile',
    summary: "Get a lecture's playlist, segment or poster, if the token's session still has access",
    method: 'get',
    path: '/streams/:token/:fileName',
    auth: 'none',
    params: z.object({ token: tokenSchema, fileName: streamFileNameSchema }),
    rawReplyType: '*/*',
    handler: async ({ context: { config, pool }, params, response }) => {
      const claims = verifyMediaToken(config, 'stream', params.token);
      const { videoKey } = await loadLectureVideo(pool, claims);
      await sendFile(response, resolveKey(config, videoKey, params.fileName));
    },
  }),

  defineRoute({
    operationId: 'getReelStreamFile',
    summary: "Get a reel's playlist, segment or poster",
    method: 'get',
    path: '/reels/:id/stream/:fileName',
    auth: 'none',
    params: z.object({ id: idSchema, fileName: streamFileNameSchema }),
    rawReplyType: '*/*',
    handler: async ({ context: { config, pool }, params, response }) => {
      const videoKey = await loadReelVideoKey(pool, params.id);
      await sendFile(response, resolveKey(config, videoKey, params.fileName), {
        'Cache-Control': 'private, max-age=86400, immutable',
      });
    },
  }),

  defineRoute({
    operationId: 'getLectureNote',
    summary: "Get a signed URL for a lecture's PDF note, which lasts 30 minutes",
    method: 'get',
    path: '/lectures/:id/note',
    auth: 'optional',
    params: idParamsSchema,
    reply: z.object({ url: z.string() }),
    handler: async ({ context, session, params }) => {
      const claims = { lectureId: params.id, sessionId: session?.id };
      await loadNoteKey(context.pool, claims);
      return { url: buildNoteUrl(context.config, claims) };
    },
  }),

  defineRoute({
    operationId: 'getLectureNoteFile',
    summary: "Get a lecture's PDF note, if the token's session still has access",
    method: 'get',
    path: '/notes/:token/note.pdf',
    auth: 'none',
    params: z.object({ token: tokenSchema }),
    rawReplyType: 'application/pdf',
    handler: async ({ context: { config, pool }, params, response }) => {
      const noteKey = await loadNoteKey(pool, verifyMediaToken(config, 'note', params.token));
      // The default policy's `object-src 'none'` blocks the PDF viewer of some browsers.
      response.removeHeader('Content-Security-Policy');
      await sendFile(response, resolveKey(config, noteKey));
    },
  }),
];
