import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../common/AppText';

/** The line above the first unread comment or message. */
export function UnreadDivider(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.divider}>
      <View style={styles.line} />
      <AppText variant="chip" color="primary">
        {t('unreadDivider')}
      </AppText>
      <View style={styles.line} />
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  divider: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingTop: spacing.md },
  line: { flex: 1, height: 1, opacity: 0.35, backgroundColor: colors.primary },
}));
