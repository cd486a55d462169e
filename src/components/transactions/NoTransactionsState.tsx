import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectIsReadOnly, selectIsStaff } from '../../store/selectors/accountSelectors';
import { selectLoadStatus } from '../../store/selectors/recordSelectors';
import { EmptyState } from '../common/EmptyState';
import { SkeletonList } from '../common/SkeletonList';
import { LoadPlaceholder } from '../sync/LoadPlaceholder';

export function NoTransactionsState(): ReactElement {
  const { t } = useTranslation('transactions');
  const navigation = useAppNavigation();
  const loadStatus = useAppSelector(state => selectLoadStatus(state, 'transactions'));
  const isStaff = useAppSelector(selectIsStaff);
  const isReadOnly = useAppSelector(selectIsReadOnly);
  const isNarrow = useIsNarrowLayout();
  const action = isStaff
    ? { label: t('menu.import'), onPress: () => navigation.navigate('LedgerImport') }
    : { label: t('empty.uploadReceipt'), onPress: () => navigation.navigate('Upload', { kind: 'receipt' }) };

  return (
    <LoadPlaceholder status={loadStatus} skeleton={<SkeletonList rowCount={7} style={styles.skeleton} />}>
      <EmptyState
        icon={ArrowLeftRight}
        title={t('empty.title')}
        text={isStaff && !isReadOnly ? t('empty.staffText') : t('empty.clientText')}
        action={isReadOnly ? undefined : action}
        style={!isNarrow && styles.centered}
      />
    </LoadPlaceholder>
  );
}

const styles = StyleSheet.create({
  skeleton: { marginTop: 8 },
  centered: { paddingTop: 72 },
});
