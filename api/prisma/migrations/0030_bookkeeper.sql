ALTER TABLE memberships
  DROP CONSTRAINT memberships_role_check,
  ADD CONSTRAINT memberships_role_check
    CHECK (role IN ('owner', 'manager', 'bookkeeper', 'mechanic', 'operator'));
