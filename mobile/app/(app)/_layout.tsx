import { useNavigationState } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Shell } from '@/components/navigation/Shell';
import { useBusinessNews } from '@/components/navigation/use-business-news';
import { useSession } from '@/hooks/use-session';
import { router, usePathname, type LayoutProps } from '@/lib/navigation';
import { addressOf } from '@/lib/navigation/router';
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
  const pathname = usePathname();
  useBusinessNews();
  const arrivedSignedOut = useRef(status !== 'signedIn').current;
  // After signing out on purpose, the next person starts from the Dashboard.
  if (status !== 'signedIn') return <ToSignIn comesBack={arrivedSignedOut || expired} />;
  return <Shell hasMenu={!WITHOUT_MENU.includes(pathname)}>{children}</Shell>;
}
