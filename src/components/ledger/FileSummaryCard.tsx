import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LedgerPreview } from '@footing/domain/ledger/types';
import type { CalendarDate } from '@footing/domain/records/types';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../utils/joinDetails';
import { IconTile } from '../common/IconTile';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { CountsRow } from './CountsRow';

interface FileSummaryCardProps {
  fileName: string;
  /** Absent while the file is being read. */
  preview?: LedgerPreview;
}

export function FileSummaryCard({ fileName, preview }: FileSummaryCardProps): ReactElement {
  const { t } = useTranslation('ledger', { keyPrefix: 'preview' });
  const { formatFullDate, formatMonthDay } = useFormatters();

  function describeDates(minDate: CalendarDate, maxDate: CalendarDate): string {
    const isSameYear = minDate.startsWith(maxDate.slice(0, 'YYYY'.length));
    const formatMinDate = isSameYear ? formatMonthDay : formatFullDate;
    return minDate === maxDate
      ? formatFullDate(maxDate)
      : t('dateRange', { minDate: formatMinDate(minDate), maxDate: formatFullDate(maxDate) });
  }

  function describeRows({ rowCount, rowErrorCount, minDate, maxDate }: LedgerPreview): string {
    return joinDetails([
      t('rowCount', { count: rowCount + rowErrorCount }),
      minDate && maxDate && describeDates(minDate, maxDate),
    ]);
  }

  return (
    <ListGroup>
      <ListRow
        title={fileName}
        subtitle={preview ? describeRows(preview) : t('reading')}
        leading={<IconTile icon={FileSpreadsheet} tone="success" />}
      />
      {preview?.questions.every(question => !question.isOpen) && (
        <CountsRow
          counts={[
            { label: t('outcomes.created'), count: preview.createdCount, color: 'success' },
            { label: t('outcomes.updated'), count: preview.updatedCount },
            { label: t('outcomes.unchanged'), count: preview.unchangedCount },
            {
              label: t('problems', { count: preview.rowErrorCount }),
              count: preview.rowErrorCount,
              color: 'danger',
            },
          ]}
        />
      )}
    </ListGroup>
  );
}
