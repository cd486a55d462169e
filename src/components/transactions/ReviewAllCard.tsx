import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { sumAbsoluteCents } from '@footing/domain/transactions/totals';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectCurrency } from '../../store/selectors/accountSelectors';
import { selectActionableFlags, selectActionableFlagState } from '../../store/selectors/transactionSelectors';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { GradientCard } from '../common/GradientCard';

export function ReviewAllCard(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('transactions');
  const navigation = useAppNavigation();
  const { formatAmount } = useFormatters();
  const flags = useAppSelector(selectActionableFlags);
  const flagState = useAppSelector(selectActionableFlagState);
  const currency = useAppSelector(selectCurrency);
  const total = formatAmount(sumAbsoluteCents(flags, currency), currency);
  const foreignCount = flags.filter(transaction => transaction.currency !== currency).length;

  return (
    <GradientCard style={styles.card}>
      <View style={styles.text}>
        <AppText variant="section" color="onPrimary">
          {t(`flags.${flagState}.summary`, { count: flags.length })}
        </AppText>
        <AppText variant="caption" color="onPrimary">
          {foreignCount > 0
            ? t('flags.totalWithForeign', { total, count: foreignCount })
            : t('flags.total', { total })}
        </AppText>
      </View>
      <Button
        label={t('review.start')}
        variant="onGradient"
        onPress={() => navigation.navigate('TransactionReview')}
        style={styles.button}
      />
    </GradientCard>
  );
}

const useStyles = createStyles(({ layout, spacing }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.md,
    paddingVertical: layout.cardPadding,
  },
  text: { flex: 1 },
  button: { minHeight: layout.touchTarget, maxWidth: '50%' },
}));
