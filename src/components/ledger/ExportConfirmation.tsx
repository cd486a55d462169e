import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LastExport } from '@footing/domain/ledger/types';
import type { EpochMs } from '@footing/domain/records/types';
import { useCallable } from '../../hooks/useCallable';
import { useFeedback } from '../../hooks/useFeedback';
import { useServerAction } from '../../hooks/useServerAction';
import { AppText } from '../common/AppText';
import { OnlineButton } from './OnlineButton';

interface ExportConfirmationProps {
  companyId: string;
  startedAt: EpochMs;
  onConfirmed: (lastExport: LastExport) => void;
}

/** The share sheet does not report whether the file was saved, so staff confirm an export themselves. */
export function ExportConfirmation({
  companyId,
  startedAt,
  onConfirmed,
}: ExportConfirmationProps): ReactElement {
  const { t } = useTranslation('ledger', { keyPrefix: 'export' });
  const callFunction = useCallable();
  const { showSuccess } = useFeedback();
  const { runAction, isRunning } = useServerAction();

  function confirmExport(): Promise<void> {
    return runAction(async () => {
      onConfirmed(await callFunction('confirmLedgerExport', { companyId, startedAt }));
      showSuccess(t('confirmed'));
    });
  }

  return (
    <>
      <AppText variant="caption" color="textSecondary" align="center">
        {t('confirmText')}
      </AppText>
      <OnlineButton label={t('confirm')} icon={Check} isLoading={isRunning} onPress={confirmExport} />
    </>
  );
}
