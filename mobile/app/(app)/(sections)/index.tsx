import { businessSuspendedWords } from '@rigyard/core';
import type { ReactElement } from 'react';
import { VerifyEmailNotice } from '@/components/account/VerifyEmailNotice';
import { BookkeeperDashboard } from '@/components/dashboard/BookkeeperDashboard';
import { CrewDashboard } from '@/components/dashboard/CrewDashboard';
import { OfficeDashboard } from '@/components/dashboard/OfficeDashboard';
import { Bills, OwnRentals, RentalsToRate } from '@/components/dashboard/RenterLists';
import { HeldForMe } from '@/components/held/HeldSummaries';
import { NotificationBell } from '@/components/notifications/NotificationBell';
import { ScanButton } from '@/components/scan/ScanButton';
import { YardChip, YardNotice, YardScreen } from '@/components/ui';
import { useRefreshAll } from '@/hooks/dashboard';
import { useBusiness, useHealth, useSession, useUser } from '@/hooks/use-session';
import { Redirect } from '@/lib/navigation';

export default function DashboardScreen(): ReactElement {
  const { business, can } = useBusiness();
  const user = useUser();
  const refresh = useRefreshAll();
  const seesMoney = can('money.view');
  const Figures = can('money.manage') ? OfficeDashboard : BookkeeperDashboard;
  const health = useHealth();
  if (useSession().offerSetup) return <Redirect href="/setup" />;
  return (
    <YardScreen
      {...refresh}
      narrow={!seesMoney}
      title="Dashboard"
      eyebrow={business?.name ?? user?.displayName}
      actions={
        <>
          {health?.mode === 'trial' && <YardChip tone="amber" label="Trial" />}
          {(can('machines.view') || can('workOrders.workAssigned')) && <ScanButton />}
          <NotificationBell />
        </>
      }
    >
      {business?.suspendedFor !== undefined && (
        <YardNotice tone="amber" message={businessSuspendedWords(business.suspendedFor)} />
      )}
      {health?.mail === 'sent' && <VerifyEmailNotice />}
      {business && (seesMoney ? <Figures businessId={business.id} /> : <CrewDashboard />)}
      {!business && (
        <>
          <Bills />
          <HeldForMe />
          <RentalsToRate />
          <OwnRentals />
        </>
      )}
    </YardScreen>
  );
}
