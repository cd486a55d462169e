import { toCalendarDate } from '@footing/domain/dates';
import { createAppSelector } from './createAppSelector';
import { selectRecords } from './recordSelectors';
import { selectTransactionMonths } from './transactionSelectors';

/** The `YYYY-MM` months in which a transaction or document is dated, in no order. */
export const selectRecordMonths = createAppSelector(
  [selectTransactionMonths, state => selectRecords(state, 'documents')],
  (transactionMonths, documents) => {
    const documentMonths = documents.map(({ billDate, createdAt }) =>
      (billDate ?? toCalendarDate(createdAt)).slice(0, 'YYYY-MM'.length),
    );
    return [...new Set([...transactionMonths, ...documentMonths])];
  },
);

export const selectDocumentTaxYears = createAppSelector(
  [state => selectRecords(state, 'documents')],
  documents => [...new Set(documents.flatMap(document => document.taxYear ?? []))],
);
