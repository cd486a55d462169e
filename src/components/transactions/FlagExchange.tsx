import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Transaction } from '@footing/domain/transactions/types';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useMemberName } from '../../hooks/useMemberName';
import { selectUserId } from '../../store/selectors/accountSelectors';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { AnswerText } from './AnswerText';
import { FlagChip } from './FlagChip';

const AVATAR_SIZE = 36;

interface FlagExchangeProps {
  transaction: Transaction;
  /** The answer field. It makes the state evident, so it replaces the state chip. */
  children?: ReactNode;
}

/** The current question and its answer. */
export function FlagExchange({ transaction, children }: FlagExchangeProps): ReactElement {
  const { flagState, flagQuestion, flaggedBy, answeredBy } = transaction;
  const styles = useStyles();
  const { t } = useTranslation('transactions');
  const userId = useAppSelector(selectUserId);
  const accountantName = useMemberName(flaggedBy);
  const clientName = useMemberName(answeredBy);
  const isAnswered = flagState !== 'flagged';
  const questionByline =
    flaggedBy === userId
      ? t('question.askedByYou')
      : t(isAnswered ? 'question.askedBy' : 'question.asks', { name: accountantName });
  const answerByline =
    answeredBy === userId ? t('answer.answeredByYou') : t('answer.answeredBy', { name: clientName });

  return (
    <Card>
      <View style={styles.entry}>
        <Avatar name={accountantName} size={AVATAR_SIZE} tone="accent" />
        <View style={styles.text}>
          <View style={styles.byline}>
            <AppText variant="caption" color="textSecondary" style={styles.author}>
              {questionByline}
            </AppText>
            {children ? null : <FlagChip flagState={flagState} />}
          </View>
          <AppText variant="section" selectable>
            {flagQuestion}
          </AppText>
        </View>
      </View>
      {children}
      {isAnswered && (
        <>
          <Divider />
          <View style={styles.entry}>
            <Avatar name={clientName} size={AVATAR_SIZE} tone="primary" />
            <View style={styles.text}>
              <AppText variant="caption" color="textSecondary">
                {answerByline}
              </AppText>
              <AnswerText transaction={transaction} selectable />
            </View>
          </View>
        </>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  entry: { flexDirection: 'row', gap: 10 },
  text: { flex: 1, gap: 2 },
  byline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm, rowGap: 2 },
  author: { flexGrow: 1, flexShrink: 1 },
}));
