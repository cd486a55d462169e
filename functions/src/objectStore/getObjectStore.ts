import { getSetting } from '../core/settings';
import type { ObjectStore } from './ObjectStore';
import { S3ObjectStore } from './S3ObjectStore';

/** The `secrets` option of every function that calls `getObjectStore`. */
export const OBJECT_STORE_SECRETS = ['OBJECT_STORE_SECRET_ACCESS_KEY'];

export function getObjectStore(): ObjectStore {
  return new S3ObjectStore({
    endpoint: getSetting('OBJECT_STORE_ENDPOINT'),
    bucket: getSetting('OBJECT_STORE_BUCKET'),
    region: getSetting('OBJECT_STORE_REGION'),
    accessKeyId: getSetting('OBJECT_STORE_ACCESS_KEY_ID'),
    secretAccessKey: getSetting('OBJECT_STORE_SECRET_ACCESS_KEY'),
  });
}
