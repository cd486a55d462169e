import { callFunction } from './callFunction';

jest.mock('firebase/functions', () => ({ httpsCallable: () => async () => ({ data: 'response' }) }));

let auth;

function startCall(name) {
  const connection = { getFirebase: () => ({ auth }), connectivity: { isConnected: () => true } };
  return callFunction(connection, name, {});
}

beforeEach(() => {
  auth = { currentUser: { uid: 'client-1' } };
});

describe('callFunction', () => {
  it('resolves a download URL while its caller is signed in', async () => {
    expect(await startCall('getDownloadUrl')).toBe('response');
  });

  it.each([
    ['its caller has signed out', null],
    ['another user has signed in', { uid: 'client-2' }],
  ])('discards a download URL that arrives after %s', async (_description, currentUser) => {
    const call = startCall('getDownloadUrl');

    auth.currentUser = currentUser;

    await expect(call).rejects.toMatchObject({ code: 'session-expired' });
  });

  it('resolves an account deletion that has signed its caller out', async () => {
    const call = startCall('deleteAccount');

    auth.currentUser = null;

    expect(await call).toBe('response');
  });
});
