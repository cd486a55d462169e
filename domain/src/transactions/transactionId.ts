import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';

const ID_BYTE_COUNT = 16;

/** One `externalId` maps to one document, so concurrent or repeated imports cannot create duplicates. */
export function getTransactionId(companyId: string, externalId: string): string {
  return bytesToHex(sha256(`${companyId}/${externalId}`).subarray(0, ID_BYTE_COUNT));
}
