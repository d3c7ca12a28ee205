import type { Feature } from '../feature.ts';
import { codeRoutes } from './routes.ts';

export const codesFeature: Feature = { routes: codeRoutes };
