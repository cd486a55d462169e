import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Company, CompanyStatus } from '@footing/domain/companies/types';
import { useCallable } from '../../hooks/useCallable';
import { useFeedback } from '../../hooks/useFeedback';
import { useServerAction } from '../../hooks/useServerAction';
import { useSheet } from '../../hooks/useSheet';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { IconTile } from '../common/IconTile';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { RowSpinner } from './RowSpinner';

export function CompanyStatusCard({ company }: { company: Company }): ReactElement {
  const { t } = useTranslation('admin');
  const callFunction = useCallable();
  const { showSuccess } = useFeedback();
  const { runAction, isRunning } = useServerAction();
  const { openSheet, sheetProps } = useSheet();
  const { name } = company;
  const progressProps = { trailing: isRunning && <RowSpinner />, isDisabled: isRunning };

  function saveStatus(status: CompanyStatus): Promise<void> {
    return runAction(async () => {
      await callFunction('setCompanyStatus', { companyId: company.id, status });
      showSuccess(t(status === 'active' ? 'company.activated' : 'company.deactivated', { name }));
    });
  }

  return (
    <>
      <ListGroup>
        {company.status === 'active' ? (
          <ListRow
            {...progressProps}
            title={t('company.deactivate')}
            titleColor="danger"
            subtitle={t('company.deactivateHint')}
            leading={<IconTile icon={Archive} tone="danger" />}
            onPress={openSheet}
          />
        ) : (
          <ListRow
            {...progressProps}
            title={t('company.activate')}
            subtitle={t('company.activateHint')}
            leading={<IconTile icon={ArchiveRestore} tone="success" />}
            onPress={() => saveStatus('active')}
          />
        )}
      </ListGroup>
      <ConfirmSheet
        {...sheetProps}
        title={t('company.deactivateTitle', { name })}
        text={t('company.deactivateText')}
        confirmLabel={t('company.deactivateConfirm')}
        isDestructive
        onConfirm={() => saveStatus('inactive')}
      />
    </>
  );
}
