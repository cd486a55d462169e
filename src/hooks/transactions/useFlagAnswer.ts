import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { hasFlagReply } from '@footing/domain/transactions/flags';
import { flagAnswerSchema } from '@footing/domain/transactions/schemas';
import { findSimilarFlags, getFlagReply, type FlagReply } from '@footing/domain/transactions/suggestions';
import type { Transaction } from '@footing/domain/transactions/types';
import { selectUserId } from '../../store/selectors/accountSelectors';
import { selectOpenFlags } from '../../store/selectors/summarySelectors';
import { selectHasReceipt } from '../../store/selectors/transactionSelectors';
import { findValidationMessage } from '../../utils/findValidationMessage';
import { useAppSelector } from '../useAppSelector';
import { useExclusiveAction } from '../useExclusiveAction';
import { useAnswerDraft } from './useAnswerDraft';
import { useTransactionActions } from './useTransactionActions';

/** A reply that was just sent, and the other open flags that it could also answer. */
export interface ReplyOffer {
  reply: FlagReply;
  transactions: Transaction[];
}

export interface FlagAnswerForm {
  answer: string;
  /** A key of the `validation` namespace, or translated text. */
  error: string | undefined;
  changeAnswer: (answer: string) => void;
  submitAnswer: () => Promise<void>;
}

export function useFlagAnswer(
  transaction: Transaction,
  onAnswered: (offer: ReplyOffer) => void,
): FlagAnswerForm {
  const { t } = useTranslation('errors');
  const { answerFlags } = useTransactionActions();
  const userId = useAppSelector(selectUserId);
  const openFlags = useAppSelector(selectOpenFlags);
  const hasReceipt = useAppSelector(state => selectHasReceipt(state, transaction));
  const [draft, setDraft] = useAnswerDraft(transaction.id);
  const [wasRefused, setWasRefused] = useState(false);
  const answer = draft?.answer ?? '';

  function findError(): string | undefined {
    return hasFlagReply(transaction, answer, hasReceipt)
      ? findValidationMessage(flagAnswerSchema, answer)
      : t('flag-reply-required');
  }

  const submitAnswer = useExclusiveAction(async () => {
    const isValid = findError() === undefined;
    setWasRefused(!isValid);
    const reply = getFlagReply(transaction, answer.trim(), userId);
    if (isValid && (await answerFlags([transaction], reply))) {
      setDraft(undefined);
      Keyboard.dismiss();
      onAnswered({ reply, transactions: findSimilarFlags(transaction, reply, openFlags) });
    }
  });

  return {
    answer,
    error: wasRefused ? findError() : undefined,
    changeAnswer: text =>
      setDraft(text === '' ? undefined : { answer: text, flagVersion: transaction.flagVersion }),
    submitAnswer,
  };
}
