import fc from 'fast-check';
import { mergeRecords } from './mergeRecords';

const EMPTY_SET = { records: [], tombstonesById: {} };

function mergeBatches(...batches) {
  return batches.reduce((recordSet, batch) => mergeRecords('todos', recordSet, batch), EMPTY_SET);
}

describe('mergeRecords', () => {
  it('keeps the stored version when the incoming one is older', () => {
    const newVersion = { id: 'a', createdAt: 1, updatedAt: 20 };

    const { records } = mergeBatches([newVersion], [{ id: 'a', createdAt: 1, updatedAt: 10 }]);

    expect(records).toEqual([newVersion]);
  });

  it('applies a higher revision that has an earlier updatedAt', () => {
    const newVersion = { id: 'a', createdAt: 1, updatedAt: 10, revision: 2 };

    const { records } = mergeBatches([{ id: 'a', createdAt: 1, updatedAt: 20, revision: 1 }], [newVersion]);

    expect(records).toEqual([newVersion]);
  });

  it('does not restore a deleted record from an older version', () => {
    const { records } = mergeBatches(
      [{ id: 'a', updatedAt: 20, deletedAt: 20 }],
      [{ id: 'a', createdAt: 1, updatedAt: 10 }],
    );

    expect(records).toEqual([]);
  });

  it('restores a record that was created again after its deletion', () => {
    const { records } = mergeBatches(
      [{ id: 'a', updatedAt: 20, deletedAt: 20 }],
      [{ id: 'a', createdAt: 1, updatedAt: 30 }],
    );

    expect(records).toHaveLength(1);
  });

  it('keeps a record that a later batch does not hold', () => {
    const { records } = mergeBatches(
      [{ id: 'a', createdAt: 1, updatedAt: 10 }],
      [{ id: 'b', createdAt: 2, updatedAt: 20 }],
    );

    expect(records.map(record => record.id)).toEqual(['a', 'b']);
  });

  it('returns the same set when nothing is newer', () => {
    const storedSet = mergeBatches([{ id: 'a', createdAt: 1, updatedAt: 10 }]);

    expect(mergeRecords('todos', storedSet, [{ id: 'a', createdAt: 1, updatedAt: 10 }])).toBe(storedSet);
  });

  it('keeps the stored copy of a version when another one is not from the listener', () => {
    const storedSet = mergeBatches([{ id: 'a', updatedAt: 10, title: 'New' }]);

    expect(mergeRecords('todos', storedSet, [{ id: 'a', updatedAt: 10, title: 'Old' }])).toBe(storedSet);
  });

  it('returns the same set when the listener repeats a record', () => {
    const storedSet = mergeBatches([{ id: 'a', updatedAt: 10, readBy: ['b'] }]);

    expect(mergeRecords('todos', storedSet, [{ readBy: ['b'], updatedAt: 10, id: 'a' }], true)).toBe(
      storedSet,
    );
  });

  it('keeps the stored version when the listener delivers an older one', () => {
    const storedSet = mergeBatches([{ id: 'a', updatedAt: 20 }]);

    expect(mergeRecords('todos', storedSet, [{ id: 'a', updatedAt: 10 }], true)).toBe(storedSet);
  });

  it('gives the same records for every arrival order', () => {
    const versionArbitrary = fc.record({
      id: fc.constantFrom('a', 'b', 'c', 'd'),
      createdAt: fc.nat(3),
      isDeleted: fc.boolean(),
      arrivalTime: fc.nat(),
    });

    fc.assert(
      fc.property(fc.array(versionArbitrary), drawnVersions => {
        const versions = drawnVersions.map((version, updatedAt) => ({
          ...version,
          updatedAt,
          ...(version.isDeleted && { deletedAt: updatedAt }),
        }));
        const arrivals = [...versions]
          .sort((left, right) => left.arrivalTime - right.arrivalTime)
          .map(version => [version]);

        expect(mergeBatches(...arrivals).records).toEqual(mergeBatches(versions).records);
      }),
      { seed: 1 },
    );
  });
});
