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

-- The received parts are the files in the upload's directory. The row outlives them, so that the
-- phone can read the result of processing.
CREATE TABLE uploads (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users,
  target_type text NOT NULL CHECK (target_type IN ('lecture', 'reel', 'note')),
  -- A reel's id, or a lecture's id for both its video and its note.
  target_id uuid NOT NULL,
  total_bytes bigint NOT NULL CHECK (total_bytes > 0),
  status text NOT NULL DEFAULT 'uploading'
    CHECK (status IN ('uploading', 'processing', 'ready', 'failed')),
  failure_reason text,
  -- Encodes started, not counting those that a graceful shutdown stopped.
  run_count integer NOT NULL DEFAULT 0,
  heartbeat_at timestamptz(3),
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (target_id, target_type)
);
CREATE INDEX ON uploads (heartbeat_at) WHERE status = 'processing';
