import type { Feature } from '../feature.ts';

export const attemptsFeature: Feature = { routes: [] };
