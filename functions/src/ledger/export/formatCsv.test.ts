import fc from 'fast-check';
import { readLedger } from '../reader/readLedger';
import { formatCsv } from './formatCsv';

const COLUMNS = {
  externalId: row => row.externalId,
  date: () => '2026-03-14',
  payee: row => row.payee,
  amount: ({ amountCents }) => ({ amountCents }),
};

describe('formatCsv', () => {
  it.each(['=1+1', '+1', '-1', '@SUM(A1)'])(
    'keeps the payee %p as text and the amount as a number',
    async payee => {
      const text = await formatCsv([{ externalId: 'A', payee, amountCents: -450 }], COLUMNS, {
        hasHeader: false,
      });

      expect(text).toBe(`A,2026-03-14,'${payee},-4.50\r\n`);
    },
  );

  it('writes any text so that the reader restores it', async () => {
    const texts = fc
      .string({ unit: fc.constantFrom(...'=+-@\'",;|\t\n a1é', 'Total', 'Opening balance'), minLength: 1 })
      .map(text => text.trim())
      .filter(text => text !== '');
    const rowLists = fc.uniqueArray(
      fc.record({ externalId: texts, payee: texts, amountCents: fc.integer() }),
      {
        minLength: 1,
        selector: row => row.externalId,
      },
    );

    await fc.assert(
      fc.asyncProperty(rowLists, async rows => {
        const reading = await readLedger(Buffer.from(await formatCsv(rows, COLUMNS, { hasHeader: true })));

        expect(reading.rows).toMatchObject(rows);
      }),
      { seed: 7, numRuns: 300, examples: [[[{ externalId: 'A', payee: '="a"', amountCents: 1 }]]] },
    );
  });
});
