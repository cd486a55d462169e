import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useSheet } from '../../hooks/useSheet';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import {
  selectCompanyName,
  selectHasSeveralCompanies,
  selectIsStaff,
  selectDisplayName,
} from '../../store/selectors/accountSelectors';
import { TabHeader } from '../common/TabHeader';
import { SyncBanner } from '../sync/SyncBanner';
import { CompanyPickerSheet } from './CompanyPickerSheet';
import { ReadOnlyBanner } from './ReadOnlyBanner';

interface CompanyTabHeaderProps {
  title: string;
  /** For a staff screen that covers every company. */
  isAllCompanies?: boolean;
  /** Buttons before the avatar. */
  actions?: ReactNode;
}

/** The header of a tab screen, with the company picker and the offline and read-only banners. */
export function CompanyTabHeader({
  title,
  isAllCompanies = false,
  actions,
}: CompanyTabHeaderProps): ReactElement {
  const { t } = useTranslation('navigation');
  const navigation = useAppNavigation();
  const userName = useAppSelector(selectDisplayName);
  const companyName = useAppSelector(selectCompanyName);
  const isStaff = useAppSelector(selectIsStaff);
  const canSwitchCompany = useAppSelector(selectHasSeveralCompanies) && !isAllCompanies;
  const { openCount, openSheet, sheetProps } = useSheet();

  return (
    <>
      <TabHeader
        title={title}
        companyName={isAllCompanies ? t('allCompanies') : companyName}
        onCompanyPress={canSwitchCompany ? openSheet : undefined}
        userName={userName}
        avatarTone={isStaff ? 'accent' : 'primary'}
        onAvatarPress={() => navigation.navigate('Settings')}
        actions={actions}
      />
      <SyncBanner />
      {isAllCompanies ? null : <ReadOnlyBanner />}
      {openCount > 0 && <CompanyPickerSheet {...sheetProps} />}
    </>
  );
}
