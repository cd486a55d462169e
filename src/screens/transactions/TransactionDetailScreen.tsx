import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CompanyStackHeader } from '../../components/company/CompanyStackHeader';
import { MissingTransaction } from '../../components/transactions/MissingTransaction';
import { TransactionDetail } from '../../components/transactions/TransactionDetail';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useScreenRecord } from '../../hooks/useScreenRecord';
import type { StackRouteProps } from '../../navigation/types';
import { selectCanManageTransactions } from '../../store/selectors/transactionSelectors';

export function TransactionDetailScreen({
  navigation,
  route,
}: StackRouteProps<'TransactionDetail'>): ReactElement {
  const { transactionId } = route.params;
  const { t } = useTranslation(['transactions', 'common']);
  const transaction = useScreenRecord('transactions', transactionId);
  const canCorrect = useAppSelector(selectCanManageTransactions) && transaction?.source === 'manual';

  const editAction = {
    label: t('common:edit'),
    onPress: () => navigation.navigate('TransactionForm', { transactionId }),
  };
  const header = (
    <CompanyStackHeader title={t('detail.title')} action={canCorrect ? editAction : undefined} />
  );

  return transaction ? (
    <TransactionDetail
      key={transactionId}
      transaction={transaction}
      header={header}
      onFlagHandled={() => navigation.goBack()}
    />
  ) : (
    <MissingTransaction header={header} />
  );
}
