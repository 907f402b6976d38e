import { Fragment, type ReactElement, type ReactNode } from 'react';
import { YardFailure, YardLoading, YardSection } from '@/components/ui';
import type { PagedList } from '@/hooks/use-paged-list';
import { openSection, type Href } from '@/lib/navigation';

export const SHORT_LIST = { limit: 5 };

interface Props<Item> {
  title: string;
  list: Pick<PagedList<Item>, 'items' | 'failure' | 'isLoading' | 'refresh'>;
  /** The whole list's address. */
  all: Href;
  renderItem: (item: Item) => ReactNode;
  /** Without it, the section shows only when it has rows. */
  empty?: ReactNode;
}

/** The first rows of a list, with a link to the rest. */
export function ShortList<Item extends { id: string }>({
  title,
  list: { items, failure, isLoading, refresh },
  all,
  renderItem,
  empty,
}: Props<Item>): ReactElement | null {
  if (items.length > 0) {
    return (
      <YardSection title={title} action={{ label: 'See all', onPress: () => openSection(all) }}>
        {items.map((item) => (
          <Fragment key={item.id}>{renderItem(item)}</Fragment>
        ))}
      </YardSection>
    );
  }
  if (!empty) return null;
  return (
    <YardSection title={title}>
      {failure && <YardFailure failure={failure} onRetry={refresh} />}
      {!failure && (isLoading ? <YardLoading /> : empty)}
    </YardSection>
  );
}
