import { isNewerVersion } from './isNewerVersion';
import { MAX_COMMIT_DELAY_MS, UNCONFIRMED_UPDATED_AT } from './types';

describe('isNewerVersion', () => {
  it('accepts a higher revision with an earlier updatedAt', () => {
    expect(isNewerVersion({ updatedAt: 981, revision: 3 }, { updatedAt: 1000, revision: 2 })).toBe(true);
  });

  it('accepts a higher revision with the same updatedAt', () => {
    expect(isNewerVersion({ updatedAt: 1000, revision: 3 }, { updatedAt: 1000, revision: 2 })).toBe(true);
  });

  it('rejects a lower revision with a later updatedAt', () => {
    expect(isNewerVersion({ updatedAt: 1000, revision: 2 }, { updatedAt: 981, revision: 3 })).toBe(false);
  });

  it('rejects the stored version', () => {
    expect(isNewerVersion({ updatedAt: 1000, revision: 2 }, { updatedAt: 1000, revision: 2 })).toBe(false);
  });

  it('accepts a later updatedAt from a write that left the revision unchanged', () => {
    expect(isNewerVersion({ updatedAt: 2000, revision: 2 }, { updatedAt: 1000, revision: 2 })).toBe(true);
  });

  it('accepts a restored record, which has a lower revision and a much later updatedAt', () => {
    const restoredVersion = { updatedAt: 1000 + MAX_COMMIT_DELAY_MS, revision: 2 };

    expect(isNewerVersion(restoredVersion, { updatedAt: 1000, revision: 9 })).toBe(true);
  });

  it('accepts the first change to a record', () => {
    expect(isNewerVersion({ updatedAt: 2000, revision: 1 }, { updatedAt: 1000 })).toBe(true);
  });

  it("rejects the phone's unconfirmed version", () => {
    expect(isNewerVersion({ updatedAt: UNCONFIRMED_UPDATED_AT }, { updatedAt: 1000 })).toBe(false);
  });
});
