import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ErrorDetails } from '@footing/domain/errors';
import type { LedgerImport } from '@footing/domain/ledger/types';
import { isImportUnfinished } from '../../hooks/ledger/useImportRun';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectIsReadOnly } from '../../store/selectors/accountSelectors';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { ListGroup } from '../common/ListGroup';
import { Notice } from '../common/Notice';
import { ProgressBar } from '../common/ProgressBar';
import { ValueRow } from '../common/ValueRow';
import { ErrorNotice } from './ErrorNotice';
import { ImportFrame } from './ImportFrame';
import { OnlineButton } from './OnlineButton';

const APPEARANCES = {
  importing: { icon: FileSpreadsheet, tone: 'primary' },
  importingPaused: { icon: CirclePause, tone: 'warning' },
  completed: { icon: CircleCheck, tone: 'success' },
  undoing: { icon: Undo2, tone: 'primary' },
  undoingPaused: { icon: CirclePause, tone: 'warning' },
  undone: { icon: Undo2, tone: 'neutral' },
} as const;

interface ImportStatusStepProps {
  record: LedgerImport;
  isRunning: boolean;
  error: ErrorDetails | null;
  onContinue: () => void;
  onUndo: () => void;
  onClose: () => void;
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
export function ImportStatusStep({
  record,
  isRunning,
  error,
  onContinue,
  onUndo,
  onClose,
}: ImportStatusStepProps): ReactElement {
  const { t } = useTranslation(['ledger', 'common']);
  const navigation = useAppNavigation();
  const { formatCount, formatPercent } = useFormatters();
  const isReadOnly = useAppSelector(selectIsReadOnly);
  const { status } = record;
  const phase = getPhase(record, isRunning);
  const isUnfinished = isImportUnfinished(record);
  const canUndo =
    !isReadOnly && record.createdCount > 0 && (status === 'importing' || status === 'completed');
  useAnnouncement(t(`status.${phase}`));

  const footer = (
    <>
      {isUnfinished && !isReadOnly && (
        <OnlineButton label={t('status.continue')} offlineText={t('start.offline')} onPress={onContinue} />
      )}
      {status === 'completed' && (
        <Button
          label={t('status.viewTransactions')}
          onPress={() => navigation.popTo('Main', { screen: 'Transactions', params: { page: 'all' } })}
        />
      )}
      {canUndo ? (
        <Button label={t('status.undoImport')} variant="dangerPlain" onPress={onUndo} />
      ) : (
        <Button
          label={t('common:done')}
          variant={status === 'undone' ? 'primary' : 'plain'}
          onPress={onClose}
        />
      )}
    </>
  );

  return (
    <ImportFrame onBack={isRunning ? () => navigation.goBack() : onClose} footer={!isRunning && footer}>
      <Card>
        <EmptyState {...APPEARANCES[phase]} title={t(`status.${phase}`)} text={record.fileName} isCompact />
        {isUnfinished && (
          <>
            <ProgressBar progress={getProgress(record)} accessibilityLabel={t('status.progress')} />
            <AppText variant="caption" color="textSecondary" align="center" isTabular>
              {isRunning ? formatPercent(getProgress(record)) : t('status.pausedText')}
            </AppText>
          </>
        )}
      </Card>
      <ErrorNotice error={error} />
      {status === 'completed' && (
        <ListGroup>
          <ValueRow
            label={t('preview.outcomes.created')}
            value={formatCount(record.createdCount)}
            valueColor="success"
          />
          <ValueRow label={t('preview.outcomes.updated')} value={formatCount(record.updatedCount)} />
          {record.replacedCount > 0 && (
            <ValueRow label={t('status.replaced')} value={formatCount(record.replacedCount)} />
          )}
          <ValueRow label={t('preview.outcomes.unchanged')} value={formatCount(record.unchangedCount)} />
          {record.rowErrorCount > 0 && (
            <ValueRow
              label={t('status.leftOut')}
              value={formatCount(record.rowErrorCount)}
              valueColor="danger"
            />
          )}
        </ListGroup>
      )}
      {status === 'undone' && (
        <ListGroup>
          <ValueRow label={t('status.removed')} value={formatCount(record.removedCount)} />
          <ValueRow label={t('status.remaining')} value={formatCount(record.remainingCount)} />
        </ListGroup>
      )}
      {status === 'undone' && record.remainingCount > 0 && (
        <Notice tone="primary" text={t('status.remainingText', { count: record.remainingCount })} />
      )}
    </ImportFrame>
  );
}
