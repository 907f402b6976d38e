import { joined, type Customer } from '@rigyard/core';

/** Enough to tell two customers of one name apart. */
export const describeCustomer = ({
  archived,
  contactName,
  address,
  phone,
  email,
  userId,
}: Customer): string =>
  joined(
    archived && 'Archived',
    contactName,
    address.split('\n')[0],
    phone || email,
    !!userId && 'Has an account',
  );
