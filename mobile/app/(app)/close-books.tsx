import { addDays, formatDay, isDay, monthStart, type Day } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { WriteSheet } from '@/components/actions/WriteSheet';
import { Closings } from '@/components/books/Closings';
import { describeStillOpen, StillOpenList } from '@/components/books/StillOpenList';
import { MONTH_END, withBooks, type BooksProps } from '@/components/books/withBooks';
import {
  toast,
  YardButton,
  YardDateInput,
  YardQuery,
  YardScreen,
  YardSection,
  YardText,
} from '@/components/ui';
import { useCloseBooks, useStillOpen } from '@/hooks/books';
import { useRefreshAll } from '@/hooks/dashboard';
import { useBusiness, useToday } from '@/hooks/use-session';
import { router, useParams } from '@/lib/navigation';

type Props = BooksProps & { through: Day };

function OpenItems({ business, through }: Props): ReactElement {
  return (
    <YardSection title="Still open">
      <YardQuery query={useStillOpen(business.id, through)}>
        {(open) => <StillOpenList open={open} through={through} />}
      </YardQuery>
    </YardSection>
  );
}

function CloseButton({ business, through }: Props): ReactElement {
  const close = useCloseBooks(business, 'Closing');
  const { data: open } = useStillOpen(business.id, through);
  const [isAsking, setIsAsking] = useState(false);
  const left = open && describeStillOpen(open);
  return (
    <>
      <YardButton
        label={`Close through ${formatDay(through)}`}
        disabled={!open}
        onPress={() => setIsAsking(true)}
      />
      <WriteSheet
        open={isAsking}
        write={close}
        input={{ through }}
        title="Close the books?"
        message={`Nothing more can count on or before ${formatDay(through)}, unless an owner reopens them.${left ? ` Still open: ${left}.` : ''}`}
        confirmLabel="Close the books"
        onDone={() => toast('Books closed')}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}

function CloseBooksScreen({ business }: BooksProps): ReactElement {
  const today = useToday();
  const asked = useParams<'/close-books'>().through;
  const mayClose = useBusiness().can('money.manage');
  const { closedThrough } = business;
  const day = isDay(asked) && asked < today ? asked : addDays(monthStart(today), -1);
  const through = day > (closedThrough ?? '') ? day : undefined;
  const yesterday = addDays(today, -1);
  return (
    <YardScreen
      {...useRefreshAll()}
      narrow
      back={MONTH_END}
      eyebrow="Month end"
      title={mayClose ? 'Close the books' : 'Closed books'}
      footer={mayClose && through && <CloseButton business={business} through={through} />}
    >
      <YardText color="muted">
        {closedThrough
          ? `The books are closed through ${formatDay(closedThrough)}, so the figures of those days cannot change.`
          : 'No day is closed yet. Closing keeps the figures that the accountant has from changing.'}
      </YardText>
      {closedThrough !== yesterday && (
        <YardDateInput
          label={mayClose ? 'Last day to close' : 'What is open through'}
          value={through}
          min={closedThrough ? addDays(closedThrough, 1) : undefined}
          max={yesterday}
          onChange={(chosen) => router.setParams({ through: chosen })}
        />
      )}
      {through && <OpenItems business={business} through={through} />}
      <Closings business={business} />
    </YardScreen>
  );
}

export default withBooks(CloseBooksScreen);
