import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../theme/useTheme';
import { Skeleton } from '../common/Skeleton';
import { SkeletonGroup } from '../common/SkeletonGroup';

export function ConversationSkeleton(): ReactElement {
  const { radius, colors } = useTheme();
  // The default fill is made for cards, and is barely visible on the screen's background.
  const fill = { backgroundColor: colors.border };

  return (
    <SkeletonGroup style={styles.bubbles}>
      <Skeleton width="70%" height={76} radius={radius.card} style={fill} />
      <Skeleton width="60%" height={42} radius={radius.card} style={[fill, styles.ownBubble]} />
      <Skeleton width="65%" height={58} radius={radius.card} style={fill} />
      <Skeleton width="45%" height={42} radius={radius.card} style={[fill, styles.ownBubble]} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  bubbles: { flex: 1, justifyContent: 'flex-end', gap: 12 },
  ownBubble: { alignSelf: 'flex-end' },
});
