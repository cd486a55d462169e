import Archive from 'lucide-react-native/icons/archive';
import Layers from 'lucide-react-native/icons/layers';
import Tags from 'lucide-react-native/icons/tags';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DIMENSION_TYPES,
  type Classification,
  type ClassificationCollection,
} from '@footing/domain/admin/types';
import { createStyles } from '../../theme/createStyles';
import { sortByText } from '../../utils/sortByText';
import { EmptyState } from '../common/EmptyState';
import { ListRow } from '../common/ListRow';
import { ScreenScrollView } from '../common/ScreenScrollView';
import { SegmentedControl } from '../common/SegmentedControl';
import { SearchablePage } from '../common/SearchablePage';

interface ClassificationListProps {
  collection: ClassificationCollection;
  records: Classification[];
  /** Undefined makes the list read-only. */
  onSelect: ((record: Classification) => void) | undefined;
}

/** Categories follow the chart of accounts, and dimensions are grouped by type. */
function getSortText(record: Classification): string {
  return `${'code' in record ? record.code : DIMENSION_TYPES.indexOf(record.type)} ${record.name}`;
}

export function ClassificationList({ collection, records, onSelect }: ClassificationListProps): ReactElement {
  const { t } = useTranslation('admin');
  const styles = useStyles();
  const [page, setPage] = useState<'active' | 'archived'>('active');
  const recordsByPage = {
    active: records.filter(record => !record.archived),
    archived: records.filter(record => record.archived),
  };
  const options = sortByText(recordsByPage[page], getSortText).map(record => ({
    value: record.id,
    label: record.name,
    description: 'code' in record ? record.code : t(`dimensionTypes.${record.type}`),
    record,
  }));

  const emptyState =
    page === 'archived' ? (
      <EmptyState
        icon={Archive}
        tone="neutral"
        title={t('lists.noArchivedTitle')}
        text={t('lists.noArchivedText')}
      />
    ) : (
      <EmptyState
        icon={collection === 'categories' ? Tags : Layers}
        title={t(`${collection}.emptyTitle`)}
        text={t(`${collection}.emptyText`)}
      />
    );

  return (
    <>
      <SegmentedControl
        options={[
          { value: 'active', label: t('lists.active'), count: recordsByPage.active.length },
          { value: 'archived', label: t('lists.archived'), count: recordsByPage.archived.length },
        ]}
        value={page}
        onChange={setPage}
        style={styles.segments}
      />
      {options.length === 0 ? (
        <ScreenScrollView>{emptyState}</ScreenScrollView>
      ) : (
        <SearchablePage
          key={page}
          options={options}
          searchPlaceholder={t(`${collection}.search`)}
          renderOption={({ label, description, record }) => (
            <ListRow
              title={label}
              value={description}
              hasChevron={onSelect !== undefined}
              onPress={onSelect && (() => onSelect(record))}
            />
          )}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ layout, spacing }) => ({
  segments: { marginHorizontal: layout.screenPadding, marginBottom: spacing.md },
}));
