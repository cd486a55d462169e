import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import type { ColorName } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../common/AppText';

export interface LabeledCount {
  label: string;
  count: number;
  /** Applies to a count above zero. */
  color?: ColorName;
}

/** A row of a `ListGroup` with several counts side by side. */
export function CountsRow({ counts }: { counts: LabeledCount[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatCount } = useFormatters();

  function renderCount({ label, count, color }: LabeledCount): ReactElement {
    const value = formatCount(count);
    return (
      <View key={label} accessible aria-label={t('labelWithValue', { label, value })} style={styles.count}>
        <AppText variant="heading" color={count > 0 ? color : undefined} isTabular>
          {value}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
      </View>
    );
  }

  return <View style={styles.row}>{counts.map(renderCount)}</View>;
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, padding: spacing.md },
  count: { flexGrow: 1, alignItems: 'center' },
}));
