import type { z } from 'zod';
import type { Context } from '../context.ts';
import type { Route } from '../http/route.ts';
import type { Job } from '../jobs/job.ts';

/** What a feature directory contributes to the server. */
export interface Feature {
  routes: Route[];
  jobs?: Job[];
  /** Socket.IO payloads, each with `.meta({ id })`, to publish in the OpenAPI document. */
  socketSchemas?: z.ZodType[];
  addSocketEvents?(context: Context): void;
}
