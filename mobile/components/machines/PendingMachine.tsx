import type { ReactElement } from 'react';
import { PendingScreen } from '@/components/navigation/PendingScreen';
import { useListing } from '@/hooks/listings';
import type { Loaded } from '@/hooks/use-record';
import { useRoleIn } from '@/hooks/use-session';
import { Redirect } from '@/lib/navigation';

/** A label leads to the yard's own page. Someone from outside who scans it is taken to the listing. */
export function PendingMachine({
  id,
  query,
}: {
  id: string;
  query: Loaded<unknown>;
}): ReactElement {
  const listing = useListing(query.failure?.code === 'not_permitted' ? id : null);
  const isOnTeam = !!useRoleIn(listing.data?.businessId);
  if (listing.data && !isOnTeam) return <Redirect href={`/listings/${id}`} />;
  return (
    <PendingScreen back="/machines" title="Machine" query={listing.isLoading ? listing : query} />
  );
}
