import { getEditTime } from '@footing/domain/transactions/fieldEdits';
import { canTransitionFlag } from '@footing/domain/transactions/flags';
import { drawPercentChance } from '../randomChoices';
import { enqueueWith, pickRecord, type Operation } from './Operation';

export const transactionOperations: Operation[] = [
  {
    name: 'editTransaction',
    weight: 22,
    runOperation: enqueueWith(context => {
      const transaction = pickRecord(context, 'transactions');
      if (!transaction) {
        return undefined;
      }
      const category = drawPercentChance(context.random, 20) ? pickRecord(context, 'categories') : undefined;
      const fields = { description: context.text, ...(category && { categoryId: category.id }) };
      const editedAt = getEditTime(transaction, fields, context.session.getServerTime());
      return [{ type: 'editTransaction', payload: { transactionId: transaction.id, fields, editedAt } }];
    }),
  },
  {
    name: 'transitionFlag',
    weight: 12,
    role: 'accountant',
    runOperation: enqueueWith(context => {
      const toState = context.random.pickItem(['flagged', 'flagged', 'flagged', 'resolved', 'none'] as const);
      const transaction = pickRecord(context, 'transactions', ({ flagState }) =>
        canTransitionFlag(flagState, toState, 'accountant'),
      );
      const targets = transaction && [
        { transactionId: transaction.id, flagVersion: transaction.flagVersion },
      ];
      const question = toState === 'flagged' ? context.text : null;
      return targets && [{ type: 'transitionFlags', payload: { targets, toState, question } }];
    }),
  },
  {
    name: 'answerFlag',
    weight: 3,
    role: 'client',
    runOperation: enqueueWith(context => {
      const transaction = pickRecord(context, 'transactions', ({ flagState }) => flagState === 'flagged');
      return (
        transaction && [
          {
            type: 'answerFlag',
            payload: {
              transactionId: transaction.id,
              flagVersion: transaction.flagVersion,
              answer: context.text,
            },
          },
        ]
      );
    }),
  },
];
