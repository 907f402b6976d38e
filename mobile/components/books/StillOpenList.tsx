import { countOf, groupThousands, joined, type StillOpen } from '@rigyard/core';
import type { ReactElement } from 'react';
import { YardCard, YardRow, YardText } from '@/components/ui';
import { router } from '@/lib/navigation';

const GROUPS = [
  {
    name: 'drafts',
    noun: 'draft',
    path: 'invoices',
    advice: 'Send those that belong to these days, with their date.',
  },
  {
    name: 'unbilledHires',
    noun: 'unbilled hire',
    path: 'contracts',
    advice: 'Bill them through this day, or their hire counts in a later month.',
  },
  {
    name: 'pendingCards',
    noun: 'pending card payment',
    path: 'invoices',
    advice: 'Each counts on the day that it goes through.',
  },
] as const;

const groupsIn = (open: StillOpen) => GROUPS.filter(({ name }) => open[name].count > 0);

/** "2 drafts, 1 unbilled hire". */
export const describeStillOpen = (open: StillOpen): string =>
  groupsIn(open)
    .map(({ name, noun }) => countOf(open[name].count, noun))
    .join(', ');

export function StillOpenList({ open }: { open: StillOpen }): ReactElement {
  const groups = groupsIn(open);
  return (
    <>
      {groups.length === 0 && (
        <YardRow
          icon="checkmark"
          title="Nothing"
          subtitle="No drafts, unbilled hires or pending cards."
        />
      )}
      {groups.map(({ name, noun, path, advice }) => {
        const { count, first } = open[name];
        return (
          <YardCard key={name} className="gap-1">
            <YardText variant="heading">{countOf(count, noun)}</YardText>
            <YardText variant="caption">{advice}</YardText>
            {first.map(({ id, number, customerName }) => (
              <YardRow
                plain
                key={id}
                title={joined(number, customerName)}
                onPress={() => router.push(`/${path}/${id}`)}
              />
            ))}
            {count > first.length && (
              <YardText variant="caption">{`And ${groupThousands(count - first.length)} more.`}</YardText>
            )}
          </YardCard>
        );
      })}
    </>
  );
}
