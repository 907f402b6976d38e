import { formatDayRange } from '@rigyard/core';
import type { ReactElement } from 'react';
import { InvoiceCard } from '@/components/invoices/InvoiceCard';
import { RentalRow } from '@/components/rentals/rental-table';
import { useAllArchived } from '@/components/rentals/use-all-archived';
import { YardEmpty, YardRow, YardSection } from '@/components/ui';
import { useInvoices } from '@/hooks/invoices';
import { useRentals } from '@/hooks/rentals';
import { openSection, router } from '@/lib/navigation';
import { SHORT_LIST, ShortList } from './ShortList';

export function OwnRentals(): ReactElement {
  const list = useRentals('renter', SHORT_LIST);
  const whenArchived = useAllArchived('renter', list);
  return (
    <ShortList
      title="Your rentals"
      list={list}
      all="/rentals/outgoing"
      renderItem={(rental) => <RentalRow rental={rental} />}
      empty={
        <YardEmpty
          icon="storefront-outline"
          title="Nothing rented yet"
          message="Find a machine, pick your dates and see the full price before you ask."
          action={{ label: 'Browse the marketplace', onPress: () => openSection('/marketplace') }}
          {...whenArchived}
        />
      }
    />
  );
}

export function Bills(): ReactElement {
  return (
    <ShortList
      title="Bills to pay"
      list={useInvoices(null, { ...SHORT_LIST, unpaid: true })}
      all="/invoices?side=mine&state=unpaid"
      renderItem={(invoice) => <InvoiceCard invoice={invoice} side="mine" />}
    />
  );
}

/** For a role whose menu has neither Invoices nor Payments. */
export function OwnMoney(): ReactElement | null {
  if (useInvoices(null, { limit: 1 }).items.length === 0) return null;
  return (
    <YardSection title="As a customer">
      <YardRow
        icon="document-text-outline"
        title="My bills"
        onPress={() => openSection('/invoices?side=mine')}
      />
      <YardRow
        icon="card-outline"
        title="What I paid"
        onPress={() => openSection('/payments?view=mine')}
      />
    </YardSection>
  );
}

export function RentalsToRate(): ReactElement {
  return (
    <ShortList
      title="To rate"
      list={useRentals('renter', { ...SHORT_LIST, view: 'unrated' })}
      all="/rentals/outgoing?view=unrated"
      renderItem={(rental) => (
        <YardRow
          icon="star-outline"
          title={`Rate ${rental.machineName}`}
          subtitle={`${rental.businessName} · ${formatDayRange(rental)}`}
          onPress={() => router.push(`/rentals/${rental.id}/rate`)}
        />
      )}
    />
  );
}
