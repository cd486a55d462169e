import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectLoadStatus } from '../../store/selectors/recordSelectors';
import { selectCanManageTransactions } from '../../store/selectors/transactionSelectors';
import { EmptyState } from '../common/EmptyState';
import { SkeletonList } from '../common/SkeletonList';
import { LoadPlaceholder } from '../sync/LoadPlaceholder';

export function NoTransactionsState(): ReactElement {
  const { t } = useTranslation('transactions');
  const navigation = useAppNavigation();
  const loadStatus = useAppSelector(state => selectLoadStatus(state, 'transactions'));
  const canImport = useAppSelector(selectCanManageTransactions);

  return (
    <LoadPlaceholder status={loadStatus} skeleton={<SkeletonList rowCount={7} style={styles.skeleton} />}>
      <EmptyState
        icon={ArrowLeftRight}
        title={t('empty.title')}
        text={canImport ? t('empty.staffText') : t('empty.clientText')}
        action={
          canImport
            ? { label: t('menu.import'), onPress: () => navigation.navigate('LedgerImport') }
            : undefined
        }
        style={styles.emptyState}
      />
    </LoadPlaceholder>
  );
}

const styles = StyleSheet.create({
  skeleton: { marginTop: 8 },
  emptyState: { paddingTop: 72 },
});
