import type { CommonErrorCode } from '@footing/domain/contracts';
import type { ErrorMessages } from '../ErrorMessages';
import { accountErrors } from './account';
import { adminErrors } from './admin';
import { authErrors } from './auth';
import { documentsErrors } from './documents';
import { ledgerErrors } from './ledger';
import { notificationsErrors } from './notifications';
import { staffErrors } from './staff';
import { todosErrors } from './todos';
import { transactionsErrors } from './transactions';

const commonErrors = {
  offline: "You're offline. Check your connection and try again.",
  'server-unavailable': "We can't reach Footing right now. Check your connection and try again.",
  unexpected: 'Something went wrong. Try again.',
  'invalid-request': "Some of these details weren't accepted. Check them and try again.",
  'session-expired': 'Your session has ended. Sign in again to continue.',
  'permission-denied': "You don't have permission to do that.",
  'not-a-member': 'You no longer have access to this company.',
  'membership-ended': 'You no longer have access to {{companyName}}.',
  'role-not-allowed': "Your role in this company doesn't allow that.",
  'company-inactive': "This company is inactive, so its records can't be changed.",
  'record-not-found': 'This item no longer exists.',
  'record-not-found_categories': 'This category no longer exists.',
  'record-not-found_comments': 'This comment no longer exists.',
  'record-not-found_companies': 'This company no longer exists.',
  'record-not-found_dimensions': 'This dimension no longer exists.',
  'record-not-found_documents': 'This document was deleted.',
  'record-not-found_memberships': 'This person is no longer in the company.',
  'record-not-found_messages': 'This message no longer exists.',
  'record-not-found_todos': 'This to-do was deleted.',
  'record-not-found_transactions': 'This transaction was deleted.',
  'record-not-found_users': 'This account no longer exists.',
  'storage-full': "We couldn't save this on your phone. Free up some space and try again.",
  'storage-full_disk': "Your phone's storage is full. Free up some space and try again.",
} satisfies ErrorMessages<CommonErrorCode>;

export const errors = {
  ...commonErrors,
  ...accountErrors,
  ...adminErrors,
  ...authErrors,
  ...documentsErrors,
  ...ledgerErrors,
  ...notificationsErrors,
  ...staffErrors,
  ...todosErrors,
  ...transactionsErrors,
};
