import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Company, MembershipRole } from '@footing/domain/companies/types';
import { AdminHeader } from '../../components/admin/AdminHeader';
import { AdminPlaceholderScreen } from '../../components/admin/AdminPlaceholderScreen';
import { StaffSuggestions } from '../../components/admin/StaffSuggestions';
import { Card } from '../../components/common/Card';
import { FormTextField } from '../../components/common/FormTextField';
import { ListGroup } from '../../components/common/ListGroup';
import { OptionRow } from '../../components/common/OptionRow';
import { Screen } from '../../components/common/Screen';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { SectionLabel } from '../../components/common/SectionLabel';
import { SubmitFooter } from '../../components/common/SubmitFooter';
import type { SelectOption } from '../../components/common/types';
import { DraftFormHeader } from '../../components/company/DraftFormHeader';
import { useCompany } from '../../hooks/admin/companySubscriptions';
import { useInvitationForm } from '../../hooks/admin/useInvitationForm';
import type { StackRouteProps } from '../../navigation/types';

export function InvitationScreen({ route }: StackRouteProps<'AdminInvitation'>): ReactElement {
  const { t } = useTranslation('admin');
  const company = useCompany(route.params.companyId);
  return company.value ? (
    <InvitationForm company={company.value} initialRole={route.params.role} />
  ) : (
    <AdminPlaceholderScreen title={t('invite.title')} subscription={company} />
  );
}

function InvitationForm({
  company,
  initialRole,
}: {
  company: Company;
  initialRole: MembershipRole;
}): ReactElement {
  const { t } = useTranslation('admin');
  const { form, hasDraft, clearDraft, action, submitForm } = useInvitationForm(company.id, initialRole);
  const { control } = form;
  const roleField = useController({ control, name: 'role' }).field;
  const email = useWatch({ control, name: 'email' });
  const roleOptions: SelectOption<MembershipRole>[] = [
    { value: 'client', label: t('roles.client'), description: t('invite.clientText'), icon: UserRound },
    {
      value: 'accountant',
      label: t('roles.accountant'),
      description: t('invite.accountantText'),
      icon: BriefcaseBusiness,
      tone: 'accent',
    },
  ];

  function selectRole(role: MembershipRole): void {
    roleField.onChange(role);
    action.clearError();
  }

  function selectStaffMember(staffEmail: string): void {
    form.setValue('email', staffEmail, { shouldValidate: true });
    action.clearError();
  }

  return (
    <Screen
      header={
        <DraftFormHeader
          title={t('invite.title')}
          hasDraft={hasDraft}
          clearDraft={clearDraft}
          renderHeader={headerProps => <AdminHeader {...headerProps} subtitle={company.name} />}
        />
      }
      footer={<SubmitFooter label={t('invite.send')} action={action} onPress={submitForm} />}
    >
      <ScreenScrollView>
        <Card>
          <FormTextField
            control={control}
            name="email"
            label={t('invite.email')}
            placeholder={t('invite.emailPlaceholder')}
            hint={t('invite.emailHint')}
            inputMode="email"
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="done"
            onChange={action.clearError}
          />
        </Card>
        <SectionLabel>{t('invite.role')}</SectionLabel>
        <ListGroup>
          {roleOptions.map(option => (
            <OptionRow
              key={option.value}
              option={option}
              isSelected={option.value === roleField.value}
              hasAvatar={false}
              onPress={() => selectRole(option.value)}
            />
          ))}
        </ListGroup>
        {roleField.value === 'accountant' && (
          <StaffSuggestions companyId={company.id} query={email} onSelect={selectStaffMember} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
