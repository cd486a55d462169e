import type { CompanySeed } from '../CompanySeed';
import { addFlag } from '../recordHistory';
import { getPastTime, getRelativeDate } from '../relativeDates';
import { drawReceipt } from '../sampleFiles';

type MonthlyPayment = [
  payee: string,
  amountCents: number,
  category: string,
  dimension: string | null,
  daysAgo: number,
];
type OpenFlag = [externalId: string, payee: string, amountCents: number, daysAgo: number, question: string];

const MONTH_COUNT = 6;
const MONTHLY_PAYMENTS: MonthlyPayment[] = [
  ['Harborview Inc', 1_850_000, 'Revenue', null, 2],
  ['Payroll run', -4_218_055, 'Salaries', 'Engineering', 2],
  ['Mission Workspace', -320_000, 'Rent', 'San Francisco', 5],
  ['Paper & Pen', -4612, 'Office supplies', null, 5],
  ['Beacon Insurance', -38_750, 'Insurance', 'Operations', 16],
  ['Cloud hosting', -12_900, 'Software', 'Engineering', 35],
];
const OPEN_FLAGS: OpenFlag[] = [
  ['TX-88213', 'Cloud hosting', -12_900, 5, 'What is this for?'],
  ['TX-88174', 'Skyline Air', -84_260, 11, 'Was this trip for a customer visit?'],
  ['TX-88121', 'Lumen Design', -240_000, 18, 'Do you have the invoice?'],
  ['TX-88096', 'Basil Kitchen', -14_480, 22, 'Who attended this dinner?'],
];

async function addAnsweredTransaction(seed: CompanySeed): Promise<void> {
  const transaction = seed.addTransaction({
    payee: 'Summit Hardware',
    amountCents: -31_875,
    date: getRelativeDate(-8),
    account: 'Company card',
    description: 'Shelving for the lab',
    ...seed.getCoding('Equipment', 'Engineering'),
  });
  addFlag(seed, transaction, {
    question: 'Is this equipment or a repair?',
    answer: 'New shelving for the test lab. Receipt attached.',
    flaggedAt: getPastTime(4),
  });
  const receipt = await drawReceipt('Summit Hardware.jpg', 'Summit Hardware', [
    ['Steel shelf x2', 25_800],
    ['Wall anchors', 3540],
    ['Sales tax', 2535],
  ]);
  seed.addDocument(receipt, {
    kind: 'receipt',
    vendor: 'Summit Hardware',
    amountCents: 31_875,
    transactionId: transaction.id,
    createdAt: getPastTime(3, 21),
  });
}

/** Adds half a year of payee history, and transactions in every flag state. */
export async function addTransactions(seed: CompanySeed): Promise<void> {
  for (const [payee, amountCents, category, dimension, daysAgo] of MONTHLY_PAYMENTS) {
    for (let monthIndex = 0; monthIndex < MONTH_COUNT; monthIndex++) {
      const date = getRelativeDate(-daysAgo - monthIndex * 30);
      seed.addTransaction({ payee, amountCents, date, ...seed.getCoding(category, dimension) });
    }
  }
  for (const [externalId, payee, amountCents, daysAgo, question] of OPEN_FLAGS) {
    const transaction = seed.addTransaction({
      externalId,
      payee,
      amountCents,
      date: getRelativeDate(-daysAgo),
    });
    addFlag(seed, transaction, { question, flaggedAt: getPastTime(2, 3) });
  }
  await addAnsweredTransaction(seed);
  const conferenceTicket = seed.addTransaction({
    payee: 'DevSummit Berlin',
    amountCents: -69_000,
    currency: 'EUR',
    date: getRelativeDate(-27),
    account: 'Euro account',
    ...seed.getCoding('Travel', 'Beta launch'),
  });
  addFlag(seed, conferenceTicket, {
    question: 'Who went to this?',
    answer: 'Leo gave a talk about our beta.',
    isResolved: true,
    flaggedAt: getPastTime(20),
  });
}
