import type { ReactElement } from 'react';
import { View } from 'react-native';
import { YardButton, YardError, YardRow, YardSearch, YardText } from '@/components/ui';
import type { PagedList } from '@/hooks/use-paged-list';

interface Props<Named> {
  list: PagedList<Named>;
  search: string;
  onSearch: (text: string) => void;
  keyOf: (named: Named) => string;
  /** The label of the first choice, which gives null. */
  nobody: string;
  whenEmpty: string;
  onChoose: (named: Named | null) => void;
}

/** A sheet's choices, when they are too many to load at once and the server searches them. */
export function NameChoices<Named extends { name: string }>(props: Props<Named>): ReactElement {
  const { list, search, onSearch, keyOf, nobody, whenEmpty, onChoose } = props;
  return (
    <>
      <YardSearch label="Search by name" value={search} onChange={onSearch} />
      <View className="gap-1">
        <YardRow plain title={nobody} onPress={() => onChoose(null)} />
        {list.items.map((named) => (
          <YardRow plain key={keyOf(named)} title={named.name} onPress={() => onChoose(named)} />
        ))}
      </View>
      <YardError error={list.failure} />
      {list.first?.items.length === 0 && (
        <YardText color="muted">{search ? 'Nobody has that name.' : whenEmpty}</YardText>
      )}
      {list.hasMore && (
        <YardButton
          variant="outline"
          label="Show more"
          busy={list.isLoadingMore}
          onPress={list.loadMore}
        />
      )}
    </>
  );
}
