import Flag from 'lucide-react-native/icons/flag';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Transaction } from '@footing/domain/transactions/types';
import { useClassificationName } from '../../hooks/transactions/useClassificationName';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormatters } from '../../hooks/useFormatters';
import { selectHasReceipt } from '../../store/selectors/transactionSelectors';
import { TONE_COLORS } from '../../theme/theme';
import { joinDetails } from '../../utils/joinDetails';
import { GroupedCell } from '../common/GroupedCell';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { SectionLabel } from '../common/SectionLabel';
import { RecordSyncStatus } from '../sync/RecordSyncStatus';
import { FLAG_TONES } from './flagAppearance';
import { PayeeMark } from './PayeeMark';
import { TransactionAmount } from './TransactionAmount';

const INDICATOR_SIZE = 14;

interface TransactionRowProps {
  transaction: Transaction;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
  /** Undefined outside selection mode. */
  isSelected?: boolean;
  onPress: (transactionId: string) => void;
}

export const TransactionRow = memo(function TransactionRowView({
  transaction,
  isFirstOfDay,
  isLastOfDay,
  isSelected,
  onPress,
}: TransactionRowProps): ReactElement {
  const { id, date, payee, description, flagState } = transaction;
  const { t } = useTranslation('transactions');
  const { formatWeekdayDate } = useFormatters();
  const categoryName = useClassificationName(transaction, 'categoryId') ?? t('uncategorized');
  const dimensionName = useClassificationName(transaction, 'dimensionId');
  const hasReceipt = useAppSelector(state => selectHasReceipt(state, transaction));

  return (
    <>
      {isFirstOfDay && <SectionLabel isInList>{formatWeekdayDate(date)}</SectionLabel>}
      <GroupedCell isFirst={isFirstOfDay} isLast={isLastOfDay}>
        <ListRow
          role={isSelected === undefined ? 'button' : 'checkbox'}
          isChecked={isSelected}
          title={payee}
          titleLines={1}
          subtitle={joinDetails([categoryName, dimensionName, description])}
          subtitleLines={1}
          leading={<PayeeMark payee={payee} isSelected={isSelected} />}
          trailing={
            <View style={styles.trailing}>
              <TransactionAmount transaction={transaction} />
              <RecordSyncStatus collection="transactions" id={id} isCompact>
                <View style={styles.indicators}>
                  {hasReceipt && (
                    <View role="img" aria-label={t('hasReceipt')} style={styles.indicator}>
                      <Icon icon={Paperclip} size={INDICATOR_SIZE} />
                    </View>
                  )}
                  {(flagState === 'flagged' || flagState === 'answered') && (
                    <View role="img" aria-label={t(`flagState.${flagState}`)} style={styles.indicator}>
                      <Icon
                        icon={Flag}
                        size={INDICATOR_SIZE}
                        color={TONE_COLORS[FLAG_TONES[flagState]].foreground}
                      />
                    </View>
                  )}
                </View>
              </RecordSyncStatus>
            </View>
          }
          onPress={() => onPress(id)}
        />
      </GroupedCell>
    </>
  );
});

const styles = StyleSheet.create({
  trailing: { maxWidth: '55%', alignItems: 'flex-end' },
  indicators: { flexDirection: 'row', gap: 6 },
  indicator: { paddingTop: 4 },
});
