import type { ReactElement } from 'react';
import { YardButton, YardIconButton, YardScreen } from '@/components/ui';
import { useBusiness } from '@/hooks/use-session';
import { router, type LayoutProps } from '@/lib/navigation';

export default function RentalsLayout({ children }: LayoutProps): ReactElement {
  const { can } = useBusiness();
  const actions = can('rentals.view') && (
    <>
      <YardButton
        small
        variant="outline"
        label="Contracts"
        onPress={() => router.push('/contracts')}
      />
      {can('rentals.manage') && (
        <YardIconButton icon="add" label="New hire" onPress={() => router.push('/contracts/new')} />
      )}
    </>
  );
  return (
    <YardScreen title="Rentals" eyebrow="Requests and bookings" actions={actions} scroll={false}>
      {children}
    </YardScreen>
  );
}
