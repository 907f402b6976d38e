-- What a rental still waits for is kept on its own row, so that an index can hold the few that do.
ALTER TABLE rentals
  ADD invoice_sent boolean NOT NULL DEFAULT false,
  ADD rated boolean NOT NULL DEFAULT false;
UPDATE rentals r SET
  invoice_sent = EXISTS (SELECT FROM invoices WHERE source_id = r.id AND state NOT IN ('draft', 'void')),
  rated = EXISTS (SELECT FROM ratings WHERE rental_id = r.id)
WHERE state IN ('returned', 'completed');

CREATE FUNCTION mark_rental_invoice() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE rentals SET invoice_sent = NEW.state <> 'void' WHERE id = NEW.source_id;
  RETURN NULL;
END $$;
CREATE TRIGGER marks_its_rental AFTER UPDATE OF state ON invoices FOR EACH ROW
WHEN (NEW.source_type = 'rental' AND (OLD.state IN ('draft', 'void')) <> (NEW.state IN ('draft', 'void')))
EXECUTE FUNCTION mark_rental_invoice();

CREATE FUNCTION mark_rental_rated() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE rentals SET rated = true WHERE id = NEW.rental_id;
  RETURN NULL;
END $$;
CREATE TRIGGER marks_its_rental AFTER INSERT ON ratings FOR EACH ROW
EXECUTE FUNCTION mark_rental_rated();

-- Each filter of a list has an index that matches it whole, so that a rare value is as quick as a common one.
DROP INDEX rentals_owner_business_id_state_seq_idx, rentals_renter_user_id_state_seq_idx,
  rentals_machine_id_seq_idx, work_orders_business_id_state_seq_idx,
  work_orders_business_id_assignee_user_id_seq_idx;

CREATE INDEX ON rentals (owner_business_id, state, archived_by_owner, seq);
CREATE INDEX ON rentals (renter_user_id, state, archived_by_renter, seq);
CREATE INDEX rentals_of_machine ON rentals (machine_id, owner_business_id, archived_by_owner, seq);
CREATE INDEX rentals_running_by_owner ON rentals (owner_business_id, seq)
  WHERE state IN ('requested', 'approved', 'active');
CREATE INDEX rentals_running_by_renter ON rentals (renter_user_id, seq)
  WHERE state IN ('requested', 'approved', 'active');
CREATE INDEX rentals_unsent ON rentals (owner_business_id, seq)
  WHERE state = 'returned' AND NOT invoice_sent;
CREATE INDEX rentals_unrated ON rentals (renter_user_id, seq) WHERE state = 'completed' AND NOT rated;

CREATE INDEX bookings_blocks ON bookings (machine_id, seq) WHERE rental_id IS NULL;

CREATE INDEX ON work_orders (business_id, state, archived, seq);
CREATE INDEX ON work_orders (business_id, assignee_user_id, archived, seq);
CREATE INDEX ON work_orders (business_id, assignee_user_id, state, archived, seq);
CREATE INDEX work_orders_unfinished_by_assignee ON work_orders (business_id, assignee_user_id, seq)
  WHERE state IN ('open', 'in_progress');
