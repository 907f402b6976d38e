import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  memo,
  useContext,
  useDeferredValue,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useWindowDimensions, View } from 'react-native';
import { LAYOUT } from '@/constants/theme';
import type { PagedList } from '@/hooks/use-paged-list';
import { afterPaint } from '@/lib/device/after-paint';
import { ListEnd } from './ListEnd';
import { ListCell, ListRow, type Spacing } from './ListRow';
import { orderRows } from './order-rows';
import { ContentWidthContext, refreshControlFor } from './YardScroll';
import { YardEmpty, YardFailure, YardLoading, type EmptyProps } from './YardStates';

const HALF_GAP = LAYOUT.gap / 2;
const DRAWN_BEYOND_VIEW = 240;
const DRAWN_A_FRAME = 60;
/** FlashList would fill the view two rows at a time, and lay the page out after each pair. */
const FIRST_ROWS = { initialDrawBatchSize: 12 };

export interface ListProps<Item> {
  list: Omit<PagedList<Item>, 'first'>;
  /** Rows are recycled, so one that holds state of its own needs a key. */
  renderItem: (item: Item, index: number) => ReactNode;
  empty: EmptyProps;
  /** Scrolls with the rows, and stays while they load. */
  header?: ReactNode;
  keyOf?: (item: Item) => string;
  /** Gives a wide window as many columns as fit. */
  minColumnWidth?: number;
  spacing?: Spacing;
}

const idOf = (item: unknown): string => (item as { id: string }).id;

function Rows<Item>({
  list,
  isRefreshing,
  renderItem,
  empty,
  header,
  keyOf = idOf,
  minColumnWidth = Infinity,
  spacing = 'cards',
}: ListProps<Item> & { isRefreshing: boolean }): ReactElement {
  const frame = useRef<View>(null);
  // The rows in view are painted first. Those beyond follow a few at a time, to hold up no touch.
  const [isLoaded, setIsLoaded] = useState(false);
  const [drawDistance, setDrawDistance] = useState(0);
  useEffect(() => {
    if (!isLoaded || drawDistance >= DRAWN_BEYOND_VIEW) return;
    afterPaint(() => setDrawDistance(drawDistance + DRAWN_A_FRAME));
  }, [isLoaded, drawDistance]);
  const { width } = useWindowDimensions();
  const widest = useContext(ContentWidthContext);
  const room = width - (width >= LAYOUT.desktop ? LAYOUT.drawer : 0) - 2 * LAYOUT.margin;
  const columns = Math.max(1, Math.floor(Math.min(room, widest) / minColumnWidth));

  const rows = useRef<FlashListRef<Item>>(null);
  const shownIdentity = useRef(list.identity);
  useEffect(() => {
    if (shownIdentity.current === list.identity) return;
    shownIdentity.current = list.identity;
    rows.current?.scrollToOffset({ offset: 0, animated: false });
  }, [list.identity]);

  let whenEmpty = <YardEmpty {...empty} />;
  if (list.failure) whenEmpty = <YardFailure failure={list.failure} onRetry={list.refresh} />;
  else if (list.isLoading) whenEmpty = <YardLoading />;

  let end = <ListEnd {...list} />;
  // A table may hold nothing but rows.
  if (spacing === 'table' && list.hasMore && list.items.length > 0) {
    end = (
      <View role="row">
        <View role="cell">{end}</View>
      </View>
    );
  }

  return (
    <View
      ref={frame}
      className="w-full flex-1 self-center"
      style={{ maxWidth: widest + 2 * LAYOUT.margin }}
    >
      <FlashList
        ref={rows}
        data={list.items}
        numColumns={columns}
        keyExtractor={keyOf}
        renderItem={({ item, index }) => (
          <ListRow spacing={spacing}>{renderItem(item, index)}</ListRow>
        )}
        CellRendererComponent={ListCell}
        ListHeaderComponent={header ? <View className="gap-3 px-1.5 pb-4">{header}</View> : null}
        ListEmptyComponent={<View className="px-1.5">{whenEmpty}</View>}
        ListFooterComponent={end}
        drawDistance={drawDistance}
        onCommitLayoutEffect={() => orderRows(frame.current)}
        onLoad={() => setIsLoaded(true)}
        overrideProps={spacing === 'cards' ? undefined : FIRST_ROWS}
        onEndReached={list.loadMore}
        onEndReachedThreshold={1}
        // Otherwise a row added at the top arrives out of sight.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControlFor({ onRefresh: list.refresh, refreshing: isRefreshing })}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          paddingHorizontal: LAYOUT.margin - HALF_GAP,
          paddingTop: spacing === 'table' ? 0 : 4,
          paddingBottom: LAYOUT.margin,
        }}
      />
    </View>
  );
}

const UnchangedRows = memo(Rows) as typeof Rows;

/** While the items stay the same, the list follows its screen's render in the background. */
export function YardList<Item>(props: ListProps<Item>): ReactElement {
  const deferred = useDeferredValue(props);
  // FlashList takes in new items as it renders, so that render must not be one that React can drop.
  const shown = deferred.list.items === props.list.items ? deferred : props;
  // A phone takes its spinner away again unless it hears at once that the refresh began.
  return <UnchangedRows {...shown} isRefreshing={props.list.isRefreshing} />;
}
