import { Timestamp } from 'firebase-admin/firestore';
import { HOUR_MS, MINUTE_MS } from '@footing/domain/dates';
import { recomputeFlagCounts } from '../../../functions/src/summaries/recomputeFlagCounts';
import { recountCompany } from '../../../functions/src/summaries/recountCompany';
import {
  hasRecountSince,
  storeFlagRecount,
  storeRecount,
} from '../../../functions/src/summaries/storeRecount';
import { readRecord, seedCompany, updateRecord } from '../../support/server';

const FLAG_COUNTS = { flaggedCount: 7, answeredCount: 3 };

function readSummary({ company, client }) {
  return readRecord('companySummaries', `${company.id}_${client.id}`);
}

/** No trigger's recount has a later read time. */
function getFutureTime(delayMs) {
  return Timestamp.fromMillis(Date.now() + delayMs);
}

describe('recomputeFlagCounts', () => {
  it('ends with the exact counts after parallel changes and recounts', async () => {
    const seeded = await seedCompany({ records: { transactions: [{}, {}, {}, {}, {}] } });

    await Promise.all(
      seeded.transactions.map(async ({ id }, index) => {
        await updateRecord('transactions', id, { flagState: index < 3 ? 'flagged' : 'answered' });
        await recomputeFlagCounts(seeded.company.id);
      }),
    );

    expect(await readSummary(seeded)).toMatchObject({ flaggedCount: 3, answeredCount: 2 });
  });

  it('does not rewrite an unchanged summary', async () => {
    const seeded = await seedCompany({ records: { transactions: [{ flagState: 'flagged' }] } });
    const expectedSummary = await readSummary(seeded);

    await recomputeFlagCounts(seeded.company.id);

    expect(await readSummary(seeded)).toEqual(expectedSummary);
  });
});

describe('a recount of the flags', () => {
  it('is not stored over a newer full recount', async () => {
    const readTime = Timestamp.now();
    const seeded = await seedCompany();

    await storeFlagRecount(seeded.company.id, { readTime, flagCounts: FLAG_COUNTS });

    expect(await readSummary(seeded)).toMatchObject({ flaggedCount: 0, answeredCount: 0 });
  });

  it('keeps its counts when an older full recount stores the other fields', async () => {
    const seeded = await seedCompany();
    const { summaries } = await recountCompany(seeded.company.id);
    await storeFlagRecount(seeded.company.id, { readTime: getFutureTime(HOUR_MS), flagCounts: FLAG_COUNTS });

    await storeRecount(seeded.company.id, {
      readTime: getFutureTime(MINUTE_MS),
      summaries: summaries.map(summary => ({ ...summary, openTodoCount: 4 })),
    });

    expect(await readSummary(seeded)).toMatchObject({ ...FLAG_COUNTS, openTodoCount: 4 });
  });

  it('does not make a trigger skip its full recount', async () => {
    const { company } = await seedCompany();

    await storeFlagRecount(company.id, { readTime: getFutureTime(HOUR_MS), flagCounts: FLAG_COUNTS });

    expect(await hasRecountSince(company.id, getFutureTime(MINUTE_MS))).toBe(false);
  });
});
