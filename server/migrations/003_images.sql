CREATE TABLE images (
  key uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users,
  purpose text NOT NULL CHECK (purpose IN ('cover', 'question', 'chat')),
  width integer NOT NULL,
  height integer NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON images (owner_id);
