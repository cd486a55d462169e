import { useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { EMPTY_TODO_TEXT, isSameTodoText, TODO_TEXT_FIELD_NAMES } from '@footing/domain/staff/todoText';
import type { TodoTemplate, TodoText } from '@footing/domain/staff/types';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useSheet } from '../../hooks/useSheet';
import { selectTemplates } from '../../store/selectors/staffSelectors';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { FilterPills } from '../common/FilterPills';
import { SectionLabel } from '../common/SectionLabel';

/** Fills the enclosing `FormProvider` from a template. It asks first if that would replace typed text. */
export function TemplatePills(): ReactElement | null {
  const { t } = useTranslation('staff');
  const templates = useAppSelector(selectTemplates);
  const { control, getValues, setValue } = useFormContext<TodoText>();
  const { openSheet, sheetProps } = useSheet();
  const [chosenTemplate, setChosenTemplate] = useState<TodoTemplate | null>(null);
  const appliedTemplateId = useWatch({
    control,
    compute: (text: TodoText) => templates.find(template => isSameTodoText(template, text))?.id ?? null,
  });

  function applyTemplate(template: TodoTemplate): void {
    for (const name of TODO_TEXT_FIELD_NAMES) {
      setValue(name, template[name], { shouldValidate: true });
    }
  }

  function chooseTemplate(templateId: string): void {
    const template = templates.find(({ id }) => id === templateId);
    if (!template) {
      return;
    }
    const hasTypedText = ![EMPTY_TODO_TEXT, ...templates].some(text => isSameTodoText(text, getValues()));
    if (hasTypedText) {
      Keyboard.dismiss();
      setChosenTemplate(template);
      openSheet();
    } else {
      applyTemplate(template);
    }
  }

  if (templates.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel>{t('pills.title')}</SectionLabel>
      <FilterPills
        options={templates.map(({ id, name }) => ({ value: id, label: name }))}
        value={appliedTemplateId}
        onChange={chooseTemplate}
      />
      {chosenTemplate && (
        <ConfirmSheet
          {...sheetProps}
          title={t('pills.replaceTitle')}
          text={t('pills.replaceText', { name: chosenTemplate.name })}
          confirmLabel={t('pills.replace')}
          cancelLabel={t('pills.keep')}
          onConfirm={() => applyTemplate(chosenTemplate)}
        />
      )}
    </>
  );
}
