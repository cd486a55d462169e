import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnsentWorkText } from '../../hooks/account/useUnsentWorkText';
import { useFeedback } from '../../hooks/useFeedback';
import { useServerAction } from '../../hooks/useServerAction';
import { useSessionActions } from '../../hooks/useSessionActions';
import { useSheet } from '../../hooks/useSheet';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { Notice } from '../common/Notice';

export function DeleteAccountButton(): ReactElement {
  const { t } = useTranslation('account');
  const { deleteAccount } = useSessionActions();
  const { showSuccess } = useFeedback();
  const { runAction, isRunning } = useServerAction();
  const unsentWorkText = useUnsentWorkText();
  const { openSheet, sheetProps } = useSheet();

  function confirmDeletion(): Promise<void> {
    return runAction(async () => {
      await deleteAccount();
      showSuccess(t('deletion.done'));
    });
  }

  return (
    <>
      <Button
        label={t('deletion.action')}
        variant="dangerPlain"
        size="small"
        isLoading={isRunning}
        onPress={openSheet}
      />
      <ConfirmSheet
        {...sheetProps}
        title={t('deletion.title')}
        text={t('deletion.text')}
        confirmLabel={t('deletion.confirm')}
        isDestructive
        onConfirm={confirmDeletion}
      >
        <Notice tone="primary" title={t('deletion.recordsTitle')} text={t('deletion.recordsText')} />
        {unsentWorkText ? <Notice tone="danger" title={t('unsentWork.title')} text={unsentWorkText} /> : null}
      </ConfirmSheet>
    </>
  );
}
