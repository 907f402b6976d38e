import type { ByCurrency } from '@rigyard/core';
import { Fragment, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { YardCard, YardNotice } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import type { PagedList } from '@/hooks/use-paged-list';
import type { Loaded } from '@/hooks/use-record';

interface Props<Row> {
  list: Pick<PagedList<unknown>, 'isOutdated'>;
  totals: Loaded<ByCurrency<Row>>;
  children: (row: Row) => ReactNode;
}

/** A list's totals, shown only while they and the rows answer the same filters. */
export function ListTotals<Row extends { currency: string }>({
  list,
  totals: { data, failure, refresh },
  children,
}: Props<Row>): ReactNode {
  if (failure) {
    return (
      <YardNotice
        tone="amber"
        title="The totals could not be loaded"
        message={failure.message}
        action={{ label: 'Load the totals', onPress: refresh }}
      />
    );
  }
  if (data && !list.isOutdated) {
    return data.byCurrency.map((row) => <Fragment key={row.currency}>{children(row)}</Fragment>);
  }
  return (
    <YardCard className="min-h-[96px] justify-center">
      <ActivityIndicator accessible aria-label="Loading the totals" color={COLORS.muted} />
    </YardCard>
  );
}
