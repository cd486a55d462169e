import type { CompanySeed } from '../CompanySeed';
import { getMonthName, getPastTime } from '../relativeDates';
import { drawPdf } from '../sampleFiles';

/** Adds a conversation that ends with two messages that the client has not read. */
export async function addMessages(seed: CompanySeed): Promise<void> {
  const { accountant, client } = seed;
  const closedMonth = getMonthName(2);
  const reportFile = await drawPdf('Monthly close.pdf', `${closedMonth} close`, [
    ['Revenue', '$96,250.00'],
    ['Operating expenses', '$118,904.37'],
    ['Cash at month end', '$1,284,610.12'],
  ]);
  const report = seed.addDocument(reportFile, {
    uploaderId: accountant.id,
    status: 'processed',
    createdAt: getPastTime(1, 3),
  });

  seed.addMessage(client, {
    body: 'Our board meets next week. Will the reports be ready?',
    createdAt: getPastTime(4, 2),
  });
  seed.addMessage(accountant, {
    body: `${closedMonth} is closed. Here's the report for your board.`,
    attachmentIds: [report.id],
    createdAt: getPastTime(1, 3),
  });
  seed.addMessage(client, {
    body: 'Thanks! Can we claim the R&D credit this year?',
    createdAt: getPastTime(1, 2.3),
  });
  seed.addMessage(accountant, {
    body: "Very likely. I'll add a to-do for the payroll numbers we need.",
    readBy: [accountant.id],
    createdAt: getPastTime(0, 0.6),
  });
  seed.addMessage(accountant, {
    body: 'I also flagged four transactions. They should only take a minute.',
    readBy: [accountant.id],
    createdAt: getPastTime(0, 0.55),
  });
}
