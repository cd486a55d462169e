import { formatDecimalAmount } from '@footing/domain/money';
import type { Classifications } from '@footing/domain/transactions/classifications';
import type { FlagTarget, TransactionMutations } from '@footing/domain/transactions/contracts';
import { applyEdit } from '@footing/domain/transactions/fieldEdits';
import { applyAnswer, applyFlagTransitions } from '@footing/domain/transactions/flags';
import {
  applyCorrection,
  applyCreation,
  applyDeletion,
} from '@footing/domain/transactions/manualTransactions';
import { getTransactionId } from '@footing/domain/transactions/transactionId';
import type { EditableFields, LedgerFields, Transaction } from '@footing/domain/transactions/types';
import { i18n } from '../../i18n/i18n';
import type { MutationDefinitions, MutationOrdering, RecordView } from './MutationDefinition';
import { getChangeOrdering, getNewRecordKeys, getTransitionOrdering } from './orderingKeys';
import { sendToCallable } from './senders';

function getTransactionOrdering({ transactionId }: { transactionId: string }): MutationOrdering {
  return getChangeOrdering('transactions', [transactionId]);
}

function findClassifications(view: RecordView, fieldSets: Partial<EditableFields>[]): Classifications {
  return {
    categories: fieldSets.flatMap(({ categoryId }) => view.findRecord('categories', categoryId ?? '') ?? []),
    dimensions: fieldSets.flatMap(
      ({ dimensionId }) => view.findRecord('dimensions', dimensionId ?? '') ?? [],
    ),
  };
}

function findTargets(view: RecordView, targets: FlagTarget[]): Transaction[] {
  return targets.flatMap(({ transactionId }) => view.findRecord('transactions', transactionId) ?? []);
}

function findPayee(view: RecordView, transactionId: string): string | undefined {
  return view.findRecord('transactions', transactionId)?.payee;
}

function joinLines(...lines: (string | null | undefined)[]): string {
  return lines.filter(Boolean).join('\n');
}

function describeLedgerFields({ payee, amountCents, date, account }: Partial<LedgerFields>): string {
  return joinLines(payee, amountCents === undefined ? null : formatDecimalAmount(amountCents), date, account);
}

export const transactionMutations: MutationDefinitions<TransactionMutations> = {
  editTransaction: {
    getOrdering: getTransactionOrdering,
    getOptimisticChanges(payload, view, context) {
      const transaction = view.requireRecord('transactions', payload.transactionId);
      const classifications = findClassifications(view, [transaction, payload.fields]);
      // Only the server clamps the edit time. The phone's estimate of now can be behind it.
      const now = Math.max(context.now, payload.editedAt);
      return applyEdit(transaction, payload, classifications, { ...context, now }).changes;
    },
    sendToServer: sendToCallable,
    describeItem({ transactionId, fields }, view) {
      const { categories, dimensions } = findClassifications(view, [fields]);
      return {
        title: i18n.t('transactions:outbox.edit'),
        text: joinLines(
          findPayee(view, transactionId),
          fields.description,
          categories[0]?.name,
          dimensions[0]?.name,
        ),
      };
    },
  },

  answerFlag: {
    getOrdering: getTransactionOrdering,
    getOptimisticChanges(payload, view, context) {
      const transaction = view.requireRecord('transactions', payload.transactionId);
      // A newer flagVersion can be the result of this very answer, so only the server can call it superseded.
      if (transaction.flagVersion !== payload.flagVersion) {
        return [];
      }
      // The screen enqueues an answer only after it has found a reply, which may be a receipt.
      const hasReceipt = true;
      return applyAnswer(transaction, payload, hasReceipt, context).changes;
    },
    sendToServer: sendToCallable,
    describeItem: ({ transactionId, answer }, view) => ({
      title: i18n.t('transactions:outbox.answer'),
      text: joinLines(findPayee(view, transactionId), answer),
    }),
  },

  transitionFlags: {
    getOrdering: ({ targets }) =>
      getTransitionOrdering(
        'transactions',
        targets.map(target => target.transactionId),
      ),
    getOptimisticChanges: (payload, view, context) =>
      applyFlagTransitions(findTargets(view, payload.targets), payload, context).changes,
    sendToServer: sendToCallable,
    describeItem({ targets, toState, question }, view) {
      const payee = targets.length === 1 ? findTargets(view, targets)[0]?.payee : null;
      return {
        title: i18n.t(`transactions:outbox.${toState}`, { count: targets.length }),
        text: joinLines(payee, question),
      };
    },
    rebasePayload: (payload, view) => ({
      ...payload,
      targets: payload.targets.map(({ transactionId, flagVersion }) => ({
        transactionId,
        flagVersion: view.findRecord('transactions', transactionId)?.flagVersion ?? flagVersion,
      })),
    }),
  },

  createTransaction: {
    isCreation: true,
    getOrdering: ({ externalId }, companyId) => ({
      provides: getNewRecordKeys('transactions', getTransactionId(companyId, externalId)),
    }),
    getOptimisticChanges: (payload, _view, context) => applyCreation(payload, context),
    sendToServer: sendToCallable,
    describeItem: ({ fields }) => ({
      title: i18n.t('transactions:outbox.create'),
      text: describeLedgerFields(fields),
    }),
  },

  correctTransaction: {
    getOrdering: getTransactionOrdering,
    getOptimisticChanges: ({ transactionId, fields }, view, context) =>
      applyCorrection(view.requireRecord('transactions', transactionId), fields, context),
    sendToServer: sendToCallable,
    describeItem: ({ transactionId, fields }, view) => ({
      title: i18n.t('transactions:outbox.edit'),
      text: describeLedgerFields({ payee: findPayee(view, transactionId), ...fields }),
    }),
  },

  deleteTransaction: {
    getOrdering: getTransactionOrdering,
    getOptimisticChanges: ({ transactionId }, view, context) =>
      applyDeletion(
        view.requireRecord('transactions', transactionId),
        { comments: [], documents: [] },
        context,
      ),
    sendToServer: sendToCallable,
    describeItem: ({ transactionId }, view) => ({
      title: i18n.t('transactions:outbox.delete'),
      text: findPayee(view, transactionId) ?? '',
    }),
  },
};
