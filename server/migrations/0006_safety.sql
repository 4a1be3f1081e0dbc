CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (blocker_id, blocked_id),
  CHECK (blocker_id <> blocked_id)
);
CREATE INDEX ON blocks (blocked_id);

-- The one definition of what a block hides: each user from the other. Reads apply it through
-- is_visible, and socket events through the publisher.
CREATE VIEW hidden_pairs (viewer_id, user_id) AS
SELECT blocker_id, blocked_id FROM blocks
UNION ALL
SELECT blocked_id, blocker_id FROM blocks;

-- PL/pgSQL keeps its plan for the session; an SQL function is planned again in every statement.
CREATE FUNCTION is_visible(viewer uuid, author uuid) RETURNS boolean
LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN NOT EXISTS (SELECT FROM hidden_pairs WHERE viewer_id = viewer AND user_id = author);
END
$$;

-- A report outlives both accounts, without their text.
CREATE TABLE reports (
  id uuid PRIMARY KEY,
  reporter_id uuid REFERENCES users ON DELETE SET NULL,
  target_id uuid REFERENCES users ON DELETE SET NULL,
  subject_type text NOT NULL CHECK (subject_type IN ('member', 'check_in', 'cheer', 'help_reply')),
  -- The reported content as it was. It is cleared when its author's account is deleted.
  subject_id uuid,
  excerpt text NOT NULL,
  reason text NOT NULL,
  details text NOT NULL,
  created_at timestamptz NOT NULL,
  -- When the e-mail to the operator is next attempted. Null once it is sent.
  sends_at timestamptz
);
CREATE INDEX ON reports (reporter_id);
CREATE INDEX ON reports (target_id);
CREATE INDEX ON reports (sends_at) WHERE sends_at IS NOT NULL;

ALTER TABLE users
  ADD usage_stats boolean NOT NULL DEFAULT false,
  ADD apple_refresh_token text;

-- The refresh tokens of deleted accounts, until Apple confirms their revocation.
CREATE TABLE apple_revocations (
  refresh_token text PRIMARY KEY,
  sends_at timestamptz NOT NULL
);

CREATE TABLE screen_views (
  date date NOT NULL,
  screen text NOT NULL,
  view_count bigint NOT NULL,
  PRIMARY KEY (date, screen)
);
