import type { Feature } from '../feature.ts';
import { historyRoutes } from './history-routes.ts';
import { attemptRoutes } from './routes.ts';

export const attemptsFeature: Feature = { routes: [...attemptRoutes, ...historyRoutes] };
