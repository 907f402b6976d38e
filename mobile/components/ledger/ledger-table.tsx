import {
  describeMovement,
  formatDay,
  formatMoney,
  joined,
  TEST_CARD_NOTE,
  type LedgerEntry,
  type LedgerSort,
} from '@rigyard/core';
import { YardChip, type Table } from '@/components/ui';
import type { MoneySide } from '@/hooks/invoices';

const isAttempt = ({ kind }: LedgerEntry): boolean => kind === 'pending' || kind === 'failed';

const remarkOf = ({ reason, reference }: LedgerEntry): string => reason || reference;

const tableFor = (side: MoneySide): Table<LedgerEntry, LedgerSort> => ({
  label: 'Ledger',
  hrefOf: ({ invoiceId }) => `/invoices/${invoiceId}`,
  columns: [
    {
      title: side === 'mine' ? 'Paid to' : 'Customer',
      place: 'title',
      share: 1.6,
      text: ({ businessName, customerName }) => (side === 'mine' ? businessName : customerName),
      under: ({ invoiceNumber }) => invoiceNumber,
    },
    { title: 'Date', place: 'detail', sort: 'newest', text: ({ date }) => formatDay(date) },
    {
      title: 'Method',
      place: 'detail',
      sort: 'method',
      share: 1.5,
      text: (entry) => describeMovement(entry),
      inRow: (entry) => joined(describeMovement(entry), entry.invoiceNumber, remarkOf(entry)),
    },
    {
      title: 'Note',
      place: 'status',
      share: 1.5,
      text: remarkOf,
      chips: (entry) => (
        <>
          {isAttempt(entry) && (
            <YardChip tone={entry.kind === 'failed' ? 'red' : 'amber'} label="Not counted" />
          )}
          {entry.testCard && <YardChip tone="amber" label={TEST_CARD_NOTE} />}
        </>
      ),
    },
    {
      title: 'Amount',
      place: 'figure',
      sort: 'amount',
      text: ({ amount, currency }) => formatMoney(amount, currency),
      color: (entry) => (isAttempt(entry) ? 'faint' : undefined),
    },
  ],
});

export const LEDGER_TABLES = { business: tableFor('business'), mine: tableFor('mine') };
