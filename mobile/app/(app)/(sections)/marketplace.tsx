import { searchedDates } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { ListingCard } from '@/components/listings/ListingCard';
import { MarketFilters, type MarketChoices } from '@/components/listings/MarketFilters';
import { YardList, YardScreen, type EmptyProps } from '@/components/ui';
import { useMarketplace } from '@/hooks/listings';

const NOTHING_LISTED: EmptyProps = {
  icon: 'storefront-outline',
  title: 'Nothing is listed yet',
  message: 'Machines appear here when their owners list them for rent. Look again soon.',
};

export default function MarketplaceScreen(): ReactElement {
  const [choices, setChoices] = useState<MarketChoices>({});
  const { town, ...query } = choices;
  const list = useMarketplace(query);
  const noMatch: EmptyProps = {
    icon: 'search-outline',
    title: 'No machines match',
    message: 'Try fewer words, other dates, or a wider distance or rate.',
    action: {
      label: 'Clear filters',
      variant: 'outline',
      onPress: () => setChoices({ sort: query.sort }),
    },
  };
  return (
    <YardScreen title="Marketplace" eyebrow="Machines for rent" scroll={false}>
      <YardList
        list={list}
        minColumnWidth={290}
        header={
          <MarketFilters
            query={choices}
            onChange={(changes) => setChoices((before) => ({ ...before, ...changes }))}
          />
        }
        renderItem={(listing) => <ListingCard listing={listing} dates={searchedDates(query)} />}
        empty={
          query.q || query.from || town || query.category || query.currency
            ? noMatch
            : NOTHING_LISTED
        }
      />
    </YardScreen>
  );
}
