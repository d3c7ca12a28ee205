CREATE TABLE courses (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  teacher_id uuid NOT NULL REFERENCES users,
  title text NOT NULL,
  subject text NOT NULL,
  description text NOT NULL DEFAULT '',
  cover_key uuid REFERENCES images,
  published boolean NOT NULL DEFAULT false,
  search_text text GENERATED ALWAYS AS (normalize_search_text(title || ' ' || subject)) STORED,
  -- Spelling variants of one subject share this value, and so share one filter.
  normalized_subject text GENERATED ALWAYS AS (normalize_search_text(subject)) STORED,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON courses (teacher_id);
CREATE INDEX ON courses (created_at, id) WHERE published;
-- Catalogue search. These rows are rarely written, so a pending list would only slow reads.
CREATE INDEX ON courses USING gin (search_text gin_trgm_ops) WITH (fastupdate = off);
CREATE INDEX ON users USING gin (search_text gin_trgm_ops) WITH (fastupdate = off)
  WHERE role = 'teacher';

CREATE TABLE lectures (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  course_id uuid NOT NULL REFERENCES courses,
  title text NOT NULL,
  position integer NOT NULL CHECK (position >= 1),
  is_free boolean NOT NULL DEFAULT false,
  status text NOT NULL DEFAULT 'uploading'
    CHECK (status IN ('uploading', 'processing', 'ready', 'failed')),
  failure_reason text,
  video_key text,
  duration_sec integer,
  note_key text,
  -- Set once, the first time the lecture is ready while its course is published.
  published_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (course_id, position) DEFERRABLE
);
CREATE INDEX ON lectures (course_id, is_free) WHERE status = 'ready';

CREATE TABLE lecture_progress (
  user_id uuid NOT NULL REFERENCES users,
  lecture_id uuid NOT NULL REFERENCES lectures ON DELETE CASCADE,
  position_sec integer NOT NULL,
  watched_seconds int4multirange NOT NULL DEFAULT '{}',
  completed boolean NOT NULL DEFAULT false,
  -- When the user was at position_sec, which precedes the request for progress made offline.
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, lecture_id)
);
CREATE INDEX ON lecture_progress (lecture_id);

-- True when the distinct seconds played cover 90 % of the lecture.
CREATE FUNCTION is_lecture_watched(watched_seconds int4multirange, duration_sec integer)
RETURNS boolean
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN (
  SELECT 10 * coalesce(sum(upper(span) - lower(span)), 0) >= 9 * duration_sec
  FROM unnest(watched_seconds) span
);
