import Calendar from 'lucide-react-native/icons/calendar';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { toCalendarDate } from '@footing/domain/dates';
import type { CalendarDate } from '@footing/domain/records/types';
import { isWaitingOnStaff } from '@footing/domain/todos/todoStatus';
import type { Todo } from '@footing/domain/todos/types';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectIsStaff } from '../../store/selectors/accountSelectors';
import { selectHasUnreadComments, selectUserCommentCount } from '../../store/selectors/todoSelectors';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../common/AppText';
import { GroupedCell } from '../common/GroupedCell';
import { Icon } from '../common/Icon';
import { PressableScale } from '../common/PressableScale';
import { RecordSyncStatus } from '../sync/RecordSyncStatus';
import { StatusLine } from '../sync/StatusLine';
import { TodoStatusChips } from './TodoStatusChips';

interface TodoRowProps {
  todo: Todo;
  today: CalendarDate;
  isFirst: boolean;
  isLast: boolean;
}

export const TodoRow = memo(function TodoRowView({
  todo,
  today,
  isFirst,
  isLast,
}: TodoRowProps): ReactElement {
  const { t } = useTranslation('todos');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { formatDate } = useFormatters();
  const commentCount = useAppSelector(state => selectUserCommentCount(state, todo.id));
  const hasUnreadComments = useAppSelector(state => selectHasUnreadComments(state, todo.id));
  const isClientDone = useAppSelector(state => isWaitingOnStaff(todo) && !selectIsStaff(state));
  const nextStep = isClientDone ? t('nothingNeeded') : todo.nextStep;
  const subtitle =
    todo.completedAt === null
      ? nextStep || todo.description
      : t('list.doneOn', { date: formatDate(toCalendarDate(todo.completedAt)) });

  return (
    <GroupedCell isFirst={isFirst} isLast={isLast}>
      <PressableScale
        onPress={() => navigation.navigate('TodoDetail', { todoId: todo.id })}
        style={styles.row}
      >
        <View style={styles.titleLine}>
          <AppText variant="label" numberOfLines={2} style={styles.title}>
            {todo.title}
          </AppText>
          {hasUnreadComments ? (
            <View role="img" aria-label={t('list.newReply')} style={styles.unreadMark} />
          ) : null}
          <Icon icon={ChevronRight} size={18} />
        </View>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
        <View style={styles.statusLine}>
          <TodoStatusChips todo={todo} today={today} />
          <RecordSyncStatus collection="todos" id={todo.id} isCompact />
          <View style={styles.metadata}>
            {todo.dueDate ? (
              <StatusLine
                icon={Calendar}
                text={formatDate(todo.dueDate)}
                accessibilityLabel={t('due', { date: formatDate(todo.dueDate) })}
              />
            ) : null}
            <StatusLine
              icon={MessageSquare}
              text={String(commentCount)}
              color={hasUnreadComments ? 'primary' : undefined}
              accessibilityLabel={t('list.commentCount', { count: commentCount })}
            />
          </View>
        </View>
      </PressableScale>
    </GroupedCell>
  );
});

const useStyles = createStyles(({ colors, layout, radius, spacing }) => ({
  row: { paddingHorizontal: layout.cardPadding, paddingVertical: spacing.md, gap: 2 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  unreadMark: { width: 10, height: 10, borderRadius: radius.pill, backgroundColor: colors.primary },
  statusLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6, marginTop: 6 },
  metadata: { flexDirection: 'row', gap: spacing.md, marginLeft: 'auto' },
}));
