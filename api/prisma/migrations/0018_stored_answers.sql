-- An answer is dropped when it expires. Its key stays, so a late retry is still not done twice.
-- Until final_by, the request that stored the answer may still replace it.
ALTER TABLE idempotency_keys
  ADD answer_expires_at timestamptz DEFAULT now() + interval '7 days',
  ADD final_by timestamptz;
ALTER TABLE idempotency_keys ALTER answer_expires_at DROP DEFAULT;

CREATE INDEX idempotency_keys_expiring ON idempotency_keys (answer_expires_at)
  WHERE answer_expires_at IS NOT NULL;
CREATE INDEX idempotency_keys_large ON idempotency_keys (user_id)
  WHERE octet_length(encrypted_answer) > 4096;
