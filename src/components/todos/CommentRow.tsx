import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Comment } from '@footing/domain/comments/types';
import { useMemberName } from '../../hooks/useMemberName';
import { AppText } from '../common/AppText';
import { ThreadBubble } from '../thread/ThreadBubble';

export const CommentRow = memo(function CommentRowView({ comment }: { comment: Comment }): ReactElement {
  return comment.kind === 'user' ? (
    <ThreadBubble collection="comments" record={comment} />
  ) : (
    <SystemComment comment={comment} />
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
  systemComment: { paddingTop: 12, paddingHorizontal: 8 },
});
