import { readCompanyRecords } from '../readCompanyRecords';

/** Accepts a null id, which finds nothing. */
export type Lookup<Value> = ReadonlyMap<string | null, Value>;

export function indexById<Item extends { id: string }>(items: Item[]): Lookup<Item> {
  return new Map(items.map(item => [item.id, item]));
}

/** By user id. Includes removed members, whose names stay on what they wrote. */
export async function readMemberNames(companyId: string): Promise<Lookup<string | null>> {
  const memberships = await readCompanyRecords('memberships', companyId);
  return new Map(memberships.map(({ userId, displayName, email }) => [userId, displayName || email]));
}
