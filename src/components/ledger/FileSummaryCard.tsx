import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LedgerPreview } from '@footing/domain/ledger/types';
import { useFormatters } from '../../hooks/useFormatters';
import type { ColorName } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

interface FileSummaryCardProps {
  fileName: string;
  /** Absent while the file is being read. */
  preview?: LedgerPreview;
}

export function FileSummaryCard({ fileName, preview }: FileSummaryCardProps): ReactElement {
  const { t } = useTranslation(['ledger', 'common']);
  const styles = useStyles();
  const { formatCount, formatDate } = useFormatters();

  function describeRows({ rowCount, rowErrorCount, minDate, maxDate }: LedgerPreview): string {
    const rowsText = t('preview.rowCount', { count: rowCount + rowErrorCount });
    if (!minDate || !maxDate) {
      return rowsText;
    }
    const rangeText = t('preview.dateRange', { minDate: formatDate(minDate), maxDate: formatDate(maxDate) });
    return `${rowsText} · ${minDate === maxDate ? formatDate(minDate) : rangeText}`;
  }

  function renderCount(label: string, count: number, color: ColorName = 'text'): ReactElement {
    const value = formatCount(count);
    return (
      <View accessible aria-label={t('common:labelWithValue', { label, value })} style={styles.count}>
        <AppText variant="heading" color={count > 0 ? color : 'text'} isTabular>
          {value}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
      </View>
    );
  }

  return (
    <ListGroup>
      <ListRow
        title={fileName}
        subtitle={preview ? describeRows(preview) : t('preview.reading')}
        leading={<IconTile icon={FileSpreadsheet} tone="success" />}
      />
      {preview?.questions.every(question => !question.isOpen) && (
        <View style={styles.counts}>
          {renderCount(t('preview.outcomes.created'), preview.createdCount, 'success')}
          {renderCount(t('preview.outcomes.updated'), preview.updatedCount)}
          {renderCount(t('preview.outcomes.unchanged'), preview.unchangedCount)}
          {renderCount(
            t('preview.problems', { count: preview.rowErrorCount }),
            preview.rowErrorCount,
            'danger',
          )}
        </View>
      )}
    </ListGroup>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, padding: spacing.md },
  count: { flexGrow: 1, alignItems: 'center' },
}));
