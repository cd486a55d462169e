import type { TransactionErrorCode } from '@footing/domain/transactions/contracts';
import type { ErrorMessages } from '../ErrorMessages';

export const transactions = {};

export const transactionsErrors = {
  'flag-stale': 'Someone changed this flag first. Check the transaction and decide again.',
  'flags-skipped':
    '{{count, number}} transactions were left as they are, because someone changed them first.',
  'flags-skipped_one': '1 transaction was left as it is, because someone changed it first.',
  'flag-transition-not-allowed': "This flag can't be changed that way.",
  'flag-reply-required': 'Type an answer, change a detail or attach a receipt.',
  'flag-answer-superseded': 'The question about {{payee}} has changed. Your answer is saved in its history.',
  'flag-answer-superseded_none':
    'The question about {{payee}} was withdrawn. Your answer is saved in its history.',
  'flag-answer-superseded_answered':
    'The question about {{payee}} was already answered. Your answer is saved in its history.',
  'flag-answer-superseded_resolved':
    'The question about {{payee}} was already resolved. Your answer is saved in its history.',
  'transaction-edit-superseded': 'Someone made a newer change to {{payee}}. Yours is saved in its history.',
  'transaction-not-manual': 'This transaction comes from the ledger, so it can only be changed there.',
  'transaction-exists': 'This transaction was already added.',
} satisfies ErrorMessages<TransactionErrorCode>;
