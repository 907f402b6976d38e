import { router, Stack, usePathname, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Shell } from '@/components/navigation/Shell';
import { useSession } from '@/hooks/use-session';
import { lastLink } from '@/lib/navigation/last-link';
import { returnAddress } from '@/store/return-address';

const WITHOUT_MENU = ['/setup', '/join'];

// One element for good, so that a change of address does not render every screen again.
const screens = <Stack screenOptions={{ headerShown: false }} />;

function ToSignIn({ isArrival, expired }: { isArrival: boolean; expired: boolean }): null {
  const [href] = useState(useUnstableGlobalHref());
  useEffect(() => {
    if (isArrival) returnAddress.href = lastLink.href ?? href;
    // After signing out on purpose, the next person starts from the Dashboard.
    else returnAddress.href = expired ? href : null;
    router.replace('/sign-in');
  }, [href, isArrival, expired]);
  return null;
}

export default function SignedInLayout(): ReactElement {
  const { status, expired } = useSession();
  const pathname = usePathname();
  const arrivedSignedOut = useRef(status !== 'signedIn').current;
  if (status !== 'signedIn') return <ToSignIn isArrival={arrivedSignedOut} expired={expired} />;
  return <Shell hasMenu={!WITHOUT_MENU.includes(pathname)}>{screens}</Shell>;
}
