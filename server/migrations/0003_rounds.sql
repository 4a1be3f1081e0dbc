CREATE TABLE rounds (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  pact_id uuid NOT NULL REFERENCES pacts ON DELETE CASCADE,
  index integer NOT NULL,
  state text NOT NULL DEFAULT 'active' CHECK (state IN ('active', 'voting', 'recap', 'closed')),
  start_date date NOT NULL,
  end_date date NOT NULL CHECK (end_date >= start_date),
  ends_at timestamptz NOT NULL,
  holidays jsonb NOT NULL,
  owner_had_pro boolean NOT NULL,
  created_at timestamptz NOT NULL,
  -- When the current state expires. The settle job reads only this column to find due rounds.
  settles_at timestamptz CHECK ((settles_at IS NULL) = (state = 'closed')),
  -- When the treaters last changed after the recap began.
  revised_at timestamptz,
  UNIQUE (pact_id, index)
);
CREATE UNIQUE INDEX rounds_one_active_idx ON rounds (pact_id) WHERE state = 'active';
CREATE INDEX ON rounds (settles_at) WHERE settles_at IS NOT NULL;

-- A participant outlives the account, so that deleting a user changes nobody's standing.
CREATE TABLE participants (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  round_id uuid NOT NULL REFERENCES rounds ON DELETE CASCADE,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  has_left boolean NOT NULL DEFAULT false,
  -- Stored when the recap begins. While they are null, the counts are computed from round_days.
  kept_count integer,
  miss_count integer CHECK ((miss_count IS NULL) = (kept_count IS NULL)),
  UNIQUE (round_id, user_id)
);
CREATE INDEX ON participants (user_id);

-- One row per participant and date of the round, including the dates that are off.
CREATE TABLE round_days (
  participant_id uuid NOT NULL REFERENCES participants ON DELETE CASCADE,
  date date NOT NULL,
  -- Repeats participants.user_id, so that the streak reads a date range through one index.
  user_id uuid REFERENCES users ON DELETE SET NULL,
  opens_at timestamptz NOT NULL,
  closes_at timestamptz NOT NULL,
  target_at timestamptz,
  time_zone text NOT NULL,
  opens_label text NOT NULL,
  closes_label text NOT NULL,
  off_reason text CHECK (off_reason IN ('unscheduled', 'holiday', 'not_member', 'ended')),
  holiday_name text,
  -- When a departure or the end of the pact turned this due day off.
  cancelled_at timestamptz,
  PRIMARY KEY (participant_id, date)
);
CREATE INDEX ON round_days (user_id, date);
