import { useCallback, useState } from 'react';
import type { SheetProps } from '../components/common/types';

interface Sheet {
  /** Zero until the first opening. As the `key` of a sheet with a form, it resets the form at each opening. */
  openCount: number;
  openSheet: () => void;
  sheetProps: SheetProps;
}

export function useSheet(): Sheet {
  const [openCount, setOpenCount] = useState(0);
  const [isVisible, setIsVisible] = useState(false);
  const openSheet = useCallback(() => {
    setOpenCount(count => count + 1);
    setIsVisible(true);
  }, []);
  const onClose = useCallback(() => setIsVisible(false), []);

  return { openCount, openSheet, sheetProps: { isVisible, onClose } };
}
