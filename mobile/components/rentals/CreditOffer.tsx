import {
  creditEffect,
  formatMoney,
  TakeCreditOfferRequest,
  whyNotCredit,
  type Rental,
} from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { SheetButton } from '@/components/actions/SheetButton';
import { WriteSheet } from '@/components/actions/WriteSheet';
import {
  useFieldValue,
  useRequestForm,
  YardForm,
  YardSubmit,
  YardTextField,
} from '@/components/form';
import { CreditPreview } from '@/components/payments/CreditPreview';
import { ToCreditField } from '@/components/payments/PaymentFields';
import { YardButton, YardGrid, YardNotice, YardQuery, YardSection } from '@/components/ui';
import { useCreditOffer, useRentalStep } from '@/hooks/rentals';

interface Props {
  rental: Rental;
}

function GiveCreditForm({ rental, onDone }: Props & { onDone: () => void }): ReactElement {
  const offer = useCreditOffer(rental);
  const give = useRentalStep(rental, 'credit-offer/take');
  const form = useRequestForm({
    model: TakeCreditOfferRequest,
    onSubmit: (request) => give.run(request).then(onDone),
  });
  const toCredit = useFieldValue(form, 'toCredit');
  const notes = (offer.data?.credits ?? []).map(({ invoice, amount }) => {
    const refusal = whyNotCredit(invoice, amount);
    return { invoice, refusal, effect: refusal ? undefined : creditEffect(invoice, amount) };
  });
  const refunds = notes.flatMap(({ effect }) => effect?.refunds ?? []);
  return (
    <YardForm form={form}>
      <YardQuery query={offer}>
        {() =>
          notes.map(({ invoice, refusal, effect }) => (
            <YardSection key={invoice.id} title={`Off ${invoice.number}`}>
              {refusal && <YardNotice tone="amber" message={refusal.message} />}
              {effect && <CreditPreview invoice={invoice} effect={effect} toCredit={toCredit} />}
            </YardSection>
          ))
        }
      </YardQuery>
      {refunds.some(({ payment }) => payment.method !== 'held') && <ToCreditField />}
      <YardTextField
        name="reason"
        label="Reason"
        hint="Optional. It is printed on the credit note."
      />
      <YardSubmit label="Confirm credit" disabled={!offer.data} />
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
