import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { YardScreen } from '@/components/ui';
import { useBusiness, useSession } from '@/hooks/use-session';

export default function DashboardScreen(): ReactElement {
  const { business } = useBusiness();
  if (useSession().offerSetup) return <Redirect href="/setup" />;
  return <YardScreen title="Dashboard" eyebrow={business?.name} />;
}
