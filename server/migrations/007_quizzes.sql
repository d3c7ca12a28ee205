CREATE TABLE quizzes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  course_id uuid NOT NULL REFERENCES courses,
  title text NOT NULL,
  time_limit_sec integer CHECK (time_limit_sec BETWEEN 10 AND 18000),
  published boolean NOT NULL DEFAULT false,
  -- The question list that a new attempt receives.
  revision_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  deleted_at timestamptz(3)
);
CREATE INDEX ON quizzes (course_id, created_at);

-- An immutable question list. Editing a quiz adds a revision; attempts keep theirs.
CREATE TABLE quiz_revisions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  quiz_id uuid NOT NULL REFERENCES quizzes,
  question_count integer NOT NULL,
  max_score integer NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON quiz_revisions (quiz_id);
ALTER TABLE quizzes ADD FOREIGN KEY (revision_id) REFERENCES quiz_revisions
  DEFERRABLE INITIALLY DEFERRED;

-- A question as it stands in one revision. `id` is the question's identity across revisions.
-- Only a correction of the answer key updates a row.
CREATE TABLE questions (
  revision_id uuid NOT NULL REFERENCES quiz_revisions,
  position integer NOT NULL CHECK (position >= 1),
  id uuid NOT NULL,
  text text,
  image_key uuid REFERENCES images,
  options text[] NOT NULL CHECK (cardinality(options) BETWEEN 2 AND 6),
  correct_index integer NOT NULL,
  marks integer NOT NULL CHECK (marks BETWEEN 1 AND 100),
  explanation text,
  PRIMARY KEY (revision_id, position),
  UNIQUE (id, revision_id),
  CHECK (text IS NOT NULL OR image_key IS NOT NULL),
  CHECK (correct_index >= 0 AND correct_index < cardinality(options))
);
CREATE INDEX ON questions (image_key) WHERE image_key IS NOT NULL;
