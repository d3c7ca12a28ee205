CREATE TABLE reels (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  teacher_id uuid NOT NULL REFERENCES users,
  caption text NOT NULL,
  status text NOT NULL DEFAULT 'uploading'
    CHECK (status IN ('uploading', 'processing', 'ready', 'failed')),
  failure_reason text,
  video_key text,
  duration_sec integer,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON reels (teacher_id, created_at, id);
CREATE INDEX ON reels (created_at, id) WHERE status = 'ready';

CREATE TABLE uploads (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users,
  target_type text NOT NULL CHECK (target_type IN ('lecture', 'reel', 'note')),
  target_id uuid NOT NULL,
  total_bytes bigint NOT NULL CHECK (total_bytes > 0),
  completed_at timestamptz(3),
  heartbeat_at timestamptz(3),
  updated_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON uploads (target_id);
