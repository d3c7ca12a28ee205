CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- E.164. NULL after deletion, which frees the number for a new account.
  phone text UNIQUE,
  -- NULL before Profile Setup and after deletion.
  display_name text,
  search_text text GENERATED ALWAYS AS (normalize_search_text(display_name)) STORED,
  role text NOT NULL DEFAULT 'student' CHECK (role IN ('student', 'teacher')),
  teacher_status text NOT NULL DEFAULT 'none'
    CHECK (teacher_status IN ('none', 'pending', 'approved')),
  locale text NOT NULL DEFAULT 'ar' CHECK (locale IN ('ar', 'en')),
  theme text NOT NULL DEFAULT 'system' CHECK (theme IN ('day', 'night', 'system')),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  deleted_at timestamptz(3),
  CHECK ((role = 'teacher') = (teacher_status = 'approved'))
);
CREATE INDEX ON users (deleted_at) WHERE deleted_at IS NOT NULL;

CREATE TABLE devices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  install_id text NOT NULL,
  push_token text,
  platform text NOT NULL,
  last_seen_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (user_id, install_id)
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash bytea NOT NULL UNIQUE,
  device_id uuid NOT NULL UNIQUE REFERENCES devices ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);

-- The latest code sent to each phone number.
CREATE TABLE sign_in_codes (
  phone_hash text PRIMARY KEY,
  code_hash text NOT NULL,
  -- The client address that requested the code, which a successful verification refunds.
  address_hash text NOT NULL,
  try_count integer NOT NULL DEFAULT 0,
  sent_at timestamptz(3) NOT NULL DEFAULT now()
);
