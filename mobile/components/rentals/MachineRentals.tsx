import type { ReactElement } from 'react';
import { YardList, YardQuery, YardScroll, YardSection } from '@/components/ui';
import { useBookings, useRentals } from '@/hooks/rentals';
import { useBusiness } from '@/hooks/use-session';
import { BookingsCard } from './BookingsCard';
import { RentalRow } from './rental-table';
import { useAllArchived } from './use-all-archived';

/** Machine Detail's Rentals tab. An operator gets the calendar, without renters or prices. */
export function MachineRentals({ machineId }: { machineId: string }): ReactElement {
  const canManage = useBusiness().can('rentals.manage');
  const bookings = useBookings(machineId);
  const rentals = useRentals('owner', { machineId });
  const whenArchived = useAllArchived('owner', rentals, machineId);
  const calendar = (
    <YardQuery query={bookings}>
      {(data) => <BookingsCard machineId={machineId} calendar={data} canManage={canManage} />}
    </YardQuery>
  );
  if (!canManage) return <YardScroll onRefresh={bookings.refresh}>{calendar}</YardScroll>;

  function refresh(): void {
    bookings.refresh();
    rentals.refresh();
  }

  return (
    <YardList
      list={{ ...rentals, refresh }}
      spacing="rows"
      header={
        <>
          {calendar}
          <YardSection title="Rentals of this machine" />
        </>
      }
      renderItem={(rental) => <RentalRow among="machine" rental={rental} />}
      empty={
        whenArchived ?? {
          icon: 'calendar-outline',
          title: 'No rentals yet',
          message: 'Its hires show here, and so do requests while it is listed on the marketplace.',
        }
      }
    />
  );
}
