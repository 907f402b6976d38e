import { addListing, rentalIn } from '../../api/test/rentals/fixtures';
import { button, field, ok, signUp } from '../support';
import type { Walks } from './walk';

async function rental(state, owner, server) {
  await server.setClock('2027-03-10T12:00:00Z');
  const [renter, machine] = [await signUp(server), await addListing(owner)];
  const { id, invoiceId } = await rentalIn(state, owner, renter, machine);
  return { renter, machine, invoiceId, at: `/rentals/${id}` };
}

async function rated(owner, server) {
  const { renter, at } = await rental('completed', owner, server);
  const { id } = await ok(renter.post(`${at}/rating`, { stars: 5 }));
  const changed = {
    by: () => ok(renter.patch(`/ratings/${id}`, { stars: 1 })),
    says: 'It now has 1 star.',
  };
  return { as: renter, at: `${at}/rate`, changed };
}

async function pickDays(page) {
  for (const day of [20, 22])
    await button(page, new RegExp(` ${day} March 2027`))
      .last()
      .click();
}

const newDates = (renter, at) => ({
  by: () => ok(renter.patch(at, { endDate: '2027-03-15' })),
  says: 'now requested for 10 Mar – 15 Mar 2027',
});

export default {
  async useRequestRental(owner, server) {
    await server.setClock('2027-03-10T12:00:00Z');
    const { id } = await addListing(owner);
    return {
      as: await signUp(server),
      at: `/listings/${id}/request`,
      fill: pickDays,
      confirm: 'Send request',
      changed: {
        by: () => ok(owner.patch(`/machines/${id}`, { dailyRate: 20000 })),
        says: 'now cost $880.00',
      },
    };
  },

  async useUpdateRental(owner, server) {
    const { renter, at } = await rental('requested', owner, server);
    const changed = newDates(renter, at);
    return { as: renter, at: `${at}/edit`, fill: { Note: 'Gate 2' }, confirm: 'Save', changed };
  },

  async 'useRentalStep approve'(owner, server) {
    const { renter, at } = await rental('requested', owner, server);
    return { at, confirm: 'Approve', changed: newDates(renter, at) };
  },

  async 'useRentalStep decline'(owner, server) {
    const { renter, at } = await rental('requested', owner, server);
    return { at, opens: ['Decline'], confirm: 'Decline request', changed: newDates(renter, at) };
  },

  async 'useRentalStep cancel'(owner, server) {
    const { renter, at } = await rental('requested', owner, server);
    const changed = { by: () => ok(owner.post(`${at}/approve`)), says: 'It is now approved' };
    return { as: renter, at, opens: ['Cancel request'], confirm: 'Confirm cancellation', changed };
  },

  async 'useContractStep return'(owner, server) {
    const { at } = await rental('active', owner, server);
    await server.setClock('2027-03-13T23:59:00Z');
    return {
      at,
      opens: ['Return'],
      fill: (page) => page.getByRole('switch', { name: 'Charge 1 extra day' }).click(),
      confirm: 'Confirm return',
      changed: { by: () => server.setClock('2027-03-14T00:01:00Z'), says: 'Charge 2 extra days' },
    };
  },

  async 'useRentalStep archive'(owner, server) {
    return { at: (await rental('completed', owner, server)).at, confirm: 'Archive' };
  },

  async useDeleteRental(owner, server) {
    const { renter, at } = await rental('requested', owner, server);
    await ok(renter.post(`${at}/cancel`));
    return { as: renter, at, opens: ['Delete'], confirm: 'Delete rental' };
  },

  async useInvoiceRental(owner, server) {
    const { invoiceId, at } = await rental('returned', owner, server);
    await ok(owner.post(`/invoices/${invoiceId}/void`));
    return { at, confirm: 'Generate invoice' };
  },

  async useBlockDates(owner, server) {
    const { machine } = await rental('requested', owner, server);
    return {
      at: `/machines/${machine.id}/rentals`,
      opens: ['Block dates'],
      fill: (page) => pickDays(page).then(() => field(page, 'Reason').fill('Paint')),
      confirm: 'Block these dates',
    };
  },

  async useUnblockDates(owner, server) {
    const { machine } = await rental('requested', owner, server);
    const block = { startDate: '2027-03-20', endDate: '2027-03-22', reason: 'Paint' };
    await ok(owner.post(`/machines/${machine.id}/blocks`, block));
    return { at: `/machines/${machine.id}/rentals`, opens: [/^Unblock 20/], confirm: 'Unblock' };
  },

  async useSaveRating(owner, server) {
    const { renter, at } = await rental('completed', owner, server);
    const fill = (page) => page.getByRole('radio', { name: '4 stars, Good' }).click();
    return { as: renter, at: `${at}/rate`, fill, confirm: 'Send rating' };
  },

  'useSaveRating again': async (owner, server) => ({
    ...(await rated(owner, server)),
    opens: ['Edit rating'],
    confirm: 'Save rating',
  }),

  useWithdrawRating: async (owner, server) => ({
    ...(await rated(owner, server)),
    opens: ['Withdraw rating'],
    confirm: 'Withdraw',
  }),

  async useReply(owner, server) {
    const { changed } = await rated(owner, server);
    return {
      at: '/ratings',
      opens: ['Reply'],
      fill: { 'Your reply': 'Thanks' },
      confirm: 'Send reply',
      changed,
    };
  },
} satisfies Walks;
