import { COLLECTION_BY_FIELD, type ClassificationField } from '@footing/domain/transactions/classifications';
import type { Transaction } from '@footing/domain/transactions/types';
import { i18n } from '../../i18n/i18n';
import { selectRecord } from '../../store/selectors/recordSelectors';
import { useAppSelector } from '../useAppSelector';

/** Returns the name of the category or dimension that `transaction` holds, marked if it is archived. */
export function useClassificationName(
  transaction: Transaction,
  field: ClassificationField,
): string | undefined {
  const record = useAppSelector(state => selectRecord(state, COLLECTION_BY_FIELD[field], transaction[field]));
  return record?.archived ? i18n.t('transactions:archivedName', { name: record.name }) : record?.name;
}
