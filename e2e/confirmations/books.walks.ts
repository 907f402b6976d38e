import { ok } from '../support';
import type { Walks } from './walk';

const closeThrough = (owner, through) => ok(owner.post(`${owner.yard}/close-books`, { through }));

const closedMeanwhile = (owner) => ({
  by: () => closeThrough(owner, '2025-02-28'),
  says: 'confirm again',
});

export default {
  useCloseBooks: async (owner) => ({
    at: '/close-books',
    opens: [/^Close through/],
    confirm: 'Close the books',
    changed: closedMeanwhile(owner),
  }),

  async 'useCloseBooks to reopen'(owner) {
    await closeThrough(owner, '2025-01-31');
    return {
      at: '/close-books',
      opens: ['Reopen'],
      confirm: 'Reopen the books',
      changed: closedMeanwhile(owner),
    };
  },

  useRenameAccounts: async (owner) => ({
    at: '/accountant',
    opens: ['Account names'],
    fill: { Bank: '1200 Current account' },
    confirm: 'Save names',
    changed: {
      by: () => ok(owner.patch(`${owner.yard}/account-names`, { bank: 'Checking' })),
      says: 'Bank is now “Checking”',
    },
  }),
} satisfies Walks;
