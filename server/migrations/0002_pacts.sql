CREATE TABLE pacts (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users,
  state text NOT NULL DEFAULT 'recruiting'
    CHECK (state IN ('recruiting', 'active', 'ended', 'archived')),
  title text NOT NULL,
  -- The pact type and its parameters, in the shape of the API's Habit.
  habit jsonb NOT NULL,
  days smallint[] NOT NULL,
  holiday_region text,
  round_days smallint NOT NULL CHECK (round_days > 0),
  max_members smallint NOT NULL CHECK (max_members >= 2),
  stakes jsonb,
  -- Set when every member's windows use one zone.
  time_zone text,
  invite_code text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON pacts (owner_id);

CREATE TABLE memberships (
  pact_id uuid NOT NULL REFERENCES pacts ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  status text NOT NULL CHECK (status IN ('requested', 'active', 'left', 'denied', 'cancelled')),
  requested_at timestamptz NOT NULL,
  joined_at timestamptz,
  PRIMARY KEY (pact_id, user_id)
);
CREATE INDEX ON memberships (user_id);
