import type { ComponentProps, ReactElement } from 'react';
import { createStyles } from '../../theme/createStyles';
import { MAX_HEADER_FONT_SCALE } from '../common/HeaderButton';
import { Notice } from '../common/Notice';

/** A notice between a screen's header and its content. */
export function HeaderBanner(props: Omit<ComponentProps<typeof Notice>, 'style'>): ReactElement {
  const styles = useStyles();
  return <Notice {...props} maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE} style={styles.banner} />;
}

const useStyles = createStyles(({ layout, spacing }) => ({
  banner: { marginHorizontal: layout.screenPadding, marginBottom: spacing.md },
}));
