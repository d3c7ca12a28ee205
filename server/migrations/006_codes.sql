CREATE TABLE subscription_codes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  code text NOT NULL UNIQUE CHECK (code ~ '^[A-HJ-NP-Z2-9]{10}$'),
  course_id uuid NOT NULL REFERENCES courses,
  teacher_id uuid NOT NULL REFERENCES users,
  batch_id uuid NOT NULL,
  max_devices integer NOT NULL CHECK (max_devices BETWEEN 1 AND 5),
  expires_at timestamptz(3),
  redeemed_by uuid REFERENCES users,
  redeemed_at timestamptz(3),
  revoked_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON subscription_codes (course_id, created_at, id);
CREATE INDEX ON subscription_codes (redeemed_by, course_id) WHERE redeemed_by IS NOT NULL;

CREATE TABLE code_devices (
  code_id uuid NOT NULL REFERENCES subscription_codes,
  install_id text NOT NULL,
  bound_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (code_id, install_id)
);

-- One row for each active code. Revocation and account deletion delete the row, so every row
-- grants access. A student with several codes for one course has several rows.
CREATE TABLE enrollments (
  code_id uuid PRIMARY KEY REFERENCES subscription_codes,
  user_id uuid NOT NULL REFERENCES users,
  course_id uuid NOT NULL REFERENCES courses,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON enrollments (user_id, course_id);
CREATE INDEX ON enrollments (course_id, user_id);
