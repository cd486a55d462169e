import { useLayoutEffect, useRef, type ReactElement, type UIEvent } from 'react';
import type { PagerProps } from '../../../src/platform/views';

/** Pages with CSS scroll snapping, so a trackpad or touch swipe changes the page. */
export function BrowserPager({ pageIndex, onPageChange, children }: PagerProps): ReactElement {
  const scrollerRef = useRef<HTMLDivElement>(null);

  useLayoutEffect(() => {
    scrollerRef.current?.scrollTo({ left: pageIndex * scrollerRef.current.clientWidth });
  }, [pageIndex]);

  function handleScrollEnd({ currentTarget, target }: UIEvent<HTMLDivElement>): void {
    if (target !== currentTarget || currentTarget.clientWidth === 0) {
      return;
    }
    const visibleIndex = Math.round(currentTarget.scrollLeft / currentTarget.clientWidth);
    if (visibleIndex !== pageIndex) {
      onPageChange(visibleIndex);
    }
  }

  return (
    <div className="pager" ref={scrollerRef} onScrollEnd={handleScrollEnd}>
      {children.map((page, index) => (
        <div
          className="pager-page"
          key={page.key}
          aria-hidden={index !== pageIndex}
          inert={index !== pageIndex}
        >
          {page}
        </div>
      ))}
    </div>
  );
}
