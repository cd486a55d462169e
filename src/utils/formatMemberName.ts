import { getMemberName } from '@footing/domain/companies/membership';
import type { Membership } from '@footing/domain/companies/types';
import { addEmailBreakPoints } from './addEmailBreakPoints';

/** Like `getMemberName`, for display: the address of a person without a name can wrap between its parts. */
export function formatMemberName(member: Pick<Membership, 'displayName' | 'email'>): string {
  return member.displayName || addEmailBreakPoints(getMemberName(member));
}
