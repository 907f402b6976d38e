import {
  dueOf,
  type DueItem,
  type Machine,
  type MachineDocument,
  type WorkOrder,
} from '@rigyard/core';
import type { Demo, Topic } from '../demo';

const REPAIRS = [
  ['Leaking hose', 'Hose and fittings', 14_250],
  ['Will not start', 'Battery', 21_900],
  ['Work light broken', 'LED lamp', 6475],
  ['Not charging', 'Charging unit', 38_900],
] as const;

const PLANS = [
  { name: 'Oil, filters and grease', type: 'service', everyMonths: 6, everyHours: 250 },
  { name: 'Hydraulic oil', type: 'service', everyHours: 1000 },
  { name: 'Safety inspection', type: 'inspection', everyMonths: 12 },
];

const service = (demo: Demo, { id, hourMeter }: Machine, due: DueItem): Promise<unknown> =>
  demo.staff.manager.post(`/machines/${id}/maintenance`, {
    date: demo.today,
    type: due.type,
    description: due.name,
    cost: demo.between(140, 420) * 100,
    hourMeter,
    planIds: [due.planId],
  });

/** One page with one line of text. */
function pdfOf(text: string): Blob {
  const words = `BT /F 16 Tf 72 720 Td (${text}) Tj ET`;
  const lines = [
    '%PDF-1.4',
    '1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj',
    '2 0 obj <</Type/Pages/Kids[3 0 R]/Count 1>> endobj',
    '3 0 obj <</Type/Page/Parent 2 0 R/MediaBox[0 0 612 792]/Contents 4 0 R',
    '/Resources<</Font<</F<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>>>>>>> endobj',
    `4 0 obj <</Length ${words.length}>> stream\n${words}\nendstream endobj`,
    'trailer <</Root 1 0 R>>',
    '%%EOF',
  ];
  return new Blob([lines.join('\n')]);
}

/** Renewed just in time, so that the due list shows some and none stops a hire. */
async function certify(demo: Demo, machine: Machine, days: number, renewsId = ''): Promise<void> {
  const form = new FormData();
  const fields = {
    name: 'Inspection certificate',
    expiresOn: demo.day(days),
    required: 'true',
    renewsId,
  };
  for (const [name, value] of Object.entries(fields)) form.set(name, value);
  form.set('file', pdfOf(`Sample certificate for unit ${machine.unitNumber}`));
  const { id } = await demo.staff.manager.post<MachineDocument>(
    `/machines/${machine.id}/documents`,
    form,
  );
  demo.after(days - 2, () => certify(demo, machine, 365, id));
}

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
  for (const due of dueOf(machine, demo.today)) if (due.planId) await service(demo, machine, due);
  return demo.oneIn(4) ? repair(demo, machine, whenReady) : whenReady();
}

export const workshop: Topic = async (demo) => {
  const machineIds = demo.machines.map(({ id }) => id);
  for (const [at, plan] of PLANS.entries()) {
    demo.after(at * 20, () =>
      demo.staff.manager.post(`${demo.yard}/service-plans`, { ...plan, machineIds }),
    );
  }
  for (const machine of demo.machines) {
    if (['crane', 'truck', 'other'].includes(machine.category))
      await certify(demo, machine, demo.between(5, 120));
  }
};
