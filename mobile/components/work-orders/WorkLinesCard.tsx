import { WORK_LINE_KIND_LABELS, type WorkOrder } from '@rigyard/core';
import type { ReactElement } from 'react';
import { LineRow } from '@/components/ledger/LineRow';
import { YardCard, YardDivider, YardMoneyRow, YardText } from '@/components/ui';

export function WorkLinesCard({
  order: { lines, subtotal, currency },
}: {
  order: WorkOrder;
}): ReactElement {
  return (
    <YardCard>
      {lines.length === 0 && <YardText color="muted">No labour or parts yet.</YardText>}
      {lines.map((line, index) => (
        <LineRow
          key={index}
          line={line}
          currency={currency}
          kind={WORK_LINE_KIND_LABELS[line.kind]}
        />
      ))}
      {lines.length > 0 && (
        <>
          <YardDivider />
          <YardMoneyRow strong label="Subtotal" amount={subtotal} currency={currency} />
        </>
      )}
    </YardCard>
  );
}
