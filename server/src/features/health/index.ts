import { z } from 'zod';
import { executeStatement } from '../../database/query.ts';
import { defineRoute } from '../../http/route.ts';
import type { Feature } from '../feature.ts';
import { recoverLockedJobsJob } from './recovery-job.ts';

const getHealthRoute = defineRoute({
  operationId: 'getHealth',
  summary: 'Succeed when PostgreSQL answers, and report the server time',
  method: 'get',
  path: '/health',
  auth: 'none',
  reply: z.object({ serverTime: z.iso.datetime() }),
  handler: async ({ context }) => {
    await executeStatement(context.pool, 'SELECT 1');
    return { serverTime: new Date().toISOString() };
  },
});

export const healthFeature: Feature = { routes: [getHealthRoute], jobs: [recoverLockedJobsJob] };
