import {
  countOf,
  groupThousands,
  joined,
  type Day,
  type OpenItems,
  type StillOpen,
} from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { BillSheet } from '@/components/contracts/BillForm';
import { YardCard, YardRow, YardText } from '@/components/ui';
import { useBusiness } from '@/hooks/use-session';
import { router } from '@/lib/navigation';

const GROUPS = [
  {
    name: 'drafts',
    noun: 'draft',
    advice: 'Send those that belong to these days, with their date.',
  },
  {
    name: 'unbilledHires',
    noun: 'unbilled hire',
    advice: 'Bill them through this day, or their hire counts in a later month.',
  },
  {
    name: 'pendingCards',
    noun: 'pending card payment',
    advice: 'Each counts on the day that it goes through.',
  },
] as const;

const groupsIn = (open: StillOpen) => GROUPS.filter(({ name }) => open[name].count > 0);

/** "2 drafts, 1 unbilled hire". */
export const describeStillOpen = (open: StillOpen): string =>
  groupsIn(open)
    .map(({ name, noun }) => countOf(open[name].count, noun))
    .join(', ');

type Item = OpenItems['first'][number];

export function StillOpenList({ open, through }: { open: StillOpen; through: Day }): ReactElement {
  const groups = groupsIn(open);
  const mayBill = useBusiness().can('money.manage');
  const [billing, setBilling] = useState<Item>();

  function start(group: keyof StillOpen, item: Item): void {
    if (group !== 'unbilledHires') router.push(`/invoices/${item.id}`);
    else if (mayBill) setBilling(item);
    else router.push(`/contracts/${item.id}`);
  }

  return (
    <>
      {groups.length === 0 && (
        <YardRow
          icon="checkmark"
          title="Nothing"
          subtitle="No drafts, unbilled hires or pending cards."
        />
      )}
      {groups.map(({ name, noun, advice }) => {
        const { count, first } = open[name];
        return (
          <YardCard key={name} className="gap-1">
            <YardText variant="heading">{countOf(count, noun)}</YardText>
            <YardText variant="caption">{advice}</YardText>
            {first.map((item) => (
              <YardRow
                plain
                key={item.id}
                title={joined(item.number, item.customerName)}
                onPress={() => start(name, item)}
              />
            ))}
            {count > first.length && (
              <YardText variant="caption">{`And ${groupThousands(count - first.length)} more.`}</YardText>
            )}
          </YardCard>
        );
      })}
      {billing && (
        <BillSheet contract={billing} closing={through} onDone={() => setBilling(undefined)} />
      )}
    </>
  );
}
