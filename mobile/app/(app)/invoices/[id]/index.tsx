import type { ReactElement } from 'react';
import { HistoryLoss } from '@/components/invoices/HistoryVerdict';
import { InvoiceDetail } from '@/components/invoices/InvoiceDetail';
import { YardQuery, YardScreen } from '@/components/ui';
import { lastSeenIn, useLedgerScope, useInvoice } from '@/hooks/invoices';
import { useParams } from '@/lib/navigation';

export default function InvoiceScreen(): ReactElement {
  const { id } = useParams<'/invoices/:id'>();
  const query = useInvoice(id);
  const lastSeen = lastSeenIn(query.failure);
  const back = useLedgerScope().businessId ? '/invoices' : '/invoices?side=mine';

  if (query.data) return <InvoiceDetail key={id} record={query.data} load={query} back={back} />;
  return (
    <YardScreen back="/" title="Invoice">
      {lastSeen ? (
        <HistoryLoss isGone id={id} lastSeen={lastSeen} />
      ) : (
        <YardQuery query={query}>{() => null}</YardQuery>
      )}
    </YardScreen>
  );
}
