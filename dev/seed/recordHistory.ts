import { HOUR_MS } from '@footing/domain/dates';
import type { MutationContext } from '@footing/domain/mutations';
import { isTombstone, type RecordChange } from '@footing/domain/records/collections';
import type { EpochMs } from '@footing/domain/records/types';
import { applyRecurrenceStart } from '@footing/domain/staff/recurrences';
import type { Frequency } from '@footing/domain/staff/types';
import { applyTodoTransition } from '@footing/domain/todos/todoChanges';
import type { Todo, TodoStatus } from '@footing/domain/todos/types';
import { applyAnswer, applyFlagTransitions } from '@footing/domain/transactions/flags';
import type { Transaction } from '@footing/domain/transactions/types';
import { generateId } from '../fixtures/builders';
import { getChangedRecords } from '../fixtures/mutationContext';
import type { CompanySeed } from './CompanySeed';
import { getRelativeDate } from './relativeDates';

interface Flag {
  question: string;
  flaggedAt: EpochMs;
  answer?: string;
  isResolved?: boolean;
}

function buildContext(seed: CompanySeed, role: 'client' | 'accountant', now: EpochMs): MutationContext {
  const { id: userId, displayName } = seed[role];
  return { mutationId: generateId(), companyId: seed.company.id, actor: { userId, displayName, role }, now };
}

function applyChanges(seed: CompanySeed, target: Todo | Transaction, changes: RecordChange[]): void {
  for (const change of changes) {
    if (change.collection !== 'comments') {
      Object.assign(target, change.record);
    } else if (!isTombstone(change.record)) {
      seed.comments.push(change.record);
    }
  }
}

/** Changes `todo` in place and adds the system comments, by the server's own rules. */
export function addStatusChange(seed: CompanySeed, todo: Todo, toStatus: TodoStatus, now: EpochMs): void {
  const context = buildContext(seed, toStatus === 'submitted' ? 'client' : 'accountant', now);
  const { statusVersion, nextStep } = todo;
  applyChanges(seed, todo, applyTodoTransition(todo, { toStatus, statusVersion, nextStep }, context));
}

/** Changes `transaction` in place and adds the system comments, by the server's own rules. */
export function addFlag(seed: CompanySeed, transaction: Transaction, flag: Flag): void {
  function getTarget(): { transactionId: string; flagVersion: number } {
    return { transactionId: transaction.id, flagVersion: transaction.flagVersion };
  }

  function transitionFlag(toState: 'flagged' | 'resolved', question: string | null, now: EpochMs): void {
    const payload = { targets: [getTarget()], toState, question };
    const { changes } = applyFlagTransitions([transaction], payload, buildContext(seed, 'accountant', now));
    applyChanges(seed, transaction, changes);
  }

  transitionFlag('flagged', flag.question, flag.flaggedAt);
  if (flag.answer) {
    const context = buildContext(seed, 'client', flag.flaggedAt + 3 * HOUR_MS);
    const { changes } = applyAnswer(transaction, { ...getTarget(), answer: flag.answer }, false, context);
    applyChanges(seed, transaction, changes);
  }
  if (flag.isResolved) {
    transitionFlag('resolved', null, flag.flaggedAt + 20 * HOUR_MS);
  }
}

/** Makes `todo` the first period of a recurrence. */
export function addRecurrence(seed: CompanySeed, todo: Todo, frequency: Frequency): void {
  const recurrenceId = generateId();
  const changes = applyRecurrenceStart(
    { recurrenceId, frequency, todo, previousRecurrence: undefined, today: getRelativeDate(0) },
    buildContext(seed, 'accountant', todo.createdAt),
  );
  seed.todoRecurrences.push(...getChangedRecords(changes, 'todoRecurrences'));
  todo.recurrenceId = recurrenceId;
}
