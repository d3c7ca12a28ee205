import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { type PagedQuery, usePagedQuery } from '@/hooks/app/usePagedQuery';
import { api } from '@/lib/api/client';
import type { Page, Reply, Schemas } from '@/lib/api/types';

export interface StudentFilter {
  search: string;
  sort: Schemas['StudentSort'];
}

/** The path parameters of a student's page: the course's id and the student's. */
export type StudentPath = { id: string; studentId: string };

export type CourseStudentsQuery = PagedQuery<Reply<'get', '/courses/{id}/students'>>;
export type QuizReportsQuery = PagedQuery<Reply<'get', '/courses/{id}/quizzes'>>;
export type StudentListQuery = PagedQuery<Page<Schemas['CourseStudent']>>;

export function useCourseStudents(
  id: string,
  { search, sort }: StudentFilter,
): CourseStudentsQuery {
  return usePagedQuery({
    queryKey: ['reports', 'students', id, { search, sort }],
    fetchPage: (cursor, signal) =>
      api.get('/courses/{id}/students', { path: { id }, query: { search, sort, cursor }, signal }),
    isTransient: search !== '',
  });
}

export function useQuizReports(id: string): QuizReportsQuery {
  return usePagedQuery({
    queryKey: ['reports', 'quizzes', id],
    fetchPage: (cursor, signal) =>
      api.get('/courses/{id}/quizzes', { path: { id }, query: { cursor }, signal }),
  });
}

export function useQuizStatistics(id: string): UseQueryResult<Schemas['QuizStatistics']> {
  return useQuery({
    queryKey: ['reports', 'statistics', id],
    queryFn: ({ signal }) => api.get('/quizzes/{id}/statistics', { path: { id }, signal }),
  });
}

export function useNotAttemptedStudents(id: string): StudentListQuery {
  return usePagedQuery({
    queryKey: ['reports', 'not-attempted', id],
    fetchPage: (cursor, signal) =>
      api.get('/quizzes/{id}/not-attempted-students', { path: { id }, query: { cursor }, signal }),
  });
}

export function useCourseStudent(path: StudentPath): UseQueryResult<Schemas['CourseStudent']> {
  return useQuery({
    queryKey: ['reports', 'student', path],
    queryFn: ({ signal }) => api.get('/courses/{id}/students/{studentId}', { path, signal }),
  });
}

export function useStudentScores(path: StudentPath): UseQueryResult<Schemas['ScoreSeries']> {
  return useQuery({
    queryKey: ['reports', 'student-scores', path],
    queryFn: ({ signal }) => api.get('/courses/{id}/students/{studentId}/scores', { path, signal }),
  });
}

export function useStudentAttempts(path: StudentPath): PagedQuery<Page<Schemas['AttemptSummary']>> {
  return usePagedQuery({
    queryKey: ['reports', 'student-attempts', path],
    fetchPage: (cursor, signal) =>
      api.get('/courses/{id}/students/{studentId}/attempts', { path, query: { cursor }, signal }),
  });
}
