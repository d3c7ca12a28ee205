import type { Feature } from '../feature.ts';
import { deleteIdleUploadsJob } from './cleanup-job.ts';
import { deleteFilesJob } from './deletion.ts';
import { processVideoJob, recoverStaleVideosJob } from './processing-jobs.ts';
import { streamRoutes } from './stream-routes.ts';
import { uploadRoutes } from './upload-routes.ts';

export const mediaFeature: Feature = {
  routes: [...uploadRoutes, ...streamRoutes],
  jobs: [processVideoJob, recoverStaleVideosJob, deleteFilesJob, deleteIdleUploadsJob],
};
