import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnsentWorkText } from '../../hooks/account/useUnsentWorkText';
import { useSessionActions } from '../../hooks/useSessionActions';
import { useSheet } from '../../hooks/useSheet';
import { ActionRow } from '../common/ActionRow';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { ListGroup } from '../common/ListGroup';
import { Notice } from '../common/Notice';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation('account');
  const { signOut } = useSessionActions();
  const unsentWorkText = useUnsentWorkText();
  const { openSheet, sheetProps } = useSheet();

  return (
    <>
      <ListGroup>
        <ActionRow label={t('signOut.action')} icon={LogOut} isDestructive onPress={openSheet} />
      </ListGroup>
      <ConfirmSheet
        {...sheetProps}
        title={t('signOut.title')}
        text={t('signOut.text')}
        confirmLabel={unsentWorkText ? t('signOut.confirmWithLoss') : t('signOut.confirm')}
        isDestructive
        onConfirm={signOut}
      >
        {unsentWorkText ? <Notice tone="danger" title={t('unsentWork.title')} text={unsentWorkText} /> : null}
      </ConfirmSheet>
    </>
  );
}
