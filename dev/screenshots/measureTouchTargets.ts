import type { Insets } from 'react-native';

interface TouchTarget {
  name: string;
  width: number;
  height: number;
}

interface ReactFiber {
  type: unknown;
  return: ReactFiber | null;
  memoizedProps: { hitSlop?: number | Insets } | null;
}

/** Runs in the page. Leaves out links inside a sentence, which WCAG exempts from the minimum size. */
export function measureTouchTargets(elements: Element[]): TouchTarget[] {
  return elements
    .filter(element => getComputedStyle(element).display !== 'inline')
    .map(element => {
      // react-native-web leaves no trace of `hitSlop` in the DOM, so it is read from the owning components' props.
      const fiberKey = Object.keys(element).find(key => key.startsWith('__reactFiber')) ?? '';
      let fiber: ReactFiber | null = Reflect.get(element, fiberKey)?.return ?? null;
      while (fiber && typeof fiber.type !== 'string' && !fiber.memoizedProps?.hitSlop) {
        fiber = fiber.return;
      }
      const hitSlop = fiber?.memoizedProps?.hitSlop ?? 0;
      const insets =
        typeof hitSlop === 'number'
          ? { top: hitSlop, bottom: hitSlop, left: hitSlop, right: hitSlop }
          : { top: 0, bottom: 0, left: 0, right: 0, ...hitSlop };
      const { width, height } = element.getBoundingClientRect();
      return {
        name: element.ariaLabel ?? element.textContent,
        width: Math.round(width + insets.left + insets.right),
        height: Math.round(height + insets.top + insets.bottom),
      };
    });
}
