import { isDeepStrictEqual } from 'node:util';
import { COLLECTION_NAMES } from '@footing/domain/records/collections';
import type { CompanyRecord } from '@footing/domain/records/types';
import type { RootState } from '../../../src/store/createAppStore';
import type { CompanySnapshot } from './CompanySnapshot';

/** The phone has completely loaded each collection, and holds the server's version of every record, once. */
export function checkReplica(server: CompanySnapshot, { replica, session }: RootState): string[] {
  return COLLECTION_NAMES.flatMap(collection => {
    const scope = `userId=${session.userId} collection=${collection}`;
    if (replica.companyId !== server.companyId || !replica.statuses[collection].isComplete) {
      return `${scope} has not loaded companyId=${server.companyId}`;
    }
    const serverRecords: CompanyRecord[] = server.listRecords(collection);
    const phoneRecords = replica.recordSets[collection].records;
    const ids = new Set([...serverRecords, ...phoneRecords].map(({ id }) => id));
    return [...ids].flatMap(id => {
      const expected = serverRecords.filter(record => record.id === id);
      const actual = phoneRecords.filter(record => record.id === id);
      return isDeepStrictEqual(actual, expected)
        ? []
        : `${scope} has actual=${JSON.stringify(actual)} and expected=${JSON.stringify(expected)}`;
    });
  });
}
