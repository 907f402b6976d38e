-- A copy of the invoice's, like business_id, so that a customer's ledger and statement have an index.
ALTER TABLE invoice_entries ADD COLUMN customer_key text, DISABLE TRIGGER append_only;
UPDATE invoice_entries e SET customer_key = i.customer_key FROM invoices i WHERE i.id = e.invoice_id;
ALTER TABLE invoice_entries ALTER COLUMN customer_key SET NOT NULL, ENABLE TRIGGER append_only;
CREATE INDEX ON invoice_entries (business_id, customer_key, date, seq);

-- Everyone who was sent an invoice, named as on the latest, so that a page of them reads no others.
CREATE TABLE customers (
  business_id uuid NOT NULL,
  key text NOT NULL,
  user_id uuid,
  name text NOT NULL,
  last_seq bigint NOT NULL,
  invoice_count bigint NOT NULL,
  PRIMARY KEY (business_id, key)
) WITH (fillfactor = 70);
CREATE INDEX ON customers (business_id, lower(name), key);
CREATE INDEX ON invoices (business_id, customer_key) WHERE state IN ('sent', 'partially_paid');

INSERT INTO customers (business_id, key, user_id, name, last_seq, invoice_count)
SELECT DISTINCT ON (business_id, customer_key) business_id, customer_key, customer_user_id,
  customer_name, seq, count(*) OVER (PARTITION BY business_id, customer_key)
FROM invoices WHERE issued_at IS NOT NULL ORDER BY business_id, customer_key, seq DESC;

CREATE FUNCTION count_for_customer() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO customers AS c (business_id, key, user_id, name, last_seq, invoice_count)
  VALUES (NEW.business_id, NEW.customer_key, NEW.customer_user_id, NEW.customer_name, NEW.seq, 1)
  ON CONFLICT (business_id, key) DO UPDATE
  SET name = CASE WHEN NEW.seq > c.last_seq THEN NEW.customer_name ELSE c.name END,
      last_seq = greatest(c.last_seq, NEW.seq), invoice_count = c.invoice_count + 1;
  RETURN NULL;
END $$;

-- Deferred, so that the customer's row is a transaction's last lock and cannot join a deadlock.
CREATE CONSTRAINT TRIGGER counted_once_sent AFTER INSERT OR UPDATE OF issued_at ON invoices
INITIALLY DEFERRED FOR EACH ROW WHEN (NEW.issued_at IS NOT NULL)
EXECUTE FUNCTION count_for_customer();
