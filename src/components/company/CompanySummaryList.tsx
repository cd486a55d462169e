import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import type { CompanySummary } from '@footing/domain/companies/types';
import { useDrawDistance } from '../../hooks/useDrawDistance';
import { createStyles } from '../../theme/createStyles';
import { GroupedCell } from '../common/GroupedCell';
import { NoResultsState } from '../common/NoResultsState';
import { flattenSections, type ListSection } from '../common/sectionItems';
import { SectionLabel } from '../common/SectionLabel';
import { useRefreshControl } from '../sync/useRefreshControl';

interface CompanySummaryListProps {
  sections: ListSection<CompanySummary>[];
  renderRow: (summary: CompanySummary) => ReactElement;
  /** Scrolls with the rows. */
  header?: ReactElement;
  /** An empty list with a query says "No matches" and offers `onShowAll`. Without one it shows `emptyState`. */
  hasQuery: boolean;
  onShowAll: () => void;
  emptyState: ReactElement;
}

/** The searched list of a staff screen that covers every company. */
export function CompanySummaryList({
  sections,
  renderRow,
  header,
  hasQuery,
  onShowAll,
  emptyState,
}: CompanySummaryListProps): ReactElement {
  const styles = useStyles();
  const drawDistanceProps = useDrawDistance();
  const refreshControl = useRefreshControl();
  const items = useMemo(() => flattenSections(sections), [sections]);

  return (
    <FlashList
      {...drawDistanceProps}
      data={items}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      renderItem={({ item }) =>
        item.type === 'label' ? (
          <SectionLabel isInList>{item.key}</SectionLabel>
        ) : (
          <GroupedCell isFirst={item.isFirst} isLast={item.isLast}>
            {renderRow(item.row)}
          </GroupedCell>
        )
      }
      ListHeaderComponent={header}
      ListEmptyComponent={hasQuery ? <NoResultsState onShowAll={onShowAll} /> : emptyState}
      refreshControl={refreshControl}
      // Anchoring on a visible row would hide a company that moves above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createStyles(({ layout }) => ({
  content: { paddingHorizontal: layout.screenPadding, paddingBottom: layout.scrollEndPadding },
}));
