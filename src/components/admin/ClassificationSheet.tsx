import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_CATEGORY_CODE_LENGTH, MAX_CLASSIFICATION_NAME_LENGTH } from '@footing/domain/admin/limits';
import { DIMENSION_TYPES } from '@footing/domain/admin/types';
import {
  useClassificationForm,
  type ClassificationFormOptions,
} from '../../hooks/admin/useClassificationForm';
import { createStyles } from '../../theme/createStyles';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { Field } from '../common/Field';
import { FilterPills } from '../common/FilterPills';
import { FormTextField } from '../common/FormTextField';
import { Notice } from '../common/Notice';

export function ClassificationSheet(props: ClassificationFormOptions): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const styles = useStyles();
  const { collection, record, isVisible, onClose } = props;
  const {
    form,
    initialValues,
    hasDraft,
    action: saving,
    archiving,
    submitForm,
    toggleArchived,
  } = useClassificationForm(props);
  const { control } = form;
  const typeField = useController({ control, name: 'type' }).field;
  // A closed sheet leaves no sign of its draft, which could otherwise be mistaken for the saved values.
  const [isDraftRestored, setIsDraftRestored] = useState(hasDraft);
  const hasCode = collection === 'categories';
  const error = saving.error ?? archiving.error;

  function discardDraft(): void {
    form.reset(initialValues);
    setIsDraftRestored(false);
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      // The sheet stays open until the server has answered, because a refusal is shown under its field.
      onClose={() => !saving.isRunning && !archiving.isRunning && onClose()}
      title={record ? t(`${collection}.editTitle`) : t(`${collection}.newTitle`)}
      footer={
        <>
          {error && <Notice tone="danger" text={error.message} />}
          <View style={styles.buttons}>
            {record && (
              <Button
                label={record.archived ? t('lists.restore') : t('lists.archive')}
                icon={record.archived ? ArchiveRestore : Archive}
                variant="soft"
                isLoading={archiving.isRunning}
                isDisabled={saving.isRunning}
                onPress={() => toggleArchived(record)}
                style={styles.button}
              />
            )}
            <Button
              label={t('common:save')}
              isLoading={saving.isRunning}
              isDisabled={archiving.isRunning}
              onPress={submitForm}
              style={styles.button}
            />
          </View>
        </>
      }
    >
      {isDraftRestored && (
        <Notice
          tone="primary"
          text={t('lists.draftRestored')}
          action={{ label: t('common:discard'), onPress: discardDraft }}
        />
      )}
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

const useStyles = createStyles(({ spacing }) => ({
  // One row leaves room for the fields above a small phone's keyboard.
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '48%' },
}));
