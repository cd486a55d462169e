import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DOCUMENT_KINDS } from '@footing/domain/documents/detailFields';
import { matchesFilter, searchDocuments, type DocumentFilter } from '@footing/domain/documents/filtering';
import { Button } from '../../components/common/Button';
import { FilterPills } from '../../components/common/FilterPills';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { SearchField } from '../../components/common/SearchField';
import { CompanyStackHeader } from '../../components/company/CompanyStackHeader';
import { DocumentList } from '../../components/documents/DocumentList';
import { DocumentsEmptyState } from '../../components/documents/DocumentsEmptyState';
import { UnsentUploadNotices } from '../../components/documents/UnsentUploadNotices';
import { FirstLoadFade } from '../../components/sync/FirstLoadFade';
import { LoadPlaceholder } from '../../components/sync/LoadPlaceholder';
import { useDocumentActions } from '../../hooks/documents/useDocumentActions';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useSelection } from '../../hooks/useSelection';
import type { StackRouteProps } from '../../navigation/types';
import { selectIsReadOnly, selectIsStaff } from '../../store/selectors/accountSelectors';
import { selectDocuments } from '../../store/selectors/documentSelectors';
import { selectLoadStatus } from '../../store/selectors/recordSelectors';
import { createStyles } from '../../theme/createStyles';

const CLIENT_FILTERS: DocumentFilter[] = ['all', ...DOCUMENT_KINDS, 'notLinked'];
const STAFF_FILTERS: DocumentFilter[] = ['all', 'unprocessed', ...DOCUMENT_KINDS, 'notLinked'];

export function DocumentsScreen({ navigation, route }: StackRouteProps<'Documents'>): ReactElement {
  const { t } = useTranslation('documents');
  const styles = useStyles();
  const allDocuments = useAppSelector(selectDocuments);
  const loadStatus = useAppSelector(state => selectLoadStatus(state, 'documents'));
  const isStaff = useAppSelector(selectIsStaff);
  const isReadOnly = useAppSelector(selectIsReadOnly);
  const { setProcessed } = useDocumentActions();
  const selection = useSelection();
  const [filter, setFilter] = useState<DocumentFilter>(route.params?.filter ?? 'all');
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);

  const documents = useMemo(
    () => searchDocuments(allDocuments, deferredQuery).filter(document => matchesFilter(document, filter)),
    [allDocuments, deferredQuery, filter],
  );
  const selectableDocuments = useMemo(
    () => documents.filter(document => matchesFilter(document, 'unprocessed')),
    [documents],
  );
  const selectableIds = selectableDocuments.map(document => document.id);
  // Only what is on screen is marked: a search, a filter or a colleague can remove a selected row.
  const selectedIds = selectableIds.filter(id => selection.selectedIds?.has(id));
  const isSelecting = selection.selectedIds !== null;
  const areAllSelected = selectedIds.length > 0 && selectedIds.length === selectableIds.length;
  const hasQuery = deferredQuery.trim() !== '';

  const uploadAction = isReadOnly
    ? undefined
    : {
        label: t('list.upload'),
        onPress: () =>
          navigation.navigate('Upload', { kind: DOCUMENT_KINDS.find(kind => kind === filter) ?? 'receipt' }),
      };
  const exportAction = {
    label: t('list.export'),
    icon: Download,
    onPress: () => navigation.navigate('LedgerExport', { content: 'documents' }),
  };

  const markSelectedAsProcessed = useExclusiveAction(async () => {
    if (await setProcessed(selectedIds, true)) {
      selection.setSelectedIds(null);
    }
  });

  function showAllDocuments(): void {
    setQuery('');
    setFilter('all');
    selection.setSelectedIds(null);
  }

  const header = isSelecting ? (
    <CompanyStackHeader
      title={t('list.selectedCount', { count: selectedIds.length })}
      backVariant="cancel"
      onBack={() => selection.setSelectedIds(null)}
      action={{
        label: areAllSelected ? t('list.selectNone') : t('list.selectAll'),
        onPress: () => selection.setSelectedIds(new Set(areAllSelected ? [] : selectableIds)),
      }}
    />
  ) : (
    <CompanyStackHeader
      title={t('list.title')}
      action={uploadAction && { ...uploadAction, icon: Plus }}
      secondaryAction={allDocuments.length > 0 ? exportAction : undefined}
    />
  );

  const staffFooter = isSelecting ? (
    <Button
      icon={Check}
      label={t('list.markSelected', { count: selectedIds.length })}
      isDisabled={selectedIds.length === 0}
      onPress={markSelectedAsProcessed}
    />
  ) : (
    <Button
      variant="soft"
      icon={ListChecks}
      label={t('list.select')}
      onPress={() => selection.setSelectedIds(new Set())}
    />
  );

  return (
    <Screen header={header} footer={isStaff && !isReadOnly && selectableIds.length > 0 && staffFooter}>
      <View style={styles.controls}>
        <SearchField value={query} placeholder={t('list.search')} onChangeText={setQuery} />
        <FilterPills
          options={(isStaff ? STAFF_FILTERS : CLIENT_FILTERS).map(value => ({
            value,
            label: t(`list.filter.${value}`),
          }))}
          value={filter}
          onChange={setFilter}
        />
        {!isReadOnly && <UnsentUploadNotices />}
        {hasQuery && loadStatus !== 'complete' && <Notice tone="neutral" text={t('list.historyLoading')} />}
      </View>
      <FirstLoadFade
        collection="documents"
        hasSkeleton={allDocuments.length === 0 && loadStatus === 'loading'}
      >
        <DocumentList
          key={filter}
          documents={isSelecting ? selectableDocuments : documents}
          selectedIds={selection.selectedIds}
          onToggle={selection.toggleId}
          emptyState={
            <LoadPlaceholder status={loadStatus}>
              <DocumentsEmptyState
                filter={isSelecting ? 'unprocessed' : filter}
                hasQuery={hasQuery}
                uploadAction={uploadAction}
                onShowAll={showAllDocuments}
              />
            </LoadPlaceholder>
          }
        />
      </FirstLoadFade>
    </Screen>
  );
}

const useStyles = createStyles(({ layout, spacing }) => ({
  controls: { gap: spacing.md, paddingHorizontal: layout.screenPadding, paddingBottom: spacing.xs },
}));
