import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  MAX_NEXT_STEP_LENGTH,
  MAX_TODO_DESCRIPTION_LENGTH,
  MAX_TODO_TITLE_LENGTH,
} from '@footing/domain/limits';
import type { TodoText } from '@footing/domain/staff/types';
import { FormTextField } from '../common/FormTextField';

/** The title, description and next step of the enclosing `FormProvider`. */
export function TodoTextFields(): ReactElement {
  const { t } = useTranslation('todos');
  const { control, setFocus } = useFormContext<TodoText>();

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t('form.title')}
        placeholder={t('form.titlePlaceholder')}
        maxLength={MAX_TODO_TITLE_LENGTH}
        isWrapping
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('description')}
      />
      <FormTextField
        control={control}
        name="description"
        label={t('form.description')}
        placeholder={t('form.descriptionPlaceholder')}
        maxLength={MAX_TODO_DESCRIPTION_LENGTH}
        isOptional
        multiline
      />
      <FormTextField
        control={control}
        name="nextStep"
        label={t('nextStep')}
        placeholder={t('form.nextStepPlaceholder')}
        maxLength={MAX_NEXT_STEP_LENGTH}
        isOptional
        isWrapping
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
    </>
  );
}
