import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { normalizeSearchText } from '@footing/domain/searchText';
import { COLLECTION_BY_FIELD, type ClassificationField } from '@footing/domain/transactions/classifications';
import { selectRecords } from '../../store/selectors/recordSelectors';
import { useAppSelector } from '../useAppSelector';

export interface ClassificationOption {
  /** Null clears the field. */
  id: string | null;
  name: string;
  /** The category's code or the dimension's type. */
  detail: string;
}

/** Returns the categories or dimensions that match `query`, without the archived ones. */
export function useClassificationOptions(
  field: ClassificationField,
  query: string,
  isClearable: boolean,
): ClassificationOption[] {
  const { t } = useTranslation(['transactions', 'common']);
  const records = useAppSelector(state => selectRecords(state, COLLECTION_BY_FIELD[field]));

  return useMemo(() => {
    const options: ClassificationOption[] = records
      .filter(record => !record.archived)
      .map(record => ({
        id: record.id,
        name: record.name,
        detail: 'code' in record ? record.code : t(`dimensionType.${record.type}`),
      }));
    if (isClearable) {
      options.unshift({ id: null, name: t('common:none'), detail: '' });
    }
    const searchText = normalizeSearchText(query);
    return options.filter(({ name, detail }) =>
      normalizeSearchText(`${name} ${detail}`).includes(searchText),
    );
  }, [records, query, isClearable, t]);
}
