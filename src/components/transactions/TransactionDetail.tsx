import Check from 'lucide-react-native/icons/check';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ScrollView } from 'react-native';
import type { Transaction } from '@footing/domain/transactions/types';
import { useFlagAnswer, type ReplyOffer } from '../../hooks/transactions/useFlagAnswer';
import { useAppSelector } from '../../hooks/useAppSelector';
import { DOUBLE_TAP_INTERVAL_MS } from '../../hooks/useDoubleTapGuard';
import { selectIsReadOnly, selectIsStaff } from '../../store/selectors/accountSelectors';
import { Button } from '../common/Button';
import { FadeIn } from '../common/FadeIn';
import { Screen } from '../common/Screen';
import { ScreenScrollView } from '../common/ScreenScrollView';
import { AnswerField } from './AnswerField';
import { FlagExchange } from './FlagExchange';
import { ReplyOfferSheet } from './ReplyOfferSheet';
import { StaffFlagActions } from './StaffFlagActions';
import { TransactionSections } from './TransactionSections';
import { TransactionSummary } from './TransactionSummary';
import { TransactionSyncStatus } from './TransactionSyncStatus';
import { UnsentAnswerNotice } from './UnsentAnswerNotice';

interface TransactionDetailProps {
  transaction: Transaction;
  header: ReactNode;
  /** Called when the user has done their part on the flag. */
  onFlagHandled: () => void;
}

/** The whole screen of one transaction, on its own or as a step of a review run. */
export function TransactionDetail({
  transaction,
  header,
  onFlagHandled,
}: TransactionDetailProps): ReactElement {
  const { id, payee, flagState } = transaction;
  const { t } = useTranslation('transactions');
  const isStaff = useAppSelector(selectIsStaff);
  const isReadOnly = useAppSelector(selectIsReadOnly);
  const scrollViewRef = useRef<ScrollView>(null);
  // In a review run the next transaction appears under the finger, where a double tap would complete it unseen.
  const [isAppearing, setIsAppearing] = useState(true);
  const [replyOffer, setReplyOffer] = useState<ReplyOffer | null>(null);
  const answerForm = useFlagAnswer(transaction, offer =>
    offer.transactions.length > 0 ? setReplyOffer(offer) : onFlagHandled(),
  );
  const canAnswer = !isStaff && !isReadOnly && flagState === 'flagged';

  useEffect(() => {
    const timer = setTimeout(() => setIsAppearing(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  function submitAnswer(): void {
    // A refusal shows under the answer field.
    scrollViewRef.current?.scrollTo({ y: 0 });
    void answerForm.submitAnswer();
  }

  function renderFooter(): ReactNode {
    if (isStaff && !isReadOnly) {
      return (
        <StaffFlagActions
          transaction={transaction}
          isDisabled={isAppearing}
          onAnswerHandled={onFlagHandled}
        />
      );
    }
    return (
      canAnswer && (
        <Button label={t('action.reviewed')} icon={Check} isDisabled={isAppearing} onPress={submitAnswer} />
      )
    );
  }

  return (
    <Screen header={header} footer={renderFooter()}>
      <FadeIn style={styles.content}>
        <ScreenScrollView ref={scrollViewRef}>
          <TransactionSummary transaction={transaction} />
          <TransactionSyncStatus transactionId={id} />
          {flagState !== 'flagged' && <UnsentAnswerNotice transactionId={id} />}
          {flagState !== 'none' && (
            <FlagExchange transaction={transaction}>
              {canAnswer && <AnswerField form={answerForm} />}
            </FlagExchange>
          )}
          <TransactionSections transaction={transaction} />
        </ScreenScrollView>
      </FadeIn>
      <ReplyOfferSheet
        payee={payee}
        offer={replyOffer}
        onClose={() => setReplyOffer(null)}
        onDismissed={onFlagHandled}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
