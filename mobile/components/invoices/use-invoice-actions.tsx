import {
  whyNotCredit,
  whyNotEditInvoice,
  whyNotPay,
  whyNotReissue,
  whyNotWriteOff,
  type Invoice,
} from '@rigyard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { YardButton, type ButtonProps } from '@/components/ui';
import { useInvoiceRoles } from '@/hooks/invoices';
import { useHealth } from '@/hooks/use-session';
import { tokenizerFor } from '@/lib/money/card-tokens';
import { router } from '@/lib/navigation';
import type { InvoiceTask, StartTask } from './invoice-task';

/** What this person can do with the invoice now, the next step first. */
export interface InvoiceActions {
  main: ReactElement | null;
  others: ReactElement | null;
}

export function useInvoiceActions(invoice: Invoice, onStart: StartTask): InvoiceActions {
  const { manages, isCustomer } = useInvoiceRoles(invoice);
  const takesCards = !!tokenizerFor(useHealth()) && !invoice.sellerSuspended;
  const opens = (label: string, task: InvoiceTask): ButtonProps => ({
    label,
    onPress: () => onStart(task),
  });
  const isDraft = manages && !whyNotEditInvoice(invoice);
  const isPayable = !whyNotPay(invoice);

  const steps = [
    isDraft && opens('Send', { name: 'send' }),
    isCustomer && takesCards && isPayable && opens('Pay by card', { name: 'card' }),
    manages && isPayable && opens('Record cash payment', { name: 'record' }),
    manages && invoice.depositToSettle > 0 && opens('Settle deposit', { name: 'deposit' }),
    manages &&
      !whyNotReissue(invoice) &&
      !invoice.replacedBy &&
      opens('Reissue', { name: 'reissue' }),
  ].filter((step) => step !== false);
  const [next, ...later] = steps;
  const others = [
    ...later,
    manages && isPayable && opens('Record transfer or cheque', { name: 'transfer' }),
    isDraft && { label: 'Edit', onPress: () => router.push(`/invoices/${invoice.id}/edit`) },
    // Offered while a card payment holds it up too, since its sheet says so.
    manages &&
      !whyNotCredit({ ...invoice, pending: 0 }) &&
      opens('Give credit', { name: 'credit' }),
    // Once it is overdue, its sheet says what stands in the way.
    manages &&
      (invoice.overdue || !whyNotWriteOff(invoice)) &&
      opens('Write off', { name: 'writeOff' }),
    manages && invoice.writtenOff > 0 && opens('Undo write-off', { name: 'undoWriteOff' }),
    manages && invoice.state !== 'void' && opens('Void', { name: 'void' }),
  ].filter((action) => action !== false);

  return {
    main: next ? <YardButton {...next} /> : null,
    others:
      others.length === 0 ? null : (
        <View className="flex-row flex-wrap gap-2">
          {others.map((action) => (
            <YardButton key={action.label} small variant="outline" className="grow" {...action} />
          ))}
        </View>
      ),
  };
}
