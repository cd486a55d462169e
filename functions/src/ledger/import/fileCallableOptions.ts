import type { CallableOptions } from 'firebase-functions/v2/https';

/** A file at the limits needs several hundred megabytes, so an instance reads one file at a time. */
export const FILE_CALLABLE_OPTIONS: CallableOptions = { memory: '1GiB', concurrency: 1, timeoutSeconds: 300 };
