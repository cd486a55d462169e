import type { CallableName, CallableResponse } from '@footing/domain/contracts';
import { DomainError } from '@footing/domain/errors';
import type { MutationResponse, MutationType } from '@footing/domain/mutations';
import type { User } from '@footing/domain/users/types';
import { generateId } from '../../dev/fixtures/builders';
import { getFunctionUrl, getServiceUrl } from '../../dev/services/ServiceAddresses';
import { callAdmin } from './admin/callAdmin';
import { getTestAddresses } from './environment';
import { postJson, readSuccessBody, sendJson } from './http';

type Caller = Pick<User, 'id'>;

const idTokensByUserId = new Map<string, string>();

/** A user keeps their first token, as a phone does for an hour, also after losing access. */
export async function getIdToken(user: Caller): Promise<string> {
  const cachedToken = idTokensByUserId.get(user.id);
  if (cachedToken) {
    return cachedToken;
  }
  const authUrl = getServiceUrl(getTestAddresses(), 'auth');
  const { idToken } = await postJson(
    `${authUrl}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=emulator-api-key`,
    { token: await callAdmin('createCustomToken', user.id), returnSecureToken: true },
  );
  idTokensByUserId.set(user.id, idToken);
  return idToken;
}

async function callFunction(caller: Caller | null, name: string, data: unknown) {
  const headers = caller ? { Authorization: `Bearer ${await getIdToken(caller)}` } : undefined;
  const response = await sendJson(getFunctionUrl(getTestAddresses(), name), { data }, headers);
  if (!response.ok && response.headers.get('Content-Type')?.includes('json')) {
    const { message, details } = JSON.parse(await response.text()).error;
    throw new DomainError(details?.code ?? 'unexpected', message, details?.params);
  }
  return JSON.parse(await readSuccessBody(response)).result;
}

/** Calls over HTTP, signed out if `caller` is null. A refusal rejects with its `code` and `params`. */
export function callAs<Name extends CallableName>(
  caller: Caller | null,
  name: Name,
  data: unknown = {},
): Promise<CallableResponse<Name>> {
  return callFunction(caller, name, data);
}

/** Sends a mutation as the outbox does. Repeat a `mutationId` to replay it. */
export function callMutation(
  caller: Caller | null,
  type: MutationType,
  companyId: string,
  payload: object,
  mutationId = generateId(),
): Promise<MutationResponse> {
  return callFunction(caller, type, { ...payload, companyId, mutationId });
}
