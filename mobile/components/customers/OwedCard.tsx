import { countOf, formatMoney } from '@rigyard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SHORT_LIST, ShortList } from '@/components/dashboard/ShortList';
import { InvoiceCard } from '@/components/invoices/InvoiceCard';
import { YardButton, YardCard, YardChip, YardFigure } from '@/components/ui';
import { useInvoices } from '@/hooks/invoices';
import { useBusiness } from '@/hooks/use-session';
import { router } from '@/lib/navigation';
import type { CustomerProps } from './ContactCard';

export function OwedCard({ customer, business: { currency } }: CustomerProps): ReactElement {
  const { id, balance, overdue, invoiceCount, archived, listed } = customer;
  const canInvoice = useBusiness().can('money.manage') && listed && !archived;
  return (
    <YardCard className="gap-4">
      <YardFigure
        label="Balance"
        value={formatMoney(balance, currency)}
        caption={`${countOf(invoiceCount, 'invoice')} sent`}
      />
      {(overdue > 0 || archived) && (
        <View className="flex-row flex-wrap gap-2">
          {overdue > 0 && (
            <YardChip tone="red" label={`${formatMoney(overdue, currency)} overdue`} />
          )}
          {archived && <YardChip tone="grey" label="Archived" />}
        </View>
      )}
      <View className="flex-row flex-wrap gap-3">
        <YardButton
          small
          variant="outline"
          label="Statement"
          className="grow"
          onPress={() => router.push({ pathname: '/statement', params: { customer: id } })}
        />
        {canInvoice && (
          <YardButton
            small
            variant="outline"
            label="New invoice"
            className="grow"
            onPress={() => router.push({ pathname: '/invoices/new', params: { customerId: id } })}
          />
        )}
      </View>
    </YardCard>
  );
}

export function OpenInvoices({ customer: { id, name }, business }: CustomerProps): ReactElement {
  return (
    <ShortList
      title="Open invoices"
      list={useInvoices(business.id, { ...SHORT_LIST, customer: id, unpaid: true })}
      all={{ pathname: '/invoices', params: { customer: id, customerName: name } }}
      renderItem={(invoice) => <InvoiceCard invoice={invoice} />}
    />
  );
}
