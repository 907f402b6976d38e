ALTER TABLE machines
  ADD unit_number text NOT NULL DEFAULT '',
  ADD unit_key text NOT NULL DEFAULT '',
  ADD type_name text NOT NULL DEFAULT '',
  ADD description text NOT NULL DEFAULT '',
  ADD notes text NOT NULL DEFAULT '',
  ADD purchased_on date,
  ADD purchase_price bigint CHECK (purchase_price >= 0),
  ADD weekly_rate bigint CHECK (weekly_rate >= 0),
  ADD monthly_rate bigint CHECK (monthly_rate >= 0);

CREATE UNIQUE INDEX ON machines (business_id, unit_key) WHERE unit_key <> '';

-- Unit 2 before Unit 10, and machines with no number last.
CREATE FUNCTION unit_order(unit_key text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN CASE WHEN unit_key = '' THEN '1' ELSE '0' ||
  regexp_replace(regexp_replace(unit_key, '([0-9]+)', '0000000\1', 'g'), '0*([0-9]{8,})', '\1', 'g') END;
CREATE INDEX machines_by_unit ON machines (business_id, unit_order(unit_key) COLLATE "C", seq);
