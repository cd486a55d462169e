import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { canTransitionFlag } from '@footing/domain/transactions/flags';
import type { Transaction } from '@footing/domain/transactions/types';
import { useTransactionActions } from '../../hooks/transactions/useTransactionActions';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useKeyboardVisible } from '../../hooks/useKeyboardVisible';
import { selectActiveCompanyId } from '../../store/selectors/accountSelectors';
import { selectTransactions } from '../../store/selectors/transactionSelectors';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { QuestionSheet } from './QuestionSheet';

interface SelectionBarProps {
  /** What "Select all" adds. Rows that were selected under an earlier filter stay selected. */
  listedTransactions: readonly Transaction[];
  selectedIds: ReadonlySet<string>;
  /** Null leaves selection mode. */
  onChange: (selectedIds: ReadonlySet<string> | null) => void;
}

/** Each action applies to the selected transactions whose state allows it, and shows their count. */
export function SelectionBar({ listedTransactions, selectedIds, onChange }: SelectionBarProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['transactions', 'common']);
  const { spacing } = useTheme();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  const isKeyboardVisible = useKeyboardVisible();
  const { transitionFlags } = useTransactionActions();
  const companyId = useAppSelector(selectActiveCompanyId);
  const transactions = useAppSelector(selectTransactions);
  const [isQuestionVisible, setIsQuestionVisible] = useState(false);

  const selectedTransactions = useMemo(
    () => transactions.filter(({ id }) => selectedIds.has(id)),
    [transactions, selectedIds],
  );
  const flaggableTransactions = selectedTransactions.filter(({ flagState }) =>
    canTransitionFlag(flagState, 'flagged', 'accountant'),
  );
  const resolvableTransactions = selectedTransactions.filter(({ flagState }) =>
    canTransitionFlag(flagState, 'resolved', 'accountant'),
  );
  const isAllSelected =
    selectedTransactions.length > 0 && listedTransactions.every(({ id }) => selectedIds.has(id));

  function toggleAll(): void {
    onChange(new Set(isAllSelected ? [] : [...selectedIds, ...listedTransactions.map(({ id }) => id)]));
  }

  function getActionLabel(label: string, count: number): string {
    return count > 0 ? t('common:labelWithCount', { label, count }) : label;
  }

  const resolveFlags = useExclusiveAction(async () => {
    if (await transitionFlags(resolvableTransactions, 'resolved')) {
      onChange(null);
    }
  });

  // Above the keyboard, the bar would leave no space for the results of a search.
  return (
    <>
      {!isKeyboardVisible && (
        <View style={[styles.bar, { paddingBottom }]}>
          <View style={styles.line}>
            <Button label={t('common:cancel')} variant="plain" size="small" onPress={() => onChange(null)} />
            <AppText aria-live="polite" variant="label" align="center" style={styles.flexible}>
              {t('selection.count', { count: selectedTransactions.length })}
            </AppText>
            <Button
              label={isAllSelected ? t('selection.clear') : t('selection.selectAll')}
              variant="plain"
              size="small"
              onPress={toggleAll}
            />
          </View>
          <View style={styles.line}>
            <Button
              label={getActionLabel(t('action.flag'), flaggableTransactions.length)}
              icon={Flag}
              variant={resolvableTransactions.length > 0 ? 'soft' : 'primary'}
              isDisabled={flaggableTransactions.length === 0}
              onPress={() => setIsQuestionVisible(true)}
              style={styles.flexible}
            />
            <Button
              label={getActionLabel(t('action.resolve'), resolvableTransactions.length)}
              icon={Check}
              variant={resolvableTransactions.length > 0 ? 'primary' : 'soft'}
              isDisabled={resolvableTransactions.length === 0}
              onPress={resolveFlags}
              style={styles.flexible}
            />
          </View>
        </View>
      )}
      <QuestionSheet
        isVisible={isQuestionVisible}
        transactions={flaggableTransactions}
        draftKey={`companies/${companyId}/flagQuestion`}
        onClose={() => setIsQuestionVisible(false)}
        onFlagged={() => onChange(null)}
      />
    </>
  );
}

const useStyles = createStyles(({ colors, layout, spacing }) => ({
  bar: {
    gap: spacing.xs,
    paddingHorizontal: layout.screenPadding,
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  flexible: { flex: 1 },
}));
