import { RECORD_SCREEN_COLLECTIONS, type LinkTarget } from '@footing/domain/notifications/appLinks';
import type { RootState } from '../createAppStore';
import { selectActiveCompanyId, selectSummaries } from './accountSelectors';
import { selectRecord } from './recordSelectors';

export function selectHasCompany(state: RootState, companyId: string): boolean {
  return selectSummaries(state).some(summary => summary.companyId === companyId);
}

/** True while the phone lacks the company of `target`, or that company is active and lacks the record. */
export function selectIsTargetMissing(state: RootState, target: LinkTarget): boolean {
  if (target.companyId !== selectActiveCompanyId(state)) {
    return !selectHasCompany(state, target.companyId);
  }
  return (
    target.recordId !== undefined &&
    !selectRecord(state, RECORD_SCREEN_COLLECTIONS[target.screen], target.recordId)
  );
}
