import type { Rental, RentalSide } from '@rigyard/core';
import { allArchived } from '@/components/filters/all-archived';
import type { EmptyProps } from '@/components/ui';
import { useRentals } from '@/hooks/rentals';
import type { PagedList } from '@/hooks/use-paged-list';
import { openSection } from '@/lib/navigation';

/** What to say of a list that is empty only because its rentals are archived. */
export function useAllArchived(
  side: RentalSide,
  list: PagedList<Rental>,
  machineId?: string,
): EmptyProps | undefined {
  const archived = useRentals(
    side,
    { view: 'archived', machineId, limit: 1 },
    list.first?.items.length === 0,
  );
  const show = (): void =>
    openSection(`/rentals/${side === 'owner' ? 'incoming' : 'outgoing'}?view=archived`);
  return archived.items.length > 0 ? allArchived('rentals', show) : undefined;
}
