import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StaffMember } from '../../hooks/admin/useStaff';
import { useStaffOption } from '../../hooks/admin/useStaffOption';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useCallable } from '../../hooks/useCallable';
import { useFeedback } from '../../hooks/useFeedback';
import { useServerAction } from '../../hooks/useServerAction';
import { useSheet } from '../../hooks/useSheet';
import { selectUserId } from '../../store/selectors/accountSelectors';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { OptionSheet } from '../common/OptionSheet';
import { RowSpinner } from './RowSpinner';

interface OffboardingRowProps {
  member: StaffMember;
  successors: StaffMember[];
}

/** Removes `member` from every company: it asks who takes over, and then for a confirmation. */
export function OffboardingRow({ member, successors }: OffboardingRowProps): ReactElement {
  const { t } = useTranslation('admin');
  const callFunction = useCallable();
  const { showSuccess, showError } = useFeedback();
  const { runAction, isRunning } = useServerAction();
  const buildStaffOption = useStaffOption();
  const picker = useSheet();
  const [successorUserId, setSuccessorUserId] = useState<string | null>(null);
  const isOwnUser = useAppSelector(selectUserId) === member.id;
  const successorName = successors.find(({ id }) => id === successorUserId)?.name ?? '';
  const names = { name: member.name, successorName };

  function offboardMember(successorId: string): Promise<void> {
    return runAction(async () => {
      const { hasMailFailed } = await callFunction('offboardAccountant', {
        userId: member.id,
        successorUserId: successorId,
      });
      if (hasMailFailed) {
        showError(t('offboarding.mailFailed', names));
      } else {
        showSuccess(t('offboarding.done', names));
      }
    });
  }

  return (
    <>
      <ListRow
        title={t('offboarding.action')}
        titleColor="danger"
        subtitle={t('offboarding.actionHint')}
        leading={<IconTile icon={UserMinus} tone="danger" />}
        trailing={isRunning && <RowSpinner />}
        isDisabled={isRunning}
        onPress={picker.openSheet}
      />
      <OptionSheet
        {...picker.sheetProps}
        title={t('offboarding.successorTitle')}
        emptyText={t('offboarding.noSuccessors')}
        searchPlaceholder={t('staff.search')}
        options={successors.map(buildStaffOption)}
        hasAvatars
        onSelect={setSuccessorUserId}
      />
      <ConfirmSheet
        isVisible={successorUserId !== null}
        title={t('offboarding.title', names)}
        text={t('offboarding.text', { ...names, count: member.companyIds.length })}
        confirmLabel={t('offboarding.confirm')}
        isDestructive
        onConfirm={() => successorUserId && offboardMember(successorUserId)}
        onClose={() => setSuccessorUserId(null)}
      >
        {member.role === 'admin' && !isOwnUser && (
          <Notice tone="warning" text={t('offboarding.adminRoleText', names)} />
        )}
      </ConfirmSheet>
    </>
  );
}
