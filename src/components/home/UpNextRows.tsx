import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Flag from 'lucide-react-native/icons/flag';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Comment } from '@footing/domain/comments/types';
import type { CalendarDate } from '@footing/domain/records/types';
import { isOverdue } from '@footing/domain/todos/todoStatus';
import type { Todo } from '@footing/domain/todos/types';
import { sumAbsoluteCents } from '@footing/domain/transactions/totals';
import type { Transaction } from '@footing/domain/transactions/types';
import { useDueDateText } from '../../hooks/todos/useDueDateText';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useMemberName } from '../../hooks/useMemberName';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectCurrency, selectIsReadOnly } from '../../store/selectors/accountSelectors';
import { selectRecord } from '../../store/selectors/recordSelectors';
import { getFirstName } from '../../utils/names';
import { Button } from '../common/Button';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { StatusChip } from '../common/StatusChip';

export const UpNextTodoRow = memo(function UpNextTodoRowView({
  todo,
  today,
}: {
  todo: Todo;
  today: CalendarDate;
}): ReactElement {
  const { t } = useTranslation('todos');
  const navigation = useAppNavigation();
  const dueDateText = useDueDateText(todo, today);
  const isNarrow = useIsNarrowLayout();
  const isTodoOverdue = isOverdue(todo, today);
  const overdueChip = isTodoOverdue && (
    <StatusChip tone="danger" label={t('overdue')} style={isNarrow && styles.stackedChip} />
  );

  return (
    <ListRow
      title={todo.title}
      subtitle={dueDateText}
      leading={isTodoOverdue ? <IconTile icon={ClockAlert} tone="danger" /> : <IconTile icon={ListChecks} />}
      trailing={!isNarrow && overdueChip}
      hasChevron={isNarrow || !isTodoOverdue}
      onPress={() => navigation.navigate('TodoDetail', { todoId: todo.id })}
    >
      {isNarrow && overdueChip}
    </ListRow>
  );
});

export const QuestionsRow = memo(function QuestionsRowView({
  transactions,
}: {
  transactions: Transaction[];
}): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  const { formatAmount } = useFormatters();
  const currency = useAppSelector(selectCurrency);
  const isReadOnly = useAppSelector(selectIsReadOnly);
  const firstAskerId = transactions[0]?.flaggedBy ?? null;
  const firstAskerName = useMemberName(firstAskerId);
  const hasOneAsker =
    firstAskerId !== null && transactions.every(({ flaggedBy }) => flaggedBy === firstAskerId);
  const totalCents = sumAbsoluteCents(transactions, currency);

  return (
    <ListRow
      title={t('questionsFrom', {
        count: transactions.length,
        name: hasOneAsker ? getFirstName(firstAskerName) : t('yourTeam'),
      })}
      subtitle={
        totalCents > 0 ? t('amountToExplain', { amount: formatAmount(totalCents, currency) }) : undefined
      }
      leading={<IconTile icon={Flag} tone="warning" />}
      onPress={() => navigation.popTo('Main', { screen: 'Transactions', params: { page: 'flagged' } })}
      hasChevron={isReadOnly}
      trailingControl={
        isReadOnly ? null : (
          <Button
            size="small"
            variant="soft"
            label={t('review')}
            accessibilityLabel={t('reviewQuestions')}
            onPress={() => navigation.navigate('TransactionReview')}
          />
        )
      }
    />
  );
});

export const ReplyRow = memo(function ReplyRowView({ comment }: { comment: Comment }): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  const authorName = useMemberName(comment.authorUserId);
  const { todoId } = comment;
  const todo = useAppSelector(state => selectRecord(state, 'todos', todoId));

  return (
    <ListRow
      title={t('replyFrom', { name: getFirstName(authorName) })}
      subtitle={comment.body || todo?.title}
      subtitleLines={1}
      leading={<IconTile icon={MessageSquare} tone="accent" />}
      hasChevron
      onPress={todoId ? () => navigation.navigate('TodoDetail', { todoId }) : undefined}
    />
  );
});

export function UnreadMessagesRow({ count }: { count: number }): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();

  return (
    <ListRow
      title={t('unreadMessages', { count })}
      leading={<IconTile icon={MessageCircle} tone="accent" />}
      hasChevron
      onPress={() => navigation.popTo('Main', { screen: 'Messages' })}
    />
  );
}

const styles = StyleSheet.create({
  stackedChip: { alignSelf: 'flex-start', marginTop: 4 },
});
