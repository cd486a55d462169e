import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { Fragment, memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CompanySummary } from '@footing/domain/companies/types';
import type { CalendarDate } from '@footing/domain/records/types';
import {
  listQueueCounts,
  QUEUE_FILTERS,
  READY_COUNT_NAMES,
  WAITING_COUNT_NAMES,
  type QueueCount,
  type QueueFilter,
} from '@footing/domain/staff/workQueue';
import { useLastReminder } from '../../hooks/staff/useLastReminder';
import type { OpenQueueList } from '../../hooks/staff/useOpenQueueList';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { StatusChip } from '../common/StatusChip';
import { QUEUE_COUNT_ICONS, QUEUE_COUNT_TONES } from './queueAppearance';

const SEPARATOR = ' · ';
/** Further chips show an icon in place of their word, so that they fit on one line. */
const MAX_LABELED_CHIP_COUNT = 2;

type LabeledCount = QueueCount & { label: string };

interface QueueRowProps {
  summary: CompanySummary;
  today: CalendarDate;
  filter: QueueFilter | null;
  /** Omits the avatar, and leaves "Remind" to the row's menu. */
  isNarrow: boolean;
  isSendingReminder: boolean;
  onOpenList: OpenQueueList;
  onOpenMenu: (companyId: string) => void;
  onRemind: (summary: CompanySummary) => void;
}

/** A tap opens the list of the first count. The counts are too small to tap, so the menu has a row for each. */
export const QueueRow = memo(function QueueRowView({
  summary,
  today,
  filter,
  isNarrow,
  isSendingReminder,
  onOpenList,
  onOpenMenu,
  onRemind,
}: QueueRowProps): ReactElement {
  const { companyId, companyName, companyStatus } = summary;
  const { t } = useTranslation('staff');
  const { reminderText, wasRemindedToday } = useLastReminder(summary, today);
  const readyCounts = listQueueCounts(summary, READY_COUNT_NAMES, today).map(addLabel);
  const waitingCounts = listQueueCounts(summary, WAITING_COUNT_NAMES, today).map(addLabel);
  const counts = [...readyCounts, ...waitingCounts];
  const [firstCount] = filter ? listQueueCounts(summary, QUEUE_FILTERS[filter], today) : counts;
  const isWaiting = waitingCounts.length > 0;
  const canRemind = isWaiting && !wasRemindedToday;
  const hasMenu = counts.length > 1 || canRemind;

  function addLabel({ name, count }: QueueCount): LabeledCount {
    return { name, count, label: t(`queue.counts.${name}`, { count }) };
  }

  function renderChip({ name, count, label }: LabeledCount, index: number): ReactElement {
    const content =
      index < MAX_LABELED_CHIP_COUNT
        ? { label }
        : { label: t('queue.number', { value: count }), icon: QUEUE_COUNT_ICONS[name] };
    return <StatusChip key={name} tone={QUEUE_COUNT_TONES[name]} {...content} />;
  }

  const controls = hasMenu && (
    <View style={styles.controls}>
      {canRemind && readyCounts.length === 0 && !isNarrow && (
        <Button
          size="small"
          variant="soft"
          label={t('reminder.button')}
          accessibilityLabel={t('reminder.buttonLabel', { companyName })}
          isLoading={isSendingReminder}
          onPress={() => onRemind(summary)}
        />
      )}
      <IconButton
        icon={Ellipsis}
        accessibilityLabel={t('queue.openMenu', { companyName })}
        onPress={() => onOpenMenu(companyId)}
      />
    </View>
  );

  return (
    <ListRow
      title={companyName}
      leading={
        !isNarrow && <Avatar name={companyName} tone={companyStatus === 'inactive' ? 'neutral' : undefined} />
      }
      hasChevron={!hasMenu}
      trailingControl={controls}
      accessibilityLabel={[companyName, ...counts.map(count => count.label), isWaiting && reminderText]
        .filter(Boolean)
        .join(', ')}
      onPress={() => onOpenList(companyId, firstCount?.name ?? 'allTodos')}
    >
      {readyCounts.length > 0 && (
        <View style={[styles.chips, isWaiting && styles.chipsAboveText]}>{readyCounts.map(renderChip)}</View>
      )}
      {isWaiting && (
        <AppText variant="caption" color="textSecondary">
          {waitingCounts.map((count, index) => (
            <Fragment key={count.name}>
              {index > 0 && SEPARATOR}
              <AppText variant="caption" color={count.name === 'overdue' ? 'danger' : 'textSecondary'}>
                {count.label}
              </AppText>
            </Fragment>
          ))}
          {reminderText && `${waitingCounts.length > 1 ? '\n' : SEPARATOR}${reminderText}`}
        </AppText>
      )}
    </ListRow>
  );
});

const styles = StyleSheet.create({
  // The margin lines the menu's icon up with the chevrons of other rows.
  controls: { flexDirection: 'row', alignItems: 'center', marginRight: -12 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 4, marginTop: 4 },
  chipsAboveText: { marginBottom: 4 },
});
