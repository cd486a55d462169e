import { useCallback, useState } from 'react';

interface DocumentSelection {
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  /** Enters selection mode with exactly these documents selected. */
  selectDocuments: (documentIds: string[]) => void;
  toggleDocument: (documentId: string) => void;
  endSelection: () => void;
}

export function useDocumentSelection(): DocumentSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);

  const toggleDocument = useCallback((documentId: string) => {
    setSelectedIds(currentIds => {
      const updatedIds = new Set(currentIds);
      return updatedIds.delete(documentId) ? updatedIds : updatedIds.add(documentId);
    });
  }, []);

  return {
    selectedIds,
    selectDocuments: documentIds => setSelectedIds(new Set(documentIds)),
    toggleDocument,
    endSelection: () => setSelectedIds(null),
  };
}
