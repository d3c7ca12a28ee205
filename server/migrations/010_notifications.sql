CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  type text NOT NULL CHECK (type IN ('new_lecture', 'chat_reply')),
  -- A lecture id for new_lecture, a thread id for chat_reply.
  target_id uuid NOT NULL,
  course_id uuid NOT NULL,
  reply_count integer NOT NULL DEFAULT 0,
  -- The start of the latest reply. NULL for a lecture, and for a reply that is only an image.
  reply_preview text,
  read boolean NOT NULL DEFAULT false,
  -- For chat_reply, the time of the latest reply.
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON notifications (user_id, created_at, id);
CREATE INDEX ON notifications (user_id) WHERE NOT read;
CREATE INDEX ON notifications (target_id);
CREATE UNIQUE INDEX ON notifications (target_id, user_id) WHERE type = 'new_lecture';
CREATE UNIQUE INDEX ON notifications (target_id) WHERE type = 'chat_reply' AND NOT read;

-- A user without a row has every alert enabled.
CREATE TABLE notification_preferences (
  user_id uuid PRIMARY KEY REFERENCES users,
  muted_types text[] NOT NULL DEFAULT '{}',
  muted_course_ids uuid[] NOT NULL DEFAULT '{}'
);
