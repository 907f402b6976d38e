import type { ReactElement } from 'react';
import { LeavingSection } from '@/components/account/LeavingSection';
import { ProfileSection } from '@/components/account/ProfileSection';
import { BusinessSection } from '@/components/business/BusinessSection';
import { HomeScreenHint } from '@/components/device/HomeScreenHint';
import { NotificationToggles } from '@/components/notifications/NotificationToggles';
import { YardColumns, YardScreen } from '@/components/ui';
import { useUser } from '@/hooks/use-session';

export default function SettingsScreen(): ReactElement | null {
  const user = useUser();
  if (!user) return null;
  return (
    <YardScreen eyebrow={user.displayName} title="Settings">
      <YardColumns
        main={
          <>
            <ProfileSection user={user} />
            <BusinessSection />
          </>
        }
        side={
          <>
            <NotificationToggles />
            <HomeScreenHint />
            <LeavingSection user={user} />
          </>
        }
      />
    </YardScreen>
  );
}
