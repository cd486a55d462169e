import { getDatabase } from '../core/firebase';
import { recountFlags } from './recountFlags';
import { storeFlagRecount } from './storeRecount';

/** Like `recomputeCompanySummaries`, after a commit that changed only transactions. It needs two counts. */
export async function recomputeFlagCounts(companyId: string): Promise<void> {
  const recount = await getDatabase().runTransaction(transaction => recountFlags(companyId, transaction), {
    readOnly: true,
  });
  await storeFlagRecount(companyId, recount);
}
