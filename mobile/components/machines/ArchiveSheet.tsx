import { countOf, machineTitle, type Machine } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { toast, YardButton, YardConfirmSheet, YardNotice, YardSheet } from '@/components/ui';
import { useArchiveMachine } from '@/hooks/machine-details';
import { useWorkOrders } from '@/hooks/work-orders';
import { router } from '@/lib/navigation';
import { toFailure } from '@/lib/server/failure';

interface Props {
  machine: Machine;
  /** Why it was not deleted, when Archive is offered in its place. */
  refusal?: string;
  onClose: () => void;
}

export function ArchiveSheet({ machine, refusal, onClose }: Props): ReactElement {
  const orders = useWorkOrders({ machineId: machine.id, view: 'unfinished' }).items;
  const [approvedRentals, setApprovedRentals] = useState(0);
  const archive = useArchiveMachine(machine, approvedRentals);
  const isCancelling = approvedRentals > 0;

  async function confirm(): Promise<void> {
    try {
      archive.markSeen();
      await archive.run();
      toast('Machine archived');
    } catch (error) {
      // The refusal says how many rentals archiving would cancel, and the next tap agrees to it.
      const { details } = toFailure(error);
      const told = { ...details, ...(details?.theirs as typeof details) };
      if (typeof told.approvedRentals === 'number') setApprovedRentals(told.approvedRentals);
      throw error;
    }
  }

  const reason = machine.statusReason;
  if (reason?.kind === 'rental') {
    const openRental = (): void => {
      onClose();
      router.push(`/rentals/${reason.id}`);
    };
    return (
      <YardSheet open title="It is out on a rental" onClose={onClose}>
        <YardNotice
          tone="blue"
          message="A machine with an active rental cannot be archived or deleted. Mark the rental as returned first."
        />
        <YardButton label="Open rental" onPress={openRental} />
      </YardSheet>
    );
  }
  return (
    <YardConfirmSheet
      open
      title={refusal ? 'Archive it instead?' : 'Archive this machine?'}
      message={`${machineTitle(machine)} leaves the marketplace and your list, and open requests for it are declined. Its records stay, and you can restore it.`}
      confirmLabel={isCancelling ? 'Cancel approved rentals and archive' : 'Archive machine'}
      danger={isCancelling}
      onConfirm={confirm}
      onClose={onClose}
    >
      {!!refusal && !isCancelling && <YardNotice tone="amber" message={refusal} />}
      {orders.length > 0 && (
        <YardNotice
          tone="amber"
          title={`It has ${countOf(orders.length, 'unfinished work order')}`}
          message={`${orders.map(({ number }) => number).join(', ')}. No work can be started while the machine is archived.`}
        />
      )}
    </YardConfirmSheet>
  );
}
