import type { Customer } from '@rigyard/core';
import type { ReactElement } from 'react';
import { RentalRow } from '@/components/rentals/rental-table';
import { YardError, YardLink, YardSection, YardText } from '@/components/ui';
import { useRentals } from '@/hooks/rentals';
import { router } from '@/lib/navigation';

/** What a customer has out or booked. */
export function CustomerHires({ customer }: { customer: Customer }): ReactElement {
  const { id } = customer;
  const list = useRentals('owner', { customerId: id, view: 'running', limit: 10 });
  return (
    <YardSection
      title="Out and booked"
      action={{
        label: 'All contracts',
        onPress: () => router.push(`/contracts?view=all&customerId=${id}`),
      }}
    >
      {list.items.map((rental) => (
        <RentalRow key={rental.id} rental={rental} among="customer" />
      ))}
      <YardError error={list.failure} />
      {list.first && list.items.length === 0 && (
        <YardText color="muted">Nothing is out or booked.</YardText>
      )}
      {list.hasMore && <YardLink label="Show more" onPress={list.loadMore} />}
    </YardSection>
  );
}
