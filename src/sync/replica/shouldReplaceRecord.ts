import isDeepEqual from 'fast-deep-equal';
import { isNewerVersion } from '@footing/domain/records/isNewerVersion';
import type { CompanyRecord } from '@footing/domain/records/types';

/**
 * After an `updateDoc`, the SDK gives its cached copy the new `updatedAt` and `revision`, although that copy
 * can lack a concurrent change. The listener then delivers the server's copy, so it wins a tie.
 */
export function shouldReplaceRecord(
  storedRecord: CompanyRecord,
  incomingRecord: CompanyRecord,
  isFromListener: boolean,
): boolean {
  return isFromListener
    ? !isNewerVersion(storedRecord, incomingRecord) && !isDeepEqual(storedRecord, incomingRecord)
    : isNewerVersion(incomingRecord, storedRecord);
}
