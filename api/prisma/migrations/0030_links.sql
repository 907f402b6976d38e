-- Each opens one invoice, or one customer's statement and invoices. Revoking deletes it.
CREATE TABLE shared_links (
  -- A hash of its token.
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  invoice_id uuid REFERENCES invoices ON DELETE CASCADE,
  customer_id uuid REFERENCES customers ON DELETE CASCADE,
  CHECK ((invoice_id IS NULL) <> (customer_id IS NULL))
);
CREATE INDEX ON shared_links (invoice_id);
CREATE INDEX ON shared_links (customer_id);

CREATE TABLE reminder_schedules (
  business_id uuid PRIMARY KEY REFERENCES businesses ON DELETE CASCADE,
  -- After an invoice's due date. With none, reminders are off.
  days integer[] NOT NULL,
  -- Where the server was reached when they were chosen, for links while it has no public address.
  called_at text NOT NULL,
  -- The business's own day.
  last_run_on date
);

-- Customers who get no automatic reminders.
CREATE TABLE reminder_exemptions (
  customer_id uuid PRIMARY KEY REFERENCES customers ON DELETE CASCADE
);
