import { normalizeSearchText } from '@footing/domain/searchText';
import { useMemo, type ReactElement } from 'react';
import { SearchableList } from './SearchableList';
import type { SelectOption } from './types';

interface SearchableOptionListProps<Option> {
  options: readonly Option[];
  searchPlaceholder: string;
  renderOption: (option: Option) => ReactElement;
}

/** The content of an `OptionSheet` with many options. It searches their labels and descriptions. */
export function SearchableOptionList<Option extends SelectOption<unknown>>({
  options,
  searchPlaceholder,
  renderOption,
}: SearchableOptionListProps<Option>): ReactElement {
  const searchTexts = useMemo(
    () => options.map(({ label, description = '' }) => normalizeSearchText(`${label} ${description}`)),
    [options],
  );

  function searchOptions(query: string): Option[] {
    const normalizedQuery = normalizeSearchText(query);
    return options.filter((_option, index) => searchTexts[index]?.includes(normalizedQuery));
  }

  return (
    <SearchableList
      searchPlaceholder={searchPlaceholder}
      searchItems={searchOptions}
      getItemKey={option => String(option.value)}
      renderItem={renderOption}
    />
  );
}
