import type { Feature } from '../feature.ts';

export const coursesFeature: Feature = { routes: [] };
