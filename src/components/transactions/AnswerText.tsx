import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Transaction } from '@footing/domain/transactions/types';
import { useClassificationName } from '../../hooks/transactions/useClassificationName';
import { joinDetails } from '../../utils/joinDetails';
import { AppText, type AppTextProps } from '../common/AppText';

interface AnswerTextProps extends AppTextProps {
  transaction: Transaction;
}

/** The client's answer, or the edit or receipt that stands for it. */
export function AnswerText({ transaction, ...textProps }: AnswerTextProps): ReactElement {
  const { flagAnswer, hasClientEdit, description } = transaction;
  const { t } = useTranslation('transactions');
  const categoryName = useClassificationName(transaction, 'categoryId');
  const dimensionName = useClassificationName(transaction, 'dimensionId');
  const details = joinDetails([categoryName, dimensionName, description]) || t('uncategorized');

  return (
    <AppText variant="bodyMedium" color={flagAnswer ? 'text' : 'textSecondary'} {...textProps}>
      {flagAnswer ?? (hasClientEdit ? t('answer.byEdit', { details }) : t('answer.byReceipt'))}
    </AppText>
  );
}
