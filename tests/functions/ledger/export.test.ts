import { randomBytes } from 'node:crypto';
import { unzipSync } from 'fflate';
import Papa from 'papaparse';
import { generateId } from '../../../dev/fixtures/builders';
import { deleteExpiredArchives } from '../../../functions/src/ledger/export/archiveKeys';
import {
  callAs,
  queryRecords,
  seedCompany,
  seedRecords,
  seedStoredDocument,
  seedUser,
  updateRecord,
} from '../../support/server';
import { HEADER, importFile, previewFile } from './ledgerCalls';

const ALL = { type: 'all' };
const CHANGED = { type: 'changed' };
const MARCH = { type: 'month', month: '2026-03' };

async function exportCsv({ company, accountant }, scope, user = accountant) {
  let text = '';
  let page;
  do {
    page = await callAs(user, 'exportTransactions', {
      companyId: company.id,
      scope,
      cursor: page?.nextCursor ?? null,
    });
    text += page.csvText;
  } while (page.nextCursor);
  return {
    text,
    rows: Papa.parse(text, { header: true, skipEmptyLines: true }).data,
    startedAt: page.startedAt,
  };
}

function confirmExport({ company, accountant }, { startedAt }) {
  return callAs(accountant, 'confirmLedgerExport', { companyId: company.id, startedAt });
}

function exportMarchDocuments({ company, client }, user = client) {
  return callAs(user, 'exportDocuments', { companyId: company.id, period: MARCH });
}

async function downloadArchive({ url }) {
  return unzipSync(new Uint8Array(await (await fetch(url)).arrayBuffer()));
}

describe('exportTransactions', () => {
  it("writes each transaction with the client's answer, coding and receipts", async () => {
    const seeded = await seedCompany({
      client: { displayName: 'Maya Chen' },
      records: {
        categories: [{ name: 'Meals', code: '6200' }],
        dimensions: [{ name: 'Sales' }],
        documents: [{ fileName: 'lunch.pdf' }],
      },
    });
    const ledgerFields = {
      externalId: 'TX-1',
      date: '2026-03-14',
      payee: 'Café',
      currency: 'USD',
      account: 'Card',
      description: 'Lunch',
    };
    await seedRecords(seeded, {
      transactions: [
        {
          ...ledgerFields,
          amountCents: -450,
          categoryId: seeded.categories[0].id,
          dimensionId: seeded.dimensions[0].id,
          flagQuestion: 'Who attended?',
          flagAnswer: 'The team',
          answeredBy: seeded.client.id,
          answeredAt: Date.parse('2026-03-20T10:00Z'),
          receiptIds: [seeded.documents[0].id],
        },
      ],
    });

    expect((await exportCsv(seeded, ALL)).rows).toMatchObject([
      {
        ...ledgerFields,
        amount: '-4.50',
        category: 'Meals',
        categoryCode: '6200',
        dimension: 'Sales',
        question: 'Who attended?',
        answer: 'The team',
        answeredBy: 'Maya Chen',
        answeredAt: '2026-03-20T10:00:00.000Z',
        receipts: 'lunch.pdf',
      },
    ]);
  });

  it('limits a month to its first and last day', async () => {
    const transactions = ['2026-04-01', '2026-03-31', '2026-03-01', '2026-02-28'].map(date => ({ date }));

    const { rows } = await exportCsv(await seedCompany({ records: { transactions } }), MARCH);

    expect(rows.map(row => row.date)).toEqual(['2026-03-01', '2026-03-31']);
  });

  it('changes nothing when the export is imported', async () => {
    const payees = ['=SUM(A1)', "'-quoted", '@a;"b"', 'Two  spaces', 'Closing balance'];
    const transactions = payees.map(payee => ({ payee, externalId: `-${generateId()}`, amountCents: 100 }));
    const seeded = await seedCompany({ records: { transactions } });

    const preview = await previewFile(seeded, [(await exportCsv(seeded, ALL)).text], {});

    expect(preview).toMatchObject({ unchangedCount: payees.length, questions: [{ isOpen: false }] });
  });

  it('lists every transaction once across pages, by date and by change', async () => {
    const seeded = await seedCompany();
    await importFile(seeded, [HEADER, ...Array(2001).fill('2026-03-14,Cafe,-4.50')]);

    for (const scope of [MARCH, CHANGED]) {
      const externalIds = (await exportCsv(seeded, scope)).rows.map(row => row.externalId);

      expect([externalIds.length, new Set(externalIds).size]).toEqual([2001, 2001]);
    }
  });

  it('lets a client of an inactive company export', async () => {
    const seeded = await seedCompany({
      company: { status: 'inactive' },
      records: { transactions: [{ payee: 'Cafe' }] },
    });

    expect((await exportCsv(seeded, ALL, seeded.client)).rows).toMatchObject([{ payee: 'Cafe' }]);
  });

  it('refuses a user who is not a member', async () => {
    await expect(exportCsv(await seedCompany(), ALL, await seedUser())).rejects.toMatchObject({
      code: 'not-a-member',
    });
  });
});

describe('changes since the last export', () => {
  const records = { transactions: [{ payee: 'Cafe' }, { payee: 'Shop' }] };

  it('lists only what changed after the confirmed export', async () => {
    const seeded = await seedCompany({ records });
    await confirmExport(seeded, await exportCsv(seeded, CHANGED));

    await updateRecord('transactions', seeded.transactions[1].id, { description: 'Paper' });

    expect((await exportCsv(seeded, CHANGED)).rows).toMatchObject([{ payee: 'Shop' }]);
  });

  it('lists the same changes again while the export is not confirmed', async () => {
    const seeded = await seedCompany({ records });

    await exportCsv(seeded, CHANGED);

    expect((await exportCsv(seeded, CHANGED)).rows).toHaveLength(2);
  });

  it('keeps a change made between the export and its confirmation', async () => {
    const seeded = await seedCompany({ records });
    const firstExport = await exportCsv(seeded, CHANGED);
    await updateRecord('transactions', seeded.transactions[0].id, { description: 'Lunch' });

    await confirmExport(seeded, firstExport);

    expect((await exportCsv(seeded, CHANGED)).rows).toMatchObject([{ payee: 'Cafe' }]);
  });

  it('refuses a confirmation by a client', async () => {
    const { company, client } = await seedCompany();

    await expect(
      callAs(client, 'confirmLedgerExport', { companyId: company.id, startedAt: 1 }),
    ).rejects.toMatchObject({ code: 'role-not-allowed' });
  });
});

describe('exportDocuments', () => {
  const bill = { kind: 'bill', fileName: 'rent.pdf', billDate: '2026-03-01' };

  it('archives a file that spans several upload parts unchanged, also for an inactive company', async () => {
    const seeded = await seedCompany({ company: { status: 'inactive' } });
    const content = randomBytes(6 * 1024 * 1024);
    await seedStoredDocument(seeded, content, bill);

    const files = await downloadArchive(await exportMarchDocuments(seeded));

    expect(content.equals(files['Bills/2026-03-01 rent.pdf'])).toBe(true);
  });

  it("lists the month's documents in the index", async () => {
    const seeded = await seedCompany();
    await seedStoredDocument(seeded, Buffer.from('March'), {
      ...bill,
      vendor: '=Landlord',
      amountCents: 90000,
    });
    await seedStoredDocument(seeded, Buffer.from('April'), { ...bill, billDate: '2026-04-01' });

    const files = await downloadArchive(await exportMarchDocuments(seeded));

    const index = Papa.parse(Buffer.from(files['index.csv']).toString(), {
      header: true,
      skipEmptyLines: true,
    });
    expect(index.data).toMatchObject([
      { path: 'Bills/2026-03-01 rent.pdf', vendor: "'=Landlord", amount: '900.00' },
    ]);
  });

  it('refuses a period without documents', async () => {
    await expect(exportMarchDocuments(await seedCompany())).rejects.toMatchObject({ code: 'archive-empty' });
  });

  it('refuses documents of more than 2,000 MB before reading any', async () => {
    const seeded = await seedCompany({
      records: { documents: Array(81).fill({ ...bill, sizeBytes: 25 * 1024 * 1024 }) },
    });

    await expect(exportMarchDocuments(seeded)).rejects.toMatchObject({
      code: 'archive-too-large',
      params: { limit: 2000 },
    });
  });

  it('refuses a user who is not a member', async () => {
    await expect(exportMarchDocuments(await seedCompany(), await seedUser())).rejects.toMatchObject({
      code: 'not-a-member',
    });
  });

  it('deletes an archive once it has expired', async () => {
    const seeded = await seedCompany();
    await seedStoredDocument(seeded, Buffer.from('March'), bill);
    const { url } = await exportMarchDocuments(seeded);
    const [archive] = await queryRecords('documentArchives', { companyId: seeded.company.id });
    await updateRecord('documentArchives', archive.id, { expiresAt: 1000 });

    await deleteExpiredArchives(Date.now());

    expect((await fetch(url)).status).toBe(404);
  });
});
