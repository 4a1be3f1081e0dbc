CREATE TABLE inbox_items (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  pact_id uuid NOT NULL REFERENCES pacts ON DELETE CASCADE,
  -- The member whom the item is from or about. Blocks and account deletion apply through it.
  person_id uuid REFERENCES users ON DELETE CASCADE,
  -- The type and its own fields, in the shape of the API's InboxItem.
  fields jsonb NOT NULL,
  is_read boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON inbox_items (user_id, created_at, id);
CREATE INDEX ON inbox_items (user_id) WHERE NOT is_read;
CREATE INDEX ON inbox_items (person_id);
CREATE INDEX ON inbox_items (created_at);
