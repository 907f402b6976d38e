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
