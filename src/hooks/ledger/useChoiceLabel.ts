import { useTranslation } from 'react-i18next';
import type { QuestionKind } from '@footing/domain/ledger/reading';
import type { ledgerReading } from '../../i18n/en/ledgerReading';

/** Returns a function that puts a question's value into the user's words. */
export function useChoiceLabel(): (kind: QuestionKind, value: string) => string {
  const { t } = useTranslation('ledger');
  return (kind, value) => {
    switch (kind) {
      case 'sheet':
      case 'accountName':
      case 'accountSelection':
      case 'cardAccountSelection':
        return value || t('question.unnamedAccount');
      case 'decimalSeparator':
        return t(value === '.' ? 'choices.decimalPoint' : 'choices.decimalComma');
      default:
        return t(`choices.${value as keyof typeof ledgerReading.choices}`);
    }
  };
}
