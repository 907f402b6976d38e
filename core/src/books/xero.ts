import type { InvoiceLine, InvoiceLineKind } from '../billing/invoices';
import { PeriodQuery } from '../billing/reports';
import { formatDay, type Day } from '../common/days';
import { IsOneOf, IsText } from '../models';
import type { Money } from '../numbers/money';
import { apportion } from '../numbers/shares';
import { lineAmount } from '../numbers/totals';

const DATE_PATTERNS = { day_first: 'DD/MM/YYYY', month_first: 'MM/DD/YYYY' };

export const XERO_DEFAULTS = { hireCode: '200', taxType: 'Tax on Sales', noTaxType: 'Tax Exempt' };

const IsCode = (): PropertyDecorator => IsText({ max: 10, optional: true });

/** Codes and tax names must be the Xero organisation's own. */
export class XeroQuery extends PeriodQuery {
  /** It has no default, since a wrong guess would put 3 April in March without a word. */
  @IsOneOf(Object.keys(DATE_PATTERNS), { whenMissing: 'Choose how your Xero writes dates.' })
  dates!: keyof typeof DATE_PATTERNS;

  /** Also stands for any of the next three that is blank. */
  @IsCode() hireCode?: string;
  @IsCode() labourCode?: string;
  @IsCode() partsCode?: string;
  @IsCode() otherCode?: string;

  /** `{rate}` in it stands for the invoice's rate. */
  @IsText({ max: 50, optional: true })
  taxType?: string;

  @IsText({ max: 50, optional: true })
  noTaxType?: string;
}

const CODES = {
  hire: 'hireCode',
  labour: 'labourCode',
  part: 'partsCode',
  charge: 'otherCode',
  deposit: 'otherCode',
} as const satisfies Record<InvoiceLineKind, keyof XeroQuery>;

export const xeroDate = (day: Day, { dates }: XeroQuery): string =>
  formatDay(day, DATE_PATTERNS[dates]);

export interface XeroLine extends InvoiceLine {
  accountCode: string;
  taxType: string;
  tax: Money;
}

/** Xero taxes each line, so the invoice's tax is shared out in parts that add up to it. */
export function xeroLines(
  { lines, tax, taxRatePct }: { lines: InvoiceLine[]; tax: Money; taxRatePct: number },
  query: XeroQuery,
): XeroLine[] {
  const chosen = (name: keyof typeof XERO_DEFAULTS): string => query[name] || XERO_DEFAULTS[name];
  const taxes = apportion(tax, lines.map(lineAmount));
  return lines.map((line, index) => ({
    ...line,
    accountCode: query[CODES[line.kind]] || chosen('hireCode'),
    taxType: chosen(taxRatePct > 0 ? 'taxType' : 'noTaxType').replace('{rate}', `${taxRatePct}`),
    tax: taxes[index] ?? 0,
  }));
}
