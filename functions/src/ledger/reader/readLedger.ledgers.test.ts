import { buildCsv } from '../../../../dev/fixtures/ledgerFiles';
import { readLedger } from './readLedger';

describe("a ledger's report of one bank account, without balances", () => {
  it.each([
    ['QuickBooks', 'Date,Name,Split,Debit,Credit', '03/14/2026,Cafe,Meals,,4.50'],
    ['Xero', 'Date,Source,Description,Debit,Credit', '14 Mar 2026,Spend Money,Cafe,,4.50'],
  ])('from %s is read with a credit as an outflow, pending confirmation', async (_ledger, ...lines) => {
    expect(await readLedger(buildCsv(...lines))).toMatchObject({
      rows: [{ amountCents: -450 }],
      questions: [{ kind: 'signConvention', isOpen: true }],
    });
  });

  it('is read with a payment as an outflow', async () => {
    const { rows } = await readLedger(
      buildCsv('Date,Name,Split,Payment,Deposit', '03/14/2026,Cafe,Meals,4.50,'),
    );

    expect(rows).toMatchObject([{ amountCents: -450 }]);
  });
});

describe('a QuickBooks file', () => {
  it.each(['Distribution account', 'Account full name'])(
    "yields only the bank's side of a journal entry under %p",
    async header => {
      const bytes = buildCsv(
        `Transaction date,Name,${header},Debit,Credit`,
        '03/14/2026,Cafe,Checking,,4.50',
        '03/14/2026,Cafe,Meals,4.50,',
      );

      expect((await readLedger(bytes)).rows).toMatchObject([{ account: 'Checking', amountCents: -450 }]);
    },
  );

  it("yields only the bank's lines when each account heading has an opening balance", async () => {
    const bytes = buildCsv(
      ',Type,Date,Name,Amount,Balance',
      'Checking,,,,,100.00',
      ',Check,03/14/2026,Cafe,-4.50,95.50',
      'Total Checking,,,,-4.50,95.50',
      'Meals,,,,,0.00',
      ',Check,03/14/2026,Cafe,4.50,4.50',
      'Total Meals,,,,4.50,4.50',
    );

    expect((await readLedger(bytes)).rows).toMatchObject([{ account: 'Checking', amountCents: -450 }]);
  });

  it("names a report's sub-account by its heading, on which stored ids depend", async () => {
    const bytes = buildCsv(
      ',Transaction date,Name,Account full name,Amount,Balance',
      'Checking,,,,,',
      ',03/14/2026,Cafe,Banks:Checking,-4.50,95.50',
      'Total for Checking,,,,-4.50,',
    );

    expect((await readLedger(bytes)).rows).toMatchObject([{ account: 'Checking' }]);
  });

  it('takes the category from "Split account"', async () => {
    const bytes = buildCsv('Date,Name,Split account,Amount', '03/14/2026,Cafe,Meals,-4.50');

    expect((await readLedger(bytes)).rows).toMatchObject([{ category: 'Meals' }]);
  });

  it("names a bank feed's row without a vendor by the bank's description", async () => {
    const bytes = buildCsv('Date,Bank description,Spent,Received,From/To', '03/14/2026,SQ *CAFE,$4.50,,');

    expect((await readLedger(bytes)).rows).toMatchObject([{ payee: 'SQ *CAFE' }]);
  });
});
