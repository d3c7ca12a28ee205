CREATE TABLE attempts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  course_id uuid NOT NULL REFERENCES courses,
  quiz_id uuid NOT NULL REFERENCES quizzes,
  revision_id uuid NOT NULL REFERENCES quiz_revisions,
  time_limit_sec integer,
  started_at timestamptz(3) NOT NULL DEFAULT now(),
  -- The remaining columns are NULL until submission.
  submitted_at timestamptz(3),
  -- 1 for the user's first submitted attempt of the quiz.
  attempt_number integer,
  -- answers[n] is the option index chosen for the question at position n; NULL is unanswered.
  answers integer[],
  score integer,
  max_score integer,
  -- The score first given. NULL unless the attempt was regraded.
  original_score integer,
  elapsed_sec integer,
  is_late boolean,
  UNIQUE (user_id, quiz_id, attempt_number)
);
-- Rows are stored in time order, so those of one student, course or quiz lie on a page each. The
-- included columns let histories and reports read only the index.
CREATE INDEX attempts_by_user ON attempts (user_id, submitted_at, id)
  INCLUDE (course_id, quiz_id, attempt_number, score, max_score, is_late)
  WHERE submitted_at IS NOT NULL;
CREATE INDEX attempts_by_course ON attempts (course_id, user_id, submitted_at, id)
  INCLUDE (attempt_number, score, max_score) WHERE submitted_at IS NOT NULL;
CREATE INDEX attempts_by_quiz ON attempts (quiz_id, attempt_number)
  INCLUDE (user_id, score, max_score, is_late) WHERE submitted_at IS NOT NULL;
