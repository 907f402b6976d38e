import { formatMoney, lineAmount, WORK_LINE_KIND_LABELS, type WorkOrder } from '@rigyard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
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
        <View key={index} className="gap-0.5">
          <YardText variant="strong">{line.description}</YardText>
          <YardMoneyRow
            label={`${WORK_LINE_KIND_LABELS[line.kind]} · ${line.qty} × ${formatMoney(line.unitPrice, currency)}`}
            amount={lineAmount(line)}
            currency={currency}
          />
        </View>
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
