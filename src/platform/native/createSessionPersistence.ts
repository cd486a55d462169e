import { getReactNativePersistence, type Persistence, type ReactNativeAsyncStorage } from 'firebase/auth';
import { createKeychainStorage } from './createKeychainStorage';

// Firebase's React Native build exports this function, but the package publishes its browser typings.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

export function createSessionPersistence(): Persistence {
  return getReactNativePersistence(createKeychainStorage());
}
