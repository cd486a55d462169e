import type { CallableRequest } from 'firebase-functions/v2/https';
import * as deployedFunctions from '../../functions/src';
import type { Callable } from '../../functions/src/core/defineCallable';

/**
 * Runs a deployed callable's handler in this process, signed out if `userId` is null. Unlike calls to the
 * emulator's single worker, these can overlap. A refusal rejects with the handler's HttpsError.
 */
export function runCallable(name: string, userId: string | null, data: unknown): Promise<unknown> {
  const callable: Callable<unknown> = Reflect.get(deployedFunctions, name);
  return callable.run({
    data,
    auth: userId === null ? undefined : { uid: userId },
  } as CallableRequest<unknown>);
}
