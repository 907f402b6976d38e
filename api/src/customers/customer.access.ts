import type { Permission } from '@rigyard/core';
import { OnRecord, type AccessTarget } from '../common/access/access';
import { qb } from '../database/sql';

/** Its party is the linked account. */
export const CUSTOMER: AccessTarget = {
  noun: 'customer',
  locate: (id) =>
    qb
      .selectFrom('customers')
      .select(['business_id', 'user_id as party_user_id'])
      .where('id', '=', ({ fn }) =>
        fn.coalesce(
          qb.selectFrom('customer_aliases').select('survivor_id').where('id', '=', id),
          id,
        ),
      ),
};

/** The route's `:id` may be a merged customer's, so go by the record that `CustomerRecords` gives. */
export const OnCustomer = (permission: Permission): MethodDecorator =>
  OnRecord(CUSTOMER, { permission });
