import type { ReactElement } from 'react';
import { RentalList } from '@/components/rentals/RentalList';
import { openSection } from '@/lib/navigation';

export default function OutgoingRentals(): ReactElement {
  return (
    <RentalList
      side="renter"
      empty={{
        icon: 'calendar-outline',
        title: 'No rentals yet',
        message: 'Machines that you ask to rent show here.',
        action: { label: 'Browse the marketplace', onPress: () => openSection('/marketplace') },
      }}
    />
  );
}
