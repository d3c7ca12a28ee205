import type { Feature } from '../feature.ts';
import { imageRoutes } from './routes.ts';

export const imagesFeature: Feature = { routes: imageRoutes };
