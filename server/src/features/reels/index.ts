import type { Feature } from '../feature.ts';
import { reelRoutes } from './routes.ts';

export const reelsFeature: Feature = { routes: reelRoutes };
