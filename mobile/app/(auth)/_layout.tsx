import { Redirect, Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useSession } from '@/hooks/use-session';
import { returnAddress } from '@/store/return-address';

export default function SignedOutLayout(): ReactElement {
  const { status } = useSession();
  if (status === 'signedIn') return <Redirect href={returnAddress.href ?? '/'} />;
  return <Stack screenOptions={{ headerShown: false }} />;
}
