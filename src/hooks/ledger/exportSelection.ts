import { addCalendarDays } from '@footing/domain/dates';
import type { CalendarDate } from '@footing/domain/records/types';
import type { ExportRequest } from './useLedgerExport';

export type ExportContent = ExportRequest['content'];

export type ExportRangeType = 'changed' | 'month' | 'all' | 'taxYear';

/** The values of the export form. */
export interface ExportSelection {
  content: ExportContent;
  rangeType: ExportRangeType;
  /** `YYYY-MM` */
  month: string;
  /** `YYYY` */
  taxYear: string;
}

/** Books and taxes are prepared for the period that has just ended. */
export function getDefaultPeriods(today: CalendarDate): Pick<ExportSelection, 'month' | 'taxYear'> {
  const lastMonthEnd = addCalendarDays(`${today.slice(0, 7)}-01`, -1);
  return { month: lastMonthEnd.slice(0, 7), taxYear: String(Number.parseInt(today, 10) - 1) };
}

export function buildExportRequest({ content, rangeType, month, taxYear }: ExportSelection): ExportRequest {
  if (rangeType === 'taxYear') {
    return { content: 'documents', period: { type: rangeType, taxYear: Number(taxYear) } };
  }
  if (rangeType !== 'month') {
    return { content: 'transactions', scope: { type: rangeType } };
  }
  const period = { type: rangeType, month };
  return content === 'documents' ? { content, period } : { content, scope: period };
}
