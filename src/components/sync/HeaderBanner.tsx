import type { ComponentProps, ReactElement } from 'react';
import { createStyles } from '../../theme/createStyles';
import { Notice } from '../common/Notice';

/** A notice between a screen's header and its content. */
export function HeaderBanner(props: Omit<ComponentProps<typeof Notice>, 'style'>): ReactElement {
  const styles = useStyles();
  return <Notice {...props} style={styles.banner} />;
}

const useStyles = createStyles(({ layout, spacing }) => ({
  banner: { marginHorizontal: layout.screenPadding, marginBottom: spacing.md },
}));
