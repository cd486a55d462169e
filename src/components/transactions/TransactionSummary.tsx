import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Transaction } from '@footing/domain/transactions/types';
import { useFormatters } from '../../hooks/useFormatters';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { TransactionAmount } from './TransactionAmount';

/** The ledger fields, which are read-only here. */
export function TransactionSummary({ transaction }: { transaction: Transaction }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('transactions');
  const { formatFullDate } = useFormatters();

  return (
    <View style={styles.summary}>
      <AppText role="heading" variant="label" align="center" selectable>
        {transaction.payee}
      </AppText>
      <TransactionAmount transaction={transaction} variant="amount" numberOfLines={1} adjustsFontSizeToFit />
      <View accessible accessibilityHint={t('detail.readOnlyHint')} style={styles.origin}>
        <Icon icon={Lock} size={13} />
        <AppText variant="caption" color="textSecondary" style={styles.originText}>
          {formatFullDate(transaction.date)} · {transaction.account}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  summary: { alignItems: 'center', paddingVertical: spacing.xs },
  origin: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%', gap: 6 },
  originText: { flexShrink: 1 },
}));
