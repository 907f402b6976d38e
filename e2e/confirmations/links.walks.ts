import { payCash } from '../../api/test/billing/fixtures';
import { hireBill, linkTo, mailedAccount } from '../../api/test/links/fixtures';
import { ok, signUp } from '../support';
import type { Walks } from './walk';

const invoiceAt = async (owner) => `/invoices/${(await (await mailedAccount(owner)).bill(100)).id}`;

export default {
  useCreateLink: 'A second link does no harm, and one that was never received opens for nobody.',
  useSetCustomerReminders: 'It sets a switch, which shows what was saved.',

  useMail: async (owner) => ({ at: await invoiceAt(owner), opens: ['Mail'], confirm: 'Send mail' }),

  async useRevokeLinks(owner) {
    const at = await invoiceAt(owner);
    await linkTo(owner, at);
    return { at, opens: ['Revoke 1 link'], confirm: 'Revoke' };
  },

  async useMailMany(owner) {
    await invoiceAt(owner);
    return { at: '/chasing', opens: ['Mail statements'], confirm: 'Send mail' };
  },

  useSetReminderSchedule: async () => ({
    at: '/chasing',
    opens: ['Reminder days'],
    confirm: 'Save',
  }),

  async useRateThroughLink(owner, server) {
    await server.setClock('2027-03-10T12:00:00Z');
    const bill = await hireBill(owner, await mailedAccount(owner));
    await ok(payCash(owner, bill, bill.total));
    return {
      as: await signUp(server),
      at: `/rate?token=${(await linkTo(owner, `/invoices/${bill.id}`)).token}`,
      fill: (page) => page.getByRole('radio', { name: /^4 stars/ }).click(),
      confirm: 'Send rating',
    };
  },
} satisfies Walks;
