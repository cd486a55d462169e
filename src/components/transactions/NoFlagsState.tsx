import FlagOff from 'lucide-react-native/icons/flag-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { selectLoadStatus } from '../../store/selectors/recordSelectors';
import { selectActionableFlagState } from '../../store/selectors/transactionSelectors';
import { EmptyState } from '../common/EmptyState';
import { LoadPlaceholder } from '../sync/LoadPlaceholder';

interface NoFlagsStateProps {
  /** False when flags that wait on someone else are listed below. */
  isOnlyContent: boolean;
  onShowAll: () => void;
}

/** Says that no flag waits on this user. */
export function NoFlagsState({ isOnlyContent, onShowAll }: NoFlagsStateProps): ReactElement {
  const { t } = useTranslation('transactions');
  const isNarrow = useIsNarrowLayout();
  const flagState = useAppSelector(selectActionableFlagState);
  const loadStatus = useAppSelector(state => selectLoadStatus(state, 'transactions', 'priority'));

  return (
    <LoadPlaceholder status={loadStatus}>
      <EmptyState
        icon={FlagOff}
        tone="success"
        title={t('flags.emptyTitle')}
        text={t(`flags.${flagState}.emptyText`)}
        action={isOnlyContent ? { label: t('flags.showAll'), onPress: onShowAll } : undefined}
        isCompact
        style={isOnlyContent && !isNarrow && styles.centered}
      />
    </LoadPlaceholder>
  );
}

const styles = StyleSheet.create({
  centered: { paddingTop: 96 },
});
