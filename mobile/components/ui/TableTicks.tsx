import type { ReactElement } from 'react';
import type { Selection } from '@/hooks/use-selection';
import { titleOf, type Table } from './table';
import { YardCheckbox } from './YardCheckbox';

export interface RowProps<Item> {
  table: Table<Item>;
  item: Item;
  isTicked?: boolean;
  onTick?: (item: Item) => void;
}

export function RowTick<Item>({
  table,
  item,
  isTicked = false,
  onTick,
}: RowProps<Item>): ReactElement | undefined {
  return (
    onTick && (
      <YardCheckbox
        label={`Select ${titleOf(table, item)}`}
        checked={isTicked}
        onPress={() => onTick(item)}
      />
    )
  );
}

interface AllProps<Item> {
  items: Item[];
  hasMore: boolean;
  selection: Selection<Item>;
}

export function TickAll<Item>({ items, hasMore, selection }: AllProps<Item>): ReactElement {
  const count = selection.selected.length;
  const hasAll = count === items.length && !hasMore;
  return (
    <YardCheckbox
      label={hasMore ? 'Select all' : `Select all ${items.length} shown`}
      checked={hasAll || (count > 0 && 'mixed')}
      onPress={hasAll ? selection.clear : selection.tickAll}
    />
  );
}
