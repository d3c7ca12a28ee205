import type { Feature } from '../feature.ts';

export const lecturesFeature: Feature = { routes: [] };
