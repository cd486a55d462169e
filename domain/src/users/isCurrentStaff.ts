import type { User } from './types';

/** True for an admin, and for an accountant who still has a company. A departed accountant keeps the role. */
export function isCurrentStaff({ role, hasMembership }: User): boolean {
  return role === 'admin' || (role === 'accountant' && hasMembership);
}
