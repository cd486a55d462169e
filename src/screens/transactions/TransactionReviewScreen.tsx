import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CompanyStackHeader } from '../../components/company/CompanyStackHeader';
import { MissingTransaction } from '../../components/transactions/MissingTransaction';
import { ReviewResult } from '../../components/transactions/ReviewResult';
import { TransactionDetail } from '../../components/transactions/TransactionDetail';
import { useReviewRun } from '../../hooks/transactions/useReviewRun';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFeedback } from '../../hooks/useFeedback';
import type { StackRouteProps } from '../../navigation/types';
import { selectRecord } from '../../store/selectors/recordSelectors';

export function TransactionReviewScreen({
  navigation,
  route,
}: StackRouteProps<'TransactionReview'>): ReactElement {
  const { t } = useTranslation('transactions');
  const { hideToast } = useFeedback();
  const { transactionId, stepIndex, stepCount, completedCount, remainingCount, advanceStep, restartRun } =
    useReviewRun(route.params?.transactionId);
  const transaction = useAppSelector(state => selectRecord(state, 'transactions', transactionId));
  const position = t('review.position', { position: stepIndex + 1, total: stepCount });
  useAnnouncement(transactionId === undefined ? null : position);

  // An interrupted scan restores this route, and its receipt must reach the same transaction.
  useEffect(() => navigation.setParams({ transactionId }), [navigation, transactionId]);

  function completeStep(): void {
    // The next step is the confirmation. The action's toast would cover its position and Skip.
    hideToast();
    advanceStep();
  }

  if (transactionId === undefined) {
    return (
      <ReviewResult completedCount={completedCount} remainingCount={remainingCount} onRestart={restartRun} />
    );
  }

  const header = (
    <CompanyStackHeader title={position} action={{ label: t('review.skip'), onPress: advanceStep }} />
  );

  return transaction ? (
    <TransactionDetail
      key={transactionId}
      transaction={transaction}
      header={header}
      onFlagHandled={completeStep}
    />
  ) : (
    <MissingTransaction header={header} />
  );
}
