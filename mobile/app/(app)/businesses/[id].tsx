import { TRACK_RECORD_REQUESTS } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { ListingCard } from '@/components/listings/ListingCard';
import { OwnerDetails, OwnerLogo } from '@/components/listings/OwnerDetails';
import { RatingsList } from '@/components/ratings/RatingsList';
import {
  YardInset,
  YardList,
  YardNotice,
  YardQuery,
  YardScreen,
  YardScroll,
  YardSegments,
  YardStars,
} from '@/components/ui';
import { useListingsOf, useYardProfile } from '@/hooks/listings';
import { useRatings } from '@/hooks/ratings';
import { useParams } from '@/lib/navigation';

const VIEWS = [
  { value: 'ratings', label: 'Ratings' },
  { value: 'listings', label: 'Listings' },
  { value: 'about', label: 'About' },
];

function Listings({ businessId }: { businessId: string }): ReactElement {
  return (
    <YardList
      list={useListingsOf(businessId)}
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
  const profile = useYardProfile(businessId);
  const [view, setView] = useState('ratings');
  return (
    <YardScreen
      scroll={false}
      back="/marketplace"
      eyebrow="Business"
      title={first?.name ?? 'Business'}
      actions={
        <>
          {view !== 'ratings' && first && <YardStars {...first.summary} />}
          {!!profile.data?.logoUrl && <OwnerLogo url={profile.data.logoUrl} />}
        </>
      }
    >
      <YardInset>
        <YardSegments label="View" options={VIEWS} value={view} onChange={setView} />
      </YardInset>
      {view === 'ratings' && (
        <RatingsList subject={{ businessId }} counterCount={profile.data?.counterRatingCount} />
      )}
      {view === 'listings' && <Listings businessId={businessId} />}
      {view === 'about' && (
        <YardScroll>
          <YardQuery query={profile}>
            {(yard) => (
              <>
                {!yard.trackRecord && (
                  <YardNotice
                    message={`A track record shows once a yard has had ${TRACK_RECORD_REQUESTS.least} marketplace requests.`}
                  />
                )}
                <OwnerDetails yard={yard} />
              </>
            )}
          </YardQuery>
        </YardScroll>
      )}
    </YardScreen>
  );
}
