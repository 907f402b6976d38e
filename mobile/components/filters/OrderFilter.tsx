import { oppositeOf, sortNames, type ListOrder } from '@rigyard/core';
import type { ReactElement } from 'react';
import { YardChoiceSheet, type Option } from '@/components/ui';
import type { Sorting } from '@/hooks/use-sorting';
import { Filter } from './Filter';

/** The orders of a list, for where there are no headings to press. */
export function OrderFilter<Sort extends string>({
  sorting: { sorts, sort, direction, query, change },
}: {
  sorting: Sorting<Sort>;
}): ReactElement {
  const options = sortNames(sorts).flatMap((name): Option<ListOrder<Sort>>[] => {
    const { label, reversed, direction: usual } = sorts[name];
    const turned = { sort: name, direction: oppositeOf(usual) };
    return [
      { label, value: { sort: name, direction: usual } },
      ...(reversed ? [{ label: reversed, value: turned }] : []),
    ];
  });
  const ofSort = options.filter(({ value }) => value.sort === sort);
  const chosen = ofSort.find(({ value }) => value.direction === direction) ?? ofSort[0];
  return (
    <Filter title="Sort" text={(query.sort ?? query.direction) ? chosen?.label : undefined}>
      {(sheet) => (
        <YardChoiceSheet {...sheet} options={options} value={chosen?.value} onChoose={change} />
      )}
    </Filter>
  );
}
