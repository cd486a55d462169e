import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createChunkedStorage } from './createChunkedStorage';

export const appStorage = createChunkedStorage(createAsyncStorage('footing'));

/** The adapters' own state, which belongs to no user and outlives a sign-out. */
export const installationStorage = createAsyncStorage('installation');
