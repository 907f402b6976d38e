import { useState, type ReactElement } from 'react';
import { withPermission } from '@/components/navigation/withPermission';
import { RatingsList } from '@/components/ratings/RatingsList';
import { RatingsTrend } from '@/components/ratings/RatingsTrend';
import { YardInset, YardScreen, YardSegments } from '@/components/ui';
import { useYardProfile } from '@/hooks/listings';
import { useRatingTrend } from '@/hooks/ratings';
import { useBusiness } from '@/hooks/use-session';
import { useParams } from '@/lib/navigation';

function RatingsScreen(): ReactElement {
  const { business } = useBusiness();
  const businessId = business?.id ?? '';
  const { from } = useParams<'/ratings'>();
  const trend = useRatingTrend().data;
  const yard = useYardProfile(businessId).data;
  const unanswered = trend && trend.unanswered + trend.counterUnanswered;
  const [view, setView] = useState('all');
  const views = [
    { value: 'all', label: 'All' },
    { value: 'unanswered', label: unanswered ? `Unanswered (${unanswered})` : 'Unanswered' },
    { value: 'trend', label: 'Trend' },
  ];
  return (
    <YardScreen narrow scroll={false} back="/" eyebrow={business?.name} title="Ratings">
      <YardInset>
        <YardSegments label="View" options={views} value={view} onChange={setView} />
      </YardInset>
      {view === 'trend' ? (
        <RatingsTrend businessId={businessId} />
      ) : (
        <RatingsList
          key={view}
          subject={{ businessId }}
          unanswered={view === 'unanswered' || undefined}
          counterCount={view === 'all' ? yard?.counterRatingCount : trend?.counterUnanswered}
          startsAtCounter={view === 'all' ? from === 'counter' : !!unanswered && !trend.unanswered}
        />
      )}
    </YardScreen>
  );
}

export default withPermission('ratings.reply', RatingsScreen);
