import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Transaction } from '@footing/domain/transactions/types';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectRecords } from '../../store/selectors/recordSelectors';
import { ListGroup } from '../common/ListGroup';
import { SectionLabel } from '../common/SectionLabel';
import { HistoryRow } from './HistoryRow';

/** Every transition and edit, newest first. */
export function TransactionHistory({ transaction }: { transaction: Transaction }): ReactElement | null {
  const { id: transactionId, currency } = transaction;
  const { t } = useTranslation('transactions');
  const comments = useAppSelector(state => selectRecords(state, 'comments'));
  const history = useMemo(
    () => comments.filter(comment => comment.transactionId === transactionId).reverse(),
    [comments, transactionId],
  );

  return history.length === 0 ? null : (
    <>
      <SectionLabel>{t('history.title')}</SectionLabel>
      <ListGroup>
        {history.map(comment =>
          comment.event && comment.event.type !== 'statusChanged' ? (
            <HistoryRow key={comment.id} comment={comment} event={comment.event} currency={currency} />
          ) : null,
        )}
      </ListGroup>
    </>
  );
}
