import { parseInput } from '../validation';
import { exportTransactionsSchema } from './schemas';

describe('exportTransactionsSchema', () => {
  it("refuses a cursor whose updatedAt is beyond Firestore's Timestamp range", () => {
    const cursor = { id: 'transaction-1', date: null, updatedAt: 1e300, startedAt: 1 };
    const request = { companyId: 'company-1', scope: { type: 'changed' }, cursor };

    expect(() => parseInput(exportTransactionsSchema, request)).toThrow('field=cursor.updatedAt');
  });
});
