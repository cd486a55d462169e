import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_FLAG_QUESTION_LENGTH } from '@footing/domain/transactions/limits';
import { flagQuestionSchema } from '@footing/domain/transactions/schemas';
import type { Transaction } from '@footing/domain/transactions/types';
import { useTransactionActions } from '../../hooks/transactions/useTransactionActions';
import type { SheetProps } from '../common/types';
import { TextEntrySheet } from './TextEntrySheet';

interface QuestionSheetProps extends SheetProps {
  /** The transactions that can be flagged. If a colleague flags them first, the sheet closes and keeps its draft. */
  transactions: readonly Transaction[];
  draftKey: string;
  onFlagged?: () => void;
}

export function QuestionSheet({ transactions, onFlagged, ...sheetProps }: QuestionSheetProps): ReactElement {
  const { t } = useTranslation('transactions');
  const { transitionFlags } = useTransactionActions();
  const { isVisible, onClose } = sheetProps;
  const isObsolete = isVisible && transactions.length === 0;

  useEffect(() => {
    if (isObsolete) {
      onClose();
    }
  }, [isObsolete, onClose]);

  return (
    <TextEntrySheet
      {...sheetProps}
      title={t('question.title', { count: transactions.length })}
      label={t('question.label')}
      placeholder={t('question.placeholder')}
      submitLabel={t('question.submit')}
      schema={flagQuestionSchema}
      maxLength={MAX_FLAG_QUESTION_LENGTH}
      phrases={[t('question.purpose'), t('question.receipt'), t('question.businessOrPersonal')]}
      onSubmit={question => transitionFlags(transactions, 'flagged', question)}
      onSubmitted={onFlagged}
    />
  );
}
