import { MAX_COMMIT_DELAY_MS, type CompanyRecord } from './types';

type RecordVersion = Pick<CompanyRecord, 'updatedAt' | 'revision'>;

/**
 * Tells whether `candidate` was committed after `stored`. Within `MAX_COMMIT_DELAY_MS`, only the revisions
 * are in commit order. Beyond it, `updatedAt` decides, so that a record restored from a backup is accepted.
 */
export function isNewerVersion(candidate: RecordVersion, stored: RecordVersion): boolean {
  const isWithinCommitDelay = Math.abs(candidate.updatedAt - stored.updatedAt) < MAX_COMMIT_DELAY_MS;
  if (
    isWithinCommitDelay &&
    candidate.revision &&
    stored.revision &&
    candidate.revision !== stored.revision
  ) {
    return candidate.revision > stored.revision;
  }
  return candidate.updatedAt > stored.updatedAt;
}
