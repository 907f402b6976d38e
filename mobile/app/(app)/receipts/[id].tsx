import { checkReceipt, describeReversal } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { HistoryWarning } from '@/components/invoices/HistoryVerdict';
import { PendingScreen } from '@/components/navigation/PendingScreen';
import { ReceiptFacts, ReceiptShares } from '@/components/receipts/ReceiptCards';
import { ReceiptSheet } from '@/components/receipts/ReceiptSheet';
import { ReverseReceiptSheet } from '@/components/receipts/ReverseReceiptSheet';
import { YardButton, YardNotice, YardScreen } from '@/components/ui';
import { useOffersMail } from '@/hooks/links';
import { useReceipt } from '@/hooks/receipts';
import { useBusiness } from '@/hooks/use-session';
import { useParams } from '@/lib/navigation';

export default function ReceiptScreen(): ReactElement {
  const query = useReceipt(useParams<'/receipts/:id'>().id);
  const { can } = useBusiness();
  const [task, setTask] = useState<'print' | 'mail' | 'reverse'>();
  const offersMail = useOffersMail();
  const receipt = query.data;
  if (!receipt) return <PendingScreen title="Receipt" back="/" query={query} />;
  const isStaff = can('money.view');
  const close = (): void => setTask(undefined);
  return (
    <YardScreen
      narrow
      back={isStaff ? `/customers/${receipt.customerId}` : '/'}
      eyebrow="Receipt"
      title={receipt.number}
      subtitle={isStaff ? receipt.customerName : receipt.seller.name}
      onRefresh={query.refresh}
      refreshing={query.isRefreshing}
      footer={
        <YardButton
          icon="print-outline"
          label="Print or save as PDF"
          onPress={() => setTask('print')}
        />
      }
    >
      <HistoryWarning {...receipt} check={checkReceipt(receipt)} />
      {receipt.reversal && (
        <YardNotice
          tone="amber"
          title={`Reversed by ${receipt.reversal.actorName}`}
          message={describeReversal(receipt.reversal)}
        />
      )}
      <ReceiptFacts receipt={receipt} />
      <ReceiptShares receipt={receipt} />
      {offersMail && (
        <YardButton small variant="outline" label="Mail" onPress={() => setTask('mail')} />
      )}
      {can('money.manage') && !receipt.reversal && (
        <YardButton small variant="outline" label="Reverse" onPress={() => setTask('reverse')} />
      )}
      {(task === 'print' || task === 'mail') && (
        <ReceiptSheet receipt={receipt} opensOn={task} onClose={close} />
      )}
      {task === 'reverse' && <ReverseReceiptSheet receipt={receipt} onClose={close} />}
    </YardScreen>
  );
}
