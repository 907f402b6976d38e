-- The twin of `fold` in core. A test holds the two together.
CREATE FUNCTION fold(words text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN replace(replace(replace(replace(translate(
  regexp_replace(lower(normalize(words, NFKD)),
    '[\u0001-\u002f\u003a-\u0040\u005b-\u0060\u007b-\u00bf\u02b9-\u036f\u2000-\u206f\u2212\u3001-\u3003\ufeff]', '', 'g'),
  'øłđðħıς', 'olddhiσ'), 'ß', 'ss'), 'æ', 'ae'), 'œ', 'oe'), 'þ', 'th');

ALTER TABLE businesses
  ADD phone text NOT NULL DEFAULT '',
  ADD terms text NOT NULL DEFAULT '',
  ADD logo_url text;

DROP TRIGGER counted_once_sent ON invoices;
DROP TABLE customers;

CREATE TABLE customers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  business_id uuid NOT NULL REFERENCES businesses,
  user_id uuid REFERENCES users,
  name text NOT NULL,
  contact_name text NOT NULL DEFAULT '',
  email text NOT NULL DEFAULT '',
  phone text NOT NULL DEFAULT '',
  address text NOT NULL DEFAULT '',
  tax_number text NOT NULL DEFAULT '',
  days_to_pay integer CHECK (days_to_pay >= 0),
  tax_rate_pct numeric(5, 3) CHECK (tax_rate_pct BETWEEN 0 AND 30),
  notes text NOT NULL DEFAULT '',
  -- False for an account that has only asked for a rental.
  listed boolean NOT NULL DEFAULT true,
  archived boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  -- Triggers keep the rest. A key that is not given is the id.
  key text NOT NULL DEFAULT '',
  folded_name text NOT NULL DEFAULT '',
  search_text text NOT NULL DEFAULT '',
  invoice_count bigint NOT NULL DEFAULT 0,
  UNIQUE (business_id, key),
  UNIQUE (user_id, business_id)
) WITH (fillfactor = 85);

-- The keys and ids of customers that were merged, each leading to its survivor.
CREATE TABLE customer_aliases (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  key text NOT NULL,
  survivor_id uuid NOT NULL REFERENCES customers ON DELETE CASCADE,
  UNIQUE (business_id, key)
);
CREATE INDEX ON customer_aliases (survivor_id);

CREATE FUNCTION index_customer() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.key := coalesce(nullif(NEW.key, ''), NEW.id::text);
  NEW.folded_name := fold(NEW.name);
  NEW.search_text := concat_ws(' ', '', NEW.folded_name, fold(NEW.contact_name), fold(NEW.email),
    fold(NEW.phone), fold(NEW.tax_number), '');
  RETURN NEW;
END $$;
CREATE TRIGGER indexed BEFORE INSERT OR UPDATE OF name, contact_name, email, phone, tax_number
ON customers FOR EACH ROW EXECUTE FUNCTION index_customer();

-- A key is named and addressed as on its latest sent invoice.
INSERT INTO customers (business_id, key, user_id, name, address, created_at, invoice_count)
SELECT DISTINCT ON (i.business_id, i.customer_key) i.business_id, i.customer_key,
  CASE WHEN u.deleted_at IS NULL THEN u.id END, coalesce(nullif(i.customer_name, ''), u.display_name),
  i.customer_details, min(i.created_at) OVER same, count(i.issued_at) OVER same
FROM invoices i LEFT JOIN users u ON u.id = i.customer_user_id
WHERE i.customer_key <> 'name:'
WINDOW same AS (PARTITION BY i.business_id, i.customer_key)
ORDER BY i.business_id, i.customer_key, i.issued_at IS NULL, i.seq DESC;

INSERT INTO customers (business_id, key, user_id, name, created_at, listed)
SELECT r.owner_business_id, u.id, CASE WHEN u.deleted_at IS NULL THEN u.id END, u.display_name,
  min(r.created_at),
  u.deleted_at IS NULL AND bool_or(r.state NOT IN ('requested', 'declined', 'cancelled')
    OR r.timeline @> '[{"state": "approved"}]')
FROM rentals r JOIN users u ON u.id = r.renter_user_id
GROUP BY r.owner_business_id, u.id
ON CONFLICT DO NOTHING;

CREATE INDEX customers_listed ON customers (business_id, archived, folded_name, id) WHERE listed;
CREATE INDEX ON customers (business_id, folded_name);
CREATE INDEX customers_by_text ON customers USING gin (search_text gin_trgm_ops)
  WITH (gin_pending_list_limit = 64);

-- `customer_id` and `account_user_id` say where a record is filed and who may open it. No seal
-- covers them, and only a merge changes them. Payments and entries copy the account as `customer_user_id`.
ALTER TABLE invoices
  ADD customer_id uuid,
  ADD account_user_id uuid,
  DROP CONSTRAINT invoices_source_type_check,
  ADD CONSTRAINT invoices_source_type_check
    CHECK (source_type IN ('rental', 'work_order', 'manual', 'opening_balance')),
  DISABLE TRIGGER USER;
ALTER TABLE invoice_entries ADD customer_id uuid, DROP customer_key, DISABLE TRIGGER USER;
DROP INDEX invoices_business_id_customer_key_seq_idx, invoices_business_id_customer_key_idx,
  invoices_customer_user_id_seq_idx;

UPDATE invoices i SET customer_id = c.id, account_user_id = i.customer_user_id
FROM customers c WHERE c.business_id = i.business_id AND c.key = i.customer_key;
UPDATE invoice_entries e SET customer_id = i.customer_id FROM invoices i WHERE i.id = e.invoice_id;

ALTER TABLE invoices ADD FOREIGN KEY (customer_id) REFERENCES customers, ENABLE TRIGGER USER;
ALTER TABLE invoice_entries ALTER customer_id SET NOT NULL, ENABLE TRIGGER USER;
CREATE INDEX ON invoices (customer_id, seq);
CREATE INDEX invoices_open_by_customer ON invoices (business_id, customer_id, due_date)
  WHERE state IN ('sent', 'partially_paid');
CREATE INDEX ON invoices (account_user_id, seq) WHERE account_user_id IS NOT NULL;
CREATE INDEX ON invoice_entries (customer_id, date, seq);

CREATE OR REPLACE FUNCTION count_for_customer() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE customers SET invoice_count = invoice_count + 1 WHERE id = NEW.customer_id;
  RETURN NULL;
END $$;
CREATE TRIGGER counted_once_sent AFTER INSERT OR UPDATE OF issued_at ON invoices
FOR EACH ROW WHEN (NEW.issued_at IS NOT NULL) EXECUTE FUNCTION count_for_customer();

-- The customer that an id or a key leads to today.
CREATE FUNCTION customer_of(business uuid, wanted text) RETURNS uuid LANGUAGE plpgsql STABLE AS $$
DECLARE
  wanted_id uuid := substring(wanted FROM '^[0-9a-fA-F]{8}(?:-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$');
BEGIN
  RETURN coalesce(
    (SELECT CASE WHEN business_id = business THEN id END FROM customers WHERE id = wanted_id),
    (SELECT id FROM customers WHERE business_id = business AND key = wanted),
    (SELECT survivor_id FROM customer_aliases
     WHERE business_id = business AND (id = wanted_id OR key = wanted)));
END $$;

CREATE OR REPLACE FUNCTION refuse_rewrite() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF current_setting('rigyard.allowed', true) = TG_OP THEN
    RETURN NEW;
  END IF;
  RAISE EXCEPTION 'Money records are only added to: % on % is refused', TG_OP, TG_TABLE_NAME
    USING ERRCODE = 'integrity_constraint_violation';
END $$;

-- Every table with a `customer_id`, in the order of locks, but for those whose rows go with the customer.
CREATE FUNCTION tables_filed_by_customer() RETURNS SETOF regclass LANGUAGE sql STABLE AS $$
  SELECT t.oid::regclass FROM pg_class t JOIN pg_attribute a ON a.attrelid = t.oid
  WHERE t.relnamespace = current_schema()::regnamespace AND t.relkind = 'r'
    AND a.attname = 'customer_id'
    AND NOT EXISTS (
      SELECT FROM pg_constraint WHERE conrelid = t.oid AND conkey = ARRAY[a.attnum] AND confdeltype = 'c')
  ORDER BY array_position(ARRAY['invoices', 'contracts'], t.relname::text), t.relname
$$;

CREATE FUNCTION customer_is_referred_to(customer uuid) RETURNS boolean LANGUAGE plpgsql AS $$
DECLARE
  filed regclass;
  is_referred boolean;
BEGIN
  FOR filed IN SELECT tables_filed_by_customer() LOOP
    EXECUTE format('SELECT EXISTS (SELECT FROM %s WHERE customer_id = $1)', filed)
      INTO is_referred USING customer;
    EXIT WHEN is_referred;
  END LOOP;
  RETURN is_referred;
END $$;

-- Files invoices under another customer, and opens them to the account.
CREATE FUNCTION refile_invoices(moved uuid[], merged uuid, survivor uuid, account uuid)
RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  PERFORM set_config('rigyard.allowed', 'UPDATE', true);
  -- A draft may have gone to a third customer since it was chosen. As text, the test uses no index.
  WITH changed AS (
    UPDATE invoices SET customer_id = survivor, account_user_id = coalesce(account, account_user_id)
    WHERE id = ANY(moved) AND customer_id::text IN (merged::text, survivor::text)
    RETURNING id)
  SELECT array_agg(id) INTO moved FROM changed;
  UPDATE invoice_entries SET customer_id = survivor, customer_user_id = coalesce(account, customer_user_id)
  WHERE invoice_id = ANY(moved);
  UPDATE payments SET customer_user_id = account WHERE invoice_id = ANY(moved) AND account IS NOT NULL;
  UPDATE owed_spans SET customer_id = survivor WHERE invoice_id = ANY(moved);
  PERFORM set_config('rigyard.allowed', '', true);
END $$;

-- Files all of one customer's records under another.
CREATE FUNCTION refile_customer(merged uuid, survivor uuid) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  filed regclass;
BEGIN
  PERFORM set_config('rigyard.allowed', 'UPDATE', true);
  FOR filed IN SELECT tables_filed_by_customer() LOOP
    EXECUTE format('UPDATE %s SET customer_id = $2 WHERE customer_id = $1', filed) USING merged, survivor;
  END LOOP;
  PERFORM set_config('rigyard.allowed', '', true);
END $$;
