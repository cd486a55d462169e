import History from 'lucide-react-native/icons/history';
import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { pickChangedFields } from '@footing/domain/pickChangedFields';
import { getSuggestedFields, suggestClassification } from '@footing/domain/transactions/suggestions';
import type { EditableFields, Transaction } from '@footing/domain/transactions/types';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectClassifications, selectTransactions } from '../../store/selectors/transactionSelectors';
import { createStyles } from '../../theme/createStyles';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';

interface PayeeSuggestionProps {
  transaction: Transaction;
  onApply: (fields: Partial<EditableFields>) => void;
}

/** One tap applies the category and dimension that the company uses for this payee. */
export function PayeeSuggestion({ transaction, onApply }: PayeeSuggestionProps): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation('transactions');
  // An edit shows before the history is searched again.
  const transactions = useDeferredValue(useAppSelector(selectTransactions));
  const deferredTransaction = useDeferredValue(transaction);
  const classifications = useAppSelector(selectClassifications);
  const suggestion = useMemo(
    () => suggestClassification(deferredTransaction, transactions, classifications),
    [deferredTransaction, transactions, classifications],
  );
  const fields = suggestion ? pickChangedFields(transaction, getSuggestedFields(suggestion)) : {};

  if (!suggestion || Object.keys(fields).length === 0) {
    return null;
  }

  const names = joinDetails([suggestion.category.name, suggestion.dimension?.name]);

  return (
    <View style={styles.suggestion}>
      <Button
        label={names}
        accessibilityLabel={t('suggestion.apply', { names })}
        icon={History}
        variant="soft"
        size="small"
        onPress={() => onApply(fields)}
        style={styles.button}
      />
      <AppText variant="caption" color="textSecondary">
        {t('suggestion.useCount', { count: suggestion.useCount })}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ layout, spacing }) => ({
  suggestion: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: layout.cardPadding,
    paddingBottom: spacing.md,
  },
  button: { maxWidth: '100%' },
}));
