import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getPeriodDueDate } from '@footing/domain/staff/recurrences';
import type { Todo } from '@footing/domain/todos/types';
import { useTodoActions } from '../../hooks/todos/useTodoActions';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormatters } from '../../hooks/useFormatters';
import { useSheet } from '../../hooks/useSheet';
import { selectIsReadOnly, selectIsStaff } from '../../store/selectors/accountSelectors';
import { selectActiveRecurrence } from '../../store/selectors/staffSelectors';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { IconTile } from '../common/IconTile';
import { RecordSyncStatus } from '../sync/RecordSyncStatus';

/** How a to-do repeats, with "Stop repeating" for staff. An inactive company gets no new periods. */
export function RecurrenceStatus({ todo }: { todo: Todo }): ReactElement | null {
  const { t } = useTranslation('staff');
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const { stopRepeating } = useTodoActions(todo);
  const { openSheet, sheetProps } = useSheet();
  const recurrence = useAppSelector(state => selectActiveRecurrence(state, todo));
  const isStaff = useAppSelector(selectIsStaff);
  const isReadOnly = useAppSelector(selectIsReadOnly);
  const { recurrenceId } = todo;

  if (recurrenceId === null || isReadOnly) {
    return null;
  }
  return (
    <>
      {recurrence && (
        <View style={styles.row}>
          <View style={styles.summary}>
            <IconTile icon={Repeat} tone="neutral" size="small" />
            <View style={styles.texts}>
              <AppText variant="captionStrong">{t(`repeat.summary.${recurrence.frequency}`)}</AppText>
              <AppText variant="caption" color="textSecondary">
                {t('repeat.nextDue', {
                  date: formatDate(getPeriodDueDate(recurrence, recurrence.nextPeriodIndex)),
                })}
              </AppText>
            </View>
          </View>
          {isStaff && <Button size="small" variant="plain" label={t('repeat.stop')} onPress={openSheet} />}
        </View>
      )}
      <RecordSyncStatus collection="todoRecurrences" id={recurrenceId} />
      <ConfirmSheet
        {...sheetProps}
        title={t('repeat.stopTitle')}
        text={t('repeat.stopText')}
        confirmLabel={t('repeat.stopConfirm')}
        cancelLabel={t('repeat.keep')}
        isDestructive
        onConfirm={() => stopRepeating(recurrenceId)}
      />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  summary: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 10 },
  texts: { flexShrink: 1 },
}));
