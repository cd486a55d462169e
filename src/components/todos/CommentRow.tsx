import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Comment } from '@footing/domain/comments/types';
import { useMemberName } from '../../hooks/useMemberName';
import { AppText } from '../common/AppText';
import { ThreadBubble } from '../thread/ThreadBubble';
import { UnreadDivider } from '../thread/UnreadDivider';

interface CommentRowProps {
  comment: Comment;
  isFirstUnread: boolean;
}

export const CommentRow = memo(function CommentRowView({
  comment,
  isFirstUnread,
}: CommentRowProps): ReactElement {
  if (comment.kind === 'system') {
    return <SystemComment comment={comment} />;
  }
  return (
    <>
      {isFirstUnread ? <UnreadDivider /> : null}
      <ThreadBubble collection="comments" record={comment} />
    </>
  );
});

function SystemComment({ comment: { authorUserId, event, body } }: { comment: Comment }): ReactElement {
  const { t } = useTranslation('todos');
  const name = useMemberName(authorUserId);

  return (
    <AppText variant="caption" color="textSecondary" align="center" style={styles.systemComment}>
      {event?.type === 'statusChanged'
        ? t('detail.statusChanged', { status: t(`status.${event.status}`), name })
        : body}
    </AppText>
  );
}

const styles = StyleSheet.create({
  systemComment: { paddingTop: 12 },
});
