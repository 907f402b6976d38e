-- Null until the operator acts. Then it is their reason, which may be empty.
ALTER TABLE users ADD suspended_for text;
ALTER TABLE businesses ADD suspended_for text;
