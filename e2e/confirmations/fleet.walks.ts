import {
  addMachine,
  addMaintenance,
  addPlan,
  PDF,
  sendDocument,
} from '../../api/test/machines/fixtures';
import { button, field, ok } from '../support';
import type { Walks } from './walk';

async function plan(owner) {
  const machine = await addMachine(owner);
  const { id } = await addPlan(owner, [machine], { everyMonths: 6 });
  const at = `/service-plans/${id}`;
  return { id, machine, at, change: (fields) => () => ok(owner.patch(at, fields)) };
}

async function document(owner, task: string) {
  const machine = await addMachine(owner);
  const { id } = await ok(sendDocument(owner, machine));
  return {
    at: `/machines/${machine.id}`,
    opens: ['Options for Lifting certificate', task],
    changed: {
      by: () => ok(owner.patch(`/documents/${id}`, { name: 'Insurance' })),
      says: 'now called Insurance',
    },
  };
}

async function selected(page, task: string) {
  await page.getByRole('checkbox', { name: /^Select all/ }).click();
  await button(page, 'Actions (1)').click();
  await button(page, task).click();
}

const SELECTING = { at: '/machines', opens: ['Fleet tools', /^Select machines/] };

export default {
  useCreatePlan: async () => ({
    at: '/service-plans/new',
    fill: { Name: 'Oil', 'Hours between': '250' },
    confirm: 'Save',
  }),

  async 'useCreatePlan selection'(owner) {
    await addMachine(owner);
    return {
      ...SELECTING,
      async fill(page) {
        await selected(page, 'Join a service plan');
        await button(page, 'New plan').click();
        await page.getByLabel('Name', { exact: true }).fill('Oil');
        await page.getByLabel('Hours between').fill('250');
      },
      confirm: 'Save for 1 machine',
    };
  },

  async useUpdatePlan(owner) {
    const { at, change } = await plan(owner);
    return {
      at,
      fill: { 'Months between': '3' },
      confirm: 'Save',
      changed: {
        by: change({ everyMonths: 12 }),
        says: 'Every 12 months',
        confirm: 'Replace with mine',
      },
    };
  },

  async useDeletePlan(owner) {
    const { at, change } = await plan(owner);
    return {
      at,
      opens: ['Delete'],
      confirm: 'Delete plan',
      changed: { by: change({ machineIds: [] }), says: 'is now due every' },
    };
  },

  async usePlannedWork(owner) {
    const { id, machine, change } = await plan(owner);
    await addMaintenance(owner, machine, { date: '2025-01-10', planIds: [id] });
    return {
      at: '/machines/due',
      confirm: 'Work order',
      changed: { by: change({ everyMonths: 7 }), says: 'now set for 10 Aug 2025' },
    };
  },

  async useJoinPlan(owner) {
    await (await plan(owner)).change({ machineIds: [] })();
    return {
      ...SELECTING,
      async fill(page) {
        await selected(page, 'Join a service plan');
        await page.getByRole('checkbox', { name: /^Oil service/ }).click();
      },
      confirm: 'Join plan',
    };
  },

  async useChangeMachines(owner) {
    await addMachine(owner);
    return {
      ...SELECTING,
      async fill(page) {
        await selected(page, 'Change rates');
        await page.getByRole('textbox', { name: 'Daily rate' }).fill('90');
      },
      confirm: 'Save rates',
      changed: {
        by: () => ok(owner.patch(owner.yard, { currency: 'EUR' })),
        says: 'The currency has changed to EUR',
      },
    };
  },

  useAddDocument: async (owner) => ({
    at: `/machines/${(await addMachine(owner)).id}`,
    opens: ['Add document'],
    async fill(page) {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        button(page, /^File/).click(),
      ]);
      await chooser.setFiles({ name: 'scan.pdf', mimeType: 'application/pdf', buffer: PDF });
      await field(page, 'Name').fill('Manual');
    },
    confirm: 'Save document',
  }),

  useUpdateDocument: async (owner) => ({
    ...(await document(owner, 'Edit details')),
    fill: { Name: 'Manual' },
    confirm: 'Save document',
  }),

  useDeleteDocument: async (owner) => ({
    ...(await document(owner, 'Delete it')),
    confirm: 'Delete document',
  }),
} satisfies Walks;
