import type { ReactElement } from 'react';
import { useShownMachine } from '@/components/machines/shown-machine';
import { RatingsList } from '@/components/ratings/RatingsList';

export default function MachineRatingsTab(): ReactElement {
  return <RatingsList subject={{ machineId: useShownMachine().id }} />;
}
