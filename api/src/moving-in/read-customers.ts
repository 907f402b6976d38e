import {
  checkModel,
  CreateCustomerRequest,
  countOf,
  type CustomerColumn,
  type CustomerDetails,
  type Day,
  type Money,
} from '@rigyard/core';
import { readRows, type ReadRows, type Row } from '../sheets/read-rows';
import { CUSTOMER_FORMAT } from './customer-format';

export interface SheetCustomer {
  row: number;
  details: CustomerDetails;
  /** Below zero for credit. */
  opening: Money;
  on: Day | undefined;
}

export type CustomerSheet = ReadRows<CustomerColumn, SheetCustomer>;

/** Other columns take these as empty, which for a balance would drop a debt unseen. */
const NOT_KNOWN = /^(tbc|tbd|unknown|\?+)$/i;

function detailsIn({ values }: Row<CustomerColumn>): CustomerDetails {
  const join = (by: string, ...parts: unknown[]): string => parts.filter(Boolean).join(by);
  const person = join('', values.contactName) || join(' ', values.firstName, values.lastName);
  const name = join('', values.name) || person;
  const town = join(' ', values.town, values.region, values.postcode);
  return {
    name,
    contactName:
      [person, join(' ', values.firstName, values.lastName)].find((each) => each !== name) ?? '',
    email: join('', values.email),
    phone: join(' / ', values.phone, values.mobile),
    address: join('\n', values.address, values.addressLine2, town, values.country),
    taxNumber: join('', values.taxNumber),
    notes: join('', values.notes),
    daysToPay: (values.daysToPay as number | undefined) ?? null,
    taxRatePct: (values.taxRatePct as number | undefined) ?? null,
  };
}

/** A file's customers, by the same rules as their form. */
export async function readCustomers(
  file: Parameters<typeof readRows>[0],
  today: Day,
): Promise<CustomerSheet> {
  const sheet = await readRows(file, CUSTOMER_FORMAT, (row): SheetCustomer | undefined => {
    const typed = detailsIn(row);
    const checked = checkModel(CreateCustomerRequest, typed);
    const opening = Number(row.values.balance ?? 0);
    const on = row.values.balanceOn as Day | undefined;
    if (opening !== 0 && on && on > today)
      row.refuse('balanceOn', 'A balance cannot be dated in the future.');
    if (NOT_KNOWN.test(row.texts.get('balance') ?? ''))
      row.refuse('balance', 'Enter the amount, or leave the cell empty.');
    if (checked.ok) return { row: row.row, details: { ...typed, ...checked.value }, opening, on };
    for (const [field, problem] of Object.entries(checked.fields))
      row.refuse(field as CustomerColumn, problem);
    return undefined;
  });
  const undated = sheet.entries.filter(({ opening, on }) => opening !== 0 && !on);
  if (undated[0]) {
    const message = `With no Balance date, ${countOf(undated.length, 'balance')} will be dated and due today. This is the first.`;
    sheet.warnings.push({ row: undated[0].row, message });
  }
  return sheet;
}
