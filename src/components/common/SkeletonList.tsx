import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { ListGroup } from './ListGroup';
import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';

const TITLE_WIDTHS = ['70%', '55%', '80%', '60%', '72%', '50%'] as const;
const SUBTITLE_WIDTHS = ['45%', '30%', '55%', '35%', '47%', '25%'] as const;

interface SkeletonListProps {
  rowCount?: number;
  /** Whether the real rows start with an avatar or an icon tile. */
  hasLeading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SkeletonList({ rowCount = 6, hasLeading = true, style }: SkeletonListProps): ReactElement {
  const styles = useStyles();

  return (
    <SkeletonGroup style={style}>
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            {hasLeading && <Skeleton width={40} height={40} radius={20} />}
            <View style={styles.lines}>
              <Skeleton width={TITLE_WIDTHS[index % TITLE_WIDTHS.length]} />
              <Skeleton width={SUBTITLE_WIDTHS[index % SUBTITLE_WIDTHS.length]} height={10} />
            </View>
            <Skeleton width={60} />
          </View>
        ))}
      </ListGroup>
    </SkeletonGroup>
  );
}

const useStyles = createStyles(({ layout, spacing }) => ({
  row: {
    height: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: layout.cardPadding,
  },
  lines: { flex: 1, gap: spacing.sm },
}));
