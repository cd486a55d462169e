import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useItemProblem } from '../../hooks/outbox/useItemProblem';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormatters } from '../../hooks/useFormatters';
import { selectIsOffline, selectSummaries } from '../../store/selectors/accountSelectors';
import { selectItemDescription, selectSentBytes } from '../../store/selectors/outboxSelectors';
import type { OutboxItem } from '../../sync/outbox/OutboxItem';
import { createStyles } from '../../theme/createStyles';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { StatusChip } from '../common/StatusChip';
import { OutboxItemButtons } from './OutboxItemButtons';

export const OutboxItemCard = memo(function OutboxItemCardView({ item }: { item: OutboxItem }): ReactElement {
  const { t } = useTranslation(['outbox', 'common']);
  const styles = useStyles();
  const { formatDateTime } = useFormatters();
  const { title, text } = useAppSelector(state => selectItemDescription(state, item), shallowEqual);
  const companyName = useAppSelector(
    state => selectSummaries(state).find(({ companyId }) => companyId === item.companyId)?.companyName,
  );
  const isSending = useAppSelector(state => selectSentBytes(state, item.id) !== undefined);
  const isOffline = useAppSelector(selectIsOffline);
  const problem = useItemProblem(item);
  const isFailed = item.status === 'failed';

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <View style={styles.titles}>
          <AppText variant="label">{title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {joinDetails([companyName, formatDateTime(item.createdAt)])}
          </AppText>
        </View>
        {problem === null ? (
          <StatusChip tone="neutral" icon={Clock} label={isSending ? t('sending') : t('common:pending')} />
        ) : (
          <StatusChip
            tone={isFailed ? 'danger' : 'warning'}
            icon={CircleAlert}
            label={isFailed ? t('common:failed') : t('blockedShort')}
          />
        )}
      </View>
      {text ? (
        <AppText selectable style={styles.userText}>
          {text}
        </AppText>
      ) : null}
      {problem === null ? null : (
        <AppText variant="caption" color={isFailed ? 'danger' : 'warning'}>
          {problem}
        </AppText>
      )}
      {isSending ? null : (
        <OutboxItemButtons itemId={item.id} canRetry={isFailed || (problem === null && !isOffline)} />
      )}
    </Card>
  );
});

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  card: { marginBottom: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  titles: { flex: 1 },
  userText: { padding: spacing.md, borderRadius: radius.small, backgroundColor: colors.background },
}));
