CREATE EXTENSION IF NOT EXISTS btree_gist;
CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- One row, written at first start.
CREATE TABLE installation (
  id boolean PRIMARY KEY DEFAULT true CHECK (id),
  signing_key text NOT NULL,
  has_been_live boolean NOT NULL DEFAULT false
);

CREATE TABLE scheduled_jobs (
  name text PRIMARY KEY,
  next_run_at timestamptz NOT NULL
);

-- Rows, not sequences: a sequence skips numbers after a crash or a rollback.
CREATE TABLE counters (
  business_id uuid NOT NULL,
  name text NOT NULL,
  value integer NOT NULL,
  PRIMARY KEY (business_id, name)
);

CREATE TABLE idempotency_keys (
  user_id uuid NOT NULL,
  key text NOT NULL,
  fingerprint text NOT NULL,
  status integer NOT NULL,
  answer text,
  PRIMARY KEY (user_id, key)
);
