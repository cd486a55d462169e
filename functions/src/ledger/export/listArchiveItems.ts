import type { Company } from '@footing/domain/companies/types';
import type { Document, DocumentKind } from '@footing/domain/documents/types';
import type { DocumentExportPeriod } from '@footing/domain/ledger/types';
import type { CalendarDate } from '@footing/domain/records/types';
import type { Transaction } from '@footing/domain/transactions/types';
import { getCompanyDate } from '../../core/getCompanyDate';
import { truncateText } from '../reader/cells';
import type { Lookup } from './lookups';

/** File systems allow 255 bytes for a name, and a character takes up to three. */
const MAX_BASE_NAME_LENGTH = 70;

const DIRECTORY_BY_KIND: Record<DocumentKind, string> = {
  bill: 'Bills',
  receipt: 'Receipts',
  tax_document: 'Tax documents',
  other: 'Other',
};

export interface ArchiveItem {
  document: Document;
  transaction: Transaction | undefined;
  /** The bill date, else the linked transaction's date, else the day of the upload. */
  date: CalendarDate;
  path: string;
}

function isInPeriod(document: Document, date: CalendarDate, period: DocumentExportPeriod): boolean {
  if (period.type === 'month') {
    return date.startsWith(period.month);
  }
  return (document.taxYear ?? Number.parseInt(date, 10)) === period.taxYear;
}

/** Members choose the names, so they can hold path separators, or differ only in letter case. */
function reservePath({ kind, fileName }: Document, date: CalendarDate, usedPaths: Set<string>): string {
  const safeName = fileName.normalize('NFC').replace(/[\p{Cc}/\\:*?"<>|]/gu, '-');
  const [extension = ''] = /\.\w{1,5}$/.exec(safeName) ?? [];
  const baseName = truncateText(safeName.slice(0, safeName.length - extension.length), MAX_BASE_NAME_LENGTH);
  for (let copyNumber = 1; ; copyNumber++) {
    const suffix = copyNumber === 1 ? '' : ` (${copyNumber})`;
    const path = `${DIRECTORY_BY_KIND[kind]}/${date} ${baseName}${suffix}${extension}`;
    if (!usedPaths.has(path.toLowerCase())) {
      usedPaths.add(path.toLowerCase());
      return path;
    }
  }
}

/** Returns the period's uploaded documents by date, each with a unique path. */
export function listArchiveItems(
  documents: Document[],
  transactions: Lookup<Transaction>,
  company: Pick<Company, 'timeZone'>,
  period: DocumentExportPeriod,
): ArchiveItem[] {
  const usedPaths = new Set<string>();
  return documents
    .filter(({ status }) => status === 'uploaded' || status === 'processed')
    .map(document => {
      const transaction = transactions.get(document.transactionId);
      const date = document.billDate ?? transaction?.date ?? getCompanyDate(company, document.createdAt);
      return { document, transaction, date };
    })
    .filter(({ document, date }) => isInPeriod(document, date, period))
    .sort(
      (first, second) =>
        first.date.localeCompare(second.date) || first.document.createdAt - second.document.createdAt,
    )
    .map(item => ({ ...item, path: reservePath(item.document, item.date, usedPaths) }));
}
