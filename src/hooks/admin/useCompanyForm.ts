import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { companyFormSchema } from '@footing/domain/admin/schemas';
import type { NewCompanyFields } from '@footing/domain/admin/types';
import type { Company } from '@footing/domain/companies/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { createId } from '../../sync/createId';
import { findTimeZone } from '../../utils/timeZones';
import { useCallable } from '../useCallable';
import { useFeedback } from '../useFeedback';
import { useServerForm, type ServerForm } from '../useServerForm';

function getInitialValues(company: Company | undefined): NewCompanyFields {
  const timeZone = company?.timeZone ?? new Intl.DateTimeFormat().resolvedOptions().timeZone;
  return {
    name: company?.name ?? '',
    currency: company?.currency ?? 'USD',
    timeZone: findTimeZone(timeZone)?.name ?? '',
    sourceCompanyId: null,
  };
}

/** Creates a company, or edits `company` if one is given. */
export function useCompanyForm(company: Company | undefined): ServerForm<NewCompanyFields> {
  const { t } = useTranslation('admin');
  const navigation = useAppNavigation();
  const callFunction = useCallable();
  const { showSuccess } = useFeedback();
  const [companyId] = useState(() => company?.id ?? createId());

  async function saveCompany(fields: NewCompanyFields): Promise<void> {
    await callFunction(company ? 'updateCompany' : 'createCompany', { companyId, ...fields });
    showSuccess(company ? t('companyForm.saved') : t('companyForm.created'));
    if (!navigation.isFocused()) {
      return;
    }
    if (company) {
      navigation.goBack();
    } else {
      navigation.replace('AdminCompany', { companyId });
    }
  }

  return useServerForm<NewCompanyFields>({
    draftKey: `admin/companyForm/${company?.id ?? 'new'}`,
    initialValues: getInitialValues(company),
    resolver: yupResolver(companyFormSchema),
    saveValues: saveCompany,
    fieldsByErrorCode: { 'company-name-taken': 'name' },
  });
}
