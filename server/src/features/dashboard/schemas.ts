import { z } from 'zod';
import { idSchema } from '../../http/schemas.ts';

const dashboardCourseSchema = z
  .object({
    id: idSchema,
    title: z.string(),
    subject: z.string(),
    coverUrl: z.string().nullable(),
    published: z.boolean(),
    lectureCount: z.int().describe('Lectures in any status'),
    studentCount: z.int(),
    hasCodes: z.boolean(),
  })
  .meta({ id: 'DashboardCourse' });
export type DashboardCourse = z.output<typeof dashboardCourseSchema>;

export const dashboardSchema = z
  .object({
    studentCount: z.int().describe('A student of several courses counts once'),
    averagePercentage: z.int().nullable(),
    courses: z.array(dashboardCourseSchema),
  })
  .meta({ id: 'Dashboard' });
export type DashboardTotals = Omit<z.output<typeof dashboardSchema>, 'courses'>;
