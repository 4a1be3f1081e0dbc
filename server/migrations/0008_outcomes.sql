-- A yes-or-no vote about one member. Its kind decides what the result changes.
CREATE TABLE polls (
  id uuid PRIMARY KEY,
  kind text NOT NULL CHECK (kind IN ('challenge')),
  pact_id uuid NOT NULL REFERENCES pacts ON DELETE CASCADE,
  round_id uuid NOT NULL REFERENCES rounds ON DELETE CASCADE,
  subject_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  opened_by uuid REFERENCES users ON DELETE SET NULL,
  reason text NOT NULL,
  opened_at timestamptz NOT NULL,
  closes_at timestamptz NOT NULL,
  resolved_at timestamptz,
  result text CHECK (result IN ('yes', 'no')),
  CHECK ((result IS NULL) = (resolved_at IS NULL))
);
CREATE INDEX ON polls (round_id);
CREATE INDEX ON polls (subject_id);
CREATE INDEX ON polls (opened_by);
CREATE INDEX ON polls (pact_id) WHERE result IS NULL;

-- A vote outlives the account, so that deleting a user changes no tally.
CREATE TABLE votes (
  poll_id uuid NOT NULL REFERENCES polls ON DELETE CASCADE,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  choice text NOT NULL CHECK (choice IN ('yes', 'no')),
  UNIQUE (poll_id, user_id)
);
CREATE INDEX ON votes (user_id);

-- The eligible members who have not voted. Approving someone after the opening adds no voter.
CREATE VIEW remaining_voters AS
SELECT polls.id AS poll_id, memberships.user_id
FROM polls
JOIN memberships ON memberships.pact_id = polls.pact_id AND memberships.status = 'active'
WHERE memberships.joined_at <= polls.opened_at
  AND memberships.user_id <> polls.subject_id
  AND is_visible(memberships.user_id, polls.subject_id)
  AND NOT EXISTS (SELECT FROM votes WHERE poll_id = polls.id AND user_id = memberships.user_id);

CREATE TABLE challenges (
  poll_id uuid PRIMARY KEY REFERENCES polls ON DELETE CASCADE,
  check_in_id uuid NOT NULL UNIQUE REFERENCES check_ins ON DELETE CASCADE
);

-- Whether the member has seen the missed-day screen for this date.
ALTER TABLE round_days ADD is_miss_seen boolean NOT NULL DEFAULT false;

CREATE TABLE meal_slots (
  id uuid PRIMARY KEY,
  round_id uuid NOT NULL REFERENCES rounds ON DELETE CASCADE,
  starts_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (round_id, starts_at)
);

ALTER TABLE rounds ADD meal_slot_id uuid REFERENCES meal_slots ON DELETE SET NULL;
CREATE INDEX ON rounds (meal_slot_id) WHERE meal_slot_id IS NOT NULL;

CREATE TABLE meal_picks (
  slot_id uuid NOT NULL REFERENCES meal_slots ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (slot_id, user_id)
);
CREATE INDEX ON meal_picks (user_id);
