import { isOpenInvoice, NOT_TRADING } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { HeldOffer } from '@/components/held/ApplyHeldSheet';
import { SharingButton } from '@/components/links/SharingButton';
import { SharingCard } from '@/components/links/SharingCard';
import { CardAttempts, CardNotice } from '@/components/payments/CardAttempts';
import { useCardOutcome } from '@/components/payments/use-card-outcome';
import {
  toast,
  YardColumns,
  YardIconButton,
  YardLater,
  YardNotice,
  YardScreen,
} from '@/components/ui';
import { useInvoiceRoles, type CheckedInvoice } from '@/hooks/invoices';
import { useIsDesktop } from '@/hooks/use-is-desktop';
import type { LoadState } from '@/hooks/use-screen-query';
import { useHealth } from '@/hooks/use-session';
import { tokenizerFor } from '@/lib/money/card-tokens';
import { appLink, shareLink } from '@/lib/device/share';
import type { Href } from '@/lib/navigation';
import { BalanceCard } from './BalanceCard';
import { HistoryVerified, HistoryWarning, verdictOn } from './HistoryVerdict';
import type { InvoiceTask } from './invoice-task';
import { InvoiceFacts } from './InvoiceFacts';
import { InvoiceHistory } from './InvoiceHistory';
import { InvoiceSheets } from './InvoiceSheets';
import { LinesCard } from './LinesCard';
import { useInvoiceActions } from './use-invoice-actions';

interface Props {
  record: CheckedInvoice;
  load: LoadState;
  back: Href;
}

export function InvoiceDetail({ record, load, back }: Props): ReactElement {
  const { invoice, entries } = record;
  const [task, setTask] = useState<InvoiceTask>();
  const { manages, isSeller, isCustomer } = useInvoiceRoles(invoice);
  const { main, others } = useInvoiceActions(invoice, setTask);
  const followCard = useCardOutcome(invoice);
  const isDesktop = useIsDesktop();
  const health = useHealth();
  const owes = isCustomer && isOpenInvoice(invoice.state);
  const paysElsewhere = owes && !!health && !tokenizerFor(health);

  async function share(): Promise<void> {
    const outcome = await shareLink(appLink(`/invoices/${invoice.id}`), invoice.number);
    if (outcome === 'copied') toast('Link copied');
  }

  const shared = {
    record: { kind: 'invoice', id: invoice.id },
    title: `Invoice ${invoice.number}`,
    customerId: invoice.customerId,
  } as const;
  const standing = (
    <>
      <BalanceCard invoice={invoice}>
        <HistoryVerified {...verdictOn(record)} />
      </BalanceCard>
      <CardNotice invoice={invoice} />
      {manages && <HeldOffer invoice={invoice} onApply={() => setTask({ name: 'applyHeld' })} />}
      {entries.length === 0 && !!invoice.voidReason && (
        <YardNotice title="Why it is void" message={invoice.voidReason} />
      )}
      {owes && invoice.sellerSuspended && (
        <YardNotice title="No card payments" message={NOT_TRADING} />
      )}
      {paysElsewhere && (
        <YardNotice
          title="How to pay"
          message={invoice.seller.howToPay || `Pay ${invoice.seller.name} in cash or by transfer.`}
        />
      )}
      {isDesktop && main}
      {others}
      {isSeller && !!invoice.issuedAt && (
        <SharingCard {...shared} timeZone={invoice.timeZone} canRemind={invoice.overdue} />
      )}
    </>
  );
  const figures = (
    <>
      <LinesCard invoice={invoice} />
      <YardLater>
        <InvoiceHistory invoice={invoice} entries={entries} onStart={setTask} />
        <CardAttempts invoice={invoice} />
      </YardLater>
    </>
  );
  const facts = (
    <YardLater>
      <InvoiceFacts invoice={invoice} />
    </YardLater>
  );

  return (
    <YardScreen
      back={back}
      eyebrow="Invoice"
      title={invoice.number}
      subtitle={(isSeller ? invoice.customerName : invoice.seller.name) || undefined}
      onRefresh={load.refresh}
      refreshing={load.isRefreshing}
      footer={isDesktop ? null : main}
      actions={
        <>
          {!!invoice.issuedAt && manages && <SharingButton {...shared} />}
          {!!invoice.issuedAt && !manages && !!invoice.accountUserId && (
            <YardIconButton icon="link-outline" label="Share link" onPress={share} />
          )}
          <YardIconButton
            icon="print-outline"
            label="Print or save as PDF"
            onPress={() => setTask({ name: 'print' })}
          />
        </>
      }
    >
      <HistoryWarning {...verdictOn(record)} />
      {isDesktop ? (
        <YardColumns
          main={figures}
          side={
            <>
              {standing}
              {facts}
            </>
          }
        />
      ) : (
        <>
          {standing}
          {figures}
          {facts}
        </>
      )}
      {task && (
        <InvoiceSheets
          record={record}
          task={task}
          onClose={() => setTask(undefined)}
          onStart={setTask}
          onCardTaken={followCard}
        />
      )}
    </YardScreen>
  );
}
