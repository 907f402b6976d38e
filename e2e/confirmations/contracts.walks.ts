import { addCustomer } from '../../api/test/customers/fixtures';
import { addListing } from '../../api/test/rentals/fixtures';
import { button, expect, ok } from '../support';
import type { Walks } from './walk';

async function yard(owner, server) {
  await server.setClock('2027-03-10T12:00:00Z');
  return { customer: await addCustomer(owner), machine: await addListing(owner) };
}

async function hire(owner, server, fields = {}) {
  const { customer, machine } = await yard(owner, server);
  const { id, rentals } = await ok(
    owner.post(`${owner.yard}/contracts`, {
      customerId: customer.id,
      startDate: '2027-03-08',
      endDate: '2027-03-12',
      machines: [{ machineId: machine.id }],
      checkOut: true,
      ...fields,
    }),
  );
  const at = `/contracts/${id}`;
  const charges = [{ description: 'Fuel', qty: 1, unitPrice: 5000 }];
  const charged = (says) => ({ by: () => ok(owner.patch(at, { charges })), says });
  return { id, at, customer, charged, rental: `/rentals/${rentals[0].id}` };
}

async function overBilled(owner, server) {
  const { at, rental } = await hire(owner, server);
  const { id } = await ok(owner.post(`${at}/bill`, { through: '2027-03-12' }));
  await ok(owner.post(`/invoices/${id}/send`));
  await ok(owner.post(`${rental}/return`));
  const by = () => ok(owner.post(`/invoices/${id}/credits`, { amount: 55000, reason: 'Goodwill' }));
  return { at, changed: { by, says: 'The credit is now $200.00' } };
}

async function withSpare(owner, server) {
  const { at, rental } = await hire(owner, server);
  await addListing(owner, { name: 'Spare' });
  const by = () => ok(owner.post(`${rental}/extend`, { endDate: '2027-03-14' }));
  return { at, by, fill: (page) => button(page, /^Spare/).click() };
}

export default {
  async useBookHire(owner, server) {
    const { customer, machine } = await yard(owner, server);
    return {
      at: `/contracts/new?customerId=${customer.id}&machineId=${machine.id}&from=2027-03-10`,
      fill: (page) => button(page, '1 week').click(),
      confirm: 'Book',
      changed: {
        by: () => ok(owner.patch(`/machines/${machine.id}`, { weeklyRate: 50000 })),
        says: 'now costs $550.00',
      },
    };
  },

  async useUpdateContract(owner, server) {
    const { at } = await hire(owner, server);
    const changed = {
      by: () => ok(owner.patch(at, { site: 'Quay Road' })),
      says: 'Quay Road',
      confirm: 'Replace with mine',
    };
    return { at: `${at}/edit`, fill: { Site: 'Mill Lane' }, confirm: 'Save', changed };
  },

  async 'useUpdateContract machines'(owner, server) {
    const { at, fill, by } = await withSpare(owner, server);
    const changed = { by, says: '14 Mar 2027. Check it' };
    return { at, opens: ['Add a machine'], fill, confirm: 'Add to the hire', changed };
  },

  async 'useRentalStep swap'(owner, server) {
    const { at, fill, by } = await withSpare(owner, server);
    const changed = { by, says: 'This rental has changed' };
    return { at, opens: ['Swap'], fill, confirm: 'Confirm swap', changed };
  },

  async 'useContractStep check-out'(owner, server) {
    const { at, charged } = await hire(owner, server, { checkOut: false });
    return {
      at,
      opens: ['Check out'],
      confirm: 'Confirm check-out',
      changed: charged('comes to $880.00'),
    };
  },

  async 'useContractStep cancel'(owner, server) {
    const { at, charged } = await hire(owner, server, { checkOut: false });
    return {
      at,
      opens: ['Cancel booking'],
      confirm: 'Confirm cancellation',
      changed: charged('comes to $880.00'),
    };
  },

  async 'useBillContract closing'(owner, server) {
    const { charged } = await hire(owner, server, { startDate: '2026-11-29' });
    return {
      at: '/close-books?through=2026-11-30',
      opens: [/^RC-00001/],
      confirm: 'Draft the invoice',
      changed: charged('is now $385.00'),
    };
  },

  async useBillContract(owner, server) {
    const { at, charged } = await hire(owner, server);
    return {
      at,
      opens: ['Bill to a date'],
      confirm: 'Draft the invoice',
      changed: charged('is now $550.00'),
    };
  },

  async useBillContracts(owner, server) {
    const { charged } = await hire(owner, server, { startDate: '2027-02-09' });
    return {
      at: '/contracts?view=dueToBill',
      opens: ['Draft 1 invoice'],
      confirm: 'Draft for review',
      changed: charged('is now $5,005.00'),
    };
  },

  async useDismissDeposit(owner, server) {
    const { id, at, rental, customer } = await hire(owner, server);
    const move = (route, amount) =>
      ok(
        owner.post(`/customers/${customer.id}/${route}`, {
          amount,
          method: 'cash',
          contractId: id,
        }),
      );
    await move('receipts', 20000);
    await ok(owner.post(`${rental}/return`));
    const changed = { by: () => move('held/return', 5000), says: 'with $150.00 held' };
    return { at, opens: ['Keep holding it'], confirm: 'Dismiss the reminder', changed };
  },

  'useRentalStep credit': async (owner, server) => ({
    ...(await overBilled(owner, server)),
    opens: ['Give credit'],
    fill: (page) => expect(page.getByRole('dialog')).toContainText('Credit note, with tax$330.00'),
    confirm: 'Confirm credit',
  }),

  'useRentalStep no credit': async (owner, server) => ({
    ...(await overBilled(owner, server)),
    opens: ['Dismiss'],
    confirm: 'Give no credit',
  }),
} satisfies Walks;
