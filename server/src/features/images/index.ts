import type { Feature } from '../feature.ts';
import { deleteImagesJob, deleteUnreferencedImagesJob } from './deletion.ts';
import { imageRoutes } from './routes.ts';

export const imagesFeature: Feature = {
  routes: imageRoutes,
  jobs: [deleteImagesJob, deleteUnreferencedImagesJob],
};
