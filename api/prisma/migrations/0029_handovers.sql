-- What was noted as a rental's machine left or came back. Each direction is a chain of seals. The rental
-- says whose it is, so a merged customer or a deleted account changes no row here.
CREATE TABLE handover_entries (
  rental_id uuid NOT NULL REFERENCES rentals,
  direction text NOT NULL CHECK (direction IN ('out', 'back')),
  position integer NOT NULL CHECK (position > 0),
  facts jsonb,
  note text NOT NULL,
  photo_id uuid REFERENCES attachments,
  photo_sha256 text,
  actor_name text NOT NULL,
  created_at timestamptz NOT NULL,
  seal text NOT NULL,
  PRIMARY KEY (rental_id, direction, position),
  CHECK ((photo_id IS NULL) = (photo_sha256 IS NULL))
);
CREATE UNIQUE INDEX handover_happens_once ON handover_entries (rental_id, direction) WHERE facts IS NOT NULL;
CREATE UNIQUE INDEX ON handover_entries (photo_id) WHERE photo_id IS NOT NULL;

CREATE FUNCTION refuse_handover_rewrite() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'Handovers are only added to: % is refused', TG_OP
    USING ERRCODE = 'integrity_constraint_violation';
END $$;

CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON handover_entries
FOR EACH STATEMENT EXECUTE FUNCTION refuse_handover_rewrite();
