-- A counter rating is of a whole contract, and of no machine. Its rental is the contract's first completed one.
-- Each `hidden_for` is null until the operator acts. Then it is their reason.
ALTER TABLE ratings
  ALTER machine_id DROP NOT NULL,
  ADD contract_id uuid UNIQUE REFERENCES contracts,
  ADD hidden_for text,
  ADD reply_hidden_for text,
  ADD CHECK ((contract_id IS NULL) <> (machine_id IS NULL));

DROP INDEX ratings_business_id_seq_idx, ratings_business_id_stars_seq_idx,
  ratings_business_id_expr_seq_idx, ratings_unanswered;
CREATE INDEX ratings_newest ON ratings (business_id, (contract_id IS NOT NULL), seq);
CREATE INDEX ratings_highest ON ratings (business_id, (contract_id IS NOT NULL), stars, seq);
CREATE INDEX ratings_lowest ON ratings (business_id, (contract_id IS NOT NULL), (-stars), seq);
CREATE INDEX ratings_with_words ON ratings (business_id, (contract_id IS NOT NULL), seq) WHERE comment <> '';
CREATE INDEX ratings_unanswered ON ratings (business_id, (contract_id IS NOT NULL), seq)
  WHERE reply IS NULL AND withdrawn_at IS NULL AND hidden_for IS NULL;

-- A table of their own keeps counter ratings out of every other average.
CREATE TABLE counter_tallies (LIKE rating_tallies INCLUDING DEFAULTS, PRIMARY KEY (subject_id));

CREATE OR REPLACE FUNCTION mark_rental_rated() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE rentals SET rated = true WHERE id = NEW.rental_id OR contract_id = NEW.contract_id;
  RETURN NULL;
END $$;

CREATE TABLE rating_reports (
  rating_id uuid NOT NULL REFERENCES ratings,
  part text NOT NULL CHECK (part IN ('rating', 'reply')),
  user_id uuid NOT NULL REFERENCES users,
  reason text NOT NULL,
  created_at timestamptz NOT NULL,
  closed boolean NOT NULL DEFAULT false,
  PRIMARY KEY (rating_id, part, user_id)
);

-- For a yard's track record.
CREATE INDEX rentals_requested_of ON rentals (owner_business_id, seq) WHERE origin = 'marketplace';

CREATE INDEX machines_of_a_model ON machines (business_id, fold(model)) WHERE model <> '';
