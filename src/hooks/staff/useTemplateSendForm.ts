import { yupResolver } from '@hookform/resolvers/yup';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { CompanySummary } from '@footing/domain/companies/types';
import { buildTemplateSendSchema } from '@footing/domain/staff/schemas';
import { getTodoText } from '@footing/domain/staff/todoText';
import type { TemplateSendValues, TodoTemplate } from '@footing/domain/staff/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectSummaries } from '../../store/selectors/accountSelectors';
import { buildNewTodoMutations } from '../../sync/mutations/buildTodoMutations';
import { useAppSelector } from '../useAppSelector';
import { useDraftForm, type DraftForm } from '../useDraftForm';
import { useFeedback } from '../useFeedback';
import { useServerAction } from '../useServerAction';
import { useToday } from '../useToday';
import { useUserSession } from '../useUserSession';

const INITIAL_VALUES: TemplateSendValues = { companyIds: null, dueDate: null, frequency: null };

interface TemplateSendForm extends DraftForm<TemplateSendValues> {
  activeSummaries: CompanySummary[];
  /** Leaves out a chosen company that has since become inactive, or that the user has left. */
  selectedSummaries: CompanySummary[];
  submitForm: () => Promise<void>;
}

export function useTemplateSendForm(template: TodoTemplate): TemplateSendForm {
  const { t } = useTranslation('staff');
  const navigation = useAppNavigation();
  const session = useUserSession();
  const { showSuccess } = useFeedback();
  const { runAction } = useServerAction();
  const summaries = useAppSelector(selectSummaries);
  const draftForm = useDraftForm<TemplateSendValues>({
    draftKey: `templateSend/${template.id}`,
    initialValues: INITIAL_VALUES,
    resolver: yupResolver(buildTemplateSendSchema(useToday())),
  });
  const { form } = draftForm;
  const companyIds = new Set(useWatch({ control: form.control, name: 'companyIds' }));
  const activeSummaries = useMemo(
    () => summaries.filter(summary => summary.companyStatus === 'active'),
    [summaries],
  );
  const selectedSummaries = activeSummaries.filter(summary => companyIds.has(summary.companyId));

  async function sendTemplate({ dueDate, frequency }: TemplateSendValues): Promise<void> {
    if (selectedSummaries.length === 0) {
      form.setError('companyIds', { message: t('send.companyRequired') });
      return;
    }
    const values = { ...getTodoText(template), dueDate, frequency, assigneeUserId: null };
    await session.enqueueAcrossCompanies(
      selectedSummaries.flatMap(({ companyId }) =>
        buildNewTodoMutations(values).map(mutation => ({ companyId, mutation })),
      ),
    );
    draftForm.clearDraft();
    showSuccess(t('send.created', { count: selectedSummaries.length }));
    navigation.goBack();
  }

  function submitForm(): Promise<void> {
    return runAction(async () => {
      // The button can still be tapped while the screen slides away.
      if (navigation.isFocused()) {
        await form.handleSubmit(sendTemplate)();
      }
    });
  }

  return { ...draftForm, activeSummaries, selectedSummaries, submitForm };
}
