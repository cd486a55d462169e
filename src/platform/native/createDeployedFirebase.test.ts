import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { createDeployedFirebase } from './createDeployedFirebase';

jest.mock('firebase/app', () => ({ initializeApp: jest.fn(() => 'app') }));
jest.mock('firebase/auth', () => ({
  initializeAuth: jest.fn(),
  getReactNativePersistence: storage => ({ storage }),
}));
jest.mock('firebase/firestore', () => ({ getFirestore: jest.fn() }));
jest.mock('firebase/functions', () => ({ getFunctions: jest.fn() }));
jest.mock('./createKeychainStorage', () => ({ createKeychainStorage: () => 'keychain' }));

const OPTIONS = { projectId: 'footing-production', apiKey: 'api-key' };

afterEach(() => jest.clearAllMocks());

describe('createDeployedFirebase', () => {
  it('does not start the SDK before the first call', () => {
    createDeployedFirebase(OPTIONS);

    expect(initializeApp).not.toHaveBeenCalled();
  });

  it('starts the SDK once', () => {
    const getFirebase = createDeployedFirebase(OPTIONS);

    getFirebase();
    getFirebase();

    expect(initializeApp.mock.calls).toEqual([[OPTIONS]]);
  });

  it('persists the session in the keychain', () => {
    createDeployedFirebase(OPTIONS)();

    expect(initializeAuth).toHaveBeenCalledWith('app', { persistence: { storage: 'keychain' } });
  });
});
