import type { ReactElement } from 'react';
import { useShownMachine } from '@/components/machines/shown-machine';
import { NO_RATINGS, RatingsList } from '@/components/ratings/RatingsList';
import { YardEmpty, YardScroll } from '@/components/ui';

export default function MachineRatingsTab(): ReactElement {
  const { id, isLocal } = useShownMachine();
  if (!isLocal) return <RatingsList subject={{ machineId: id }} />;
  return (
    <YardScroll>
      <YardEmpty {...NO_RATINGS} />
    </YardScroll>
  );
}
