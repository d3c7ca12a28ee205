import type { Feature } from '../feature.ts';
import { deleteAccountMediaJob } from './deletion.ts';
import { deleteExpiredSignInDataJob, repeatRecentErasuresJob } from './jobs.ts';
import { profileRoutes } from './profile-routes.ts';
import { signInRoutes } from './sign-in-routes.ts';

export const accountsFeature: Feature = {
  routes: [...signInRoutes, ...profileRoutes],
  jobs: [deleteAccountMediaJob, repeatRecentErasuresJob, deleteExpiredSignInDataJob],
};
