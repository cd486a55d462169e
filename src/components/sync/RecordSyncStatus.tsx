import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { CollectionName } from '@footing/domain/records/collections';
import { useItemProblem } from '../../hooks/outbox/useItemProblem';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectItemDescription, selectRecordOutboxItem } from '../../store/selectors/outboxSelectors';
import type { OutboxItem } from '../../sync/outbox/OutboxItem';
import { AppText } from '../common/AppText';
import { OutboxItemButtons } from './OutboxItemButtons';
import { StatusLine } from './StatusLine';

interface ItemStatusProps {
  /** One word and no buttons, for a row that is itself a button. */
  isCompact?: boolean;
  /** Names the refused change, where the record on screen does not show it. */
  hasTitle?: boolean;
  style?: StyleProp<ViewStyle>;
}

interface RecordSyncStatusProps extends ItemStatusProps {
  collection: CollectionName;
  id: string;
  /** Shown when the record has no unsent change. */
  children?: ReactNode;
}

/** A record's unsent change: a clock and "Pending", or the reason with Retry and Discard. */
export function RecordSyncStatus({
  collection,
  id,
  children = null,
  ...statusProps
}: RecordSyncStatusProps): ReactNode {
  const item = useAppSelector(state => selectRecordOutboxItem(state, collection, id));
  return item ? <ItemStatus item={item} {...statusProps} /> : children;
}

function ItemStatus({
  item,
  isCompact = false,
  hasTitle = false,
  style,
}: ItemStatusProps & { item: OutboxItem }): ReactElement {
  const { t } = useTranslation(['outbox', 'common']);
  const problem = useItemProblem(item);
  const title = useAppSelector(state => (hasTitle ? selectItemDescription(state, item).title : null));
  const isFailed = item.status === 'failed';

  if (problem === null) {
    return (
      <View style={[styles.status, style]}>
        <StatusLine icon={Clock} text={t('common:pending')} />
      </View>
    );
  }
  return (
    <View style={[styles.status, style]}>
      {title ? <AppText variant="captionStrong">{title}</AppText> : null}
      <StatusLine
        icon={CircleAlert}
        color={isFailed ? 'danger' : 'warning'}
        text={isCompact ? t('notSentShort') : problem}
      />
      {isCompact ? null : <OutboxItemButtons itemId={item.id} canRetry={isFailed} />}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: 8, maxWidth: '100%' },
});
