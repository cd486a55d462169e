import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { EpochMs } from '@footing/domain/records/types';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormatters } from '../../hooks/useFormatters';
import { useMemberName } from '../../hooks/useMemberName';
import { selectUserId } from '../../store/selectors/accountSelectors';
import { selectMember } from '../../store/selectors/recordSelectors';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { AttachmentList } from '../documents/AttachmentList';
import { RecordSyncStatus } from '../sync/RecordSyncStatus';
import { LinkedText } from './LinkedText';

interface ThreadBubbleProps {
  collection: 'comments' | 'messages';
  record: { id: string; authorUserId: string; body: string; attachmentIds: string[]; createdAt: EpochMs };
  /** Defaults to the date and time. */
  timeText?: string;
  /** Shown under the user's own bubble once it is sent. Defaults to `timeText`. */
  sentStatus?: ReactNode;
}

/** A user comment or a message. */
export function ThreadBubble({ collection, record, timeText, sentStatus }: ThreadBubbleProps): ReactElement {
  const { id, authorUserId, body, attachmentIds, createdAt } = record;
  const styles = useStyles();
  const { formatDateTime } = useFormatters();
  const authorName = useMemberName(authorUserId);
  const isOwn = useAppSelector(selectUserId) === authorUserId;
  const isByStaff = useAppSelector(state => selectMember(state, authorUserId)?.role === 'accountant');
  const shownTime = timeText ?? formatDateTime(createdAt);
  const hasAttachments = attachmentIds.length > 0;

  const content = (
    <>
      {body ? (
        <LinkedText
          text={body}
          color={isOwn ? 'onPrimary' : 'text'}
          linkColor={isOwn ? 'onPrimary' : 'primary'}
        />
      ) : null}
      {hasAttachments ? <AttachmentList documentIds={attachmentIds} isOnPrimary={isOwn} /> : null}
    </>
  );

  if (isOwn) {
    return (
      <View style={styles.ownRow}>
        <View style={[styles.bubble, styles.ownBubble, hasAttachments && styles.wideBubble]}>{content}</View>
        <RecordSyncStatus collection={collection} id={id} style={styles.ownStatus}>
          {sentStatus ?? (
            <AppText variant="caption" color="textSecondary">
              {shownTime}
            </AppText>
          )}
        </RecordSyncStatus>
      </View>
    );
  }
  return (
    <View style={styles.otherRow}>
      <Avatar name={authorName} size={30} tone={isByStaff ? 'accent' : 'primary'} />
      <View style={[styles.bubble, styles.otherBubble, hasAttachments && styles.wideBubble]}>
        <AppText variant="caption" color="textSecondary">
          <AppText variant="captionStrong" color="textSecondary">
            {authorName}
          </AppText>
          {` · ${shownTime}`}
        </AppText>
        {content}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  ownRow: { alignItems: 'flex-end', gap: spacing.xs, paddingTop: 10 },
  ownStatus: { maxWidth: '80%', alignItems: 'flex-end' },
  otherRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm, paddingTop: 10 },
  bubble: { maxWidth: '80%', gap: 2, paddingHorizontal: 13, paddingVertical: 9, borderRadius: radius.card },
  wideBubble: { width: '80%' },
  ownBubble: { borderBottomRightRadius: 5, backgroundColor: colors.primaryFill },
  otherBubble: {
    borderBottomLeftRadius: 5,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
