import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import type { Comment } from '@footing/domain/comments/types';
import type { Todo } from '@footing/domain/todos/types';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useMarkAsRead } from '../../hooks/useMarkAsRead';
import { selectUserId } from '../../store/selectors/accountSelectors';
import { selectTodoComments, selectUnreadCommentIds } from '../../store/selectors/todoSelectors';
import { createStyles } from '../../theme/createStyles';
import { TodoAttachments } from '../documents/TodoAttachments';
import { CommentRow } from './CommentRow';
import { TodoSummaryCard } from './TodoSummaryCard';

/** The to-do, its attachments and its comments, as one scrolling list. */
export function TodoThread({ todo }: { todo: Todo }): ReactElement {
  const styles = useStyles();
  const listRef = useRef<FlashListRef<Comment>>(null);
  const userId = useAppSelector(selectUserId);
  const comments = useAppSelector(state => selectTodoComments(state, todo.id), shallowEqual);
  const unreadIds = useAppSelector(state => selectUnreadCommentIds(state, todo.id), shallowEqual);
  const ownCommentCount = comments.filter(
    ({ kind, authorUserId }) => kind === 'user' && authorUserId === userId,
  ).length;
  const [initialState] = useState({ firstUnreadId: unreadIds[0], ownCommentCount });

  useMarkAsRead(unreadIds, commentIds => ({ type: 'markCommentsRead', payload: { commentIds } }));

  useEffect(() => {
    if (ownCommentCount > initialState.ownCommentCount) {
      listRef.current?.scrollToEnd({ animated: true });
    }
  }, [ownCommentCount, initialState]);

  function scrollToFirstUnread(): void {
    const index = comments.findIndex(comment => comment.id === initialState.firstUnreadId);
    if (index >= 0) {
      void listRef.current?.scrollToIndex({ index, viewPosition: 0.3 });
    }
  }

  // A new comment then renders only its row.
  const header = useMemo(
    () => (
      <View style={styles.header}>
        <TodoSummaryCard todo={todo} />
        <TodoAttachments todoId={todo.id} />
      </View>
    ),
    [todo, styles],
  );

  return (
    <FlashList
      ref={listRef}
      data={comments}
      keyExtractor={comment => comment.id}
      getItemType={comment => comment.kind}
      renderItem={renderComment}
      ListHeaderComponent={header}
      onLoad={scrollToFirstUnread}
      // Anchoring on a comment would scroll the to-do away whenever an attachment is added above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

function renderComment({ item }: { item: Comment }): ReactElement {
  return <CommentRow comment={item} />;
}

const useStyles = createStyles(({ layout, spacing }) => ({
  content: { paddingHorizontal: layout.screenPadding, paddingBottom: spacing.lg },
  header: { gap: spacing.md },
}));
