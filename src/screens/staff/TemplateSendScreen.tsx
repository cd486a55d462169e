import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { FormProvider, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TodoTemplate } from '@footing/domain/staff/types';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { NotFoundState } from '../../components/common/NotFoundState';
import { Screen } from '../../components/common/Screen';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { SectionLabel } from '../../components/common/SectionLabel';
import { DraftFormHeader } from '../../components/company/DraftFormHeader';
import { CompaniesField } from '../../components/staff/CompaniesField';
import { FirmStackHeader } from '../../components/staff/FirmStackHeader';
import { RepeatField } from '../../components/staff/RepeatField';
import { DueDateField } from '../../components/todos/DueDateField';
import { useTemplateSendForm } from '../../hooks/staff/useTemplateSendForm';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useToday } from '../../hooks/useToday';
import type { StackRouteProps } from '../../navigation/types';
import { selectTemplate } from '../../store/selectors/staffSelectors';
import { createStyles } from '../../theme/createStyles';

export function TemplateSendScreen({ navigation, route }: StackRouteProps<'TodoTemplateSend'>): ReactElement {
  const { t } = useTranslation('staff');
  const template = useAppSelector(state => selectTemplate(state, route.params.templateId));

  return template ? (
    <TemplateSendForm template={template} />
  ) : (
    <Screen header={<FirmStackHeader title={t('send.title')} onBack={navigation.goBack} />}>
      <ScreenScrollView>
        <NotFoundState
          title={t('templates.notFoundTitle')}
          text={t('templates.notFoundText')}
          onBack={navigation.goBack}
        />
      </ScreenScrollView>
    </Screen>
  );
}

function TemplateSendForm({ template }: { template: TodoTemplate }): ReactElement {
  const { t } = useTranslation('staff');
  const styles = useStyles();
  const today = useToday();
  const { form, hasDraft, clearDraft, activeSummaries, selectedSummaries, submitForm } =
    useTemplateSendForm(template);
  const companies = useController({ control: form.control, name: 'companyIds' });

  return (
    <Screen
      header={
        <DraftFormHeader
          title={t('send.title')}
          hasDraft={hasDraft}
          clearDraft={clearDraft}
          renderHeader={props => <FirmStackHeader {...props} subtitle={template.name} />}
        />
      }
      footer={
        <Button
          icon={Send}
          label={t('send.submit', { count: selectedSummaries.length })}
          onPress={submitForm}
        />
      }
    >
      <ScreenScrollView>
        <Card>
          <CompaniesField
            summaries={activeSummaries}
            selectedSummaries={selectedSummaries}
            onChange={companyIds => companies.field.onChange(companyIds.length > 0 ? companyIds : null)}
            error={companies.fieldState.error?.message}
          />
          <FormProvider {...form}>
            <DueDateField minimumDate={today} />
            <RepeatField />
          </FormProvider>
        </Card>
        <SectionLabel>{t('templates.todoSection')}</SectionLabel>
        <Card style={styles.preview}>
          <AppText role="heading" variant="section">
            {template.title}
          </AppText>
          {template.description ? <AppText color="textSecondary">{template.description}</AppText> : null}
          {template.nextStep ? (
            <AppText>{t('send.nextStep', { nextStep: template.nextStep })}</AppText>
          ) : null}
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  preview: { gap: spacing.sm },
}));
