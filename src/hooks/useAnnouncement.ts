import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

// Visited tabs and covered screens stay mounted, and each has its own copy of a banner.
const mountCountsByText = new Map<string, number>();

function changeMountCount(text: string, change: 1 | -1): void {
  const mountCount = (mountCountsByText.get(text) ?? 0) + change;
  if (mountCount > 0) {
    mountCountsByText.set(text, mountCount);
  } else {
    mountCountsByText.delete(text);
  }
}

/** Has the screen reader speak `text` once when it appears or changes. iOS has no live regions to do this. */
export function useAnnouncement(text: string | null | undefined): void {
  useEffect(() => {
    if (!text) {
      return undefined;
    }
    if (!mountCountsByText.has(text)) {
      AccessibilityInfo.announceForAccessibility(text);
    }
    changeMountCount(text, 1);
    return () => changeMountCount(text, -1);
  }, [text]);
}
