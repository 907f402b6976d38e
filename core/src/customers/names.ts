import { plainLetters } from '../common/fold';

const TYPED = 'name:';

/** The key of an account, or of a name that was typed on an invoice. */
export const customerKeyOf = (userId: string | null, name: string): string =>
  userId ?? `${TYPED}${name.toLowerCase().replace(/\s+/g, ' ')}`;

/** A draft whose customer was not chosen. Sending finds or makes the record. */
export const hasTypedCustomer = (draft: { customerKey: string }): boolean =>
  draft.customerKey.startsWith(TYPED);

export const chosenCustomerOf = (draft: {
  customerKey: string;
  customerId: string | null;
}): string | null => (hasTypedCustomer(draft) ? null : draft.customerId);

/** The same for names that differ only in case, accents, spacing or the kind of apostrophe. */
export const nameIdentityOf = (name: string): string =>
  plainLetters(name.replace(/[`´‘’‛ʹʻʼ′]/g, "'")).replace(/[\s\p{Cf}]/gu, '');
