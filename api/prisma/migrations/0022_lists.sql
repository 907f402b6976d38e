-- The twin of `searchText` in core.
CREATE FUNCTION search_text(VARIADIC fields text[]) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN ' ' || array_to_string(ARRAY(SELECT fold(field) FROM unnest(fields) field), ' ') || ' ';

-- INV-00012 as people type it: INV-12.
CREATE FUNCTION unpadded(number text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN regexp_replace(number, '(?<![0-9])0+(?=[0-9])', '');

-- Short enough for an index entry and a cursor.
CREATE FUNCTION sort_text(words text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN left(fold(words), 100);

UPDATE machines SET
  search_text = search_text(name, make, model, serial, type_name, unit_number,
    coalesce('Unit ' || nullif(unit_number, ''), '')),
  sort_name = left(replace(replace(translate(sort_name, 'ðħς', 'dhσ'), 'œ', 'oe'), 'þ', 'th'), 200),
  serial_key = replace(replace(translate(serial_key, 'ðħς', 'dhσ'), 'œ', 'oe'), 'þ', 'th');

DROP INDEX invoices_by_text;
ALTER TABLE invoices ADD search_text text NOT NULL DEFAULT '', DISABLE TRIGGER USER;
UPDATE invoices SET search_text = search_text(number, unpadded(number), customer_name);
ALTER TABLE invoices ENABLE TRIGGER USER;

CREATE FUNCTION index_invoice() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.search_text := search_text(NEW.number, unpadded(NEW.number), NEW.customer_name);
  RETURN NEW;
END $$;
CREATE TRIGGER indexed BEFORE INSERT OR UPDATE OF customer_name ON invoices
FOR EACH ROW EXECUTE FUNCTION index_invoice();

-- Searches read the whole list of pending entries, so it is kept short.
CREATE INDEX invoices_by_text ON invoices USING gin (search_text gin_trgm_ops)
  WITH (gin_pending_list_limit = 256);

-- No sort goes by what a payment changes, such as the balance.
CREATE INDEX invoices_by_name ON invoices (business_id, sort_text(customer_name), seq);
CREATE INDEX invoices_by_due ON invoices (business_id, coalesce(due_date, 'infinity'), seq);
CREATE INDEX invoices_by_total ON invoices (business_id, total, seq);

CREATE INDEX invoice_entries_by_amount
  ON invoice_entries (business_id, (CASE kind WHEN 'payment' THEN amount ELSE -amount END), seq)
  WHERE payment_id IS NOT NULL;

CREATE INDEX work_orders_by_title ON work_orders (business_id, archived, sort_text(title), seq);
CREATE INDEX work_orders_by_due
  ON work_orders (business_id, archived, coalesce(due_date, 'infinity'), seq);

-- The planner must learn the new texts. Figures taken from an empty table would mislead it.
DO $$ BEGIN
  IF EXISTS (SELECT FROM invoices OFFSET 1000) THEN ANALYZE invoices; END IF;
END $$;

CREATE INDEX rentals_by_start ON rentals (owner_business_id, archived_by_owner, start_date, seq);
CREATE INDEX rentals_by_end ON rentals (owner_business_id, archived_by_owner, end_date, seq);
