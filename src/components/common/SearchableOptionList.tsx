import { normalizeSearchText } from '@footing/domain/searchText';
import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createStyles } from '../../theme/createStyles';
import { EmptyState } from './EmptyState';
import { GroupedCell } from './GroupedCell';
import { SearchField } from './SearchField';
import type { SelectOption } from './types';

interface SearchableOptionListProps<Option> {
  options: readonly Option[];
  searchPlaceholder: string;
  renderOption: (option: Option) => ReactElement;
}

/** The content of an `OptionSheet` with many options. */
export function SearchableOptionList<Option extends SelectOption<unknown>>({
  options,
  searchPlaceholder,
  renderOption,
}: SearchableOptionListProps<Option>): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const [query, setQuery] = useState('');

  const entries = useMemo(
    () =>
      options.map(option => ({
        option,
        searchText: normalizeSearchText(`${option.label} ${option.description ?? ''}`),
      })),
    [options],
  );
  const normalizedQuery = normalizeSearchText(query);
  const matches = entries.filter(entry => entry.searchText.includes(normalizedQuery));

  return (
    <>
      <SearchField value={query} placeholder={searchPlaceholder} onChangeText={setQuery} />
      {matches.length === 0 ? (
        <EmptyState icon={SearchX} tone="neutral" title={t('noResultsTitle')} text={t('noResultsText')} />
      ) : (
        <FlashList
          data={matches}
          keyExtractor={entry => String(entry.option.value)}
          renderItem={({ item, index }) => (
            <GroupedCell isFirst={index === 0} isLast={index === matches.length - 1}>
              {renderOption(item.option)}
            </GroupedCell>
          )}
          // Anchoring on a visible row would scroll the first matches out of view when the query changes.
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.listContent}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  listContent: { paddingBottom: spacing.md },
}));
