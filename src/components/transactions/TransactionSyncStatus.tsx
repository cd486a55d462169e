import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectIsOffline } from '../../store/selectors/accountSelectors';
import { selectFailedCount, selectRecordOutboxItem } from '../../store/selectors/outboxSelectors';
import { Card } from '../common/Card';
import { RecordSyncStatus } from '../sync/RecordSyncStatus';

/** A transaction's unsent change: a card that names a refused one, or "Pending" while sending is delayed. */
export function TransactionSyncStatus({ transactionId }: { transactionId: string }): ReactElement | null {
  const isFailed = useAppSelector(
    state => selectRecordOutboxItem(state, 'transactions', transactionId)?.status === 'failed',
  );
  // Online, "Pending" would show for an instant after each edit and shift the rows under the finger.
  const isSyncDelayed = useAppSelector(state => selectIsOffline(state) || selectFailedCount(state) > 0);

  if (isFailed) {
    return (
      <Card>
        <RecordSyncStatus collection="transactions" id={transactionId} hasTitle />
      </Card>
    );
  }
  return isSyncDelayed ? (
    <RecordSyncStatus collection="transactions" id={transactionId} style={styles.centered} />
  ) : null;
}

const styles = StyleSheet.create({
  centered: { alignSelf: 'center', alignItems: 'center' },
});
