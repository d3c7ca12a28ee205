import type { Route } from '../http/route.ts';
import type { Job } from '../jobs/job.ts';
import type { Feature } from './feature.ts';
import { accountsFeature } from './accounts/index.ts';
import { attemptsFeature } from './attempts/index.ts';
import { chatFeature } from './chat/index.ts';
import { codesFeature } from './codes/index.ts';
import { coursesFeature } from './courses/index.ts';
import { dashboardFeature } from './dashboard/index.ts';
import { healthFeature } from './health/index.ts';
import { imagesFeature } from './images/index.ts';
import { lecturesFeature } from './lectures/index.ts';
import { mediaFeature } from './media/index.ts';
import { notificationsFeature } from './notifications/index.ts';
import { quizzesFeature } from './quizzes/index.ts';
import { reelsFeature } from './reels/index.ts';
import { reportsFeature } from './reports/index.ts';
import { watchingFeature } from './watching/index.ts';

export const features: Feature[] = [
  accountsFeature,
  attemptsFeature,
  chatFeature,
  codesFeature,
  coursesFeature,
  dashboardFeature,
  healthFeature,
  imagesFeature,
  lecturesFeature,
  mediaFeature,
  notificationsFeature,
  quizzesFeature,
  reelsFeature,
  reportsFeature,
  watchingFeature,
];

export const routes: Route[] = features.flatMap((feature) => feature.routes);
export const jobs: Job[] = features.flatMap((feature) => feature.jobs ?? []);
