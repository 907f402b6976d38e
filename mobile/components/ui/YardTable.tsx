import { useMemo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { LAYOUT } from '@/constants/theme';
import { useIsDesktop } from '@/hooks/use-is-desktop';
import type { Selection } from '@/hooks/use-selection';
import type { Sorting } from '@/hooks/use-sorting';
import type { Table } from './table';
import { GridHead, GridRow } from './TableGrid';
import { TickAll } from './TableTicks';
import { YardList, type ListProps } from './YardList';
import { YardInset } from './YardScroll';
import { YardTableRow } from './YardTableRow';
import { YardText } from './YardText';

interface Props<Item, Sort extends string> extends Pick<
  ListProps<Item>,
  'list' | 'empty' | 'header' | 'keyOf'
> {
  table: Table<Item, Sort>;
  sorting?: Sorting<Sort>;
  /** Gives each row a tick box. */
  selection?: Selection<Item>;
}

/** A working list: rows on a phone, and on a desktop a table whose headings sort it. */
export function YardTable<Item, Sort extends string>({
  table,
  sorting,
  selection,
  header,
  ...rest
}: Props<Item, Sort>): ReactElement {
  const isDesktop = useIsDesktop();
  const isTight = useWindowDimensions().width < LAYOUT.wide && isDesktop;
  const shown = useMemo(
    () => ({ ...table, columns: table.columns.filter(({ optional }) => !(optional && isTight)) }),
    [table, isTight],
  );
  const { items, hasMore } = rest.list;
  const hasRows = items.length > 0;
  const tickAll = selection && hasRows && (
    <TickAll items={items} hasMore={hasMore} selection={selection} />
  );
  const Row = isDesktop ? GridRow : YardTableRow;
  const renderItem = (item: Item): ReactElement => (
    <Row table={shown} item={item} isTicked={selection?.has(item)} onTick={selection?.toggle} />
  );

  if (isDesktop) {
    return (
      <View className="flex-1">
        {!!header && <YardInset className="pb-4 pt-1">{header}</YardInset>}
        <View className="flex-1" {...(hasRows && { role: 'table', 'aria-label': table.label })}>
          {hasRows && (
            <YardInset>
              <GridHead columns={shown.columns} sorting={sorting} tickAll={tickAll} />
            </YardInset>
          )}
          <YardList {...rest} spacing="table" renderItem={renderItem} />
        </View>
      </View>
    );
  }
  const top = (!!header || tickAll) && (
    <>
      {header}
      {tickAll && (
        <View className="-my-2 flex-row items-center">
          {tickAll}
          <YardText variant="tag" color="muted" aria-live="polite">
            {`${selection.selected.length} selected`}
          </YardText>
        </View>
      )}
    </>
  );
  return <YardList {...rest} spacing="rows" header={top} renderItem={renderItem} />;
}
