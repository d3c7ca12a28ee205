import { z } from 'zod';
import { createNotFoundError } from '../../http/errors.ts';
import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { requireCourseOwner } from '../access/course-access.ts';
import { exportQuerySchema, sendCsvExport } from '../exports/csv-export.ts';
import { STUDENT_CSV_COLUMNS } from './export.ts';
import {
  courseStudentSchema,
  studentPageSchema,
  studentParamsSchema,
  studentQuerySchema,
} from './schemas.ts';
import {
  countStudents,
  selectAllStudents,
  selectStudent,
  selectStudentPage,
} from './student-queries.ts';

export const studentReportRoutes = [
  defineRoute({
    operationId: 'listCourseStudents',
    summary: "List a course's students with their progress; totalCount ignores the search",
    method: 'get',
    path: '/courses/:id/students',
    auth: 'teacher',
    params: idParamsSchema,
    query: studentQuerySchema,
    reply: studentPageSchema.extend({ totalCount: z.int() }),
    handler: async ({ context: { pool }, session, params, query }) => {
      await requireCourseOwner(pool, session, params.id);
      const roster = { courseId: params.id };
      const page = await selectStudentPage(pool, roster, query);
      return { ...page, totalCount: await countStudents(pool, roster) };
    },
  }),

  // Declared before /students/:studentId, which would match it too.
  defineRoute({
    operationId: 'exportCourseStudents',
    summary: "Export a course's students as CSV, in the teacher's locale",
    method: 'get',
    path: '/courses/:id/students/export',
    auth: 'teacher',
    params: idParamsSchema,
    query: exportQuerySchema,
    rawReplyType: 'text/csv',
    handler: async ({ context, session, params, query, response }) => {
      await requireCourseOwner(context.pool, session, params.id);
      const students = await selectAllStudents(context.pool, params.id);
      await sendCsvExport(
        { context, session, query, response },
        'students.csv',
        STUDENT_CSV_COLUMNS,
        students,
      );
    },
  }),

  defineRoute({
    operationId: 'getCourseStudent',
    summary: "Get one student's progress in an own course",
    method: 'get',
    path: '/courses/:id/students/:studentId',
    auth: 'teacher',
    params: studentParamsSchema,
    reply: courseStudentSchema,
    handler: async ({ context: { pool }, session, params }) => {
      await requireCourseOwner(pool, session, params.id);
      const student = await selectStudent(pool, params.id, params.studentId);
      if (!student) throw createNotFoundError('Student', params.studentId);
      return student;
    },
  }),
];
