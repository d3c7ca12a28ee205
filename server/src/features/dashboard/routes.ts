import { defineRoute } from '../../http/route.ts';
import { selectDashboardCourses, selectDashboardTotals } from './queries.ts';
import { dashboardSchema } from './schemas.ts';

export const dashboardRoutes = [
  defineRoute({
    operationId: 'getDashboard',
    summary: "Get the teacher's totals and courses, newest first",
    method: 'get',
    path: '/me/dashboard',
    auth: 'teacher',
    reply: dashboardSchema,
    handler: async ({ context: { pool }, session }) => {
      const courses = await selectDashboardCourses(pool, session.userId);
      const courseIds = courses.map((course) => course.id);
      return { ...(await selectDashboardTotals(pool, session.userId, courseIds)), courses };
    },
  }),
];
