import { RateRequest } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { useRequestForm, YardForm, YardSubmit } from '@/components/form';
import { PendingScreen } from '@/components/navigation/PendingScreen';
import { OwnRatingScreen } from '@/components/ratings/GivenRating';
import { RateFields } from '@/components/ratings/RateForm';
import { YardNotice, YardScreen } from '@/components/ui';
import { useRateThroughLink, useRatingOffer } from '@/hooks/ratings';
import { useParams } from '@/lib/navigation';

export default function RateThroughLinkScreen(): ReactElement {
  const { token = '' } = useParams<'/rate'>();
  const query = useRatingOffer(token);
  const rate = useRateThroughLink(token);
  const [isJustSent, setIsJustSent] = useState(false);
  const form = useRequestForm({
    model: RateRequest,
    values: { stars: null, comment: '' },
    onSubmit: (request) => rate.run(request).then(() => setIsJustSent(true)),
  });
  if (!query.data) return <PendingScreen title="Rate" back="/marketplace" query={query} />;
  const { businessName, ratingId, whyNot } = query.data;
  if (ratingId) return <OwnRatingScreen ratingId={ratingId} isJustSent={isJustSent} />;
  return (
    <YardForm form={form} guard>
      <YardScreen
        narrow
        back="/marketplace"
        eyebrow={businessName}
        title="Rate"
        footer={!whyNot && <YardSubmit label="Send rating" />}
      >
        {whyNot ? <YardNotice message={whyNot} /> : <RateFields />}
      </YardScreen>
    </YardForm>
  );
}
