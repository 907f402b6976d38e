import { taxLabel, type Contract, type WorkedOutBill } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { LineRow } from '@/components/ledger/LineRow';
import { Sums } from '@/components/ledger/Sums';
import { YardCard, YardLink } from '@/components/ui';

/** More would push the total and its button out of view. */
const MOST_UNFOLDED = 2;

interface Props {
  contract: Contract;
  bill: WorkedOutBill;
}

export function BillPreview({ contract: { currency, taxRatePct }, bill }: Props): ReactElement {
  const [isUnfolded, setIsUnfolded] = useState(false);
  const isFolded = !isUnfolded && bill.lines.length > MOST_UNFOLDED;
  const rows = [
    { label: 'Subtotal', amount: bill.subtotal },
    { label: taxLabel(taxRatePct), amount: bill.tax },
    { label: 'Draft invoice', amount: bill.total, strong: true },
  ];
  return (
    <YardCard className="p-4">
      {isFolded && (
        <YardLink
          label={`Show its ${bill.lines.length} lines`}
          className="-my-3"
          onPress={() => setIsUnfolded(true)}
        />
      )}
      {!isFolded &&
        bill.lines.map((line, index) => <LineRow key={index} line={line} currency={currency} />)}
      <Sums rows={rows} currency={currency} />
    </YardCard>
  );
}
