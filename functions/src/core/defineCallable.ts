import {
  onCall,
  type CallableFunction,
  type CallableOptions,
  type CallableRequest as HttpsRequest,
} from 'firebase-functions/v2/https';
import type { Schema } from 'yup';
import type { CallableName, CallableRequest, CallableResponse } from '@footing/domain/contracts';
import { DomainError } from '@footing/domain/errors';
import { parseInput } from '@footing/domain/validation';
import { toHttpsError } from './toHttpsError';

export type Callable<Response> = CallableFunction<unknown, Promise<Response>>;

interface CallableDefinition<Name extends CallableName> {
  schema: Schema<CallableRequest<Name>>;
  /** Secrets, memory and timeout. */
  options?: CallableOptions;
}

export function createCallable<Response>(
  options: CallableOptions,
  handleRequest: (request: HttpsRequest<unknown>) => Promise<Response>,
): Callable<Response> {
  return onCall(options, async request => {
    try {
      return await handleRequest(request);
    } catch (error) {
      throw toHttpsError(error);
    }
  });
}

export function requireCallerUserId(request: HttpsRequest<unknown>): string {
  if (!request.auth) {
    throw new DomainError('session-expired', 'The request has no valid ID token');
  }
  return request.auth.uid;
}

/** Defines a callable for signed-in users. The handler checks the caller's membership or role. */
export function defineCallable<Name extends CallableName>(
  { schema, options = {} }: CallableDefinition<Name>,
  handleRequest: (request: CallableRequest<Name>, callerUserId: string) => Promise<CallableResponse<Name>>,
): Callable<CallableResponse<Name>> {
  return createCallable(options, request => {
    const callerUserId = requireCallerUserId(request);
    return handleRequest(parseInput(schema, request.data), callerUserId);
  });
}

/** Defines a callable that needs no sign-in. */
export function definePublicCallable<Name extends CallableName>(
  { schema, options = {} }: CallableDefinition<Name>,
  handleRequest: (request: CallableRequest<Name>) => Promise<CallableResponse<Name>>,
): Callable<CallableResponse<Name>> {
  return createCallable(options, request => handleRequest(parseInput(schema, request.data)));
}
