import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorDetails, type ErrorDetails } from '@footing/domain/errors';
import type { LastExport } from '@footing/domain/ledger/types';
import type { EpochMs } from '@footing/domain/records/types';
import type { ExportedFile, ExportRequest, ExportState } from '../../hooks/ledger/useLedgerExport';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useCallable } from '../../hooks/useCallable';
import { useFeedback } from '../../hooks/useFeedback';
import { selectIsStaff } from '../../store/selectors/accountSelectors';
import { AppText } from '../common/AppText';
import { Notice } from '../common/Notice';
import { ErrorNotice } from './ErrorNotice';
import { OnlineButton } from './OnlineButton';

interface ExportStatusProps {
  companyId: string;
  content: ExportRequest['content'];
  state: ExportState;
  emptyText: string;
  onShare: (file: ExportedFile) => void;
  onConfirmed: (lastExport: LastExport) => void;
  /** The export button. "Mark as exported" replaces it while an export can be confirmed. */
  children: ReactNode;
}

/** The share sheet does not report whether the file was saved, so staff confirm an export themselves. */
export function ExportStatus({
  companyId,
  content,
  state,
  emptyText,
  onShare,
  onConfirmed,
  children,
}: ExportStatusProps): ReactElement {
  const { t } = useTranslation('ledger', { keyPrefix: 'export' });
  const callFunction = useCallable();
  const { showSuccess } = useFeedback();
  const isStaff = useAppSelector(selectIsStaff);
  const [isConfirming, setIsConfirming] = useState(false);
  const [confirmError, setConfirmError] = useState<ErrorDetails | null>(null);
  const completeAt = isStaff && state.status === 'ready' ? state.file.completeAt : null;

  async function confirmExport(startedAt: EpochMs): Promise<void> {
    setIsConfirming(true);
    setConfirmError(null);
    try {
      onConfirmed(await callFunction('confirmLedgerExport', { companyId, startedAt }));
      showSuccess(t('confirmed'));
    } catch (error) {
      setConfirmError(getErrorDetails(error));
    } finally {
      setIsConfirming(false);
    }
  }

  return (
    <>
      {state.status === 'running' && (
        <AppText variant="caption" color="textSecondary" align="center" isTabular>
          {t('preparing', { count: state.itemCount })}
        </AppText>
      )}
      {state.status === 'empty' && <Notice tone="neutral" title={t('emptyTitle')} text={emptyText} />}
      {state.status === 'failed' && <ErrorNotice error={state.error} />}
      {state.status === 'ready' && (
        <Notice
          tone="success"
          title={t(content === 'transactions' ? 'transactionCount' : 'documentCount', {
            count: state.file.itemCount,
          })}
          text={state.file.fileName}
          action={{ label: t('share'), onPress: () => onShare(state.file) }}
        />
      )}
      {completeAt === null ? (
        children
      ) : (
        <>
          <ErrorNotice error={confirmError} />
          <AppText variant="caption" color="textSecondary" align="center">
            {t('confirmText')}
          </AppText>
          <OnlineButton
            label={t('confirm')}
            icon={Check}
            offlineText={t('offline')}
            isLoading={isConfirming}
            onPress={() => confirmExport(completeAt)}
          />
        </>
      )}
    </>
  );
}
