import { recountCompany } from './recountCompany';
import { storeRecount } from './storeRecount';

/** Brings every member's summary up to date. Safe to repeat and to run concurrently. Call it after the commit. */
export async function recomputeCompanySummaries(companyId: string): Promise<void> {
  await storeRecount(companyId, await recountCompany(companyId));
}
