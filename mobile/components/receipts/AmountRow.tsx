import { formatMoney, type Money } from '@rigyard/core';
import type { ReactElement } from 'react';
import { YardIcon, YardRow, YardText } from '@/components/ui';
import { router, type Href } from '@/lib/navigation';

interface Props {
  title: string;
  subtitle?: string;
  amount: Money;
  currency: string;
  /** Greys out an amount that no longer stands. */
  uncounted?: boolean;
  href: Href;
}

/** A row in a card that opens the record behind its amount. */
export function AmountRow({ amount, currency, uncounted, href, ...words }: Props): ReactElement {
  return (
    <YardRow
      plain
      {...words}
      onPress={() => router.push(href)}
      right={
        <>
          <YardText variant="strong" color={uncounted ? 'faint' : 'ink'} tabular>
            {formatMoney(amount, currency)}
          </YardText>
          <YardIcon name="chevron-forward" size={18} color="faint" />
        </>
      }
    />
  );
}
