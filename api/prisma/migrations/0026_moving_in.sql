ALTER TABLE businesses ADD logo_sha256 text;

-- The numbers before the first one that a business chose.
ALTER TABLE counters ADD skipped integer NOT NULL DEFAULT 0;

CREATE TABLE saved_charges (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  business_id uuid NOT NULL REFERENCES businesses,
  kind text NOT NULL CHECK (kind IN ('charge', 'labour', 'part')),
  description text NOT NULL,
  unit_price bigint NOT NULL CHECK (unit_price >= 0)
);
CREATE INDEX ON saved_charges (business_id);

CREATE INDEX invoices_brought_forward ON invoices (customer_id) WHERE source_type = 'opening_balance';

-- The money of a write that never finished is the only money that is ever deleted.
ALTER FUNCTION undo_import_slice RENAME TO undo_imported_rows;
CREATE FUNCTION undo_import_slice(note import_undo) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  i invoices;
  h held_records;
BEGIN
  PERFORM set_config('rigyard.allowed', 'DELETE', true);
  IF note.table_name = 'invoices' AND note.old_rows = '[]' THEN
    DELETE FROM invoice_entries WHERE invoice_id = ANY(note.ids);
    DELETE FROM owed_spans WHERE invoice_id = ANY(note.ids);
    FOR i IN DELETE FROM invoices WHERE id = ANY(note.ids) RETURNING * LOOP
      PERFORM add_to_invoice_sums(i, -1, -i.total, 0, 0);
      PERFORM add_to_movement_sums(i.business_id, 'sent', i.issued_on, NULL, 0, true, -i.total, 0);
      UPDATE money_days SET invoiced = invoiced - i.total
      WHERE (business_id, date, slot) = (
        SELECT business_id, date, slot FROM money_days
        WHERE business_id = i.business_id AND date = i.issued_on LIMIT 1);
      UPDATE customers SET invoice_count = invoice_count - 1 WHERE id = i.customer_id;
      UPDATE counters SET value = value - 1 WHERE business_id = i.business_id AND name = 'INV';
    END LOOP;
    DELETE FROM money_days d WHERE business_id = note.business_id AND (invoiced, credited, collected) = (0, 0, 0)
      AND NOT EXISTS (SELECT FROM invoice_entries e WHERE e.business_id = d.business_id AND e.date = d.date);
  ELSIF note.table_name = 'held_records' THEN
    FOR h IN DELETE FROM held_records WHERE customer_id = ANY(note.ids) AND kind = 'imported' RETURNING * LOOP
      PERFORM add_to_movement_sums(h.business_id, h.kind, h.date, h.method, 0, false, -h.amount, 0);
    END LOOP;
  ELSIF note.table_name = 'contract_bills' THEN
    FOR i IN
      WITH drafted AS (
        DELETE FROM contract_bills WHERE contract_id = ANY(note.ids)
          AND invoice_id NOT IN (SELECT invoice_id FROM jsonb_populate_recordset(NULL::contract_bills, note.old_rows))
        RETURNING invoice_id)
      DELETE FROM invoices WHERE id = ANY(ARRAY(SELECT invoice_id FROM drafted)) RETURNING *
    LOOP
      PERFORM add_to_invoice_sums(i, -1, -i.total, 0, 0);
      UPDATE counters SET value = value - 1 WHERE business_id = i.business_id AND name = 'INV';
    END LOOP;
  ELSIF note.table_name = 'counters' THEN
    -- Only that of invoices: a request from the marketplace may have taken a contract's number meanwhile.
    DELETE FROM counters WHERE business_id = note.business_id AND name = 'INV';
    INSERT INTO counters SELECT * FROM jsonb_populate_recordset(NULL::counters, note.old_rows) WHERE name = 'INV';
  ELSE
    IF note.table_name = 'machines' THEN
      -- The operator waits in no line, and may have taken a listing down meanwhile.
      note.old_rows := to_jsonb(ARRAY(SELECT jsonb_array_elements(note.old_rows) - 'taken_down_for'));
    END IF;
    PERFORM set_config('rigyard.allowed', 'UPDATE', true);
    PERFORM undo_imported_rows(note);
  END IF;
  DELETE FROM movement_sums
  WHERE business_id = note.business_id AND amount = 0 AND (brought_forward OR kind = 'imported');
  PERFORM set_config('rigyard.allowed', '', true);
END $$;
