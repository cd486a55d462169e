import { httpsCallable } from 'firebase/functions';
import type { CallableName, CallableRequest, CallableResponse } from '@footing/domain/contracts';
import { DomainError } from '@footing/domain/errors';
import type { AppDependencies } from '../platform/AppDependencies';
import { throwDomainError, toDomainError } from './firebaseErrors';
import { REQUEST_TIMEOUT_MS } from './withTimeout';

/** The callables whose responses become files on the phone. */
const FILE_CALLABLE_NAMES: CallableName[] = ['getDownloadUrl', 'exportDocuments', 'exportTransactions'];

export type ServerConnection = Pick<AppDependencies, 'getFirebase' | 'connectivity'>;

export interface CallOptions {
  timeoutMs?: number;
}

export function requireNetwork({ connectivity }: ServerConnection): void {
  if (!connectivity.isConnected()) {
    throw new DomainError('offline', 'The device has no network connection');
  }
}

/** Calls a callable whose contract the caller supplies. Rejects only with a DomainError. */
export async function sendCallableRequest<Response>(
  connection: ServerConnection,
  name: string,
  request: unknown,
  { timeoutMs = REQUEST_TIMEOUT_MS }: CallOptions = {},
): Promise<Response> {
  requireNetwork(connection);
  const { auth, functions } = connection.getFirebase();
  const sendRequest = httpsCallable<unknown, Response>(functions, name, { timeout: timeoutMs });
  const caller = auth.currentUser;
  try {
    return (await sendRequest(request)).data;
  } catch (error) {
    const domainError = toDomainError(error);
    if (domainError.code !== 'session-expired' || !caller) {
      throw domainError;
    }
    // The SDK omits the token when its refresh fails, so `unauthenticated` counts only with a fresh token.
    await caller.getIdToken(true).catch(throwDomainError);
    if (auth.currentUser?.uid !== caller.uid) {
      throw domainError;
    }
    return (await sendRequest(request).catch(throwDomainError)).data;
  }
}

/** Calls a callable of the `Callables` contract. Rejects only with a DomainError. */
export async function callFunction<Name extends CallableName>(
  connection: ServerConnection,
  name: Name,
  request: CallableRequest<Name>,
  options?: CallOptions,
): Promise<CallableResponse<Name>> {
  const { auth } = connection.getFirebase();
  const callerUserId = auth.currentUser?.uid;
  const response = await sendCallableRequest<CallableResponse<Name>>(connection, name, request, options);
  const hasCallerSignedOut = callerUserId !== undefined && auth.currentUser?.uid !== callerUserId;
  // The sign-out has erased the caller's files, and nothing would remove this one.
  if (hasCallerSignedOut && FILE_CALLABLE_NAMES.includes(name)) {
    throw new DomainError('session-expired', `userId=${callerUserId} signed out during callable=${name}`);
  }
  return response;
}
