import type { ReactElement } from 'react';
import { useShownMachine } from '@/components/machines/shown-machine';
import { MachineRentals } from '@/components/rentals/MachineRentals';
import { YardEmpty } from '@/components/ui';

export default function RentalsTab(): ReactElement {
  const machine = useShownMachine();
  if (!machine.isLocal) return <MachineRentals machineId={machine.id} />;
  return (
    <YardEmpty
      icon="cloud-upload-outline"
      title="No rentals yet"
      message="It can be booked once it has reached the server."
    />
  );
}
