import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { BackHandler } from 'react-native';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export interface TransactionSelection {
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  setSelectedIds: (selectedIds: ReadonlySet<string> | null) => void;
  /** Toggles the row in selection mode, and otherwise opens it. */
  pressRow: (transactionId: string) => void;
}

function toggleId(ids: ReadonlySet<string> | null, id: string): Set<string> {
  const toggledIds = new Set(ids);
  if (!toggledIds.delete(id)) {
    toggledIds.add(id);
  }
  return toggledIds;
}

/** Android's Back leaves selection mode. */
export function useTransactionSelection(): TransactionSelection {
  const navigation = useAppNavigation();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const isSelecting = selectedIds !== null;

  const pressRow = useCallback(
    (transactionId: string) => {
      if (isSelecting) {
        setSelectedIds(ids => toggleId(ids, transactionId));
      } else {
        navigation.navigate('TransactionDetail', { transactionId });
      }
    },
    [isSelecting, navigation],
  );

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting) {
        return undefined;
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedIds(null);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting]),
  );

  return useMemo(() => ({ selectedIds, setSelectedIds, pressRow }), [selectedIds, pressRow]);
}
