import { getMemberName } from '@footing/domain/companies/membership';
import type { CompanySummary } from '@footing/domain/companies/types';
import type { User } from '@footing/domain/users/types';
import type { RootState } from '../createAppStore';
import { createAppSelector } from './createAppSelector';
import type { LoadStatus } from './recordSelectors';

const NO_SUMMARIES: CompanySummary[] = [];

export function selectUserId(state: RootState): string {
  return state.session.userId;
}

export function selectUser(state: RootState): User | null {
  return state.account.user;
}

export function selectDisplayName(state: RootState): string {
  return state.account.user ? getMemberName(state.account.user) : '';
}

export function selectIsAdmin(state: RootState): boolean {
  return state.account.user?.role === 'admin';
}

export function selectSummaries(state: RootState): CompanySummary[] {
  return state.account.summaries ?? NO_SUMMARIES;
}

export function selectHasSeveralCompanies(state: RootState): boolean {
  return selectSummaries(state).length > 1;
}

/** `complete` once the profile and the companies are known, and the selected company is active. */
export function selectAccountLoadStatus(state: RootState): LoadStatus {
  const { user, summaries, selectedCompanyId, hasLoadError } = state.account;
  if (user !== null && summaries !== null) {
    return selectedCompanyId === selectActiveCompanyId(state) ? 'complete' : 'loading';
  }
  if (selectIsOffline(state)) {
    return 'offline';
  }
  return hasLoadError ? 'error' : 'loading';
}

export function selectActiveCompanyId(state: RootState): string | null {
  return state.replica.companyId;
}

/** Changes with every recount. Prefer a selector of the one field that a component needs. */
export const selectActiveSummary = createAppSelector(
  [selectSummaries, selectActiveCompanyId],
  (summaries, companyId) => summaries.find(summary => summary.companyId === companyId),
);

export function selectCompanyName(state: RootState): string {
  return selectActiveSummary(state)?.companyName ?? '';
}

export function selectCurrency(state: RootState): string {
  return selectActiveSummary(state)?.currency ?? 'USD';
}

/** A person is a client everywhere or staff everywhere. */
export function selectIsStaff(state: RootState): boolean {
  return selectSummaries(state)[0]?.role === 'accountant';
}

export function selectIsReadOnly(state: RootState): boolean {
  return selectActiveSummary(state)?.companyStatus === 'inactive';
}

export function selectIsOffline(state: RootState): boolean {
  return state.connection.status === 'offline';
}
