import type { Feature } from '../feature.ts';

export const reelsFeature: Feature = { routes: [] };
