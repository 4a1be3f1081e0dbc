CREATE TABLE check_ins (
  id uuid PRIMARY KEY,
  pact_id uuid NOT NULL REFERENCES pacts ON DELETE CASCADE,
  round_id uuid NOT NULL,
  participant_id uuid NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  date date NOT NULL,
  seal text NOT NULL,
  checked_in_at timestamptz NOT NULL,
  received_at timestamptz NOT NULL,
  is_synced_later boolean NOT NULL,
  status text NOT NULL DEFAULT 'valid' CHECK (status IN ('valid', 'challenged', 'rejected')),
  source text NOT NULL CHECK (source IN ('manual', 'health', 'arrival')),
  minutes smallint,
  weight_pct_change numeric(3, 1),
  UNIQUE (participant_id, date),
  FOREIGN KEY (participant_id, date) REFERENCES round_days ON DELETE CASCADE
);
CREATE INDEX ON check_ins (pact_id, checked_in_at, id);
CREATE INDEX ON check_ins (user_id, date);

-- A cheer belongs to a participant's day, because a missed day has no check-in.
CREATE TABLE cheers (
  id uuid PRIMARY KEY,
  pact_id uuid NOT NULL REFERENCES pacts ON DELETE CASCADE,
  round_id uuid NOT NULL,
  participant_id uuid NOT NULL,
  date date NOT NULL,
  target_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  from_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  seal text NOT NULL,
  text text NOT NULL,
  created_at timestamptz NOT NULL,
  CHECK (from_user_id <> target_user_id),
  FOREIGN KEY (participant_id, date) REFERENCES round_days ON DELETE CASCADE
);
CREATE INDEX ON cheers (participant_id, date);
CREATE INDEX ON cheers (target_user_id, date);
CREATE INDEX ON cheers (from_user_id);
