import {
  addDays,
  formatDay,
  formatInstant,
  joined,
  monthStart,
  type BookClosing,
  type Day,
} from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { WriteSheet } from '@/components/actions/WriteSheet';
import {
  toast,
  YardButton,
  YardCard,
  YardDateInput,
  YardLink,
  YardRow,
  YardSection,
} from '@/components/ui';
import { useCloseBooks, useClosings } from '@/hooks/books';
import { useBusiness } from '@/hooks/use-session';
import type { BooksProps } from './withBooks';

function describeClosing({ kind, through }: BookClosing): string {
  if (!through) return 'Reopened every day';
  return kind === 'closed'
    ? `Closed through ${formatDay(through)}`
    : `Reopened from ${formatDay(addDays(through, 1))}`;
}

function Reopen({ business, closedThrough }: BooksProps & { closedThrough: Day }): ReactElement {
  const reopen = useCloseBooks(business, 'Reopening');
  const [from, setFrom] = useState<Day>();
  return (
    <>
      <YardButton
        small
        variant="outline"
        label="Reopen"
        onPress={() => setFrom(monthStart(closedThrough))}
      />
      <WriteSheet
        danger
        open={!!from}
        write={reopen}
        input={{ through: addDays(from ?? closedThrough, -1) }}
        title="Reopen the books?"
        message="Figures that your accountant already has can then change. The reopening is recorded with your name."
        confirmLabel="Reopen the books"
        onDone={() => toast('Books reopened')}
        onClose={() => setFrom(undefined)}
      >
        <YardDateInput label="Reopen from" value={from} max={closedThrough} onChange={setFrom} />
      </WriteSheet>
    </>
  );
}

/** The record of closings and reopenings, newest first. */
export function Closings({ business }: BooksProps): ReactElement | null {
  const { items, hasMore, loadMore } = useClosings(business.id);
  const mayReopen = useBusiness().can('books.reopen');
  const { closedThrough, timeZone } = business;
  if (items.length === 0 && !closedThrough) return null;
  return (
    <YardSection title="Record">
      <YardCard className="gap-1">
        {items.map((closing) => (
          <YardRow
            plain
            key={closing.id}
            title={describeClosing(closing)}
            subtitle={joined(closing.actorName, formatInstant(closing.createdAt, timeZone))}
          />
        ))}
        {hasMore && <YardLink label="Show earlier" onPress={loadMore} />}
      </YardCard>
      {mayReopen && closedThrough && <Reopen business={business} closedThrough={closedThrough} />}
    </YardSection>
  );
}
