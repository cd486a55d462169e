import { useTranslation } from 'react-i18next';
import { splitIntoChunks } from '@footing/domain/arrays';
import type { Mutation } from '@footing/domain/mutations';
import { pickChangedFields } from '@footing/domain/pickChangedFields';
import type { FlagTarget, StaffFlagState } from '@footing/domain/transactions/contracts';
import { getEditTime } from '@footing/domain/transactions/fieldEdits';
import { MAX_FLAG_TARGET_COUNT } from '@footing/domain/transactions/limits';
import { getReplyEdits, type FlagReply } from '@footing/domain/transactions/suggestions';
import type { EditableFields, Transaction } from '@footing/domain/transactions/types';
import { useEnqueue } from '../useEnqueue';
import { useEnqueueWithToast } from '../useEnqueueWithToast';
import { useUserSession } from '../useUserSession';

/** Each action resolves false if the phone could not save it. */
interface TransactionActions {
  editFields(transaction: Transaction, fields: Partial<EditableFields>): Promise<boolean>;
  answerFlags(transactions: readonly Transaction[], reply: FlagReply): Promise<boolean>;
  transitionFlags(
    transactions: readonly Transaction[],
    toState: StaffFlagState,
    question?: string,
  ): Promise<boolean>;
}

function getFlagTarget({ id, flagVersion }: Transaction): FlagTarget {
  return { transactionId: id, flagVersion };
}

export function useTransactionActions(): TransactionActions {
  const { t } = useTranslation('transactions');
  const session = useUserSession();
  const enqueueMutations = useEnqueue();
  const enqueueWithToast = useEnqueueWithToast();

  /** Returns no mutation if no field changes. */
  function buildEditMutations(transaction: Transaction, newFields: Partial<EditableFields>): Mutation[] {
    const fields = pickChangedFields(transaction, newFields);
    const editedAt = getEditTime(transaction, fields, session.getServerTime());
    return Object.keys(fields).length > 0
      ? [{ type: 'editTransaction', payload: { transactionId: transaction.id, fields, editedAt } }]
      : [];
  }

  return {
    async editFields(transaction, fields) {
      const mutations = buildEditMutations(transaction, fields);
      return mutations.length === 0 || enqueueMutations(mutations);
    },

    answerFlags(transactions, reply) {
      const mutations = transactions.flatMap((transaction): Mutation[] => [
        ...buildEditMutations(transaction, getReplyEdits(transaction, reply)),
        { type: 'answerFlag', payload: { ...getFlagTarget(transaction), answer: reply.answer } },
      ]);
      return enqueueWithToast(mutations, t('toast.answered', { count: transactions.length }));
    },

    transitionFlags(transactions, toState, question) {
      const mutations = splitIntoChunks(transactions.map(getFlagTarget), MAX_FLAG_TARGET_COUNT).map(
        (targets): Mutation => ({
          type: 'transitionFlags',
          payload: { targets, toState, question: question ?? null },
        }),
      );
      return enqueueWithToast(mutations, t(`toast.${toState}`, { count: transactions.length }));
    },
  };
}
