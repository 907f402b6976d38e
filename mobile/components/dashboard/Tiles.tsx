import { MACHINE_STATUS_LABELS, MACHINE_STATUSES, type Dashboard } from '@rigyard/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { MACHINE_STATUS_TONES } from '@/components/machines/MachineStatusChip';
import { YardGrid, YardTile } from '@/components/ui';
import { openSection } from '@/lib/navigation';

export function MachineTiles({ machines }: Dashboard): ReactElement {
  return (
    <YardGrid minWidth={130}>
      {MACHINE_STATUSES.map((status) => (
        <YardTile
          key={status}
          label={MACHINE_STATUS_LABELS[status]}
          value={machines[status]}
          tone={MACHINE_STATUS_TONES[status]}
          onPress={() => openSection(`/machines?status=${status}`)}
        />
      ))}
    </YardGrid>
  );
}

export function WorkTiles({
  rentalRequests,
  openWorkOrders,
  overdueInvoices,
  maintenanceDue: { overdue, dueSoon },
}: Dashboard): ReactElement {
  const dueTone = overdue > 0 ? 'red' : 'amber';
  return (
    <YardGrid minWidth={130}>
      <YardTile
        label="Rental requests"
        value={rentalRequests}
        tone={rentalRequests > 0 ? 'amber' : undefined}
        onPress={() => openSection('/rentals/incoming?state=requested')}
      />
      <YardTile
        label="Open work orders"
        value={openWorkOrders}
        onPress={() => openSection('/work-orders?state=unfinished')}
      />
      <YardTile
        label="Overdue invoices"
        value={overdueInvoices}
        tone={overdueInvoices > 0 ? 'red' : undefined}
        onPress={() => openSection('/invoices?state=overdue')}
      />
      <YardTile
        label="Service due"
        value={overdue + dueSoon}
        caption={overdue > 0 ? `${overdue} overdue` : undefined}
        tone={overdue + dueSoon > 0 ? dueTone : undefined}
        onPress={() => router.push('/machines/due')}
      />
    </YardGrid>
  );
}
