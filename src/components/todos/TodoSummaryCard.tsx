import Calendar from 'lucide-react-native/icons/calendar';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Todo } from '@footing/domain/todos/types';
import { useDueDateText } from '../../hooks/todos/useDueDateText';
import { useStatusAnnouncement } from '../../hooks/todos/useStatusAnnouncement';
import { useMemberName } from '../../hooks/useMemberName';
import { useToday } from '../../hooks/useToday';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { RecurrenceStatus } from '../staff/RecurrenceStatus';
import { RecordSyncStatus } from '../sync/RecordSyncStatus';
import { StatusLine } from '../sync/StatusLine';
import { NextStepPanel } from './NextStepPanel';
import { TodoProgressSteps } from './TodoProgressSteps';
import { TodoStatusChips } from './TodoStatusChips';

export function TodoSummaryCard({ todo }: { todo: Todo }): ReactElement {
  const { t } = useTranslation('todos');
  const styles = useStyles();
  const today = useToday();
  const dueDateText = useDueDateText(todo, today);
  const assigneeName = useMemberName(todo.assigneeUserId);
  useStatusAnnouncement(todo.status);

  return (
    <Card>
      <View style={styles.statusLine}>
        <View style={styles.chips}>
          <TodoStatusChips todo={todo} today={today} />
        </View>
        <StatusLine icon={Calendar} text={dueDateText} />
      </View>
      <View style={styles.texts}>
        <AppText role="heading" variant="heading" selectable>
          {todo.title}
        </AppText>
        {todo.description ? (
          <AppText color="textSecondary" selectable>
            {todo.description}
          </AppText>
        ) : null}
      </View>
      <TodoProgressSteps status={todo.status} />
      <NextStepPanel todo={todo} />
      {todo.assigneeUserId ? (
        <StatusLine icon={UserRound} text={t('detail.assignedTo', { name: assigneeName })} />
      ) : null}
      <RecurrenceStatus todo={todo} />
      <RecordSyncStatus collection="todos" id={todo.id} hasTitle />
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  statusLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  chips: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: 6 },
  texts: { gap: spacing.xs },
}));
