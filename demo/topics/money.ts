import { TEST_CARD_TOKENS, type Invoice, type Money, type Payment } from '@rigyard/core';
import type { Demo, Person } from '../demo';

const transfer = (demo: Demo, path: string, amount: Money): Promise<Payment> =>
  demo.staff.owner.post(`${path}/payments`, {
    amount,
    method: 'bank_transfer',
    reference: `ACH ${demo.between(10_000, 99_999)}`,
  });

async function payRest(demo: Demo, path: string, payer?: Person): Promise<Payment> {
  const { manager } = demo.staff;
  const { balance: amount } = await manager.get<Invoice>(path);
  if (payer && demo.oneIn(3))
    return payer.post(`${path}/card-payments`, { amount, cardToken: TEST_CARD_TOKENS.succeeds });
  return amount < 60_000
    ? manager.post(`${path}/payments`, { amount, method: 'cash' })
    : transfer(demo, path, amount);
}

/** Sends the draft at `path`. Most are paid on time, some in parts or late, and a few never. */
export function sendAndCollect(
  demo: Demo,
  path: string,
  payer?: Person,
  whenPaid?: (invoice: Invoice) => Promise<void>,
): void {
  demo.after(demo.between(0, 2), async () => {
    const { owner, manager } = demo.staff;
    const invoice = await manager.post<Invoice>(`${path}/send`);
    if (demo.oneIn(7)) {
      const { id } = await transfer(demo, path, Math.round(invoice.total / 2));
      const reason = 'Returned by the bank.';
      if (demo.oneIn(8)) demo.after(1, () => owner.post(`/payments/${id}/reverse`, { reason }));
    }
    if (demo.oneIn(70)) return;
    demo.after(demo.oneIn(8) ? demo.between(20, 70) : demo.between(2, 13), async () => {
      await payRest(demo, path, payer);
      await whenPaid?.(invoice);
    });
  });
}

export async function settleDeposit(demo: Demo, { id, depositToSettle }: Invoice): Promise<void> {
  const { owner } = demo.staff;
  const settlement = demo.oneIn(10)
    ? { amount: depositToSettle - 8500, reason: 'Cleaning and fuel.' }
    : { amount: depositToSettle };
  await owner.post(`/invoices/${id}/settle-deposit`, settlement);
  if (demo.oneIn(25))
    await owner.post(`/invoices/${id}/credits`, { amount: 6000, reason: 'Delivered late.' });
}
