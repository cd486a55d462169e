import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { CollectionName } from '@footing/domain/records/collections';
import { useItemProblem } from '../../hooks/outbox/useItemProblem';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectRecordOutboxItem } from '../../store/selectors/outboxSelectors';
import type { OutboxItem } from '../../sync/outbox/OutboxItem';
import { OutboxItemButtons } from './OutboxItemButtons';
import { StatusLine } from './StatusLine';

interface ItemStatusProps {
  /** One word and no buttons, for a row that is itself a button. */
  isCompact?: boolean;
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
  style,
}: ItemStatusProps & { item: OutboxItem }): ReactElement {
  const { t } = useTranslation(['outbox', 'common']);
  const problem = useItemProblem(item);

  return (
    <View style={[styles.status, style]}>
      {problem === null ? (
        <StatusLine icon={Clock} text={t('common:pending')} />
      ) : (
        <StatusLine icon={CircleAlert} color="danger" text={isCompact ? t('notSentShort') : problem} />
      )}
      {problem === null || isCompact ? null : (
        <OutboxItemButtons itemId={item.id} canRetry={item.status === 'failed'} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: 8, maxWidth: '100%' },
});
