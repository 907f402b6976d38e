import { countOf, LIMITS, sumOf, type Business, type Contract } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { WriteSheet } from '@/components/actions/WriteSheet';
import { toast, YardButton, YardMoneyRow } from '@/components/ui';
import { useBillContracts } from '@/hooks/contracts';
import { openSection } from '@/lib/navigation';
import { dueToBill } from './contract-words';

interface Props {
  business: Business;
  contracts: Contract[];
  /** The list goes on beyond these. */
  hasMore: boolean;
}

export function DraftManyButton({ business, contracts, hasMore }: Props): ReactElement {
  const [isAsking, setIsAsking] = useState(false);
  const due = contracts.filter((contract) => dueToBill(contract) > 0);
  const chosen = due.slice(0, LIMITS.pageRows);
  const total = sumOf(chosen.map(dueToBill));
  const write = useBillContracts(business.id, chosen, total);
  const label = `Draft ${countOf(chosen.length, 'invoice')}`;
  const rest =
    hasMore || due.length > chosen.length
      ? ' More are due, and stay in this list for the next go.'
      : '';
  return (
    <>
      <YardButton label={label} disabled={chosen.length === 0} onPress={() => setIsAsking(true)} />
      <WriteSheet
        open={isAsking}
        title={`${label}?`}
        message={`Each contract is billed up to today. Nothing is sent until you have looked it over.${rest}`}
        confirmLabel="Draft for review"
        write={write}
        onDone={({ invoices }) => {
          toast(`${countOf(invoices.length, 'draft')} to review`);
          openSection('/invoices?side=business&state=draft');
        }}
        onClose={() => setIsAsking(false)}
      >
        <YardMoneyRow strong label="In all, with tax" amount={total} currency={business.currency} />
      </WriteSheet>
    </>
  );
}
