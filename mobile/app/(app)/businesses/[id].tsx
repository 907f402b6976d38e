import { useState, type ReactElement } from 'react';
import { ListingCard } from '@/components/listings/ListingCard';
import { RatingsList } from '@/components/ratings/RatingsList';
import { YardInset, YardList, YardScreen, YardSegments, YardStars } from '@/components/ui';
import { useListings } from '@/hooks/listings';
import { useRatings } from '@/hooks/ratings';
import { useParams } from '@/lib/navigation';

const VIEWS = [
  { value: 'ratings', label: 'Ratings' },
  { value: 'listings', label: 'Listings' },
];

function Listings({ businessId }: { businessId: string }): ReactElement {
  return (
    <YardList
      list={useListings({ businessId })}
      minColumnWidth={300}
      renderItem={(listing) => <ListingCard listing={listing} />}
      empty={{
        icon: 'storefront-outline',
        title: 'Nothing listed',
        message: 'This business has no machines on the marketplace now.',
      }}
    />
  );
}

export default function BusinessScreen(): ReactElement {
  const { id: businessId } = useParams<'/businesses/:id'>();
  const { first } = useRatings({ businessId }, {});
  const [view, setView] = useState('ratings');
  return (
    <YardScreen
      scroll={false}
      back="/marketplace"
      eyebrow="Business"
      title={first?.name ?? 'Business'}
      actions={view === 'listings' && first && <YardStars {...first.summary} />}
    >
      <YardInset>
        <YardSegments label="View" options={VIEWS} value={view} onChange={setView} />
      </YardInset>
      {view === 'ratings' ? (
        <RatingsList subject={{ businessId }} />
      ) : (
        <Listings businessId={businessId} />
      )}
    </YardScreen>
  );
}
