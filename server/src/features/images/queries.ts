import { type Database, queryOptionalRow } from '../../database/query.ts';
import { buildAccessSql } from '../access/course-access.ts';
import type { Session } from '../accounts/sessions.ts';

/**
 * A cover is public. A question image needs access to a published quiz that shows it, or an own
 * attempt that showed it. A chat image is for the two participants.
 */
export async function canReadImage(
  database: Database,
  session: Session | null,
  key: string,
): Promise<boolean> {
  const row = await queryOptionalRow(
    database,
    `SELECT FROM images WHERE key = $1 AND (owner_id = $2 OR CASE purpose
       WHEN 'cover' THEN true
       WHEN 'chat' THEN EXISTS (
         SELECT FROM messages message JOIN threads thread ON thread.id = message.thread_id
         WHERE message.image_key = $1 AND $2 IN (thread.student_id, thread.teacher_id))
       WHEN 'question' THEN EXISTS (
         SELECT FROM questions question
         JOIN quiz_revisions revision ON revision.id = question.revision_id
         JOIN quizzes quiz ON quiz.id = revision.quiz_id
         JOIN courses course ON course.id = quiz.course_id
         WHERE question.image_key = $1 AND (
           EXISTS (
             SELECT FROM attempts
             WHERE user_id = $2 AND quiz_id = quiz.id AND revision_id = revision.id)
           OR (quiz.revision_id = revision.id AND quiz.published AND quiz.deleted_at IS NULL
             AND ${buildAccessSql('$2', '$3')} = 'enrolled')))
     END)`,
    [key, session?.userId, session?.installId],
  );
  return row !== undefined;
}
