import {
  sumPayable,
  type Customer,
  type Invoice,
  type OpenInvoices,
  type Receipt,
} from '@rigyard/core';
import type { Demo, Topic } from '../demo';

async function bill(demo: Demo, customerId: string): Promise<Invoice> {
  const { manager } = demo.staff;
  const lines = [
    { description: 'Operator, by the hour', qty: demo.between(4, 16), unitPrice: 7800 },
    ...(demo.oneIn(2) ? [{ description: 'Account discount', qty: 1, unitPrice: -2500 }] : []),
  ];
  const { id } = await manager.post<Invoice>(`${demo.yard}/invoices`, { customerId, lines });
  const invoice = await manager.post<Invoice>(`/invoices/${id}/send`);
  const { credit: amount } = await manager.get<Customer>(`/customers/${customerId}`);
  if (amount > 0)
    await manager.post(`/customers/${customerId}/held/apply`, { invoiceId: id, amount });
  return invoice;
}

/** Three invoices, then one transfer for them all, rounded up. The first is keyed with a nought too many. */
function payMonthly(demo: Demo, customerId: string, isMistyped = false): void {
  for (const day of [1, 9, 17]) demo.after(day, () => bill(demo, customerId));
  demo.after(28, async () => {
    const { owner } = demo.staff;
    const path = `/customers/${customerId}`;
    const { invoices } = await owner.get<OpenInvoices>(`${path}/open-invoices`);
    const amount = Math.ceil(sumPayable(invoices) / 5000) * 5000;
    const transfer = {
      amount,
      method: 'bank_transfer',
      reference: `ACH ${demo.between(10_000, 99_999)}`,
    };
    if (isMistyped) {
      const { id } = await owner.post<Receipt>(`${path}/receipts`, {
        ...transfer,
        amount: amount * 10,
      });
      await owner.post(`/receipts/${id}/reverse`, {
        reason: 'One nought too many.',
        mistake: true,
      });
    }
    await owner.post(`${path}/receipts`, transfer);
    payMonthly(demo, customerId);
  });
}

export const accounts: Topic = async (demo) => {
  const { owner } = demo.staff;
  const open = (name: string): Promise<Customer> =>
    owner.post(`${demo.yard}/customers`, { name, daysToPay: 30 });
  payMonthly(demo, (await open('Prairie Pipeline')).id, true);

  const short = await bill(demo, (await open('Hillside Fencing')).id);
  demo.after(12, () =>
    owner.post(`/customers/${short.customerId}/receipts`, {
      amount: short.total - 6,
      method: 'cheque',
      reference: '1047',
    }),
  );
  demo.after(35, () =>
    owner.post(`/invoices/${short.id}/write-off`, { reason: 'The cheque was six cents short.' }),
  );
};
