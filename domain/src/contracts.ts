import type { AccountCallables, AccountErrorCode } from './account/contracts';
import type { AdminCallables, AdminErrorCode } from './admin/contracts';
import type { AuthCallables, AuthErrorCode } from './auth/contracts';
import type { DocumentCallables, DocumentErrorCode, DocumentMutations } from './documents/contracts';
import type { LedgerCallables, LedgerErrorCode } from './ledger/contracts';
import type { MessageMutations } from './messages/contracts';
import type { NotificationCallables, NotificationErrorCode } from './notifications/contracts';
import type { EpochMs } from './records/types';
import type { StaffCallables, StaffErrorCode, StaffMutations } from './staff/contracts';
import type { TodoErrorCode, TodoMutations } from './todos/contracts';
import type {
  TransactionCallables,
  TransactionErrorCode,
  TransactionMutations,
} from './transactions/contracts';

/** The payload of each mutation type. Mutations go through the outbox. */
export interface MutationPayloads
  extends TodoMutations, TransactionMutations, DocumentMutations, MessageMutations, StaffMutations {}

/** The request and response of each callable that needs a connection and bypasses the outbox. */
export interface Callables
  extends
    AuthCallables,
    AccountCallables,
    AdminCallables,
    DocumentCallables,
    LedgerCallables,
    NotificationCallables,
    StaffCallables,
    TransactionCallables {
  getServerTime: { request: Record<string, never>; response: { now: EpochMs } };
}

export type CallableName = keyof Callables;
export type CallableRequest<Name extends CallableName> = Callables[Name]['request'];
export type CallableResponse<Name extends CallableName> = Callables[Name]['response'];

export type CommonErrorCode =
  | 'offline'
  | 'server-unavailable'
  | 'unexpected'
  | 'invalid-request'
  | 'session-expired'
  | 'permission-denied'
  | 'not-a-member'
  | 'membership-ended'
  | 'role-not-allowed'
  | 'company-inactive'
  | 'record-not-found'
  | 'storage-full';

export type ErrorCode =
  | CommonErrorCode
  | AuthErrorCode
  | AccountErrorCode
  | AdminErrorCode
  | DocumentErrorCode
  | LedgerErrorCode
  | NotificationErrorCode
  | StaffErrorCode
  | TodoErrorCode
  | TransactionErrorCode;
