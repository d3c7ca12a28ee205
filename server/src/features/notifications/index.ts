import type { Feature } from '../feature.ts';
import { notificationJobs } from './jobs.ts';
import { notificationRoutes } from './routes.ts';
import { newNotificationEventSchema } from './schemas.ts';

export const notificationsFeature: Feature = {
  routes: notificationRoutes,
  jobs: notificationJobs,
  socketSchemas: [newNotificationEventSchema],
};
