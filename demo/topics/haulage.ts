import type { Invoice } from '@rigyard/core';
import type { Topic } from '../demo';
import { sendAndCollect } from './money';

const CUSTOMERS = ['North Fork Farms', 'Gravel Hill Aggregates', 'Lakeside Marina'];

/** Odd jobs for customers who have no account. */
export const haulage: Topic = (demo) =>
  demo.after(demo.between(8, 24), async () => {
    const { id } = await demo.staff.manager.post<Invoice>(`${demo.yard}/invoices`, {
      customerName: demo.pick(CUSTOMERS),
      lines: [
        { description: 'Lowboy haulage, by the hour', qty: demo.between(2, 8), unitPrice: 14_500 },
      ],
    });
    sendAndCollect(demo, `/invoices/${id}`);
    await haulage(demo);
  });
