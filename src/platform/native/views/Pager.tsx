import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import PagerView, { type PagerViewOnPageSelectedEvent } from 'react-native-pager-view';
import type { PagerProps } from '../../views';

export function Pager({ pageIndex, onPageChange, children }: PagerProps): ReactElement {
  const pagerRef = useRef<PagerView>(null);
  const [initialPageIndex] = useState(pageIndex);
  const nativePageIndexRef = useRef(pageIndex);

  useEffect(() => {
    if (pageIndex !== nativePageIndexRef.current) {
      nativePageIndexRef.current = pageIndex;
      pagerRef.current?.setPage(pageIndex);
    }
  }, [pageIndex]);

  // The event also fires on mount and after `setPage`, where the caller already has the index.
  function handlePageSelected({ nativeEvent: { position } }: PagerViewOnPageSelectedEvent): void {
    if (position !== nativePageIndexRef.current) {
      nativePageIndexRef.current = position;
      onPageChange(position);
    }
  }

  return (
    <PagerView
      ref={pagerRef}
      style={styles.pager}
      initialPage={initialPageIndex}
      onPageSelected={handlePageSelected}
    >
      {children}
    </PagerView>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
});
