import type { Machine, WorkOrder } from '@rigyard/core';
import type { Demo, Topic } from '../demo';

const REPAIRS = [
  ['Leaking hose', 'Hose and fittings', 14_250],
  ['Will not start', 'Battery', 21_900],
  ['Work light broken', 'LED lamp', 6475],
  ['Not charging', 'Charging unit', 38_900],
] as const;

const service = (demo: Demo, { id, hourMeter }: Machine): Promise<unknown> =>
  demo.staff.manager.post(`/machines/${id}/maintenance`, {
    date: demo.today,
    type: 'service',
    description: 'Oil, filters and grease',
    cost: demo.between(140, 420) * 100,
    hourMeter,
    nextDueHours: hourMeter + 250,
  });

const inspect = (demo: Demo, { id }: Machine): Promise<unknown> =>
  demo.staff.manager.post(`/machines/${id}/maintenance`, {
    date: demo.today,
    type: 'inspection',
    description: 'Annual safety inspection',
    cost: 18_500,
    nextDueDate: demo.day(365),
  });

async function repair(demo: Demo, machine: Machine, whenDone: () => void): Promise<void> {
  const { manager, mechanic } = demo.staff;
  const [title, part, unitPrice] = demo.pick(REPAIRS);
  const { id } = await manager.post<WorkOrder>(`${demo.yard}/work-orders`, {
    machineId: machine.id,
    title,
    assigneeUserId: mechanic.id,
    dueDate: demo.day(7),
    lines: [
      {
        kind: 'labour',
        description: 'Find the fault and repair',
        qty: demo.between(2, 8) / 2,
        unitPrice: 9500,
      },
      { kind: 'part', description: part, qty: 1, unitPrice },
    ],
  });
  demo.after(2, () => mechanic.post(`/work-orders/${id}/start`));
  demo.after(demo.between(4, 12), async () => {
    await mechanic.post(`/work-orders/${id}/complete`, { type: 'repair' });
    whenDone();
  });
}

/** What the workshop does with a machine that has come back. */
export async function lookOver(demo: Demo, { id }: Machine, whenReady: () => void): Promise<void> {
  const machine = await demo.staff.manager.get<Machine>(`/machines/${id}`);
  const isDue = machine.schedule.some(
    ({ nextDueHours }) => nextDueHours !== null && machine.hourMeter >= nextDueHours,
  );
  if (isDue) await service(demo, machine);
  return demo.oneIn(4) ? repair(demo, machine, whenReady) : whenReady();
}

export const workshop: Topic = async (demo) => {
  for (const machine of demo.machines) {
    await service(demo, machine);
    demo.after(demo.between(0, 300), () => inspect(demo, machine));
  }
};
