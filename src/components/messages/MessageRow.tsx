import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getMemberName } from '@footing/domain/companies/membership';
import { toCalendarDate } from '@footing/domain/dates';
import type { Message } from '@footing/domain/messages/types';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormatters } from '../../hooks/useFormatters';
import { selectMember } from '../../store/selectors/recordSelectors';
import { createStyles } from '../../theme/createStyles';
import { getFirstName } from '../../utils/names';
import { AppText } from '../common/AppText';
import { StatusLine } from '../sync/StatusLine';
import { ThreadBubble } from '../thread/ThreadBubble';
import { UnreadDivider } from '../thread/UnreadDivider';

interface MessageRowProps {
  message: Message;
  isFirstOfDay: boolean;
  isFirstUnread: boolean;
  isLastOfGroup: boolean;
}

export const MessageRow = memo(function MessageRowView({
  message,
  isFirstOfDay,
  isFirstUnread,
  isLastOfGroup,
}: MessageRowProps): ReactElement {
  const styles = useStyles();
  const { formatDayLabel, formatTime } = useFormatters();

  return (
    <>
      {isFirstOfDay ? (
        <AppText
          role="heading"
          variant="caption"
          color="textSecondary"
          align="center"
          style={styles.dayLabel}
        >
          {formatDayLabel(toCalendarDate(message.createdAt))}
        </AppText>
      ) : null}
      {isFirstUnread ? <UnreadDivider /> : null}
      <ThreadBubble
        collection="messages"
        record={message}
        timeText={formatTime(message.createdAt)}
        sentStatus={isLastOfGroup && <DeliveryStatus message={message} />}
      />
    </>
  );
});

function DeliveryStatus({ message }: { message: Message }): ReactElement {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const { formatTime } = useFormatters();
  const readerNames = useAppSelector(state =>
    message.readBy
      .filter(userId => userId !== message.authorUserId)
      .flatMap(userId => selectMember(state, userId) ?? [])
      .map(member => getFirstName(getMemberName(member)))
      .filter(Boolean)
      .join(', '),
  );

  return (
    <View style={styles.deliveryStatus}>
      <AppText variant="caption" color="textSecondary">
        {formatTime(message.createdAt)}
      </AppText>
      {readerNames ? (
        <StatusLine icon={CheckCheck} color="primary" text={t('readBy', { names: readerNames })} />
      ) : (
        <StatusLine icon={Check} text={t('sent')} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  dayLabel: { paddingTop: spacing.lg },
  deliveryStatus: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
}));
