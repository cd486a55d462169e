import { isDeepStrictEqual } from 'node:util';
import { onDocumentWritten } from 'firebase-functions/v2/firestore';
import { decodeSnapshot } from '../core/records';
import { recomputeCompanySummaries } from './recomputeCompanySummaries';
import { hasRecountSince } from './storeRecount';

/**
 * Defines a trigger that recomputes the summaries when the result of `selectInputs` changes.
 * `selectInputs` returns the values of a record that a summary depends on, or null if there are none.
 */
export function defineSummaryTrigger<Decoded extends { id: string; companyId?: string }>(
  collection: string,
  selectInputs: (record: Decoded) => unknown[] | null,
): ReturnType<typeof onDocumentWritten<string>> {
  return onDocumentWritten<string>(
    { document: `${collection}/{id}`, retry: true },
    async ({ data: change }) => {
      if (!change) {
        return;
      }
      const oldRecord = decodeSnapshot<Decoded>(change.before);
      const newRecord = decodeSnapshot<Decoded>(change.after);
      const record = newRecord ?? oldRecord;
      const oldInputs = oldRecord && selectInputs(oldRecord);
      const newInputs = newRecord && selectInputs(newRecord);
      if (!record || isDeepStrictEqual(oldInputs, newInputs)) {
        return;
      }
      // Only a company has no companyId.
      const companyId = record.companyId ?? record.id;
      // One recount covers a whole burst of writes, so the remaining events cost one read each.
      const commitTime = change.after.updateTime;
      if (commitTime && (await hasRecountSince(companyId, commitTime))) {
        return;
      }
      await recomputeCompanySummaries(companyId);
    },
  );
}
