import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CompanySummary } from '@footing/domain/companies/types';
import type { CalendarDate } from '@footing/domain/records/types';
import { listQueueCounts, READY_COUNT_NAMES, WAITING_COUNT_NAMES } from '@footing/domain/staff/workQueue';
import { useLastReminder } from '../../hooks/staff/useLastReminder';
import type { OpenQueueList } from '../../hooks/staff/useOpenQueueList';
import { ActionSheet, type SheetAction } from '../common/ActionSheet';
import type { SheetProps } from '../common/types';
import { QUEUE_COUNT_ICONS, QUEUE_COUNT_TONES } from './queueAppearance';

interface QueueMenuProps extends SheetProps {
  summary: CompanySummary;
  today: CalendarDate;
  isSendingReminder: boolean;
  onOpenList: OpenQueueList;
  onRemind: (summary: CompanySummary) => void;
}

/** Every count of one company, and its reminder. */
export function QueueMenu({
  summary,
  today,
  isSendingReminder,
  onOpenList,
  onRemind,
  ...sheetProps
}: QueueMenuProps): ReactElement {
  const { t } = useTranslation('staff');
  const { reminderText, wasRemindedToday } = useLastReminder(summary, today);
  const readyCounts = listQueueCounts(summary, READY_COUNT_NAMES, today);
  const waitingCounts = listQueueCounts(summary, WAITING_COUNT_NAMES, today);

  const actions: SheetAction[] = [...readyCounts, ...waitingCounts].map(({ name, count }) => ({
    label: t(`queue.lists.${name}`, { count }),
    icon: QUEUE_COUNT_ICONS[name],
    tone: QUEUE_COUNT_TONES[name],
    onPress: () => onOpenList(summary.companyId, name),
  }));
  if (waitingCounts.length > 0) {
    const hint = t(wasRemindedToday ? 'reminder.dailyLimit' : 'reminder.hint');
    actions.push({
      label: t('reminder.menuAction'),
      description: reminderText ? t('reminder.description', { reminderText, hint }) : hint,
      icon: Bell,
      isDisabled: wasRemindedToday || isSendingReminder,
      onPress: () => onRemind(summary),
    });
  }

  return <ActionSheet {...sheetProps} title={summary.companyName} actions={actions} />;
}
