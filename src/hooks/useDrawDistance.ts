import { useState } from 'react';
import { scheduleAfterPaint } from '../utils/scheduleAfterPaint';

const INITIAL_DRAW_DISTANCE = 30;

interface DrawDistanceProps {
  drawDistance: number;
  onScroll?: () => void;
}

const SCROLLED_PROPS: DrawDistanceProps = { drawDistance: 250 };

/** Returns FlashList props. Until the list scrolls, opening or filtering it renders almost no hidden row. */
export function useDrawDistance(): DrawDistanceProps {
  const [hasScrolled, setHasScrolled] = useState(false);

  // A conversation scrolls to its end as it opens, and paints its visible rows first.
  function handleScroll(): void {
    scheduleAfterPaint(() => setHasScrolled(true));
  }

  return hasScrolled ? SCROLLED_PROPS : { drawDistance: INITIAL_DRAW_DISTANCE, onScroll: handleScroll };
}
