import { MACHINE_STATUS_LABELS, MACHINE_STATUSES, type Dashboard } from '@rigyard/core';
import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { MACHINE_STATUS_TONES } from '@/components/machines/MachineStatusChip';
import { YardTile } from '@/components/ui';
import { openSection, router } from '@/lib/navigation';

/** Columns by width would leave the fourth tile alone on many screens. */
function TwoByTwo({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-3">
      {Children.map(
        children,
        (tile) => tile && <View style={{ flexGrow: 1, flexBasis: '40%' }}>{tile}</View>,
      )}
    </View>
  );
}

export function MachineTiles({ machines }: Dashboard): ReactElement {
  return (
    <TwoByTwo>
      {MACHINE_STATUSES.map((status) => (
        <YardTile
          key={status}
          label={MACHINE_STATUS_LABELS[status]}
          value={machines[status]}
          tone={MACHINE_STATUS_TONES[status]}
          onPress={() => openSection(`/machines?status=${status}`)}
        />
      ))}
    </TwoByTwo>
  );
}

export function OverdueInvoicesTile({ count }: { count: number }): ReactElement {
  return (
    <YardTile
      label="Overdue invoices"
      value={count}
      tone={count > 0 ? 'red' : undefined}
      onPress={() => openSection('/invoices?state=overdue')}
    />
  );
}

export function WorkTiles({
  rentalRequests,
  openWorkOrders,
  overdueInvoices,
  maintenanceDue: { overdue, dueSoon },
  children,
}: Dashboard & { children: ReactNode }): ReactElement {
  const dueTone = overdue > 0 ? 'red' : 'amber';
  return (
    <TwoByTwo>
      {children}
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
      <OverdueInvoicesTile count={overdueInvoices} />
      <YardTile
        label="Service due"
        value={overdue + dueSoon}
        caption={overdue > 0 ? `${overdue} overdue` : undefined}
        tone={overdue + dueSoon > 0 ? dueTone : undefined}
        onPress={() => router.push('/machines/due')}
      />
    </TwoByTwo>
  );
}
