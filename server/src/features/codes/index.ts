import type { Feature } from '../feature.ts';

export const codesFeature: Feature = { routes: [] };
