import Building2 from 'lucide-react-native/icons/building-2';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useSheet } from '../../hooks/useSheet';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectCompanyName, selectHasSeveralCompanies } from '../../store/selectors/accountSelectors';
import { selectFailedCount, selectUnsentCount } from '../../store/selectors/outboxSelectors';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { SectionLabel } from '../common/SectionLabel';
import { StatusChip } from '../common/StatusChip';
import { CompanyPickerSheet } from '../company/CompanyPickerSheet';

export function CompanySection(): ReactElement | null {
  const { t } = useTranslation(['account', 'common', 'navigation']);
  const companyName = useAppSelector(selectCompanyName);
  const canSwitch = useAppSelector(selectHasSeveralCompanies);
  const unsentCount = useAppSelector(selectUnsentCount);
  const { openCount, openSheet, sheetProps } = useSheet();
  const hasCompany = companyName !== '' || canSwitch;

  // A user who was removed from their last company can still have unsent items.
  if (!hasCompany && unsentCount === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel>{t('company.title')}</SectionLabel>
      <ListGroup>
        {hasCompany && (
          <ListRow
            title={companyName || t('navigation:companyPicker.title')}
            leading={<IconTile icon={Building2} size="small" />}
            trailing={
              canSwitch && (
                <AppText variant="label" color="primary">
                  {companyName ? t('company.switch') : t('common:choose')}
                </AppText>
              )
            }
            onPress={canSwitch ? openSheet : undefined}
          />
        )}
        <OutboxRow unsentCount={unsentCount} />
      </ListGroup>
      {openCount > 0 && <CompanyPickerSheet {...sheetProps} />}
    </>
  );
}

function OutboxRow({ unsentCount }: { unsentCount: number }): ReactElement {
  const { t } = useTranslation(['account', 'common', 'outbox']);
  const navigation = useAppNavigation();
  const failedCount = useAppSelector(selectFailedCount);
  const countText = unsentCount > 0 ? String(unsentCount) : t('common:none');

  return (
    <ListRow
      title={t('outbox:title')}
      leading={<IconTile icon={CloudUpload} tone={unsentCount > 0 ? 'warning' : 'success'} size="small" />}
      value={failedCount > 0 ? undefined : countText}
      trailing={
        failedCount > 0 && (
          <StatusChip label={t('company.failedCount', { count: failedCount })} tone="danger" />
        )
      }
      hasChevron
      onPress={() => navigation.navigate('Outbox')}
    />
  );
}
