import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { useBannerLayout } from '../../hooks/useBannerBottom';
import { createStyles } from '../../theme/createStyles';
import { MAX_HEADER_FONT_SCALE } from '../common/HeaderButton';
import { Notice } from '../common/Notice';

/** A notice at the end of a `Screen`'s `header`. Toasts appear below it. */
export function HeaderBanner(props: Omit<ComponentProps<typeof Notice>, 'style'>): ReactElement {
  const styles = useStyles();
  const handleLayout = useBannerLayout();

  return (
    <View onLayout={handleLayout} style={styles.banner}>
      <Notice {...props} maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE} />
    </View>
  );
}

const useStyles = createStyles(({ layout, spacing }) => ({
  banner: { marginHorizontal: layout.screenPadding, marginBottom: spacing.md },
}));
