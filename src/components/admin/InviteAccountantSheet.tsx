import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Company } from '@footing/domain/companies/types';
import type { StaffMember } from '../../hooks/admin/useStaff';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { OptionSheet } from '../common/OptionSheet';
import type { SheetProps } from '../common/types';

interface InviteAccountantSheetProps extends SheetProps {
  companies: Company[];
  /** Undefined leaves the invitation's address empty. */
  member?: StaffMember;
}

/** Asks for a company, then opens its invitation form. */
export function InviteAccountantSheet({
  companies,
  member,
  ...sheetProps
}: InviteAccountantSheetProps): ReactElement {
  const { t } = useTranslation('admin');
  const navigation = useAppNavigation();
  const options = companies
    .filter(({ id, status }) => status === 'active' && !member?.companyIds.includes(id))
    .map(({ id, name }) => ({ value: id, label: name }));

  return (
    <OptionSheet
      {...sheetProps}
      title={t('staff.chooseCompany')}
      emptyText={t(member ? 'staff.noOtherCompanies' : 'staff.noActiveCompanies')}
      searchPlaceholder={t('companies.search')}
      options={options}
      hasAvatars
      onSelect={companyId =>
        navigation.navigate('AdminInvitation', { companyId, role: 'accountant', email: member?.email })
      }
    />
  );
}
