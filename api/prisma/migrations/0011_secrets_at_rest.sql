-- Sessions and request keys are filed under a hash of what their holder sends, so that a copy of
-- the database gives neither. Tokens and keys from before keep working.
UPDATE sessions SET id = left(encode(sha256(convert_to(id::text, 'UTF8')), 'hex'), 32)::uuid;
ALTER TABLE sessions ADD seen_at timestamptz NOT NULL DEFAULT now();

-- `answer` keeps those that were stored before answers were encrypted.
ALTER TABLE idempotency_keys
  ALTER key TYPE uuid USING left(encode(sha256(convert_to(key, 'UTF8')), 'hex'), 32)::uuid,
  ADD encrypted_answer bytea;
