import { useIsFocused } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_TEMPLATE_NAME_LENGTH } from '@footing/domain/staff/limits';
import { ActionRow } from '../../components/common/ActionRow';
import { Card } from '../../components/common/Card';
import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { FormTextField } from '../../components/common/FormTextField';
import { ListGroup } from '../../components/common/ListGroup';
import { Screen } from '../../components/common/Screen';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { SectionLabel } from '../../components/common/SectionLabel';
import { StackHeader } from '../../components/common/StackHeader';
import { SubmitFooter } from '../../components/common/SubmitFooter';
import { DraftFormHeader } from '../../components/company/DraftFormHeader';
import { ConnectionRequiredBanner } from '../../components/sync/ConnectionRequiredBanner';
import { HeaderBanner } from '../../components/sync/HeaderBanner';
import { TodoTextFields } from '../../components/todos/TodoTextFields';
import { useTemplateForm } from '../../hooks/staff/useTemplateForm';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useSheet } from '../../hooks/useSheet';
import type { StackRouteProps } from '../../navigation/types';
import { selectTemplate } from '../../store/selectors/staffSelectors';

export function TemplateFormScreen({ route }: StackRouteProps<'TodoTemplateForm'>): ReactElement {
  const { templateId } = route.params;
  const { t } = useTranslation('staff');
  const isFocused = useIsFocused();
  const template = useAppSelector(state => selectTemplate(state, templateId));
  const deleteSheet = useSheet();
  const { form, hasDraft, clearDraft, action, isDeleting, submitForm, deleteTemplate } = useTemplateForm(
    `templateForm/${templateId ?? 'new'}`,
    template,
  );
  const wasDeletedByColleague = templateId !== undefined && !template && !isDeleting && isFocused;

  const header = (
    <>
      <DraftFormHeader
        title={t(templateId ? 'templates.edit' : 'templates.new')}
        hasDraft={hasDraft}
        clearDraft={clearDraft}
        renderHeader={props => <StackHeader {...props} subtitle={t('templates.subtitle')} />}
      />
      <ConnectionRequiredBanner text={t('templates.needsConnection')} />
      {wasDeletedByColleague && <HeaderBanner tone="warning" text={t('templates.deletedWhileEditing')} />}
    </>
  );

  return (
    <Screen
      header={header}
      footer={
        <SubmitFooter
          label={t(templateId ? 'templates.save' : 'templates.create')}
          action={action}
          isDisabled={isDeleting}
          onPress={submitForm}
        />
      }
    >
      <ScreenScrollView>
        <Card>
          <FormTextField
            control={form.control}
            name="name"
            label={t('templates.name')}
            placeholder={t('templates.namePlaceholder')}
            hint={t('templates.nameHint')}
            maxLength={MAX_TEMPLATE_NAME_LENGTH}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('title')}
          />
        </Card>
        <SectionLabel>{t('templates.todoSection')}</SectionLabel>
        <Card>
          <FormProvider {...form}>
            <TodoTextFields />
          </FormProvider>
        </Card>
        {template && (
          <ListGroup>
            <ActionRow
              icon={Trash}
              label={t('templates.delete')}
              isDestructive
              isLoading={isDeleting}
              onPress={deleteSheet.openSheet}
            />
          </ListGroup>
        )}
      </ScreenScrollView>
      {templateId ? (
        <ConfirmSheet
          {...deleteSheet.sheetProps}
          title={t('templates.deleteTitle')}
          text={t('templates.deleteText')}
          confirmLabel={t('templates.deleteConfirm')}
          isDestructive
          onConfirm={() => deleteTemplate(templateId)}
        />
      ) : null}
    </Screen>
  );
}
