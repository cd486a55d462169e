import { normalizeSearchText } from '@footing/domain/searchText';

/** Sorts without regard to case and accents. Hermes's collator would call the platform for each comparison. */
export function sortByText<Item>(items: readonly Item[], getText: (item: Item) => string): Item[] {
  return items
    .map(item => ({ item, sortKey: normalizeSearchText(getText(item)) }))
    .sort((left, right) => Number(left.sortKey > right.sortKey) - Number(left.sortKey < right.sortKey))
    .map(({ item }) => item);
}
