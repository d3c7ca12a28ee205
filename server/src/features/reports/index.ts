import type { Feature } from '../feature.ts';
import { quizReportRoutes } from './quiz-routes.ts';
import { studentReportRoutes } from './student-routes.ts';

export const reportsFeature: Feature = { routes: [...studentReportRoutes, ...quizReportRoutes] };
