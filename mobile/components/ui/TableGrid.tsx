import { oppositeOf } from '@rigyard/core';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View, type ViewStyle } from 'react-native';
import type { Sorting } from '@/hooks/use-sorting';
import { router } from '@/lib/navigation';
import { isNumeric, type Column } from './table';
import { RowTick, type RowProps } from './TableTicks';
import { SmallChipsContext } from './YardChip';
import { YardIcon } from './YardIcon';
import { YardPressable } from './YardPressable';
import { YardText } from './YardText';

const ARIA_SORTS = { asc: 'ascending', desc: 'descending' } as const;
const ARROWS = { asc: 'arrow-up', desc: 'arrow-down' } as const;

/** Room for the longest amount. */
const FIGURE_WIDTH = 132;

const widthOf = <Item,>(column: Column<Item>): ViewStyle => ({
  flex: column.share ?? 1,
  minWidth: isNumeric(column) ? FIGURE_WIDTH * (column.share ?? 1) : 0,
});

interface HeadingProps<Item, Sort extends string> {
  column: Column<Item, Sort>;
  sorting?: Sorting<Sort>;
}

function Heading<Item, Sort extends string>({
  column,
  sorting,
}: HeadingProps<Item, Sort>): ReactElement {
  const { title, sort } = column;
  const direction = sorting && sorting.sort === sort ? sorting.direction : undefined;
  const layout = `min-h-[44px] items-center gap-1 px-2 ${isNumeric(column) ? 'flex-row-reverse' : 'flex-row'}`;
  const words = (
    <YardText variant="label" color={direction && 'ink'} numberOfLines={1} className="shrink">
      {title}
    </YardText>
  );
  return (
    <View
      role="columnheader"
      aria-sort={direction && ARIA_SORTS[direction]}
      style={widthOf(column)}
    >
      {sorting && sort ? (
        <YardPressable
          label={`Sort by ${title}`}
          className={layout}
          onPress={() =>
            sorting.change({
              sort,
              direction: direction ? oppositeOf(direction) : sorting.sorts[sort].direction,
            })
          }
        >
          {words}
          <YardIcon
            name={direction ? ARROWS[direction] : 'swap-vertical'}
            size={13}
            color={direction ? 'ink' : 'faint'}
          />
        </YardPressable>
      ) : (
        <View className={layout}>{words}</View>
      )}
    </View>
  );
}

interface HeadProps<Item, Sort extends string> {
  columns: Column<Item, Sort>[];
  sorting?: Sorting<Sort>;
  tickAll?: ReactNode;
}

export function GridHead<Item, Sort extends string>({
  columns,
  sorting,
  tickAll,
}: HeadProps<Item, Sort>): ReactElement {
  return (
    <View role="row" className="flex-row rounded-t-control border border-line bg-raised px-2">
      {!!tickAll && <View role="columnheader">{tickAll}</View>}
      {columns.map((column) => (
        <Heading key={column.title} column={column} sorting={sorting} />
      ))}
    </View>
  );
}

function CellContent<Item>({ column, item }: { column: Column<Item>; item: Item }): ReactElement {
  const { place, text, chips, under, color } = column;
  const isMain = place === 'title' || place === 'figure';
  const [first, second] = [text?.(item), under?.(item)];
  const line = isNumeric(column)
    ? { tabular: true, className: 'text-right' }
    : { numberOfLines: 2 };
  return (
    <View className="shrink grow justify-center gap-0.5 px-2">
      {chips && (
        <View className="flex-row flex-wrap gap-1">
          <SmallChipsContext value>{chips(item)}</SmallChipsContext>
        </View>
      )}
      {!!first && (
        <YardText variant={isMain ? 'tag' : 'caption'} color={color?.(item)} {...line}>
          {first}
        </YardText>
      )}
      {!!second && (
        <YardText
          variant="caption"
          color="faint"
          {...line}
          numberOfLines={isNumeric(column) ? undefined : 1}
        >
          {second}
        </YardText>
      )}
    </View>
  );
}

/** A click anywhere opens the record. Keyboards and screen readers use the button in its title. */
export function GridRow<Item>(props: RowProps<Item>): ReactElement {
  const { table, item, isTicked, onTick } = props;
  const href = table.hrefOf(item);
  const opens = href && { onPress: (): void => router.push(href) };
  const Title = href ? YardPressable : View;
  return (
    <Pressable
      role="row"
      accessible={false}
      tabIndex={-1}
      {...opens}
      className={`flex-row items-center border-x border-b border-line px-2 py-1.5 ${href ? 'hover:bg-raised active:opacity-60' : 'cursor-auto'} ${isTicked ? 'bg-raised' : 'bg-card'}`}
    >
      {onTick && (
        <View role="cell">
          <RowTick {...props} />
        </View>
      )}
      {table.columns.map((column) => (
        <View key={column.title} role="cell" style={widthOf(column)}>
          {column.place === 'title' ? (
            <Title {...opens} className="min-h-[44px] flex-row items-center">
              {table.thumbnail?.(item, 'ml-2 mr-1 h-10 w-10 rounded-xl')}
              <CellContent column={column} item={item} />
            </Title>
          ) : (
            <CellContent column={column} item={item} />
          )}
        </View>
      ))}
    </Pressable>
  );
}
