import Building from 'lucide-react-native/icons/building';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CompanySummary } from '@footing/domain/companies/types';
import { useCompanySearch } from '../../hooks/company/useCompanySearch';
import { useSheet } from '../../hooks/useSheet';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { CheckboxMark } from '../common/CheckboxMark';
import { EmptyState } from '../common/EmptyState';
import { ListRow } from '../common/ListRow';
import { PickerField } from '../common/PickerField';
import { SearchField } from '../common/SearchField';
import { CompanySummaryList } from '../company/CompanySummaryList';

const MAX_LISTED_NAME_COUNT = 2;

interface CompanyChecklistProps {
  summaries: CompanySummary[];
  selectedSummaries: CompanySummary[];
  onChange: (companyIds: string[]) => void;
}

/** A form control for choosing any number of companies. */
export function CompaniesField({
  error,
  ...listProps
}: CompanyChecklistProps & { error?: string }): ReactElement {
  const { t } = useTranslation(['staff', 'common']);
  const { openSheet, sheetProps } = useSheet();
  const names = listProps.selectedSummaries.map(summary => summary.companyName);
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
  const otherCount = Math.max(names.length - MAX_LISTED_NAME_COUNT, 0);

  return (
    <>
      <PickerField
        label={t('send.companies')}
        valueText={names.length > 0 ? t('send.companyNames', { listedNames, count: otherCount }) : undefined}
        placeholder={t('send.chooseCompanies')}
        icon={ChevronDown}
        error={error}
        isOpen={sheetProps.isVisible}
        onOpen={openSheet}
      />
      <BottomSheet
        {...sheetProps}
        isFullHeight
        title={t('send.chooseCompanies')}
        footer={<Button label={t('common:done')} onPress={sheetProps.onClose} />}
      >
        <CompanyChecklist {...listProps} />
      </BottomSheet>
    </>
  );
}

function CompanyChecklist({ summaries, selectedSummaries, onChange }: CompanyChecklistProps): ReactElement {
  const { t } = useTranslation('staff');
  const styles = useStyles();
  const { query, setQuery, hasQuery, matches } = useCompanySearch(summaries);
  const sections = useMemo(() => [{ rows: matches }], [matches]);
  const selectedIds = new Set(selectedSummaries.map(summary => summary.companyId));
  const areAllMatchesSelected = matches.every(summary => selectedIds.has(summary.companyId));

  function setSelected(changedSummaries: CompanySummary[], isSelected: boolean): void {
    const changedIds = new Set(changedSummaries.map(summary => summary.companyId));
    const otherIds = [...selectedIds].filter(id => !changedIds.has(id));
    onChange(isSelected ? [...otherIds, ...changedIds] : otherIds);
  }

  function renderRow(summary: CompanySummary): ReactElement {
    const isChecked = selectedIds.has(summary.companyId);
    return (
      <ListRow
        role="checkbox"
        isChecked={isChecked}
        title={summary.companyName}
        leading={<Avatar name={summary.companyName} size={32} />}
        trailing={<CheckboxMark isChecked={isChecked} />}
        accessibilityLabel={summary.companyName}
        onPress={() => setSelected([summary], !isChecked)}
      />
    );
  }

  return (
    <>
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder={t('searchCompanies', { count: summaries.length })}
      />
      <View style={styles.selectionLine}>
        <AppText variant="captionStrong" color="textSecondary">
          {t('send.selectedCount', { count: selectedIds.size })}
        </AppText>
        {matches.length > 0 && (
          <Button
            size="small"
            variant="plain"
            label={t(areAllMatchesSelected ? 'send.deselectAll' : 'send.selectAll')}
            onPress={() => setSelected(matches, !areAllMatchesSelected)}
          />
        )}
      </View>
      <View style={styles.list}>
        <CompanySummaryList
          sections={sections}
          renderRow={renderRow}
          hasQuery={hasQuery}
          onShowAll={() => setQuery('')}
          emptyState={
            <EmptyState
              icon={Building}
              tone="neutral"
              title={t('send.emptyTitle')}
              text={t('send.emptyText')}
            />
          }
        />
      </View>
    </>
  );
}

const useStyles = createStyles(({ layout, spacing }) => ({
  selectionLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: layout.touchTarget,
    marginVertical: -spacing.md,
    paddingHorizontal: spacing.xs,
  },
  // The list has the screen's padding, which the sheet already provides.
  list: { flex: 1, marginHorizontal: -layout.screenPadding },
}));
