import type { PoolClient } from 'pg';
import { executeStatement, queryRows } from '../../database/query.ts';
import { isKeyCorrection, type KeyedOptions, mapCorrectIndex } from './answer-key.ts';
import type { Question, QuestionInput } from './schemas.ts';

interface QuestionVersion extends KeyedOptions {
  id: string;
  revisionId: string;
  position: number;
  marks: number;
}

interface Correction extends QuestionVersion {
  newCorrectIndex: number;
  explanation: string | null;
}

const CORRECTIONS_SQL = `jsonb_to_recordset($1) AS correction (
  "revisionId" uuid, position integer, marks integer,
  "correctIndex" integer, "newCorrectIndex" integer, explanation text)`;

/** The stored versions of `questions` that have the same options and another correct one. */
async function findCorrections(
  client: PoolClient,
  questions: QuestionInput[],
): Promise<Correction[]> {
  const versions = await queryRows<QuestionVersion>(
    client,
    `SELECT id, revision_id AS "revisionId", position, options, marks,
       correct_index AS "correctIndex"
     FROM questions WHERE id = ANY($1)`,
    [questions.map(({ id }) => id)],
  );
  return questions.flatMap((question) =>
    versions.flatMap((version) => {
      if (version.id !== question.id) return [];
      const newCorrectIndex = mapCorrectIndex(question, version.options);
      if (newCorrectIndex === undefined || newCorrectIndex === version.correctIndex) return [];
      return [{ ...version, newCorrectIndex, explanation: question.explanation }];
    }),
  );
}

/**
 * Applies each corrected answer key to every revision with the same options, which covers open
 * attempts, and regrades the submitted ones. Returns the number of scores that changed. The caller
 * holds the quiz row FOR UPDATE, so no submission is graded in between.
 */
export async function applyKeyCorrections(
  client: PoolClient,
  quizId: string,
  storedQuestions: Question[],
  editedQuestions: QuestionInput[],
): Promise<number> {
  const correctedQuestions = editedQuestions.filter((edited) =>
    storedQuestions.some((stored) => stored.id === edited.id && isKeyCorrection(stored, edited)),
  );
  if (correctedQuestions.length === 0) return 0;
  const corrections = JSON.stringify(await findCorrections(client, correctedQuestions));

  // The explanation follows the key, because the old one argues for the wrong option.
  await executeStatement(
    client,
    `UPDATE questions question
     SET correct_index = correction."newCorrectIndex", explanation = correction.explanation
     FROM ${CORRECTIONS_SQL}
     WHERE question.revision_id = correction."revisionId"
       AND question.position = correction.position`,
    [corrections],
  );
  return executeStatement(
    client,
    `UPDATE attempts
     SET score = score + change.marks, original_score = coalesce(original_score, score)
     FROM (
       SELECT attempt.id, sum(CASE attempt.answers[correction.position]
         WHEN correction."newCorrectIndex" THEN correction.marks
         WHEN correction."correctIndex" THEN -correction.marks
         ELSE 0 END) AS marks
       FROM ${CORRECTIONS_SQL}
       JOIN attempts attempt ON attempt.revision_id = correction."revisionId"
       WHERE attempt.quiz_id = $2 AND attempt.submitted_at IS NOT NULL
       GROUP BY attempt.id
     ) change
     WHERE attempts.id = change.id AND change.marks <> 0`,
    [corrections, quizId],
  );
}
