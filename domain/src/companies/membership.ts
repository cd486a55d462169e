import type { Membership } from './types';

export function getMembershipId(companyId: string, userId: string): string {
  return `${companyId}_${userId}`;
}

/** A person who has not entered a name appears under their e-mail address. */
export function getMemberName({ displayName, email }: Pick<Membership, 'displayName' | 'email'>): string {
  return displayName || email || '';
}
