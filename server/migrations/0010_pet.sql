ALTER TABLE pets
  ADD personality text NOT NULL DEFAULT 'gentle'
    CHECK (personality IN ('energetic', 'gentle', 'curious', 'disciplined')),
  -- Running totals of trait_events, so that no read adds up the history.
  ADD energetic_score integer NOT NULL DEFAULT 0,
  ADD gentle_score integer NOT NULL DEFAULT 0,
  ADD curious_score integer NOT NULL DEFAULT 0,
  ADD disciplined_score integer NOT NULL DEFAULT 0,
  -- The collected seals and decorations, oldest first.
  ADD gift_ids text[] NOT NULL DEFAULT '{}',
  ADD hidden_decorations text[] NOT NULL DEFAULT '{}',
  ADD last_gift_date date,
  ADD last_chat_date date;

-- No row references a check-in, so that deleting one and checking in again earns nothing twice.
CREATE TABLE trait_events (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  cause text NOT NULL CHECK (cause IN ('early_check_in', 'workout', 'cheer', 'new_pact_type')),
  -- With cause and friend_id, identifies what can earn points only once.
  key text NOT NULL,
  friend_id uuid REFERENCES users ON DELETE CASCADE,
  pact_id uuid REFERENCES pacts ON DELETE SET NULL,
  trait text NOT NULL,
  points smallint NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX ON trait_events (user_id, cause, key, coalesce(friend_id, user_id));
CREATE INDEX ON trait_events (user_id, id);
CREATE INDEX ON trait_events (friend_id) WHERE friend_id IS NOT NULL;
CREATE INDEX ON trait_events (pact_id);

-- Until arrives_at, the row is an adventure in progress.
CREATE TABLE postcards (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- The date whose first check-in started the adventure. Null for a ticket or a referral.
  adventure_date date,
  destination text NOT NULL,
  -- 1 for the user's first postcard from this destination.
  visit_number integer NOT NULL,
  friend_id uuid REFERENCES users ON DELETE SET NULL,
  arrives_at timestamptz NOT NULL,
  is_seen boolean NOT NULL DEFAULT false,
  UNIQUE (user_id, adventure_date)
);
CREATE INDEX ON postcards (user_id, destination, visit_number);
CREATE INDEX ON postcards (user_id, arrives_at, id);
CREATE INDEX ON postcards (user_id, arrives_at) WHERE NOT is_seen;
CREATE INDEX ON postcards (friend_id) WHERE friend_id IS NOT NULL;

-- Set when the gift of last_gift_date was a travel ticket.
ALTER TABLE pets ADD ticket_postcard_id uuid REFERENCES postcards ON DELETE SET NULL;
CREATE INDEX ON pets (ticket_postcard_id) WHERE ticket_postcard_id IS NOT NULL;

-- The lines are in the app. Names are stored as ids, so that blocks and deletion apply to them.
CREATE TABLE pet_chats (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  date date NOT NULL,
  script_id text NOT NULL,
  personality text NOT NULL,
  friend_id uuid REFERENCES users ON DELETE SET NULL,
  pact_id uuid REFERENCES pacts ON DELETE SET NULL,
  count integer,
  reply_indexes smallint[] NOT NULL DEFAULT '{}',
  created_at timestamptz NOT NULL,
  UNIQUE (user_id, date)
);
CREATE INDEX ON pet_chats (user_id, created_at, id);
CREATE INDEX ON pet_chats (friend_id) WHERE friend_id IS NOT NULL;
CREATE INDEX ON pet_chats (pact_id) WHERE pact_id IS NOT NULL;
