import type { Feature } from '../feature.ts';

export const watchingFeature: Feature = { routes: [] };
