import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isOverdue } from '@footing/domain/todos/todoStatus';
import type { Todo } from '@footing/domain/todos/types';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useToday } from '../../hooks/useToday';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import {
  selectUnansweredFlags,
  selectUpNextReplies,
  selectUpNextTodos,
} from '../../store/selectors/homeSelectors';
import { selectCountsLoadStatus, selectCurrentSummary } from '../../store/selectors/summarySelectors';
import { createStyles } from '../../theme/createStyles';
import { ListGroup } from '../common/ListGroup';
import { SectionHeader } from '../common/SectionHeader';
import { SkeletonList } from '../common/SkeletonList';
import { FirstLoadFade } from '../sync/FirstLoadFade';
import { LoadPlaceholder } from '../sync/LoadPlaceholder';
import { CaughtUpCard } from './CaughtUpCard';
import { PartialLoadNotice } from './PartialLoadNotice';
import { QuestionsRow, ReplyRow, UnreadMessagesRow, UpNextTodoRow } from './UpNextRows';

/** What waits on the client, most urgent first. */
export function UpNext(): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const styles = useStyles();
  const navigation = useAppNavigation();
  const today = useToday();
  const todos = useAppSelector(selectUpNextTodos);
  const flags = useAppSelector(selectUnansweredFlags);
  const replies = useAppSelector(selectUpNextReplies);
  const loadStatus = useAppSelector(selectCountsLoadStatus);
  const { openTodoCount = 0, unreadMessageCount = 0 } = useAppSelector(selectCurrentSummary) ?? {};
  const hasTasks = todos.length + flags.length + replies.length > 0;
  const hasRows = hasTasks || (unreadMessageCount > 0 && loadStatus === 'complete');

  function renderTodo(todo: Todo): ReactElement {
    return <UpNextTodoRow key={todo.id} todo={todo} today={today} />;
  }

  const skeleton = (
    <>
      <SectionHeader title={t('upNext')} />
      <SkeletonList rowCount={3} />
    </>
  );
  const seeAllAction = {
    label: t('common:seeAll'),
    onPress: () => navigation.popTo('Main', { screen: 'Todos', params: {} }),
  };

  return (
    <FirstLoadFade
      collection="todos"
      hasSkeleton={!hasRows && loadStatus === 'loading'}
      style={styles.section}
    >
      {hasRows ? (
        <>
          {loadStatus === 'error' && <PartialLoadNotice />}
          <SectionHeader title={t('upNext')} action={todos.length > 0 ? seeAllAction : undefined} />
          <ListGroup>
            {todos.filter(todo => isOverdue(todo, today)).map(renderTodo)}
            {flags.length > 0 ? <QuestionsRow transactions={flags} /> : null}
            {todos.filter(todo => !isOverdue(todo, today)).map(renderTodo)}
            {replies.map(comment => (
              <ReplyRow key={comment.id} comment={comment} />
            ))}
            {hasTasks ? null : <UnreadMessagesRow count={unreadMessageCount} />}
          </ListGroup>
        </>
      ) : (
        <LoadPlaceholder status={loadStatus} skeleton={skeleton}>
          <CaughtUpCard openTodoCount={openTodoCount} />
        </LoadPlaceholder>
      )}
    </FirstLoadFade>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  section: { gap: spacing.md },
}));
