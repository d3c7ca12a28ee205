import type { Feature } from '../feature.ts';
import { lectureRoutes } from './routes.ts';

export const lecturesFeature: Feature = { routes: lectureRoutes };
