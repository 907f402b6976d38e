import type { OverdueCustomer, Page } from '@rigyard/core';
import type { Demo, Topic } from '../demo';

const EVERY_DAYS = 20;

/** Now and then the manager reminds the three who are furthest behind. */
export const chasing: Topic = function planChasing(demo: Demo): void {
  demo.after(EVERY_DAYS, async () => {
    const { manager } = demo.staff;
    const { items } = await manager.get<Page<OverdueCustomer>>(
      `${demo.yard}/overdue-customers?limit=3`,
    );
    await manager.post(`${demo.yard}/remind`, { customerIds: items.map(({ id }) => id) });
    planChasing(demo);
  });
};
