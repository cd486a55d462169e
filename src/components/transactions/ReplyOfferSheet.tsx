import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReplyOffer } from '../../hooks/transactions/useFlagAnswer';
import { useTransactionActions } from '../../hooks/transactions/useTransactionActions';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useFormatters } from '../../hooks/useFormatters';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { TransactionAmount } from './TransactionAmount';

const MAX_LISTED_COUNT = 20;

interface ReplyOfferSheetProps {
  payee: string;
  /** Null hides the sheet. */
  offer: ReplyOffer | null;
  onClose: () => void;
  onDismissed: () => void;
}

/** Offers to repeat a reply on the payee's other open flags with the same question. */
export function ReplyOfferSheet({ payee, offer, onClose, onDismissed }: ReplyOfferSheetProps): ReactElement {
  const { t } = useTranslation('transactions');
  const { formatDate } = useFormatters();
  const { answerFlags } = useTransactionActions();
  const transactions = offer?.transactions ?? [];
  const count = transactions.length;

  const repeatReply = useExclusiveAction(async () => {
    if (offer) {
      await answerFlags(offer.transactions, offer.reply);
    }
    onClose();
  });

  return (
    <BottomSheet
      isVisible={offer !== null}
      title={t('offer.title', { count })}
      text={t('offer.text', { count, payee })}
      onClose={onClose}
      onDismissed={onDismissed}
      footer={
        <>
          <Button label={t('offer.accept', { count })} onPress={repeatReply} />
          <Button label={t('offer.decline')} variant="soft" onPress={onClose} />
        </>
      }
    >
      <ListGroup>
        {transactions.slice(0, MAX_LISTED_COUNT).map(transaction => (
          <ListRow
            key={transaction.id}
            title={formatDate(transaction.date)}
            subtitle={transaction.account}
            trailing={<TransactionAmount transaction={transaction} />}
          />
        ))}
        {count > MAX_LISTED_COUNT && (
          <ListRow
            title={t('offer.unlisted', { count: count - MAX_LISTED_COUNT })}
            titleColor="textSecondary"
          />
        )}
      </ListGroup>
    </BottomSheet>
  );
}
