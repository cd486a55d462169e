import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LedgerImport } from '@footing/domain/ledger/types';
import { isImportUnfinished } from '../../hooks/ledger/useImportRun';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatters } from '../../hooks/useFormatters';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../common/AppText';
import { EmptyState } from '../common/EmptyState';
import { ListGroup } from '../common/ListGroup';
import { ProgressBar } from '../common/ProgressBar';
import { CountsRow, type LabeledCount } from './CountsRow';

const APPEARANCES = {
  importing: { icon: FileSpreadsheet, tone: 'primary' },
  importingPaused: { icon: CirclePause, tone: 'warning' },
  completed: { icon: CircleCheck, tone: 'success' },
  undoing: { icon: Undo2, tone: 'primary' },
  undoingPaused: { icon: CirclePause, tone: 'warning' },
  undone: { icon: Undo2, tone: 'neutral' },
} as const;

interface ImportStatusCardProps {
  record: LedgerImport;
  isRunning: boolean;
}

function getPhase({ status }: LedgerImport, isRunning: boolean): keyof typeof APPEARANCES {
  return !isRunning && (status === 'importing' || status === 'undoing') ? `${status}Paused` : status;
}

function getProgress(record: LedgerImport): number {
  return record.status === 'importing'
    ? record.completedBatchCount / record.batchCount
    : (record.removedCount + record.remainingCount) / Math.max(record.createdCount, 1);
}

/** Shows the progress of an import or its undo, and then the result. */
export function ImportStatusCard({ record, isRunning }: ImportStatusCardProps): ReactElement {
  const { t } = useTranslation('ledger');
  const styles = useStyles();
  const { formatPercent } = useFormatters();
  const phase = getPhase(record, isRunning);
  const progress = getProgress(record);
  useAnnouncement(t(`status.${phase}`));

  function listCounts(): LabeledCount[] {
    if (record.status === 'undone') {
      return [
        { label: t('status.removed'), count: record.removedCount },
        { label: t('status.remaining'), count: record.remainingCount },
      ];
    }
    const optionalCounts: LabeledCount[] = [
      { label: t('preview.outcomes.updated'), count: record.updatedCount },
      { label: t('status.replaced'), count: record.replacedCount },
      { label: t('preview.outcomes.unchanged'), count: record.unchangedCount },
      { label: t('status.leftOut'), count: record.rowErrorCount, color: 'danger' },
    ];
    return [
      { label: t('preview.outcomes.created'), count: record.createdCount, color: 'success' },
      ...optionalCounts.filter(({ count }) => count > 0),
    ];
  }

  return (
    <ListGroup>
      <EmptyState
        {...APPEARANCES[phase]}
        title={t(`status.${phase}`)}
        text={record.fileName}
        isCompact
        style={styles.heading}
      />
      {isImportUnfinished(record) ? (
        <View style={styles.progress}>
          <ProgressBar progress={progress} accessibilityLabel={t('status.progress')} />
          <AppText variant="caption" color="textSecondary" align="center">
            {t(isRunning ? 'status.runningText' : 'status.pausedText', { percent: formatPercent(progress) })}
          </AppText>
        </View>
      ) : (
        <CountsRow counts={listCounts()} />
      )}
    </ListGroup>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  heading: { paddingVertical: spacing.xxl },
  progress: { gap: spacing.md, padding: spacing.lg },
}));
