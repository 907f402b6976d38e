import { formatDay, type Invoice } from '@rigyard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { YardCard, YardLink, YardSection, YardText } from '@/components/ui';
import { useLedgerScope } from '@/hooks/invoices';
import { useBusiness } from '@/hooks/use-session';
import { router } from '@/lib/navigation';

function Fact({ label, text, more }: { label: string; text: string; more?: string }): ReactElement {
  return (
    <View className="gap-1">
      <YardText variant="label">{label}</YardText>
      <YardText selectable>{text}</YardText>
      {!!more && (
        <YardText selectable variant="caption">
          {more}
        </YardText>
      )}
    </View>
  );
}

function standingOf({ issuedOn, state }: Invoice): string {
  if (issuedOn) return 'These details stand as they were when it was sent.';
  return state === 'void'
    ? 'This draft was discarded.'
    : 'Sending freezes these details, the lines and the tax.';
}

export function InvoiceFacts({ invoice }: { invoice: Invoice }): ReactElement {
  const { seller, issuedOn, dueDate, note } = invoice;
  const seesCustomers = useBusiness().can('customers.view');
  const taxNumber = seller.taxNumber && `Tax number ${seller.taxNumber}`;
  // A statement is of the business chosen in the drawer.
  const hasStatement = useLedgerScope().businessId === invoice.businessId && !!issuedOn;
  const openStatement = (): void =>
    router.push({ pathname: '/statement', params: { customer: invoice.customerKey } });
  return (
    <YardSection
      title="Details"
      action={hasStatement && { label: 'Statement', onPress: openStatement }}
    >
      <YardCard className="gap-4">
        <Fact
          label="From"
          text={seller.name}
          more={[seller.address, seller.phone, taxNumber].filter(Boolean).join('\n')}
        />
        <Fact
          label="To"
          text={invoice.customerName || 'No customer yet'}
          more={invoice.customerDetails}
        />
        {seesCustomers && invoice.customerId && (
          <YardLink
            label="Open the customer"
            href={`/customers/${invoice.customerId}`}
            className="-my-3 self-start"
          />
        )}
        {(issuedOn ?? dueDate) && (
          <View className="flex-row flex-wrap gap-x-10 gap-y-4">
            {issuedOn && <Fact label="Issued" text={formatDay(issuedOn)} />}
            {dueDate && <Fact label="Due" text={formatDay(dueDate)} />}
          </View>
        )}
        {!!seller.howToPay && <Fact label="How to pay" text={seller.howToPay} />}
        {!!note && <Fact label="Note" text={note} />}
        {!!seller.terms && <Fact label="Terms" text={seller.terms} />}
        <YardText variant="caption" color="faint">
          {standingOf(invoice)}
        </YardText>
      </YardCard>
    </YardSection>
  );
}
