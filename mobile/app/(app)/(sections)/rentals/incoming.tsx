import type { ReactElement } from 'react';
import { RentalList } from '@/components/rentals/RentalList';
import { YardEmpty, YardNotPermitted, YardScroll } from '@/components/ui';
import { useBusiness } from '@/hooks/use-session';
import { openSection, router } from '@/lib/navigation';

export default function IncomingRentals(): ReactElement {
  const { business, can } = useBusiness();
  if (can('rentals.view')) {
    return (
      <RentalList
        side="owner"
        empty={{
          icon: 'calendar-outline',
          title: 'No requests yet',
          message: 'List a machine on the marketplace, and requests for it arrive here.',
          action: can('machines.manage')
            ? { label: 'Go to Machines', onPress: () => openSection('/machines') }
            : undefined,
        }}
      />
    );
  }
  return (
    <YardScroll>
      {business ? (
        <YardNotPermitted />
      ) : (
        <YardEmpty
          icon="business-outline"
          title="Have machines to rent out?"
          message="Set up a business and list them. Requests then arrive here."
          action={{ label: 'Set up a business', onPress: () => router.push('/setup') }}
        />
      )}
    </YardScroll>
  );
}
