import { createPage } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { requireCourseOwner } from '../access/course-access.ts';
import { sendCsvExport } from '../exports/csv-export.ts';
import { CODE_CSV_COLUMNS } from './export.ts';
import { countCodesByState, selectCodePage, selectCourseCodes } from './queries.ts';
import { bindCourseDevice, redeemCode } from './redemption.ts';
import {
  codeBatchInputSchema,
  codeBatchSchema,
  codeExportQuerySchema,
  codeListQuerySchema,
  codePageSchema,
  codeSchema,
  redemptionInputSchema,
  redemptionSchema,
} from './schemas.ts';
import { createCodeBatch, resetCodeDevices, revokeCode } from './service.ts';

export const codeRoutes = [
  defineRoute({
    operationId: 'createCodes',
    summary: 'Generate a batch of subscription codes; the reply holds the whole batch',
    method: 'post',
    path: '/courses/:id/codes',
    auth: 'teacher',
    params: idParamsSchema,
    body: codeBatchInputSchema,
    reply: codeBatchSchema,
    status: 201,
    handler: async ({ context, session, params, body }) => ({
      items: await createCodeBatch(context.pool, session, params.id, body),
      nextCursor: null,
    }),
  }),

  defineRoute({
    operationId: 'listCodes',
    summary: "List a course's codes, newest first, with the number of matches in each state",
    method: 'get',
    path: '/courses/:id/codes',
    auth: 'teacher',
    params: idParamsSchema,
    query: codeListQuerySchema,
    reply: codePageSchema,
    handler: async ({ context: { pool }, session, params, query }) => {
      await requireCourseOwner(pool, session, params.id);
      const codes = await selectCodePage(pool, params.id, query);
      return {
        ...createPage(codes, query.limit, (code) => [code.createdAt, code.id]),
        counts: await countCodesByState(pool, params.id, query.search),
      };
    },
  }),

  defineRoute({
    operationId: 'exportCodes',
    summary: "Export one batch or all of a course's codes as CSV, in the teacher's locale",
    method: 'get',
    path: '/courses/:id/codes/export',
    auth: 'teacher',
    params: idParamsSchema,
    query: codeExportQuerySchema,
    rawReplyType: 'text/csv',
    handler: async ({ context, session, params, query, response }) => {
      await requireCourseOwner(context.pool, session, params.id);
      const codes = await selectCourseCodes(context.pool, params.id, query.batchId);
      await sendCsvExport(
        { context, session, query, response },
        'codes.csv',
        CODE_CSV_COLUMNS,
        codes,
      );
    },
  }),

  defineRoute({
    operationId: 'revokeCode',
    summary: 'Revoke a code, which ends the access that it granted',
    method: 'post',
    path: '/codes/:id/revoke',
    auth: 'teacher',
    params: idParamsSchema,
    reply: codeSchema,
    handler: ({ context, session, params }) => revokeCode(context.pool, session, params.id),
  }),

  defineRoute({
    operationId: 'resetCodeDevices',
    summary: "Release a code's devices; the student stays enrolled",
    method: 'post',
    path: '/codes/:id/reset-devices',
    auth: 'teacher',
    params: idParamsSchema,
    reply: codeSchema,
    handler: ({ context, session, params }) => resetCodeDevices(context.pool, session, params.id),
  }),

  defineRoute({
    operationId: 'redeemCode',
    summary: 'Redeem a code on this device (20 failures an hour for each user)',
    method: 'post',
    path: '/codes/redeem',
    auth: 'user',
    body: redemptionInputSchema,
    reply: redemptionSchema,
    errorCodes: [
      'code_unknown',
      'code_revoked',
      'code_expired',
      'code_already_used',
      'code_own_course',
      'device_limit_reached',
      'course_unavailable',
    ],
    handler: ({ context, session, body }) => redeemCode(context, session, body.code),
  }),

  defineRoute({
    operationId: 'bindDevice',
    summary: "Bind this device to the caller's enrollment, within the device limit",
    method: 'post',
    path: '/courses/:id/bind-device',
    auth: 'user',
    params: idParamsSchema,
    reply: redemptionSchema,
    errorCodes: ['device_limit_reached'],
    handler: ({ context, session, params }) => bindCourseDevice(context.pool, session, params.id),
  }),
];
