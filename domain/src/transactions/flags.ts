import type { MembershipRole } from '../companies/types';
import { DomainError } from '../errors';
import type { MutationContext, MutationResponse } from '../mutations';
import type { RecordChange } from '../records/collections';
import type { StaffFlagState, TransactionMutations } from './contracts';
import { buildTransactionChanges } from './history';
import type { FlagState, Transaction } from './types';

interface FlagTransition {
  fromState: FlagState;
  toState: FlagState;
  role: MembershipRole;
}

const FLAG_TRANSITIONS: readonly FlagTransition[] = [
  { fromState: 'none', toState: 'flagged', role: 'accountant' },
  { fromState: 'flagged', toState: 'none', role: 'accountant' },
  { fromState: 'flagged', toState: 'answered', role: 'client' },
  { fromState: 'answered', toState: 'resolved', role: 'accountant' },
  { fromState: 'answered', toState: 'flagged', role: 'accountant' },
  { fromState: 'resolved', toState: 'flagged', role: 'accountant' },
];

export const EMPTY_FLAG_FIELDS = {
  flagQuestion: null,
  flaggedBy: null,
  flaggedAt: null,
  flagAnswer: null,
  answeredBy: null,
  answeredAt: null,
  hasClientEdit: false,
} satisfies Partial<Transaction>;

export function canTransitionFlag(fromState: FlagState, toState: FlagState, role: MembershipRole): boolean {
  return FLAG_TRANSITIONS.some(
    transition =>
      transition.fromState === fromState && transition.toState === toState && transition.role === role,
  );
}

/** "Reviewed" needs an answer, an edit or a receipt. */
export function hasFlagReply(transaction: Transaction, answer: string, hasReceipt: boolean): boolean {
  return answer.trim() !== '' || transaction.hasClientEdit || hasReceipt;
}

function transitionFlag(
  transaction: Transaction,
  toState: FlagState,
  text: string | null,
  context: MutationContext,
  commentIndex = 0,
): RecordChange[] {
  const { actor, now } = context;
  if (!canTransitionFlag(transaction.flagState, toState, actor.role)) {
    throw new DomainError(
      'flag-transition-not-allowed',
      `role=${actor.role} cannot change flagState=${transaction.flagState} to toState=${toState}`,
    );
  }
  const fieldsByState: Record<FlagState, Partial<Transaction>> = {
    none: EMPTY_FLAG_FIELDS,
    flagged: { ...EMPTY_FLAG_FIELDS, flagQuestion: text, flaggedBy: actor.userId, flaggedAt: now },
    answered: { flagAnswer: text, answeredBy: actor.userId, answeredAt: now },
    resolved: {},
  };
  return buildTransactionChanges(
    {
      ...transaction,
      ...fieldsByState[toState],
      flagState: toState,
      flagVersion: transaction.flagVersion + 1,
    },
    [{ type: 'flagChanged', flagState: toState, text }],
    context,
    commentIndex,
  );
}

/** An answer to a flag that has changed since is kept in the history and changes no state. */
export function applyAnswer(
  transaction: Transaction,
  { flagVersion, answer }: TransactionMutations['answerFlag'],
  hasReceipt: boolean,
  context: MutationContext,
): MutationResponse {
  const text = answer || null;
  if (flagVersion !== transaction.flagVersion) {
    return {
      changes: buildTransactionChanges(transaction, [{ type: 'answerSuperseded', text }], context),
      warning: {
        code: 'flag-answer-superseded',
        params: { payee: transaction.payee, context: transaction.flagState },
      },
    };
  }
  if (!hasFlagReply(transaction, answer, hasReceipt)) {
    throw new DomainError(
      'flag-reply-required',
      `transactionId=${transaction.id} has no answer, edit or receipt`,
    );
  }
  return { changes: transitionFlag(transaction, 'answered', text, context), warning: null };
}

/** A colleague who resolved or withdrew the flag first did the same work. One who flagged it asked something else. */
function isAlreadyInState(transaction: Transaction, toState: StaffFlagState): boolean {
  return toState !== 'flagged' && transaction.flagState === toState;
}

/** Applies the transition to each target that is unchanged since the user saw it, and reports the others. */
export function applyFlagTransitions(
  transactions: readonly Transaction[],
  { targets, toState, question }: TransactionMutations['transitionFlags'],
  context: MutationContext,
): MutationResponse {
  const text = toState === 'flagged' ? question : null;
  const changes: RecordChange[] = [];
  let completedCount = 0;
  const transactionsById = new Map(transactions.map(transaction => [transaction.id, transaction]));
  for (const [targetIndex, { transactionId, flagVersion }] of targets.entries()) {
    const transaction = transactionsById.get(transactionId);
    if (!transaction) {
      continue;
    }
    // A target that is listed twice is applied once.
    transactionsById.delete(transactionId);
    if (isAlreadyInState(transaction, toState)) {
      completedCount += 1;
    } else if (transaction.flagVersion === flagVersion) {
      changes.push(...transitionFlag(transaction, toState, text, context, targetIndex));
      completedCount += 1;
    }
  }
  if (completedCount === 0) {
    throw new DomainError(
      'flag-stale',
      `Each of targets.length=${targets.length} is deleted or has another flagVersion`,
    );
  }
  const skippedCount = targets.length - completedCount;
  return {
    changes,
    warning: skippedCount > 0 ? { code: 'flags-skipped', params: { count: skippedCount } } : null,
  };
}
