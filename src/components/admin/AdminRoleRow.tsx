import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StaffMember } from '../../hooks/admin/useStaff';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useCallable } from '../../hooks/useCallable';
import { useFeedback } from '../../hooks/useFeedback';
import { useServerAction } from '../../hooks/useServerAction';
import { useSheet } from '../../hooks/useSheet';
import { selectUserId } from '../../store/selectors/accountSelectors';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { IconTile } from '../common/IconTile';
import { SwitchRow } from '../common/SwitchRow';

export function AdminRoleRow({ member }: { member: StaffMember }): ReactElement {
  const { t } = useTranslation('admin');
  const callFunction = useCallable();
  const { showSuccess } = useFeedback();
  const { runAction, isRunning } = useServerAction();
  const { openSheet, sheetProps } = useSheet();
  const isOwnUser = useAppSelector(selectUserId) === member.id;
  const { name } = member;
  const isAdmin = member.role === 'admin';
  const revocation = isOwnUser ? 'revokeOwn' : 'revoke';
  const change = isAdmin ? revocation : 'grant';

  function toggleRole(): Promise<void> {
    return runAction(async () => {
      await callFunction('setAdminRole', { userId: member.id, isAdmin: !isAdmin });
      showSuccess(t(isAdmin ? 'staff.revoked' : 'staff.granted', { name }));
    });
  }

  return (
    <>
      <SwitchRow
        title={t('staff.adminSwitch')}
        subtitle={t('staff.adminHint')}
        leading={<IconTile icon={ShieldCheck} tone="accent" />}
        value={isAdmin}
        isDisabled={isRunning}
        onChange={openSheet}
      />
      <ConfirmSheet
        {...sheetProps}
        title={t(`staff.${change}Title`, { name })}
        text={t(`staff.${change}Text`)}
        confirmLabel={isAdmin ? t('staff.revokeConfirm') : t('staff.grantConfirm')}
        isDestructive={isAdmin}
        onConfirm={toggleRole}
      />
    </>
  );
}
