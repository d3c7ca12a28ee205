import type { Feature } from '../feature.ts';

export const quizzesFeature: Feature = { routes: [] };
