export function getMembershipId(companyId: string, userId: string): string {
  return `${companyId}_${userId}`;
}
