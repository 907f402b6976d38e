import { useNavigationState } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Shell } from '@/components/navigation/Shell';
import { useBusinessNews } from '@/components/navigation/use-business-news';
import { useSession } from '@/hooks/use-session';
import { askForLastingStorage } from '@/lib/device/app-files';
import { router, type LayoutProps } from '@/lib/navigation';
import { addressOf, pathnameOf } from '@/lib/navigation/router';
import { returnAddress } from '@/store/return-address';

const WITHOUT_MENU = ['/setup', '/join'];

function ToSignIn({ comesBack }: { comesBack: boolean }): null {
  const [href] = useState(useNavigationState(addressOf));
  useEffect(() => {
    returnAddress.href = comesBack ? href : null;
    router.replace('/sign-in');
  }, [href, comesBack]);
  return null;
}

export default function SignedInLayout({ children }: LayoutProps): ReactElement {
  const { status, expired } = useSession();
  const hasMenu = useNavigationState(
    (state) => !WITHOUT_MENU.includes(pathnameOf(addressOf(state))),
  );
  useBusinessNews();
  useEffect(() => {
    if (status === 'signedIn') askForLastingStorage();
  }, [status]);
  const arrivedSignedOut = useRef(status !== 'signedIn').current;
  // After signing out on purpose, the next person starts from the Dashboard.
  if (status !== 'signedIn') return <ToSignIn comesBack={arrivedSignedOut || expired} />;
  return <Shell hasMenu={hasMenu}>{children}</Shell>;
}
