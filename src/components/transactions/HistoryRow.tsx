import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Comment } from '@footing/domain/comments/types';
import type { TransactionEvent } from '@footing/domain/transactions/types';
import { useFormatters } from '../../hooks/useFormatters';
import { useMemberName } from '../../hooks/useMemberName';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';
import { describeEvent, localizeEvent } from './eventDescriptions';

interface HistoryRowProps {
  comment: Comment;
  event: TransactionEvent;
  currency: string;
}

export const HistoryRow = memo(function HistoryRowView({
  comment,
  event,
  currency,
}: HistoryRowProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('transactions');
  const formatters = useFormatters();
  const authorName = useMemberName(comment.authorUserId);
  const localizedEvent = localizeEvent(event, currency, formatters);
  const { icon, tone = 'neutral', title, text } = describeEvent(localizedEvent, t);

  return (
    <View accessible style={styles.row}>
      <IconTile icon={icon} tone={tone} size="small" isRound />
      <View style={styles.text}>
        <AppText variant="captionStrong">{title}</AppText>
        {text ? <AppText selectable>{text}</AppText> : null}
        <AppText variant="caption" color="textSecondary">
          {authorName} · {formatters.formatDateTime(comment.createdAt)}
        </AppText>
      </View>
    </View>
  );
});

const useStyles = createStyles(({ layout, spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.md, padding: layout.cardPadding },
  text: { flex: 1, gap: 2 },
}));
