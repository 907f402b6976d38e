import { formatMoney, invoiceLabel, type Effect, type Invoice } from '@rigyard/core';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { YardText, YardValueRow } from '@/components/ui';

interface Props {
  invoice: Invoice;
  effect: Effect;
  /** Rows that lead to the effect. */
  children?: ReactNode;
}

const change = (before: string, after: string): string =>
  before === after ? `stays ${after}` : `${before} → ${after}`;

/** What a sheet will do, above its button. */
export function Preview({ children }: { children: ReactNode }): ReactElement {
  return (
    <View testID="effect" className="gap-1.5 rounded-control bg-raised p-4">
      <YardText variant="label">What will change</YardText>
      {children}
    </View>
  );
}

export function EffectPreview({ invoice, effect, children }: Props): ReactElement {
  const money = (amount: number): string => formatMoney(amount, invoice.currency);
  return (
    <Preview>
      {children}
      <YardValueRow label="Invoice" value={change(invoiceLabel(invoice), invoiceLabel(effect))} />
      <YardValueRow
        strong
        label="Balance"
        value={change(money(invoice.balance), money(effect.balance))}
      />
    </Preview>
  );
}
