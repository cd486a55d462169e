import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useId, useState, useSyncExternalStore } from 'react';
import type { LayoutChangeEvent } from 'react-native';

// The toasts are outside the navigator, so the banners of the focused screen publish their positions here.
const bottomsByBannerId = new Map<string, number>();
const listeners = new Set<() => void>();

function subscribeToBanners(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function notifyListeners(): void {
  listeners.forEach(listener => listener());
}

/** The distance from the top of the window to the end of the focused screen's banners, or 0 without any. */
export function useBannerBottom(): number {
  return useSyncExternalStore(subscribeToBanners, () => Math.max(0, ...bottomsByBannerId.values()));
}

/** Returns the `onLayout` of a banner whose parent starts at the top of the window. */
export function useBannerLayout(): (event: LayoutChangeEvent) => void {
  const bannerId = useId();
  const [bottom, setBottom] = useState(0);

  useFocusEffect(
    useCallback(() => {
      bottomsByBannerId.set(bannerId, bottom);
      notifyListeners();
      return () => {
        bottomsByBannerId.delete(bannerId);
        notifyListeners();
      };
    }, [bannerId, bottom]),
  );

  return ({ nativeEvent: { layout } }) => setBottom(layout.y + layout.height);
}
