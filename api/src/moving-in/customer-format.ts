import {
  CUSTOMER_COLUMN_LABELS,
  QUANTITY_DECIMALS,
  readDecimal,
  type CustomerColumn,
} from '@rigyard/core';
import { dayCell, fromReading, MONEY, TEXT, type CellKind } from '../sheets/cells';
import { byHeadings } from '../sheets/headings';
import type { Format, ShownRow } from '../sheets/read-rows';
import type { Columns } from '../sheets/read-sheet';
import { isFilled, quoted, textOf, type Cell } from '../sheets/table';
import {
  hasWords,
  isShortened,
  isTotal,
  saysNothing,
  spellingKey,
  spellings,
} from '../sheets/words';

const ofAddress = (list: string): string[] =>
  ['billing', 'billingaddress', 'po', ''].flatMap((kind) =>
    spellings(list).map((part) => kind + part),
  );

/** The most telling first. A bare "amount" or "total" is left out on purpose: it may be a year's sales. */
const knownColumns = byHeadings<CustomerColumn>(
  {
    name: spellings(`customer name, customer, client name, client, company name, company, business name,
    account name, display name, organisation, organization, debtor, kunde, firma, cliente, empresa,
    société, klant, name, full name, nom, nombre, nome, naam`),
    contactName: spellings(
      'contact person, contact name, contact, primary contact, attention, attn, ansprechpartner',
    ),
    firstName: spellings('first name, given name, vorname, prénom'),
    lastName: spellings('last name, surname, family name, nachname'),
    email: spellings(
      'email, email address, billing email, main email, contact email, mail, courriel, correo',
    ),
    phone:
      spellings(`phone, phone number, telephone, tel, main phone, work phone, contact phone, contact number,
    contact no, telefon, teléfono`),
    mobile: spellings('mobile, mobile number, mobile phone, cell, cell phone, mobil'),
    address: ofAddress(
      'address, address line 1, address 1, street, street address, bill to, adresse, straße, dirección',
    ),
    addressLine2: ofAddress('address line 2, address 2, street 2'),
    town: ofAddress('town, city, suburb, ort, ville, ciudad'),
    region: ofAddress('region, state, province, county'),
    postcode: ofAddress('postcode, postal code, zip, zip code, plz, code postal'),
    country: ofAddress('country, land, pays'),
    taxNumber:
      spellings(`tax number, tax no, tax id, vat number, vat no, vat id, vat reg, gst number, gst no, gstin,
    abn, ein, tin, ust-idnr, nif`),
    daysToPay: spellings(
      'days to pay, payment terms, terms, terms days, payment days, credit days, net days, zahlungsziel',
    ),
    taxRatePct: spellings(
      'tax rate, tax rate pct, tax pct, vat rate, vat rate pct, vat pct, gst rate, gst pct',
    ),
    notes: spellings('notes, note, private notes, comments, comment, memo, remarks'),
    balance:
      spellings(`opening balance, balance, open balance, balance due, outstanding balance, current balance,
    balance total, outstanding, amount due, amount owed, owed, owing, saldo, solde`),
    balanceOn: spellings(
      'balance date, opening balance date, balance as of, balance on, as of, as of date, as at, date, datum',
    ),
  },
  { daysToPay: ['days'] },
);

/** "Customer no." and "Company #" hold numbers, which must not be taken for names. */
const NUMBERING = /^(customer|client|company|debtor)\W*(#|no\b)/i;

function columnsOf(row: Cell[]): Columns<CustomerColumn> {
  const headings = row.map((cell) => textOf(cell).replace('%', ' pct '));
  const columns = knownColumns(headings.map((heading) => (NUMBERING.test(heading) ? '' : heading)));
  // Beside a company's column, a plain name is its contact's.
  const person = headings.findIndex((heading) =>
    ['name', 'fullname'].includes(spellingKey(heading)),
  );
  if (person >= 0 && person !== columns.get('name') && !columns.has('contactName'))
    columns.set('contactName', person);
  return (['name', 'contactName', 'lastName'] as const).some((field) => columns.has(field))
    ? columns
    : new Map();
}

/** Books write a credit as -50, (50), 50- or 50 CR. A dash after the decimal mark only stands for no cents. */
const CREDIT_MARKS = [
  /^(\D*)[-−–](?=\D*\d)/,
  /^(\D*)\((?=.*\)\D*$)/,
  /(\d\s*)[-−–](?=\D*$)/,
  /([\d\s])cr\.?$/i,
];

const BALANCE: CellKind = {
  holds: 'money',
  read(text, context) {
    const mark = CREDIT_MARKS.find((each) => each.test(text));
    const bare = mark
      ? text.replace(mark, '$1').replace(')', '')
      : text.replace(/([\d\s])dr\.?$/i, '$1');
    const result = MONEY.read(bare, context);
    return mark && result.value ? { value: -result.value } : result;
  },
};

const AT_ONCE = spellings(
  'cod, cash, cash on delivery, due on receipt, on receipt, upon receipt, immediate, prepaid',
);

const DAYS_TO_PAY: CellKind = {
  holds: 'other',
  read(text) {
    if (AT_ONCE.includes(spellingKey(text))) return { value: 0 };
    const days = /^(?:net|n)?\s*(\d+)(?:[.,]00?)?\s*(?:d|days?|tage)?(?:\s*net)?$/i.exec(text)?.[1];
    return days
      ? { value: Number(days) }
      : { problem: 'Write a number of days, such as 30 or Net 30.' };
  },
};

const TAX_RATE: CellKind = {
  holds: 'number',
  read(text, { decimalMark }) {
    if (/^(tax.)?exempt$/i.test(text)) return { value: 0 };
    const result = fromReading(
      readDecimal(text.replace(/\s*%$/, ''), QUANTITY_DECIMALS, decimalMark),
    );
    const mayBeShare = !text.includes('%') && Number(result.value) > 0 && Number(result.value) < 1;
    return mayBeShare
      ? { problem: 'This could be a share or a percentage. Write it with a % sign.' }
      : result;
  },
};

const DETAIL: CellKind = {
  holds: 'text',
  read(value) {
    if (isShortened(value))
      return { warning: 'The spreadsheet has shortened this, so it is left out.' };
    return saysNothing(value) ? {} : { value: value.replace(/\r\n?/g, '\n') };
  },
};

function whyLeftOut({ texts, cells }: ShownRow<CustomerColumn>): string | undefined {
  const words = texts.get('name') ?? textOf(cells.find(isFilled));
  const canBeReached = (['email', 'phone', 'address'] as const).some((field) => texts.has(field));
  if (isTotal(words) && !canBeReached)
    return `${quoted(words)} is a row of totals, so it is left out.`;
  return hasWords(texts.values()) ? undefined : 'This row holds no customer, so it is left out.';
}

export const CUSTOMER_FORMAT: Format<CustomerColumn> = {
  labels: CUSTOMER_COLUMN_LABELS,
  kinds: {
    name: { holds: 'text', read: (text) => ({ value: text.replace(/[\s\p{Cc}]+/gu, ' ') }) },
    contactName: DETAIL,
    firstName: TEXT,
    lastName: TEXT,
    email: DETAIL,
    phone: DETAIL,
    mobile: DETAIL,
    address: DETAIL,
    addressLine2: DETAIL,
    town: DETAIL,
    region: DETAIL,
    postcode: DETAIL,
    country: DETAIL,
    taxNumber: DETAIL,
    notes: DETAIL,
    daysToPay: DAYS_TO_PAY,
    taxRatePct: TAX_RATE,
    balance: BALANCE,
    balanceOn: dayCell(),
  },
  columnsOf,
  whyLeftOut,
  noHeadings:
    'No column names the customers. Give one the heading "Name", or start from the template.',
};
