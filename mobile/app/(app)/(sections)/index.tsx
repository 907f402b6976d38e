import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { CrewDashboard } from '@/components/dashboard/CrewDashboard';
import { OfficeDashboard } from '@/components/dashboard/OfficeDashboard';
import { Bills, OwnRentals, RentalsToRate } from '@/components/dashboard/RenterLists';
import { YardScreen } from '@/components/ui';
import { useRefreshAll } from '@/hooks/dashboard';
import { useBusiness, useSession, useUser } from '@/hooks/use-session';

export default function DashboardScreen(): ReactElement {
  const { business, can } = useBusiness();
  const user = useUser();
  const refresh = useRefreshAll();
  const isOffice = can('money.manage');
  if (useSession().offerSetup) return <Redirect href="/setup" />;
  return (
    <YardScreen
      {...refresh}
      narrow={!isOffice}
      title="Dashboard"
      eyebrow={business?.name ?? user?.displayName}
    >
      {business && (isOffice ? <OfficeDashboard businessId={business.id} /> : <CrewDashboard />)}
      {!business && (
        <>
          <Bills title="Bills to pay" state="sent" />
          <Bills title="Partly paid" state="partially_paid" />
          <RentalsToRate />
          <OwnRentals />
        </>
      )}
    </YardScreen>
  );
}
