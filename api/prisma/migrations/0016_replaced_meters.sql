-- Marks the first reading of a new meter, to which the old one's hours are carried on.
ALTER TABLE meter_readings ADD COLUMN meter_replaced boolean NOT NULL DEFAULT false;
