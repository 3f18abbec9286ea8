CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  consent_version text,
  consented_at timestamptz,
  -- The last number issued to a change. Incrementing it is also the account's write lock.
  change_sequence bigint NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL DEFAULT now()
);

-- Tells the devices of a deleted account to erase their copy. `id_hash` is the SHA-256 of its
-- random id; nothing here derives from the address or the records.
CREATE TABLE deleted_accounts (
  id_hash bytea PRIMARY KEY,
  expires_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (account_id, id)
);

CREATE TABLE refresh_tokens (
  account_id uuid NOT NULL,
  session_id uuid NOT NULL,
  token_hash bytea NOT NULL UNIQUE,
  predecessor_hash bytea,
  PRIMARY KEY (account_id, session_id, token_hash),
  FOREIGN KEY (account_id, session_id) REFERENCES sessions ON DELETE CASCADE
);

CREATE TABLE sign_in_codes (
  email_hash text PRIMARY KEY,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);

-- Fixed-window counters of the limits that protect against guessing and mail flooding.
CREATE TABLE rate_limits (
  subject text NOT NULL,
  name text NOT NULL,
  count integer NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (subject, name)
);

-- Written by every authenticated request. Unlogged, so that a read never waits for a disk flush;
-- a crash only restarts the current minute.
CREATE UNLOGGED TABLE request_counts (
  account_id uuid PRIMARY KEY,
  count integer NOT NULL,
  expires_at timestamptz NOT NULL
) WITH (fillfactor = 50);
