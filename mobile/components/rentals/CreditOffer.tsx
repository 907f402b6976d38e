import { formatMoney, TakeCreditOfferRequest, type Rental } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { SheetButton } from '@/components/actions/SheetButton';
import { WriteSheet } from '@/components/actions/WriteSheet';
import { useRequestForm, YardForm, YardSubmit, YardTextField } from '@/components/form';
import { ToCreditField } from '@/components/payments/PaymentFields';
import { YardButton, YardGrid, YardMoneyRow, YardNotice, YardText } from '@/components/ui';
import { useRentalStep } from '@/hooks/rentals';

interface Props {
  rental: Rental;
}

function GiveCreditForm({ rental, onDone }: Props & { onDone: () => void }): ReactElement {
  const { creditOffer, invoiced, owed, currency } = rental;
  const give = useRentalStep(rental, 'credit-offer/take');
  const form = useRequestForm({
    model: TakeCreditOfferRequest,
    onSubmit: (request) => give.run(request).then(onDone),
  });
  return (
    <YardForm form={form}>
      <YardMoneyRow strong label="Credit, before tax" amount={creditOffer} currency={currency} />
      <YardMoneyRow label="Owed now" amount={owed} currency={currency} />
      <YardText color="muted">
        It comes off the invoices that billed it, with its tax. Any of it that was paid is refunded
        the way it was paid.
      </YardText>
      {invoiced > owed && <ToCreditField />}
      <YardTextField
        name="reason"
        label="Reason"
        hint="Optional. It is printed on the credit note."
      />
      <YardSubmit label="Confirm credit" />
    </YardForm>
  );
}

function Decision({ rental }: Props): ReactElement {
  const [isDismissing, setIsDismissing] = useState(false);
  return (
    <>
      <YardGrid>
        <SheetButton small variant="outline" label="Give credit">
          {(close) => <GiveCreditForm rental={rental} onDone={close} />}
        </SheetButton>
        <YardButton small variant="outline" label="Dismiss" onPress={() => setIsDismissing(true)} />
      </YardGrid>
      <WriteSheet
        open={isDismissing}
        title="Give no credit?"
        message={`The invoices stand as they are, and the ${formatMoney(rental.creditOffer, rental.currency)} is not offered again. You can still credit an invoice yourself.`}
        confirmLabel="Give no credit"
        write={useRentalStep(rental, 'credit-offer/dismiss')}
        onClose={() => setIsDismissing(false)}
      />
    </>
  );
}

/** What a rental was billed beyond its price. Both sides see it, and the office decides. */
export function CreditOffer({ rental }: Props): ReactElement {
  const { machineName, overBilled, currency, businessName } = rental;
  const isOwner = rental.sides.includes('owner');
  const fact = `${machineName} was billed ${formatMoney(overBilled, currency)} beyond its price, before tax.`;
  return (
    <>
      <YardNotice
        tone="amber"
        message={isOwner ? fact : `${fact} ${businessName} can credit it.`}
      />
      {isOwner && <Decision rental={rental} />}
    </>
  );
}
