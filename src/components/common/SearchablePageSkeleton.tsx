import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { Skeleton } from './Skeleton';
import { SkeletonList } from './SkeletonList';

/** The shape of a `SearchablePage`, for a `ScreenScrollView`. */
export function SearchablePageSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <>
      <View style={styles.searchField}>
        <Skeleton width="45%" />
      </View>
      <SkeletonList />
    </>
  );
}

const useStyles = createStyles(({ colors, layout, radius }) => ({
  searchField: {
    height: layout.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: layout.cardPadding,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
}));
