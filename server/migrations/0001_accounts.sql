-- Timestamps have no defaults: the server passes the time from its injected clock.

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text UNIQUE,
  apple_subject text UNIQUE,
  display_name text,
  time_zone text NOT NULL,
  pro_until timestamptz,
  created_at timestamptz NOT NULL,
  CHECK (email IS NOT NULL OR apple_subject IS NOT NULL)
);

CREATE TABLE pets (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  species text NOT NULL,
  name text NOT NULL,
  created_at timestamptz NOT NULL
);

-- What other members may see of a user, in the shape of the API's Person.
CREATE VIEW people AS
SELECT
  users.id,
  users.display_name,
  users.time_zone,
  pets.species,
  json_build_object('id', users.id, 'displayName', users.display_name, 'species', pets.species) AS person
FROM users
JOIN pets ON pets.user_id = users.id;

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  token_hash text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (expires_at);

CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
