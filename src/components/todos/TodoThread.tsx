import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import type { Comment } from '@footing/domain/comments/types';
import type { Mutation } from '@footing/domain/mutations';
import type { Todo } from '@footing/domain/todos/types';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useReadTracking } from '../../hooks/useReadTracking';
import { selectUserId } from '../../store/selectors/accountSelectors';
import { selectTodoComments, selectUnreadTodoComments } from '../../store/selectors/todoSelectors';
import { createStyles } from '../../theme/createStyles';
import { TodoAttachments } from '../documents/TodoAttachments';
import { ScrollToUnreadButton } from '../thread/ScrollToUnreadButton';
import { CommentRow } from './CommentRow';
import { TodoSummaryCard } from './TodoSummaryCard';

/** The to-do, its attachments and its comments, as one scrolling list. */
export function TodoThread({ todo }: { todo: Todo }): ReactElement {
  const { t } = useTranslation('todos');
  const styles = useStyles();
  const listRef = useRef<FlashListRef<Comment>>(null);
  const userId = useAppSelector(selectUserId);
  const comments = useAppSelector(state => selectTodoComments(state, todo.id), shallowEqual);
  const unreadComments = useAppSelector(state => selectUnreadTodoComments(state, todo.id), shallowEqual);
  const { unreadIdsBelow, viewabilityPairs } = useReadTracking(unreadComments, buildReadMarker);
  const ownCommentCount = comments.filter(
    ({ kind, authorUserId }) => kind === 'user' && authorUserId === userId,
  ).length;
  const [initialState] = useState({ firstUnreadId: unreadComments[0]?.id, ownCommentCount });

  useEffect(() => {
    if (ownCommentCount > initialState.ownCommentCount) {
      listRef.current?.scrollToEnd({ animated: true });
    }
  }, [ownCommentCount, initialState]);

  function scrollToComment(commentId: string | undefined): void {
    const index = comments.findIndex(comment => comment.id === commentId);
    // `scrollToIndex` stops short of the list's bottom padding.
    if (index === comments.length - 1) {
      listRef.current?.scrollToEnd({ animated: true });
    } else {
      void listRef.current?.scrollToIndex({ index, animated: true });
    }
  }

  const renderComment = useCallback(
    ({ item }: { item: Comment }) => (
      <CommentRow comment={item} isFirstUnread={item.id === initialState.firstUnreadId} />
    ),
    [initialState],
  );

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
    <>
      <FlashList
        ref={listRef}
        data={comments}
        keyExtractor={getCommentId}
        getItemType={getCommentKind}
        renderItem={renderComment}
        ListHeaderComponent={header}
        viewabilityConfigCallbackPairs={viewabilityPairs}

        // Anchoring on a comment would scroll the to-do away whenever an attachment is added above it.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {unreadIdsBelow.length > 0 ? (
        <ScrollToUnreadButton
          label={t('detail.newComments', { count: unreadIdsBelow.length })}
          onPress={() => scrollToComment(unreadIdsBelow[0])}
        />
      ) : null}
    </>
  );
}

function buildReadMarker(commentIds: string[]): Mutation {
  return { type: 'markCommentsRead', payload: { commentIds } };
}

function getCommentId(comment: Comment): string {
  return comment.id;
}

function getCommentKind(comment: Comment): string {
  return comment.kind;
}

const useStyles = createStyles(({ layout, spacing }) => ({
  content: { paddingHorizontal: layout.screenPadding, paddingBottom: spacing.lg },
  header: { gap: spacing.md },
}));
