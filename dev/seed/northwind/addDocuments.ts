import type { CompanySeed } from '../CompanySeed';
import { getPastTime, getPreviousYear, getRelativeDate } from '../relativeDates';
import { drawPdf, drawReceipt } from '../sampleFiles';

/** Adds unlinked documents of every kind. Each receipt matches a flagged transaction. */
export async function addDocuments(seed: CompanySeed): Promise<void> {
  const dinnerReceipt = await drawReceipt('Team dinner.jpg', 'Basil Kitchen', [
    ['Green curry x2', 4400],
    ['Pad see ew x2', 3900],
    ['Spring rolls', 1400],
    ['Iced tea x4', 2000],
    ['Tax and tip', 2780],
  ]);
  seed.addDocument(dinnerReceipt, {
    kind: 'receipt',
    vendor: 'Basil Kitchen',
    amountCents: 14_480,
    billDate: getRelativeDate(-22),
    note: 'Team dinner',
    createdAt: getPastTime(1),
  });

  const hostingReceipt = await drawReceipt('Hosting receipt.jpg', 'Cloud hosting', [
    ['Compute', 9600],
    ['Storage', 3300],
  ]);
  seed.addDocument(hostingReceipt, {
    kind: 'receipt',
    vendor: 'Cloud hosting',
    amountCents: 12_900,
    billDate: getRelativeDate(-5),
    createdAt: getPastTime(2),
  });

  const bill = await drawPdf('Mission invoice 1182.pdf', 'Mission Workspace', [
    ['Invoice', '1182'],
    ['Private office, 8 desks', '$2,950.00'],
    ['Meeting rooms', '$250.00'],
    ['Amount due', '$3,200.00'],
  ]);
  seed.addDocument(bill, {
    kind: 'bill',
    status: 'processed',
    vendor: 'Mission Workspace',
    amountCents: 320_000,
    billDate: getRelativeDate(-7),
    dueDate: getRelativeDate(23),
    createdAt: getPastTime(6),
  });

  const interestForm = await drawPdf('1099-INT.pdf', 'Interest income (1099-INT)', [
    ['Payer', 'Bayside Bank'],
    ['Interest income', '$4,812.37'],
  ]);
  seed.addDocument(interestForm, {
    kind: 'tax_document',
    status: 'processed',
    taxYear: getPreviousYear(),
    createdAt: getPastTime(36),
  });
}
