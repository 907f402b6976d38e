import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { HistoryWarning } from '@/components/invoices/HistoryVerdict';
import { InvoiceDetail } from '@/components/invoices/InvoiceDetail';
import { YardQuery, YardScreen } from '@/components/ui';
import { useBooks, useInvoice } from '@/hooks/invoices';

export default function InvoiceScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useInvoice(id);
  const back = useBooks().isPermitted ? '/invoices' : '/';

  if (query.data) return <InvoiceDetail key={id} record={query.data} load={query} back={back} />;
  return (
    <YardScreen back={back} title="Invoice">
      {query.failure?.details?.remembered ? (
        <HistoryWarning problems={['This invoice was verified here before, and now it is gone.']} />
      ) : (
        <YardQuery query={query}>{() => null}</YardQuery>
      )}
    </YardScreen>
  );
}
