ALTER TABLE polls
  DROP CONSTRAINT polls_kind_check,
  ADD CHECK (kind IN ('challenge', 'day_off'));

-- cancelled_at also holds when a vote excused the day.
ALTER TABLE round_days
  DROP CONSTRAINT round_days_off_reason_check,
  ADD CHECK (off_reason IN ('unscheduled', 'holiday', 'not_member', 'ended', 'excused'));

CREATE TABLE day_off_requests (
  poll_id uuid PRIMARY KEY REFERENCES polls ON DELETE CASCADE,
  participant_id uuid NOT NULL REFERENCES participants ON DELETE CASCADE,
  dates date[] NOT NULL CHECK (cardinality(dates) > 0)
);
CREATE INDEX ON day_off_requests (participant_id);

-- The ids that a delayed resend must not store again. An undo can arrive before its check-in, so
-- the key includes the user: nobody can reserve the id of another's check-in.
CREATE TABLE undone_check_ins (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);

CREATE TABLE nudges (
  participant_id uuid NOT NULL,
  date date NOT NULL,
  from_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  target_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (participant_id, date, from_user_id),
  CHECK (from_user_id <> target_user_id),
  FOREIGN KEY (participant_id, date) REFERENCES round_days ON DELETE CASCADE
);
CREATE INDEX ON nudges (from_user_id);
CREATE INDEX ON nudges (target_user_id);

ALTER TABLE participants
  -- Stored with the scores, so that the treat list pages without scoring every round.
  ADD is_treater boolean NOT NULL DEFAULT false,
  ADD treat_done_at timestamptz,
  ADD treat_done_by uuid REFERENCES users ON DELETE SET NULL;
CREATE INDEX ON participants (treat_done_by) WHERE treat_done_by IS NOT NULL;
