import { useCallback, useState } from 'react';

export interface Selection<Item> {
  /** The ticked rows that are still in the list, in its order. */
  selected: Item[];
  has: (item: Item) => boolean;
  toggle: (item: Item) => void;
  /** Ticks these rows and no others. */
  set: (items: Item[]) => void;
}

/** A row that a filter hides is not acted on, though it keeps its tick for when it is back. */
export function useSelection<Item extends { id: string }>(items: Item[]): Selection<Item> {
  const [ids, setIds] = useState<ReadonlySet<string>>(new Set());
  const toggle = useCallback(({ id }: Item) => {
    setIds((before) => {
      const next = new Set(before);
      if (!next.delete(id)) next.add(id);
      return next;
    });
  }, []);
  const has = ({ id }: Item): boolean => ids.has(id);
  return {
    selected: items.filter(has),
    has,
    toggle,
    set: (ticked) => setIds(new Set(ticked.map(({ id }) => id))),
  };
}
