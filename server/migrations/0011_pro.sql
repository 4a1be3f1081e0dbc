-- The primary key is the store's id, which binds a subscription and its renewals to one account.
CREATE TABLE subscriptions (
  id text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  plan_id text NOT NULL CHECK (plan_id IN ('monthly', 'yearly')),
  trial_ends_at timestamptz,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON subscriptions (user_id, expires_at);

ALTER TABLE users
  -- Null until the user first asks for it.
  ADD referral_code text UNIQUE,
  -- Never cleared, so that deleting the check-in and checking in again earns no second credit.
  ADD first_check_in_at timestamptz,
  ADD referral_rewarded_at timestamptz;

-- A referral outlives the inviter, because a user is referred only once.
CREATE TABLE referrals (
  invitee_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  inviter_id uuid REFERENCES users ON DELETE SET NULL,
  created_at timestamptz NOT NULL,
  CHECK (invitee_id <> inviter_id)
);
CREATE INDEX ON referrals (inviter_id, created_at);

-- An item about a referral belongs to no pact.
ALTER TABLE inbox_items ALTER pact_id DROP NOT NULL;
