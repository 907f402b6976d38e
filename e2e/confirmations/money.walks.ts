import { openAccount } from '../../api/test/billing/accounts';
import { payCash } from '../../api/test/billing/fixtures';
import { ok } from '../support';
import type { Walks } from './walk';

/** A customer who owes 110.00, and pays 10.00 of it while the form is open. */
async function debtor(owner, credit = 0) {
  const account = await openAccount(owner);
  if (credit) await ok(account.receive(credit));
  const invoice = await account.bill(10000);
  const by = () => ok(payCash(owner, invoice, 1000));
  return {
    account,
    at: `/invoices/${invoice.id}`,
    changed: { by, says: /now (come to )?\$100\.00/ },
  };
}

export default {
  async useReceiveMoney(owner) {
    const { account, changed } = await debtor(owner);
    return {
      at: `/receipts/new?customerId=${account.id}`,
      fill: { Amount: '120' },
      confirm: 'Record receipt',
      changed,
    };
  },

  async useReverseReceipt(owner) {
    const { id } = await ok((await debtor(owner)).account.receive(12000));
    return {
      at: `/receipts/${id}`,
      opens: ['Reverse'],
      fill: { Reason: 'Returned' },
      confirm: 'Reverse receipt',
    };
  },

  async useApplyHeld(owner) {
    const { at, changed } = await debtor(owner, 595);
    return { at, opens: ['Apply credit'], confirm: 'Apply it', changed };
  },

  async useSettleHeld(owner) {
    const { account, changed } = await debtor(owner, 595);
    return {
      at: `/held/${account.id}`,
      opens: ['Apply or hand back credit'],
      confirm: 'Confirm settlement',
      changed,
    };
  },

  async useWriteOff(owner) {
    const { at, changed } = await debtor(owner);
    return {
      at,
      opens: ['Write off'],
      fill: { Reason: 'Gone away' },
      confirm: 'Write it off',
      changed,
    };
  },
} satisfies Walks;
