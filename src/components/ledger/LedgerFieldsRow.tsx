import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LedgerFields } from '@footing/domain/transactions/types';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../common/AppText';
import { ListRow, type ListRowProps } from '../common/ListRow';

interface LedgerFieldsRowProps extends Pick<ListRowProps, 'onPress' | 'role' | 'isChecked' | 'hasChevron'> {
  fields: LedgerFields;
  /** Shown under the amount. */
  status?: ReactNode;
}

export function LedgerFieldsRow({ fields, status, ...rowProps }: LedgerFieldsRowProps): ReactElement {
  const { formatAmount, formatFullDate } = useFormatters();
  const { date, payee, amountCents, currency, account } = fields;

  return (
    <ListRow
      {...rowProps}
      title={payee}
      subtitle={joinDetails([formatFullDate(date), account])}
      subtitleLines={1}
      trailing={
        <View style={styles.trailing}>
          <AppText variant="label" color={amountCents > 0 ? 'success' : 'text'} isTabular>
            {formatAmount(amountCents, currency, { showPlus: true })}
          </AppText>
          {status}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  trailing: { alignItems: 'flex-end', gap: 2, maxWidth: '70%' },
});
