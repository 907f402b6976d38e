import type { ReactNode } from 'react';
import { useSession } from '@/hooks/use-session';
import { addressIn, Redirect, type LayoutProps } from '@/lib/navigation';
import { returnAddress } from '@/store/return-address';

export default function SignedOutLayout({ children }: LayoutProps): ReactNode {
  const { status } = useSession();
  if (status === 'signedIn') return <Redirect href={addressIn(returnAddress.href ?? '/')} />;
  return children;
}
