import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isTransientErrorCode, type ErrorDetails } from '@footing/domain/errors';
import type { LedgerImport } from '@footing/domain/ledger/types';
import { isImportUnfinished } from '../../hooks/ledger/useImportRun';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectIsOffline, selectIsReadOnly } from '../../store/selectors/accountSelectors';
import { ActionRow } from '../common/ActionRow';
import { Button } from '../common/Button';
import { ListGroup } from '../common/ListGroup';
import { Notice } from '../common/Notice';
import { ErrorNotice } from './ErrorNotice';
import { ImportFrame } from './ImportFrame';
import { ImportStatusCard } from './ImportStatusCard';
import { OnlineButton } from './OnlineButton';

interface ImportStatusStepProps {
  record: LedgerImport;
  isRunning: boolean;
  error: ErrorDetails | null;
  onContinue: () => void;
  onUndo: () => void;
  onClose: () => void;
}

/** An import that has started, and what staff can do with it next. */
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
  const isReadOnly = useAppSelector(selectIsReadOnly);
  const isOffline = useAppSelector(selectIsOffline);
  const { status } = record;
  const canChange = !isReadOnly && !isRunning;
  const canContinue = canChange && isImportUnfinished(record) && (!error || isTransientErrorCode(error.code));
  const canUndo = canChange && record.createdCount > 0 && (status === 'importing' || status === 'completed');
  const onBack = isRunning ? undefined : onClose;
  useHardwareBack(onBack);

  function renderFooter(): ReactElement {
    if (status === 'completed') {
      return (
        <>
          <Button
            label={t('status.viewTransactions')}
            onPress={() => navigation.popTo('Main', { screen: 'Transactions', params: { page: 'all' } })}
          />
          {canChange && <Button label={t('status.importAnother')} variant="soft" onPress={onClose} />}
        </>
      );
    }
    return canContinue ? (
      <OnlineButton label={t('status.continue')} onPress={onContinue} />
    ) : (
      <Button label={t('common:done')} onPress={onClose} />
    );
  }

  return (
    <ImportFrame onBack={onBack} footer={!isRunning && renderFooter()}>
      <ImportStatusCard record={record} isRunning={isRunning} />
      <ErrorNotice error={error} />
      {status === 'undone' && record.remainingCount > 0 && (
        <Notice tone="primary" text={t('status.remainingText', { count: record.remainingCount })} />
      )}
      {canUndo && (
        <ListGroup>
          <ActionRow
            icon={Undo2}
            label={t('status.undoImport')}
            isDestructive
            isDisabled={isOffline}
            onPress={onUndo}
          />
        </ListGroup>
      )}
    </ImportFrame>
  );
}
