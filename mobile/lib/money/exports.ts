import type { AsOfQuery, PeriodQuery, XeroQuery } from '@rigyard/core';
import { saveServerFile } from '@/lib/files/save-file';
import { readStored, writeDurably } from '@/lib/storage/stored';

export interface MoneyExport {
  businessId: string;
  records: 'invoices' | 'ledger' | 'cash-book' | 'customer-balances' | 'journal' | 'xero-invoices';
  /** The filters on screen, so that the file holds what is shown. */
  query: PeriodQuery & AsOfQuery;
}

export function saveExport({ businessId, records, query }: MoneyExport): Promise<void> {
  const name = [records, query.from, query.to, query.on].filter(Boolean).join('_');
  return saveServerFile(`/businesses/${businessId}/${records}.csv`, `${name}.csv`, query);
}

export type XeroChoices = Partial<Omit<XeroQuery, keyof PeriodQuery>>;

// On the device, since a bookkeeper needs them and may store nothing for the business.
const xeroKey = (businessId: string): string => `rigyard/xero/${businessId}`;

export const lastXeroChoices = async (businessId: string): Promise<XeroChoices> =>
  (await readStored<XeroChoices>(xeroKey(businessId)).catch(() => null)) ?? {};

export async function saveXeroInvoices(businessId: string, query: XeroQuery): Promise<void> {
  await saveExport({ businessId, records: 'xero-invoices', query });
  const { from, to, ...choices } = query;
  await writeDurably(xeroKey(businessId), choices);
}
