import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { createStyles } from '../../theme/createStyles';
import { GroupedCell } from './GroupedCell';
import { NoOptionsState } from './NoOptionsState';
import { NoResultsState } from './NoResultsState';
import { SearchField } from './SearchField';

interface SearchableListProps<Item> {
  searchPlaceholder: string;
  /** Returns the items that match `query`. The search runs again whenever this function changes. */
  searchItems: (query: string) => readonly Item[];
  getItemKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
}

/** A search field over a virtualized list, as the content of a full-height sheet. */
export function SearchableList<Item>({
  searchPlaceholder,
  searchItems,
  getItemKey,
  renderItem,
}: SearchableListProps<Item>): ReactElement {
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const results = useMemo(() => searchItems(deferredQuery), [searchItems, deferredQuery]);

  return (
    <>
      <SearchField value={query} placeholder={searchPlaceholder} onChangeText={setQuery} />
      <FlashList
        data={results}
        keyExtractor={getItemKey}
        renderItem={({ item, index }) => (
          <GroupedCell isFirst={index === 0} isLast={index === results.length - 1}>
            {renderItem(item)}
          </GroupedCell>
        )}
        ListEmptyComponent={
          deferredQuery ? <NoResultsState onShowAll={() => setQuery('')} /> : <NoOptionsState />
        }
        // Anchoring on a visible row would scroll the first matches out of view when the query changes.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.listContent}
      />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({ listContent: { paddingBottom: spacing.md } }));
