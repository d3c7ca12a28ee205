import type { Feature } from '../feature.ts';
import { quizRoutes } from './routes.ts';

export const quizzesFeature: Feature = { routes: quizRoutes };
