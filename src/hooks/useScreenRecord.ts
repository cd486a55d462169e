import { useRoute } from '@react-navigation/native';
import type { CollectionName, RecordsByCollection } from '@footing/domain/records/collections';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { selectRecord } from '../store/selectors/recordSelectors';
import { useAppSelector } from './useAppSelector';

/**
 * Returns the record that a stack screen shows. A closed screen keeps a deleted record during its exit
 * animation, so close the screen before deleting its record.
 */
export function useScreenRecord<Name extends CollectionName>(
  collection: Name,
  id: string,
): RecordsByCollection[Name] | undefined {
  const navigation = useAppNavigation();
  const { key } = useRoute();

  function isScreenClosed(): boolean {
    return !navigation.getState().routes.some(route => route.key === key);
  }

  return useAppSelector(
    state => selectRecord(state, collection, id),
    (previousRecord, record) => record === previousRecord || (record === undefined && isScreenClosed()),
  );
}
