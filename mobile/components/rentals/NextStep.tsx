import { sideThatMay, type Contract, type Rental } from '@rigyard/core';
import type { ReactElement } from 'react';
import { BillButton } from '@/components/contracts/BillForm';
import { YardButton, YardGrid } from '@/components/ui';
import { useInvoiceRental, useRentalStep } from '@/hooks/rentals';
import { router } from '@/lib/navigation';
import { CallOffButton } from './CallOffButton';
import { StepButton } from '@/components/contracts/StepButton';
import type { Loaded } from '@/hooks/use-record';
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
export function nextStepOf(rental: Rental, contract: Loaded<Contract>): ReactElement | null {
  const { invoiceId, invoiceState, sides } = rental;
  if (sideThatMay('approve', rental)) return <Decision rental={rental} />;
  if (sideThatMay('edit', rental)) {
    return (
      <YardButton label="Edit request" onPress={() => router.push(`/rentals/${rental.id}/edit`)} />
    );
  }
  const step = (['checkOut', 'return'] as const).find((each) => sideThatMay(each, rental));
  if (step) return <StepButton step={step} rentalId={rental.id} query={contract} />;
  const isUnbilled = rental.toInvoice && invoiceState !== 'draft';
  if (isUnbilled && sideThatMay('generateInvoice', rental)) {
    // A counter bill may take in other machines, so its figure is shown first.
    return rental.origin === 'counter' && contract.data ? (
      <BillButton contract={contract.data} />
    ) : (
      <GenerateInvoice rental={rental} />
    );
  }
  if (invoiceId && (invoiceState !== 'draft' || sides.includes('owner'))) {
    const variant = rental.state === 'returned' || rental.owed > 0 ? 'primary' : 'outline';
    return (
      <YardButton label="Open invoice" variant={variant} onPress={() => openInvoice(invoiceId)} />
    );
  }
  return null;
}
