import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Document } from '@footing/domain/documents/types';
import { useFormatters } from '../../hooks/useFormatters';
import { createStyles } from '../../theme/createStyles';
import { GroupedCell } from '../common/GroupedCell';
import { ScreenScrollView } from '../common/ScreenScrollView';
import { flattenSections, type SectionItem } from '../common/sectionItems';
import { SectionLabel } from '../common/SectionLabel';
import { useRefreshControl } from '../sync/useRefreshControl';
import { DocumentListRow } from './DocumentListRow';
import { groupDocuments, SENDING_SECTION_KEY } from './groupDocuments';

interface DocumentListProps {
  documents: Document[];
  emptyState: ReactElement;
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  onToggle: (documentId: string) => void;
}

export function DocumentList({
  documents,
  emptyState,
  selectedIds,
  onToggle,
}: DocumentListProps): ReactElement {
  const { t } = useTranslation('documents');
  const styles = useStyles();
  const { formatMonthName } = useFormatters();
  const refreshControl = useRefreshControl();
  const items = useMemo(() => flattenSections(groupDocuments(documents)), [documents]);

  function renderItem({ item }: { item: SectionItem<Document> }): ReactElement {
    if (item.type === 'label') {
      return (
        <SectionLabel isInList>
          {item.key === SENDING_SECTION_KEY ? t('list.sending') : formatMonthName(item.key)}
        </SectionLabel>
      );
    }
    return (
      <GroupedCell isFirst={item.isFirst} isLast={item.isLast}>
        <DocumentListRow document={item.row} isSelected={selectedIds?.has(item.key)} onToggle={onToggle} />
      </GroupedCell>
    );
  }

  return items.length === 0 ? (
    <ScreenScrollView refreshControl={refreshControl} contentContainerStyle={styles.emptyContent}>
      {emptyState}
    </ScreenScrollView>
  ) : (
    <FlashList
      data={items}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      renderItem={renderItem}
      refreshControl={refreshControl}
      // Anchoring on a visible row would hide an upload that is added above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createStyles(({ layout, spacing }) => ({
  emptyContent: { paddingTop: spacing.md },
  content: { paddingHorizontal: layout.screenPadding, paddingBottom: layout.scrollEndPadding },
}));
