import type { Rental } from '@rigyard/core';
import type { ReactElement } from 'react';
import { NextSteps } from '@/components/machines/NextSteps';
import { nextStepOf } from '@/components/rentals/NextStep';
import { RentalRow } from '@/components/rentals/rental-table';
import { NotLoaded, YardButton } from '@/components/ui';
import { useContract } from '@/hooks/contracts';
import type { ShownMachine } from '@/hooks/machines';
import { useRentals } from '@/hooks/rentals';
import { router } from '@/lib/navigation';

function RentalMove({ rental }: { rental: Rental }): ReactElement {
  const contract = useContract(rental.contractId);
  return (
    <>
      <RentalRow rental={rental} among="machine" />
      {nextStepOf(rental, contract)}
    </>
  );
}

/** What someone who stands beside the machine is most likely there to do. */
export function NextMove({ machine }: { machine: ShownMachine }): ReactElement {
  const { id: machineId, status, statusReason: reason } = machine;
  const rentals = useRentals(
    'owner',
    status === 'rented' ? { machineId, state: 'active' } : { machineId, view: 'goingOut' },
  );
  if (reason && reason.kind !== 'rental') {
    return (
      <YardButton
        label="Open its work order"
        onPress={() => router.push(`/work-orders/${reason.id}`)}
      />
    );
  }
  if (!rentals.first) return <NotLoaded state={rentals} />;
  // A booking that was never collected may still be approved, beside today's.
  const [rental] = [...rentals.items].sort((a, b) => b.startDate.localeCompare(a.startDate));
  return rental ? <RentalMove key={rental.id} rental={rental} /> : <NextSteps machine={machine} />;
}
