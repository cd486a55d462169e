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
import { useDraftForm, type DraftForm } from '../useDraftForm';
import { useFeedback } from '../useFeedback';
import { useServerAction, type ServerAction } from '../useServerAction';

interface CompanyForm extends DraftForm<NewCompanyFields> {
  action: ServerAction;
  submitForm: () => Promise<void>;
}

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
export function useCompanyForm(company: Company | undefined): CompanyForm {
  const { t } = useTranslation('admin');
  const navigation = useAppNavigation();
  const callFunction = useCallable();
  const { showSuccess } = useFeedback();
  const action = useServerAction({ hasInlineError: true });
  const [companyId] = useState(() => company?.id ?? createId());
  const draftForm = useDraftForm<NewCompanyFields>({
    draftKey: `admin/companyForm/${company?.id ?? 'new'}`,
    initialValues: getInitialValues(company),
    resolver: yupResolver(companyFormSchema),
  });

  async function saveCompany(fields: NewCompanyFields): Promise<void> {
    await callFunction(company ? 'updateCompany' : 'createCompany', { companyId, ...fields });
    draftForm.clearDraft();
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

  const submitForm = draftForm.form.handleSubmit(fields => action.runAction(() => saveCompany(fields)));
  return { ...draftForm, action, submitForm };
}
