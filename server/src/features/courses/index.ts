import type { Feature } from '../feature.ts';
import { courseRoutes } from './routes.ts';

export const coursesFeature: Feature = { routes: courseRoutes };
