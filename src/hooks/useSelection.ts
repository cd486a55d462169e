import { useCallback, useMemo, useState } from 'react';
import { useHardwareBack } from './useHardwareBack';

export interface Selection {
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  setSelectedIds: (selectedIds: ReadonlySet<string> | null) => void;
  toggleId: (id: string) => void;
}

/** The selected rows of a list. Android's Back leaves selection mode. */
export function useSelection(): Selection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const isSelecting = selectedIds !== null;

  const toggleId = useCallback((id: string) => {
    setSelectedIds(currentIds => {
      const toggledIds = new Set(currentIds);
      return toggledIds.delete(id) ? toggledIds : toggledIds.add(id);
    });
  }, []);

  const endSelection = useCallback(() => setSelectedIds(null), []);
  useHardwareBack(isSelecting ? endSelection : undefined);

  return useMemo(() => ({ selectedIds, setSelectedIds, toggleId }), [selectedIds, toggleId]);
}
