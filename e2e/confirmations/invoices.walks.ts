import {
  draftInvoice,
  line,
  payByCard,
  payCash,
  sentInvoice,
} from '../../api/test/billing/fixtures';
import { addListing, rentalIn } from '../../api/test/rentals/fixtures';
import { ok, signUp } from '../support';
import type { Walks } from './walk';

const pathOf = ({ id }) => `/invoices/${id}`;

const paidMeanwhile = (owner, invoice, balance = '$615.00') => ({
  by: () => ok(payCash(owner, invoice, 10000)),
  says: `Its balance is now ${balance}`,
});

const editLines = (owner, draft) => () =>
  ok(owner.patch(pathOf(draft), { lines: [line(1, 20000, 'Their line')] }));

async function rentersBill(owner, server) {
  const renter = await signUp(server);
  const { invoiceId } = await rentalIn('returned', owner, renter, await addListing(owner));
  return { renter, invoice: await ok(owner.post(`/invoices/${invoiceId}/send`)) };
}

export default {
  useCreateInvoice: async (owner) => ({
    at: '/invoices/new',
    fill: { Description: 'Labour', 'Unit price': '200' },
    confirm: 'Save draft',
    changed: {
      by: () => ok(owner.patch(owner.yard, { currency: 'EUR' })),
      says: 'The currency has changed to EUR',
    },
  }),

  async useUpdateInvoice(owner) {
    const draft = await draftInvoice(owner);
    return {
      at: `${pathOf(draft)}/edit`,
      fill: { 'Unit price': '50' },
      confirm: 'Save draft',
      changed: { by: editLines(owner, draft), says: 'Their line', confirm: 'Replace with mine' },
    };
  },

  async useSendInvoice(owner) {
    const draft = await draftInvoice(owner);
    const changed = { by: editLines(owner, draft), says: 'Its total is now $220.00' };
    return { at: pathOf(draft), opens: ['Send'], confirm: 'Send invoice', changed };
  },

  async useVoidInvoice(owner) {
    const draft = await draftInvoice(owner);
    const changed = { by: () => ok(owner.post(`${pathOf(draft)}/send`)), says: 'has changed' };
    return { at: pathOf(draft), opens: ['Void'], confirm: 'Void invoice', changed };
  },

  async useReissueInvoice(owner) {
    const invoice = await ok(owner.post(`${pathOf(await sentInvoice(owner))}/void`));
    return { at: pathOf(invoice), opens: ['Reissue'], confirm: 'Make the draft' };
  },

  async useCreditInvoice(owner) {
    const invoice = await sentInvoice(owner);
    return {
      at: pathOf(invoice),
      opens: ['Give credit'],
      fill: { 'Amount before tax': '10', Reason: 'Late' },
      confirm: 'Issue credit note',
      changed: paidMeanwhile(owner, invoice),
    };
  },

  async 'useCreditInvoice for a deposit'(owner, server) {
    const { renter, invoice } = await rentersBill(owner, server);
    return {
      at: pathOf(invoice),
      opens: ['Settle deposit'],
      confirm: 'Confirm settlement',
      changed: { by: () => ok(payByCard(renter, invoice, 71500)), says: 'Refund · Card' },
    };
  },

  async useRecordPayment(owner) {
    const invoice = await sentInvoice(owner);
    return {
      at: pathOf(invoice),
      opens: ['Record cash payment'],
      fill: { Amount: '100' },
      confirm: 'Record payment',
      changed: paidMeanwhile(owner, invoice),
    };
  },

  async useCardPayment(owner, server) {
    const { renter, invoice } = await rentersBill(owner, server);
    return {
      as: renter,
      at: pathOf(invoice),
      opens: ['Pay by card'],
      fill: { Amount: '100', 'Card number': '4242 4242 4242 4242' },
      confirm: 'Pay $100.00',
      changed: paidMeanwhile(owner, invoice),
    };
  },

  async useReversePayment(owner) {
    const invoice = await sentInvoice(owner);
    await ok(payCash(owner, invoice, 1500));
    return {
      at: pathOf(invoice),
      opens: ['Reverse'],
      fill: { Reason: 'Bounced' },
      confirm: 'Reverse payment',
      changed: paidMeanwhile(owner, invoice, '$600.00'),
    };
  },
} satisfies Walks;
