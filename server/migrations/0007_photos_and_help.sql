CREATE TABLE photos (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Null between the upload and its check-in.
  check_in_id uuid UNIQUE REFERENCES check_ins ON DELETE CASCADE,
  jpeg bytea NOT NULL,
  created_at timestamptz NOT NULL
);
-- JPEG data does not compress further.
ALTER TABLE photos ALTER jpeg SET STORAGE EXTERNAL;
CREATE INDEX ON photos (user_id);
CREATE INDEX ON photos (created_at) WHERE check_in_id IS NULL;

CREATE TABLE help_requests (
  id uuid PRIMARY KEY,
  pact_id uuid NOT NULL REFERENCES pacts ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON help_requests (pact_id, created_at);
CREATE INDEX ON help_requests (user_id);

CREATE TABLE help_replies (
  id uuid PRIMARY KEY,
  help_request_id uuid NOT NULL REFERENCES help_requests ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  seal text NOT NULL,
  text text NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON help_replies (help_request_id);
CREATE INDEX ON help_replies (user_id);
