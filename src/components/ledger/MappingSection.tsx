import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  COLUMN_FIELDS,
  OPTION_BY_QUESTION_KIND,
  type ColumnField,
  type LedgerOptions,
  type LedgerQuestion,
} from '@footing/domain/ledger/reading';
import type { LedgerPreview } from '@footing/domain/ledger/types';
import { useChoiceLabel } from '../../hooks/ledger/useChoiceLabel';
import { ActionRow } from '../common/ActionRow';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { ListGroup } from '../common/ListGroup';
import { SectionLabel } from '../common/SectionLabel';
import { ValueRow } from '../common/ValueRow';
import { ColumnRow } from './ColumnRow';
import { DefaultCurrencyRow } from './DefaultCurrencyRow';
import { QuestionForm } from './QuestionForm';

const MAX_LISTED_VALUE_COUNT = 3;

interface MappingSectionProps {
  preview: LedgerPreview;
  onChange: (options: LedgerOptions) => void;
}

/** Shows how each column was read and each question answered. Every row opens its choices. */
export function MappingSection({ preview, onChange }: MappingSectionProps): ReactElement {
  const { t } = useTranslation(['ledger', 'common']);
  const getChoiceLabel = useChoiceLabel();
  const [isExpanded, setIsExpanded] = useState(false);
  const [editedQuestion, setEditedQuestion] = useState<LedgerQuestion | null>(null);

  const hasAccountColumn = typeof preview.mapping.account === 'number';
  const mainFields: ColumnField[] = [
    'date',
    'payee',
    'amount',
    ...(hasAccountColumn ? (['account'] as const) : []),
  ];
  const otherFields = isExpanded ? COLUMN_FIELDS.filter(field => !mainFields.includes(field)) : [];
  const shownQuestions = preview.questions.filter(
    ({ kind, isOpen }) => !isOpen && (isExpanded || OPTION_BY_QUESTION_KIND[kind] in preview.options),
  );

  function describeAnswer({ kind, selectedValues }: LedgerQuestion): string {
    return selectedValues.length > MAX_LISTED_VALUE_COUNT
      ? t('mapping.accountCount', { count: selectedValues.length })
      : selectedValues.map(value => getChoiceLabel(kind, value)).join(', ') || t('common:none');
  }

  function renderColumnRow(field: ColumnField): ReactElement {
    return (
      <ColumnRow key={field} field={field} preview={preview} onChange={columns => onChange({ columns })} />
    );
  }

  function submitAnswer(options: LedgerOptions): void {
    setEditedQuestion(null);
    onChange(options);
  }

  return (
    <>
      <SectionLabel>{t('mapping.title')}</SectionLabel>
      <ListGroup>
        {mainFields.map(renderColumnRow)}
        {shownQuestions.map(question => (
          <ValueRow
            key={question.kind}
            label={t(`questions.${question.kind}.label`)}
            value={describeAnswer(question)}
            icon={ChevronDown}
            onPress={() => setEditedQuestion(question)}
          />
        ))}
        {isExpanded && (
          <DefaultCurrencyRow
            currency={preview.options.currency}
            onChange={currency => onChange({ currency })}
          />
        )}
        {otherFields.map(renderColumnRow)}
        <ActionRow
          label={t(isExpanded ? 'mapping.fewer' : 'mapping.more')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </ListGroup>
      {preview.isMappingRemembered && (
        <AppText variant="caption" color="textSecondary" align="center">
          {t('mapping.remembered')}
        </AppText>
      )}
      <BottomSheet
        isVisible={editedQuestion !== null}
        onClose={() => setEditedQuestion(null)}
        title={editedQuestion ? t(`questions.${editedQuestion.kind}.title`) : undefined}
        text={editedQuestion ? t(`questions.${editedQuestion.kind}.text`) : undefined}
      >
        {editedQuestion && (
          <QuestionForm question={editedQuestion} preview={preview} onAnswer={submitAnswer} />
        )}
      </BottomSheet>
    </>
  );
}
