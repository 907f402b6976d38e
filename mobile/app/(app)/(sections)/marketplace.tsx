import type { ListingQuery } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { ListingCard } from '@/components/listings/ListingCard';
import { MarketFilters } from '@/components/listings/MarketFilters';
import { YardList, YardScreen, type EmptyProps } from '@/components/ui';
import { useListings } from '@/hooks/listings';
import { deviceCurrency } from '@/lib/device/locale';

const NOTHING_LISTED: EmptyProps = {
  icon: 'storefront-outline',
  title: 'Nothing is listed yet',
  message: 'Machines appear here when their owners list them for rent. Look again soon.',
};

export default function MarketplaceScreen(): ReactElement {
  const [query, setQuery] = useState<ListingQuery>({});
  const list = useListings(query);
  const noMatch: EmptyProps = {
    icon: 'search-outline',
    title: 'No machines match',
    message: 'Try another category or a higher rate.',
    action: {
      label: 'Clear filters',
      variant: 'outline',
      onPress: () => setQuery({ sort: query.sort }),
    },
  };
  return (
    <YardScreen title="Marketplace" eyebrow="Machines for rent" scroll={false}>
      <YardList
        list={list}
        minColumnWidth={290}
        header={
          <MarketFilters
            query={query}
            likelyCurrency={list.items[0]?.currency ?? deviceCurrency()}
            onChange={setQuery}
          />
        }
        renderItem={(listing) => <ListingCard listing={listing} />}
        empty={query.category || query.currency ? noMatch : NOTHING_LISTED}
      />
    </YardScreen>
  );
}
