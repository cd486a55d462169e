import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../device';

export const appStorage: KeyValueStorage = createAsyncStorage('footing');

/** The adapters' own state, which belongs to no user and outlives a sign-out. */
export const installationStorage = createAsyncStorage('installation');
