import { addMachine } from '../../api/test/machines/fixtures';
import { addListing, rentalIn } from '../../api/test/rentals/fixtures';
import { addWorkOrder, completedWorkOrder, LABOUR } from '../../api/test/work-orders/fixtures';
import { button, ok, signUp } from '../support';
import type { Walks } from './walk';

async function order(owner) {
  const at = `/work-orders/${(await addWorkOrder(owner, await addMachine(owner))).id}`;
  const pump = { kind: 'part', description: 'New pump', qty: 1, unitPrice: 90000 };
  const by = () => ok(owner.patch(at, { lines: [LABOUR, pump] }));
  return { at, changed: { by, says: 'comes to $980.00' } };
}

const machinePath = async (owner, fields?) => `/machines/${(await addMachine(owner, fields)).id}`;

export default {
  useCreateWorkOrder: async (owner) => ({
    at: `/work-orders/new?machineId=${(await addMachine(owner)).id}`,
    fill: { Title: 'Leak' },
    confirm: 'Save',
    changed: {
      by: () => ok(owner.patch(owner.yard, { currency: 'EUR' })),
      says: 'The currency has changed to EUR',
    },
  }),

  useTakeOutOfService: async (owner) => ({
    at: await machinePath(owner),
    opens: ['Take out of service'],
    fill: { Title: 'Leak' },
    confirm: 'Start work order',
  }),

  async useUpdateWorkOrder(owner) {
    const { at, changed } = await order(owner);
    return {
      at: `${at}/edit`,
      fill: { Qty: '3' },
      confirm: 'Save',
      changed: { ...changed, says: 'New pump', confirm: 'Replace with mine' },
    };
  },

  'useWorkOrderStep start': async (owner) => ({ at: (await order(owner)).at, confirm: 'Start' }),

  'useWorkOrderStep cancel': async (owner) => ({
    ...(await order(owner)),
    opens: ['Cancel work order'],
    confirm: 'Confirm cancellation',
  }),

  async useCompleteWorkOrder(owner) {
    const { at, changed } = await order(owner);
    await ok(owner.post(`${at}/start`));
    return { at, opens: ['Complete'], confirm: 'Complete work order', changed };
  },

  useDeleteWorkOrder: async (owner) => ({
    ...(await order(owner)),
    opens: ['Delete'],
    confirm: 'Delete work order',
  }),

  useInvoiceWorkOrder: async (owner) => ({
    at: `/work-orders/${(await completedWorkOrder(owner, await addMachine(owner))).id}`,
    confirm: 'Generate invoice',
  }),

  async useArchiveMachine(owner, server) {
    await server.setClock('2027-03-10T12:00:00Z');
    const [machine, renter] = [await addListing(owner), await signUp(server)];
    const book = (day) =>
      rentalIn('approved', owner, renter, machine, { startDate: day, endDate: day });
    await book('2027-03-20');
    return {
      at: `/machines/${machine.id}`,
      opens: ['Archive', 'Archive machine'],
      confirm: 'Cancel approved rentals and archive',
      changed: { by: () => book('2027-03-21'), says: 'cancels 2 approved rentals' },
    };
  },

  async useRestoreMachine(owner) {
    const at = await machinePath(owner);
    await ok(owner.post(`${at}/archive`));
    return { at, confirm: 'Restore' };
  },

  useDeleteReading: async (owner) => ({
    at: await machinePath(owner, { hourMeter: 120 }),
    opens: ['Readings'],
    fill: (page) => button(page, /^Delete the reading/).click(),
    confirm: 'Delete reading',
  }),

  useFleetImport: async (owner) => ({
    at: '/machines/import',
    async fill(page) {
      const chooser = page.waitForEvent('filechooser');
      await button(page, 'Choose a file').click();
      const buffer = Buffer.from('Name,Serial\nDigger,A1\nCrane,B2\nPump,C3');
      await (await chooser).setFiles({ name: 'fleet.csv', mimeType: 'text/csv', buffer });
    },
    confirm: 'Import 3 machines',
    changed: {
      by: () => addMachine(owner, { name: 'Pump', serial: 'C3' }),
      says: 'now adds 2 machines',
      confirm: 'Import 2 machines',
    },
  }),
} satisfies Walks;
