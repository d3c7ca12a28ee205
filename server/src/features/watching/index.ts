import type { Feature } from '../feature.ts';
import { watchingRoutes } from './routes.ts';

export const watchingFeature: Feature = { routes: watchingRoutes };
