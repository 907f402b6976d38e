import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import type { PagedList } from './use-paged-list';

export interface Selection<Item> {
  /** The ticked rows that are still in the list, in its order. */
  selected: Item[];
  has: (item: Item) => boolean;
  toggle: (item: Item) => void;
  /** Ticks the rows that have loaded, and loads and ticks the rest. */
  tickAll: () => void;
  clear: () => void;
}

interface Ticks {
  ids: ReadonlySet<string>;
  /** The list whose further pages are being ticked as they come. */
  following?: { identity?: string };
}

/** A row that a filter hides is not acted on, though it keeps its tick for when it is back. */
export function useSelection<Item extends { id: string }>({
  items,
  identity,
  hasMore,
  loadMore,
}: Pick<PagedList<Item>, 'items' | 'identity' | 'hasMore' | 'loadMore'>): Selection<Item> {
  const [{ ids, following }, setTicks] = useState<Ticks>({ ids: new Set() });
  const toggle = useCallback(({ id }: Item) => {
    setTicks((before) => {
      const next = new Set(before.ids);
      if (!next.delete(id)) next.add(id);
      return { ids: next };
    });
  }, []);
  const has = ({ id }: Item): boolean => ids.has(id);
  const tickAll = (): void =>
    setTicks({
      ids: new Set(items.map(({ id }) => id)),
      following: hasMore ? { identity } : undefined,
    });

  if (following && following.identity !== identity) setTicks({ ids });
  else if (following && !(hasMore && items.every(has))) tickAll();

  const loadNextPage = useEffectEvent(loadMore);
  useEffect(() => {
    if (following) loadNextPage();
  }, [following]);

  return {
    selected: items.filter(has),
    has,
    toggle,
    tickAll,
    clear: () => setTicks({ ids: new Set() }),
  };
}
