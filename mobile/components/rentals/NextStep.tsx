import { sideThatMay, type Rental } from '@rigyard/core';
import type { ReactElement } from 'react';
import { YardButton, YardGrid } from '@/components/ui';
import { useInvoiceRental, useRentalStep } from '@/hooks/rentals';
import { router } from '@/lib/navigation';
import { CallOffButton } from './CallOffButton';
import { HandOverForm } from './HandOverForm';
import { SheetButton } from '@/components/actions/SheetButton';
import { BareWriteButton, WriteButton, WriteOutcome } from '@/components/actions/WriteButton';

const openInvoice = (id: string): void => router.push(`/invoices/${id}`);

function Decision({ rental }: { rental: Rental }): ReactElement {
  const approve = useRentalStep(rental, 'approve');
  const { lapsed, clashing } = rental;
  return (
    <>
      <WriteOutcome write={approve} />
      <YardGrid minWidth={120}>
        <CallOffButton rental={rental} step="decline" />
        {!lapsed && !clashing && <BareWriteButton label="Approve" write={approve} input={{}} />}
      </YardGrid>
    </>
  );
}

function GenerateInvoice({ rental }: { rental: Rental }): ReactElement {
  return (
    <WriteButton
      label="Generate invoice"
      write={useInvoiceRental(rental)}
      onDone={({ id }) => openInvoice(id)}
    />
  );
}

/** The button that moves the rental on, or null while it waits for the other side. */
export function nextStepOf(rental: Rental): ReactElement | null {
  const { invoiceId, invoiceState, sides } = rental;
  if (sideThatMay('approve', rental)) return <Decision rental={rental} />;
  if (sideThatMay('edit', rental)) {
    return (
      <YardButton label="Edit request" onPress={() => router.push(`/rentals/${rental.id}/edit`)} />
    );
  }
  const step = sideThatMay('checkOut', rental)
    ? 'check-out'
    : sideThatMay('return', rental) && 'return';
  if (step) {
    return (
      <SheetButton key={step} label={step === 'return' ? 'Return' : 'Check out'}>
        {(close) => <HandOverForm rental={rental} step={step} onDone={close} />}
      </SheetButton>
    );
  }
  if (invoiceId && (invoiceState !== 'draft' || sides.includes('owner'))) {
    const variant = rental.state === 'returned' ? 'primary' : 'outline';
    return (
      <YardButton label="Open invoice" variant={variant} onPress={() => openInvoice(invoiceId)} />
    );
  }
  return sideThatMay('generateInvoice', rental) ? <GenerateInvoice rental={rental} /> : null;
}
