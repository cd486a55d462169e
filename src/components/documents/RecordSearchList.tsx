import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createStyles } from '../../theme/createStyles';
import { EmptyState } from '../common/EmptyState';
import { GroupedCell } from '../common/GroupedCell';
import { SearchField } from '../common/SearchField';

interface RecordSearchListProps<Listed> {
  records: Listed[];
  searchPlaceholder: string;
  searchRecords: (records: Listed[], query: string) => readonly Listed[];
  renderRecord: (record: Listed) => ReactElement;
}

/** The content of a full-height sheet that picks one of thousands of records. It formats only visible rows. */
export function RecordSearchList<Listed extends { id: string }>({
  records,
  searchPlaceholder,
  searchRecords,
  renderRecord,
}: RecordSearchListProps<Listed>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const results = useMemo(
    () => searchRecords(records, deferredQuery),
    [searchRecords, records, deferredQuery],
  );

  return (
    <>
      <SearchField value={query} placeholder={searchPlaceholder} onChangeText={setQuery} />
      <FlashList
        data={results}
        keyExtractor={record => record.id}
        renderItem={({ item, index }) => (
          <GroupedCell isFirst={index === 0} isLast={index === results.length - 1}>
            {renderRecord(item)}
          </GroupedCell>
        )}
        ListEmptyComponent={
          <EmptyState icon={SearchX} tone="neutral" title={t('noResultsTitle')} text={t('noResultsText')} />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({ list: { paddingBottom: spacing.md } }));
