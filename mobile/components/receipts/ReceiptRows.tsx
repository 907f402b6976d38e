import { formatDay, joined, PAYMENT_METHOD_LABELS, type ReceiptSummary } from '@rigyard/core';
import type { ReactElement } from 'react';
import { YardLink } from '@/components/ui';
import type { PagedList } from '@/hooks/use-paged-list';
import { AmountRow } from './AmountRow';

export function ReceiptRows({ list }: { list: PagedList<ReceiptSummary> }): ReactElement {
  return (
    <>
      {list.items.map(({ id, number, receivedOn, method, reversal, amount, currency }) => (
        <AmountRow
          key={id}
          title={number}
          subtitle={joined(
            formatDay(receivedOn),
            reversal ? 'Reversed' : PAYMENT_METHOD_LABELS[method],
          )}
          amount={amount}
          currency={currency}
          uncounted={!!reversal}
          href={`/receipts/${id}`}
        />
      ))}
      {list.hasMore && <YardLink label="Show earlier receipts" onPress={list.loadMore} />}
    </>
  );
}
