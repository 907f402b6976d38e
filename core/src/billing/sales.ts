import type { Money } from '../numbers/money';
import { apportion } from '../numbers/shares';
import { lineAmount, sumOf } from '../numbers/totals';
import type { InvoiceLine, InvoiceLineKind } from './invoices';
import type { Movement } from './movements';

export type SaleKind = Exclude<InvoiceLineKind, 'deposit'>;

const SALE_KINDS: readonly SaleKind[] = ['hire', 'labour', 'part', 'charge'];

/**
 * What each entry of a history takes off the invoice's sales, before tax. Settling a deposit takes
 * nothing, and a later credit first gives back what was kept of it.
 */
export function creditsOnSales(history: readonly Movement[]): Money[] {
  let kept = 0;
  return history.map(({ kind, amount, tax, deposit }) => {
    if (kind !== 'credit' && kind !== 'deposit_kept') return 0;
    const givenBack = Math.min(kept + deposit, amount - tax);
    kept += deposit - givenBack;
    return amount - tax - givenBack;
  });
}

/** An invoice's sales before tax. Discounts and credits are spread by amount over the other lines. */
export function salesByKind(
  lines: readonly InvoiceLine[],
  credited: Money = 0,
): Record<SaleKind, Money> {
  const sold = lines.filter(({ kind }) => kind !== 'deposit');
  const weights = SALE_KINDS.map((kind) =>
    sumOf(sold.filter((line) => line.kind === kind).map((line) => Math.max(0, lineAmount(line)))),
  );
  const net = sumOf(sold.map(lineAmount)) - credited;
  const [hire = 0, labour = 0, part = 0] = apportion(Math.max(0, net), weights);
  return { hire, labour, part, charge: net - hire - labour - part };
}
