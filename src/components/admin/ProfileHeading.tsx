import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { createStyles } from '../../theme/createStyles';
import type { Tone } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Skeleton } from '../common/Skeleton';
import { SkeletonList } from '../common/SkeletonList';

const AVATAR_SIZE = 56;

interface ProfileHeadingProps {
  name: string;
  details: string;
  tone?: Tone;
  chip: ReactNode;
}

/** The top of a company's or a staff member's screen. */
export function ProfileHeading({ name, details, tone, chip }: ProfileHeadingProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();

  return (
    <View style={styles.heading}>
      <Avatar name={name} tone={tone} size={AVATAR_SIZE} />
      <View style={styles.text}>
        <AppText role="heading" variant="heading">
          {name}
        </AppText>
        <View style={styles.details}>
          <AppText variant="caption" color="textSecondary">
            {details}
          </AppText>
          {isNarrow && chip}
        </View>
      </View>
      {!isNarrow && chip}
    </View>
  );
}

export function ProfileSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <>
      <View style={styles.heading}>
        <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} radius={AVATAR_SIZE / 2} style={styles.skeleton} />
        <Skeleton width="45%" height={18} style={styles.skeleton} />
      </View>
      <SkeletonList rowCount={4} />
    </>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: 2 },
  text: { flex: 1, gap: 2 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  // The default color suits a card, and is too faint on the screen's background.
  skeleton: { backgroundColor: colors.border },
}));
