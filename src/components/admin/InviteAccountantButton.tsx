import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Company } from '@footing/domain/companies/types';
import type { StaffMember } from '../../hooks/admin/useStaff';
import { useSheet } from '../../hooks/useSheet';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Button } from '../common/Button';
import { OptionSheet } from '../common/OptionSheet';

interface InviteAccountantButtonProps {
  companies: Company[];
  /** Undefined leaves the invitation's address empty. */
  member?: StaffMember;
}

/** Asks for a company, then opens its invitation form. */
export function InviteAccountantButton({ companies, member }: InviteAccountantButtonProps): ReactElement {
  const { t } = useTranslation('admin');
  const navigation = useAppNavigation();
  const { openSheet, sheetProps } = useSheet();
  const options = companies
    .filter(({ id, status }) => status === 'active' && !member?.companyIds.includes(id))
    .map(({ id, name }) => ({ value: id, label: name }));

  return (
    <>
      <Button label={t(member ? 'staff.addToCompany' : 'staff.invite')} icon={UserPlus} onPress={openSheet} />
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
    </>
  );
}
