import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Company } from '@footing/domain/companies/types';
import { AdminHeader } from '../../components/admin/AdminHeader';
import { AdminPlaceholderScreen } from '../../components/admin/AdminPlaceholderScreen';
import { CompanyFormFields } from '../../components/admin/CompanyFormFields';
import { Screen } from '../../components/common/Screen';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { SubmitFooter } from '../../components/common/SubmitFooter';
import { DraftFormHeader } from '../../components/company/DraftFormHeader';
import { useCompany } from '../../hooks/admin/companySubscriptions';
import { useCompanyForm } from '../../hooks/admin/useCompanyForm';
import type { StackRouteProps } from '../../navigation/types';

export function CompanyFormScreen({ route }: StackRouteProps<'AdminCompanyForm'>): ReactElement {
  const { companyId } = route.params;
  return companyId ? <StoredCompanyForm companyId={companyId} /> : <CompanyForm />;
}

function StoredCompanyForm({ companyId }: { companyId: string }): ReactElement {
  const { t } = useTranslation('admin');
  const company = useCompany(companyId);
  return company.value ? (
    <CompanyForm company={company.value} />
  ) : (
    <AdminPlaceholderScreen title={t('companyForm.editTitle')} subscription={company} />
  );
}

function CompanyForm({ company }: { company?: Company }): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const { form, hasDraft, clearDraft, action, submitForm } = useCompanyForm(company);

  return (
    <Screen
      header={
        <DraftFormHeader
          title={company ? t('companyForm.editTitle') : t('companies.create')}
          hasDraft={hasDraft}
          clearDraft={clearDraft}
          renderHeader={headerProps => <AdminHeader {...headerProps} />}
        />
      }
      footer={
        <SubmitFooter
          label={company ? t('common:save') : t('companyForm.create')}
          action={action}
          onPress={submitForm}
        />
      }
    >
      <ScreenScrollView>
        <CompanyFormFields control={form.control} company={company} />
      </ScreenScrollView>
    </Screen>
  );
}
