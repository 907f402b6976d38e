import { Fragment, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { router } from '@/lib/navigation';
import type { Column } from './table';
import { RowTick, type RowProps } from './TableTicks';
import { SmallChipsContext } from './YardChip';
import { YardPressable } from './YardPressable';
import { YardText } from './YardText';

/** On a narrower screen, a thumbnail would leave a name only a few letters. */
const ROOM_FOR_THUMBNAIL = 360;

/** A record as a phone lists it: a thumbnail, two lines, a status and a figure. */
export function YardTableRow<Item>(props: RowProps<Item>): ReactElement {
  const { table, item, isTicked, onTick } = props;
  const { width } = useWindowDimensions();
  const thumbnail =
    !onTick && width >= ROOM_FOR_THUMBNAIL && table.thumbnail?.(item, 'h-11 w-11 rounded-xl');
  const href = table.hrefOf(item);
  const Body = href ? YardPressable : View;
  const columnsAt = (wanted: Column<Item>['place']): Column<Item>[] =>
    table.columns.filter(({ place }) => place === wanted);
  const wordsAt = (place: Column<Item>['place'], variant: 'strong' | 'caption'): ReactElement[] =>
    columnsAt(place)
      .map((column) => ({ column, words: (column.inRow ?? column.text)?.(item) }))
      .filter(({ words }) => words)
      .map(({ column, words }, at) => (
        <Fragment key={column.title}>
          {at > 0 && ' · '}
          <YardText
            variant={column.numeric === false ? 'tag' : variant}
            color={column.color?.(item)}
            tabular={place === 'figure'}
          >
            {words}
          </YardText>
        </Fragment>
      ));

  return (
    <View
      className={`flex-row items-center rounded-control border bg-card ${isTicked ? 'border-ink' : 'border-line'}`}
    >
      <RowTick {...props} />
      <Body
        {...(href && { onPress: () => router.push(href) })}
        className={`min-h-[60px] flex-1 flex-row items-center gap-2.5 rounded-control py-2 pr-3 ${onTick ? 'pl-0' : thumbnail ? 'pl-2' : 'pl-3'}`}
      >
        {thumbnail}
        {/* A figure or a status is never cut. Where it cannot fit, it takes a line of its own. */}
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap justify-end gap-x-2">
            <YardText variant="strong" numberOfLines={1} className="shrink grow basis-[90px]">
              {wordsAt('title', 'strong')}
            </YardText>
            <YardText variant="strong">{wordsAt('figure', 'strong')}</YardText>
          </View>
          <View className="flex-row flex-wrap items-center justify-end gap-x-2 gap-y-0.5">
            <YardText variant="caption" numberOfLines={1} className="shrink grow basis-[80px]">
              {wordsAt('detail', 'caption')}
            </YardText>
            <SmallChipsContext value>
              {columnsAt('status').map(({ title, chips }) => (
                <Fragment key={title}>{chips?.(item)}</Fragment>
              ))}
            </SmallChipsContext>
          </View>
        </View>
      </Body>
    </View>
  );
}
