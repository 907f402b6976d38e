import type { LedgerEntry } from '@rigyard/core';
import type { ReactElement } from 'react';
import { YardTableRow } from '@/components/ui';
import { LEDGER_TABLES } from './ledger-table';

export function LedgerRow({ entry }: { entry: LedgerEntry }): ReactElement {
  return <YardTableRow table={LEDGER_TABLES.business} item={entry} />;
}
