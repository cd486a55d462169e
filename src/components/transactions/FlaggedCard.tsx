import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import MessageSquareQuote from 'lucide-react-native/icons/message-square-quote';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Transaction } from '@footing/domain/transactions/types';
import { useFormatters } from '../../hooks/useFormatters';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { PressableScale } from '../common/PressableScale';
import { RecordSyncStatus } from '../sync/RecordSyncStatus';
import { AnswerText } from './AnswerText';
import { FlagChip } from './FlagChip';
import { PayeeMark } from './PayeeMark';
import { TransactionAmount } from './TransactionAmount';

interface FlaggedCardProps {
  transaction: Transaction;
  /** Undefined outside selection mode. */
  isSelected?: boolean;
  onPress: (transactionId: string) => void;
}

export const FlaggedCard = memo(function FlaggedCardView({
  transaction,
  isSelected,
  onPress,
}: FlaggedCardProps): ReactElement {
  const { id, date, payee, flagState, flagQuestion } = transaction;
  const styles = useStyles();
  const { formatDate } = useFormatters();

  return (
    <PressableScale
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={() => onPress(id)}
      style={styles.item}
    >
      <Card style={styles.card}>
        <View style={styles.heading}>
          <PayeeMark payee={payee} isSelected={isSelected} />
          <View style={styles.titles}>
            <View style={styles.titleLine}>
              <AppText variant="label" numberOfLines={1} style={styles.text}>
                {payee}
              </AppText>
              <TransactionAmount transaction={transaction} style={styles.amount} />
            </View>
            <View style={[styles.titleLine, styles.wrapping]}>
              <AppText variant="caption" color="textSecondary">
                {formatDate(date)}
              </AppText>
              <FlagChip flagState={flagState} />
            </View>
          </View>
        </View>
        <View style={styles.exchange}>
          <View style={styles.line}>
            <View style={styles.lineIcon}>
              <Icon icon={MessageSquareQuote} size={16} />
            </View>
            <AppText numberOfLines={3} style={styles.text}>
              {flagQuestion}
            </AppText>
          </View>
          {flagState === 'answered' && (
            <View style={styles.line}>
              <View style={styles.lineIcon}>
                <Icon icon={CornerDownRight} size={16} color="primary" />
              </View>
              <AnswerText transaction={transaction} numberOfLines={3} style={styles.text} />
            </View>
          )}
        </View>
        <RecordSyncStatus collection="transactions" id={id} isCompact />
      </Card>
    </PressableScale>
  );
});

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  item: { marginBottom: spacing.md },
  card: { gap: 10 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  titles: { flex: 1, gap: 1 },
  titleLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  wrapping: { flexWrap: 'wrap' },
  amount: { maxWidth: '70%' },
  exchange: { gap: 6, padding: 10, borderRadius: radius.small, backgroundColor: colors.background },
  line: { flexDirection: 'row', gap: spacing.sm },
  lineIcon: { paddingTop: 3 },
}));
