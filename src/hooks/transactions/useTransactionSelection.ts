import { useCallback, useMemo } from 'react';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useSelection, type Selection } from '../useSelection';

export interface TransactionSelection extends Selection {
  /** Toggles the row in selection mode, and otherwise opens it. */
  pressRow: (transactionId: string) => void;
}

export function useTransactionSelection(): TransactionSelection {
  const navigation = useAppNavigation();
  const selection = useSelection();
  const openTransaction = useCallback(
    (transactionId: string) => navigation.navigate('TransactionDetail', { transactionId }),
    [navigation],
  );

  return useMemo(
    () => ({ ...selection, pressRow: selection.selectedIds ? selection.toggleId : openTransaction }),
    [selection, openTransaction],
  );
}
