import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { InvitationFields } from '@footing/domain/admin/types';
import type { Company, MembershipRole } from '@footing/domain/companies/types';
import { AdminHeader } from '../../components/admin/AdminHeader';
import { AdminPlaceholderScreen } from '../../components/admin/AdminPlaceholderScreen';
import { StaffSuggestions } from '../../components/admin/StaffSuggestions';
import { Card } from '../../components/common/Card';
import { Field } from '../../components/common/Field';
import { FilterPills } from '../../components/common/FilterPills';
import { FormTextField } from '../../components/common/FormTextField';
import { Screen } from '../../components/common/Screen';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { SubmitFooter } from '../../components/common/SubmitFooter';
import { DraftFormHeader } from '../../components/company/DraftFormHeader';
import { useCompany } from '../../hooks/admin/companySubscriptions';
import { useInvitationForm } from '../../hooks/admin/useInvitationForm';
import type { StackRouteProps } from '../../navigation/types';

const ROLES: readonly MembershipRole[] = ['client', 'accountant'];

export function InvitationScreen({ route }: StackRouteProps<'AdminInvitation'>): ReactElement {
  const { t } = useTranslation('admin');
  const { companyId, role, email = '' } = route.params;
  const company = useCompany(companyId);
  return company.value ? (
    <InvitationForm company={company.value} initialValues={{ role, email }} />
  ) : (
    <AdminPlaceholderScreen title={t('invite.title')} subscription={company} />
  );
}

interface InvitationFormProps {
  company: Company;
  initialValues: InvitationFields;
}

function InvitationForm({ company, initialValues }: InvitationFormProps): ReactElement {
  const { t } = useTranslation('admin');
  const { form, hasDraft, clearDraft, action, submitForm } = useInvitationForm(company.id, initialValues);
  const { control } = form;
  const roleField = useController({ control, name: 'role' }).field;
  const email = useWatch({ control, name: 'email' });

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
          <Field label={t('invite.role')} hint={t(`invite.${roleField.value}Text`)}>
            <FilterPills
              options={ROLES.map(role => ({ value: role, label: t(`roles.${role}`) }))}
              value={roleField.value}
              parentPadding={0}
              accessibilityLabel={t('invite.role')}
              onChange={selectRole}
            />
          </Field>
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
        {roleField.value === 'accountant' && (
          <StaffSuggestions companyId={company.id} query={email} onSelect={selectStaffMember} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
