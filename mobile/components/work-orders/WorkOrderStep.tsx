import { NEEDS_A_LINE, workOrderAllows, type Role, type WorkOrder } from '@rigyard/core';
import type { ReactElement } from 'react';
import { SheetButton } from '@/components/actions/SheetButton';
import { WriteButton } from '@/components/actions/WriteButton';
import { YardButton, YardText } from '@/components/ui';
import { useInvoiceWorkOrder, useWorkOrderStep } from '@/hooks/work-orders';
import { router } from '@/lib/navigation';
import { CompleteForm } from './CompleteForm';

const openInvoice = (id: string): void => router.push(`/invoices/${id}`);

function Start({ order }: { order: WorkOrder }): ReactElement {
  return <WriteButton label="Start" write={useWorkOrderStep(order, 'start')} />;
}

function GenerateInvoice({ order }: { order: WorkOrder }): ReactElement {
  return (
    <WriteButton
      label="Generate invoice"
      write={useInvoiceWorkOrder(order)}
      onDone={(invoice) => openInvoice(invoice.id)}
    />
  );
}

/** The button that moves the order on, or null where this role has none. */
export function workOrderStepOf(order: WorkOrder, role: Role | undefined): ReactElement | null {
  const { state, lines, invoiceId } = order;
  if (workOrderAllows('start', state, role)) return <Start order={order} />;
  if (workOrderAllows('complete', state, role)) {
    return (
      <>
        {lines.length === 0 && <YardText variant="caption">{NEEDS_A_LINE}</YardText>}
        <SheetButton label="Complete" disabled={lines.length === 0}>
          {(close) => <CompleteForm order={order} onDone={close} />}
        </SheetButton>
      </>
    );
  }
  if (invoiceId) return <YardButton label="Open invoice" onPress={() => openInvoice(invoiceId)} />;
  return workOrderAllows('generateInvoice', state, role) ? <GenerateInvoice order={order} /> : null;
}
