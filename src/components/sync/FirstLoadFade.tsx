import { useState, type ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { CollectionName } from '@footing/domain/records/collections';
import { useAppSelector } from '../../hooks/useAppSelector';
import { FadeIn } from '../common/FadeIn';

interface FirstLoadFadeProps {
  collection: CollectionName;
  hasSkeleton: boolean;
  children: ReactElement;
  /** Styles the view that fades in. By default it fills its parent. */
  style?: StyleProp<ViewStyle>;
}

/** Fades in the content that replaces a skeleton after a wait for the server. Saved records show at once. */
export function FirstLoadFade({
  collection,
  hasSkeleton,
  children,
  style = styles.fill,
}: FirstLoadFadeProps): ReactElement {
  // Until `isRestored`, the skeleton waits for the phone's own storage.
  const isAwaitingServer = useAppSelector(
    state => hasSkeleton && state.replica.statuses[collection].isRestored,
  );
  const [hasAwaitedServer, setHasAwaitedServer] = useState(isAwaitingServer);
  if (isAwaitingServer && !hasAwaitedServer) {
    setHasAwaitedServer(true);
  }

  return hasAwaitedServer && !isAwaitingServer ? <FadeIn style={style}>{children}</FadeIn> : children;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
