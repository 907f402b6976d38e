import {
  describeRates,
  formatDayRange,
  joined,
  machineTitle,
  type DayRange,
  type Machine,
} from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { YardError, YardIcon, YardLink, YardRow, YardSearch, YardText } from '@/components/ui';
import { useMachines } from '@/hooks/machines';

const AT_A_TIME = 5;

interface Props {
  dates: DayRange;
  /** The ids of machines to leave out. */
  besides: readonly (string | null)[];
  /** Offers none until something is typed. */
  isQuiet?: boolean;
  /** What the search starts with. */
  like?: string;
  onChoose: (machine: Machine) => void;
}

/** Finds a machine that is free on all of these days. */
export function FreeMachines({
  dates,
  besides,
  isQuiet,
  like = '',
  onChoose,
}: Props): ReactElement {
  const [q = like, setQ] = useState<string>();
  const [most, setMost] = useState(AT_A_TIME);
  const list = useMachines({
    q: q || undefined,
    sort: 'name',
    freeFrom: dates.startDate,
    freeTo: dates.endDate,
  });
  const free = list.items.filter(({ id }) => !besides.includes(id));
  const search = (
    <YardSearch
      label={isQuiet ? 'Add another machine' : 'Find a free machine'}
      value={q}
      onChange={setQ}
    />
  );

  function showMore(): void {
    setMost(most + 2 * AT_A_TIME);
    if (most + 2 * AT_A_TIME > free.length) list.loadMore();
  }

  return (
    <>
      {search}
      {(!!q || !isQuiet) && (
        <>
          <YardError error={list.failure} />
          {!list.failure && free.length === 0 && (
            <YardText color="muted" aria-live="polite">
              {list.isLoading
                ? 'Looking…'
                : `No ${q ? 'such ' : ''}machine is free for ${formatDayRange(dates)}.`}
            </YardText>
          )}
          {free.slice(0, most).map((machine) => (
            <YardRow
              plain
              key={machine.id}
              title={machineTitle(machine)}
              subtitle={joined(machine.typeName, describeRates(machine, machine.currency))}
              right={<YardIcon name="add-circle-outline" size={24} />}
              onPress={() => {
                setQ('');
                onChoose(machine);
              }}
            />
          ))}
          {(free.length > most || list.hasMore) && (
            <YardLink label="Show more" onPress={showMore} />
          )}
        </>
      )}
    </>
  );
}
