import type { ReactElement } from 'react';
import { nextStepOf } from '@/components/rentals/NextStep';
import { PendingScreen } from '@/components/navigation/PendingScreen';
import { isYardSide, rentalTitle } from '@/components/rentals/rental-words';
import { RentalOverview } from '@/components/rentals/RentalOverview';
import { YardScreen } from '@/components/ui';
import { useContract } from '@/hooks/contracts';
import { useRental } from '@/hooks/rentals';
import { useParams } from '@/lib/navigation';

export default function RentalScreen(): ReactElement {
  const { id } = useParams<'/rentals/:id'>();
  const query = useRental(id);
  const rental = query.data;
  const contract = useContract(rental?.contractId ?? '', !!rental?.sides.includes('owner'));
  if (!rental) return <PendingScreen title="Rental" back="/rentals" query={query} />;
  const isIncoming = isYardSide(rental);
  return (
    <YardScreen
      title={rentalTitle(rental)}
      eyebrow={isIncoming ? 'Incoming rental' : 'Your rental'}
      back={isIncoming ? '/rentals/incoming' : '/rentals/outgoing'}
      onRefresh={query.refresh}
      footer={nextStepOf(rental, contract)}
    >
      <RentalOverview rental={rental} contract={contract} />
    </YardScreen>
  );
}
