import type { Transaction } from 'firebase-admin/firestore';
import type { Schema } from 'yup';
import type { AdminCallables } from '@footing/domain/admin/contracts';
import type { CallableRequest } from '@footing/domain/contracts';
import { parseInput } from '@footing/domain/validation';
import { requireAdmin } from '../core/authorization';
import { createCallable, requireCallerUserId, type Callable } from '../core/defineCallable';
import { getDatabase } from '../core/firebase';

/** The role is read inside the transaction, so nothing commits after the caller has lost it. */
export function runAdminTransaction<Result>(
  callerUserId: string,
  applyChange: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return getDatabase().runTransaction(async transaction => {
    await requireAdmin(callerUserId, transaction);
    return applyChange(transaction);
  });
}

/** Defines an admin's callable that consists of one transaction and has no result. */
export function defineAdminChange<Name extends keyof AdminCallables>(
  schema: Schema<CallableRequest<Name>>,
  applyChange: (request: CallableRequest<Name>, transaction: Transaction) => Promise<void>,
): Callable<null> {
  return createCallable({}, async httpsRequest => {
    const callerUserId = requireCallerUserId(httpsRequest);
    const request = parseInput(schema, httpsRequest.data);
    await runAdminTransaction(callerUserId, transaction => applyChange(request, transaction));
    return null;
  });
}
