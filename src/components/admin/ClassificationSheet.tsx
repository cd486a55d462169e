import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_CATEGORY_CODE_LENGTH, MAX_CLASSIFICATION_NAME_LENGTH } from '@footing/domain/admin/limits';
import { DIMENSION_TYPES } from '@footing/domain/admin/types';
import {
  useClassificationForm,
  type ClassificationFormOptions,
} from '../../hooks/admin/useClassificationForm';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { Field } from '../common/Field';
import { FilterPills } from '../common/FilterPills';
import { FormTextField } from '../common/FormTextField';
import { Notice } from '../common/Notice';
import { SubmitFooter } from '../common/SubmitFooter';

export function ClassificationSheet(props: ClassificationFormOptions): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const { collection, record, isVisible, onClose } = props;
  const { form, action: saving, archiving, submitForm, toggleArchived } = useClassificationForm(props);
  const { control } = form;
  const typeField = useController({ control, name: 'type' }).field;
  const hasCode = collection === 'categories';

  return (
    <BottomSheet
      isVisible={isVisible}
      // The sheet stays open until the server has answered, because a refusal is shown under its field.
      onClose={() => !saving.isRunning && !archiving.isRunning && onClose()}
      title={record ? t(`${collection}.editTitle`) : t(`${collection}.newTitle`)}
      footer={
        <>
          {archiving.error && <Notice tone="danger" text={archiving.error.message} />}
          <SubmitFooter label={t('common:save')} action={saving} onPress={submitForm} />
          {record && (
            <Button
              label={record.archived ? t('lists.restore') : t('lists.archive')}
              icon={record.archived ? ArchiveRestore : Archive}
              variant="soft"
              isLoading={archiving.isRunning}
              onPress={() => toggleArchived(record)}
            />
          )}
        </>
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('lists.name')}
        maxLength={MAX_CLASSIFICATION_NAME_LENGTH}
        autoFocus={!record}
        autoComplete="off"
        enterKeyHint={hasCode ? 'next' : 'done'}
        submitBehavior={hasCode ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={hasCode ? () => form.setFocus('code') : undefined}
      />
      {hasCode ? (
        <FormTextField
          control={control}
          name="code"
          label={t('categories.code')}
          hint={t('categories.codeHint')}
          isOptional
          maxLength={MAX_CATEGORY_CODE_LENGTH}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          keyboardType="numbers-and-punctuation"
          enterKeyHint="done"
          onSubmitEditing={() => submitForm()}
        />
      ) : (
        <Field label={t('dimensions.type')}>
          <FilterPills
            options={DIMENSION_TYPES.map(type => ({ value: type, label: t(`dimensionTypes.${type}`) }))}
            value={typeField.value}
            onChange={typeField.onChange}
          />
        </Field>
      )}
    </BottomSheet>
  );
}
