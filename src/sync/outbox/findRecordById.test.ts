import { findRecordById, MAX_SCAN_COUNT } from './findRecordById';

function buildRecords(count) {
  return Array.from({ length: count }, (_, index) => ({ id: `record-${index}` }));
}

describe('findRecordById', () => {
  it('finds each record, before and after the list is indexed', () => {
    const records = buildRecords(MAX_SCAN_COUNT * 2);

    expect(records.map(({ id }) => findRecordById(records, id))).toEqual(records);
  });

  it('returns undefined for a missing id', () => {
    expect(findRecordById(buildRecords(2), 'record-2')).toBeUndefined();
  });

  it('finds a record that an earlier list did not hold', () => {
    const oldRecords = buildRecords(2);
    findRecordById(oldRecords, 'new');

    expect(findRecordById([...oldRecords, { id: 'new' }], 'new')).toEqual({ id: 'new' });
  });
});
