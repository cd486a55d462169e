import type { TodoStatus } from '@footing/domain/todos/types';
import type { Transaction } from '@footing/domain/transactions/types';
import type { CompanySeed } from './CompanySeed';
import { addFlag, addStatusChange } from './recordHistory';
import { getPastTime, getRelativeDate } from './relativeDates';
import type { SeededRandom } from './SeededRandom';

type Payee = [name: string, description: string, category: string, dimension: string, typicalCents: number];

const PAYEES: Payee[] = [
  ['Rideshare', 'Ride to a customer', 'Travel', 'Sales', -2400],
  ['Corner Coffee', 'Team coffee', 'Meals', 'Operations', -3100],
  ['Signal Ads', 'Search campaign', 'Advertising', 'Marketing', -68_000],
  ['Atlas Dev', 'Contract development', 'Contractors', 'Public API', -420_000],
  ['Gridline Electronics', 'Monitors and cables', 'Equipment', 'Engineering', -46_000],
  ['Hotel Meridian', 'Conference stay', 'Travel', 'Sales', -52_000],
  ['Wren & Moss LLP', 'Contract review', 'Legal fees', 'Operations', -135_000],
  ['Noodle House', 'Working lunch', 'Meals', 'Engineering', -8600],
  ['Ticketdesk', 'Support seats', 'Software', 'Operations', -14_500],
  ['Pinecrest Group', 'Customer payment', 'Revenue', 'Sales', 940_000],
];
const QUESTIONS = ['What is this for?', 'Do you have the receipt?', 'Is this a business expense?'];
const ANSWERS = ['It was for the product launch.', 'A customer visit in Denver.', 'Yes, for the new hires.'];
const TODO_TEXTS = [
  { title: 'Credit card statement', nextStep: 'Attach the PDF from your bank' },
  { title: 'Signed lease agreement', nextStep: 'Attach every page' },
  { title: 'Payroll report', nextStep: 'Export it from your payroll provider' },
  { title: 'Loan statement', nextStep: 'Attach the latest one' },
  { title: 'Inventory count', nextStep: 'Send the month-end totals' },
  { title: 'Sales tax notice', nextStep: 'Scan both sides of the letter' },
  { title: 'Insurance renewal', nextStep: 'Attach the new policy' },
  { title: 'Mileage log', nextStep: 'Send the total for each driver' },
];
const MESSAGE_BODIES = [
  'Got it, thank you',
  'When is the next estimated tax payment due?',
  'The reports are ready. Tell me if anything looks off, and I will take another look before we close.',
  'Can we talk about this on Thursday?',
];

export interface RecordCounts {
  /** Transactions without a flag. */
  transactionCount?: number;
  flaggedCount?: number;
  answeredCount?: number;
  /** Requested to-dos that are not due yet. */
  todoCount?: number;
  overdueTodoCount?: number;
  submittedTodoCount?: number;
  completedTodoCount?: number;
  messageCount?: number;
  /** The span of the transactions' dates, back from today. */
  historyDayCount?: number;
}

function addRandomTransaction(seed: CompanySeed, random: SeededRandom, dayCount: number): Transaction {
  const [payee, description, category, dimension, typicalCents] = random.pickItem(PAYEES);
  return seed.addTransaction({
    payee,
    description,
    date: getRelativeDate(-random.getInteger(5, dayCount)),
    amountCents: Math.round((typicalCents * random.getInteger(5000, 15_000)) / 10_000),
    account: Math.abs(typicalCents) < 100_000 ? 'Company card' : 'Operating checking',
    ...seed.getCoding(category, dimension),
  });
}

function addTodoInStatus(seed: CompanySeed, status: TodoStatus, dueDayOffset: number): void {
  const texts = TODO_TEXTS[seed.todos.length % TODO_TEXTS.length];
  const todo = seed.addTodo({ ...texts, dueDate: getRelativeDate(dueDayOffset) });
  if (status !== 'requested') {
    addStatusChange(seed, todo, status, getPastTime(1, seed.todos.length % 100));
  }
}

function repeatCall(count: number, callback: (index: number) => void): void {
  for (let index = 0; index < count; index++) {
    callback(index);
  }
}

/** Adds records to `seed`. The same state of `random` gives the same contents, with new ids. */
export function generateRecords(seed: CompanySeed, random: SeededRandom, counts: RecordCounts): void {
  const { historyDayCount = 180, messageCount = 0 } = counts;

  function addRandomFlag(answer?: string): void {
    const flag = { question: random.pickItem(QUESTIONS), flaggedAt: getPastTime(3), answer };
    addFlag(seed, addRandomTransaction(seed, random, 40), flag);
  }

  repeatCall(counts.transactionCount ?? 0, () => addRandomTransaction(seed, random, historyDayCount));
  repeatCall(counts.flaggedCount ?? 0, () => addRandomFlag());
  repeatCall(counts.answeredCount ?? 0, () => addRandomFlag(random.pickItem(ANSWERS)));
  repeatCall(counts.todoCount ?? 0, () => addTodoInStatus(seed, 'requested', random.getInteger(3, 45)));
  repeatCall(counts.overdueTodoCount ?? 0, () =>
    addTodoInStatus(seed, 'requested', -random.getInteger(2, 9)),
  );
  repeatCall(counts.submittedTodoCount ?? 0, () =>
    addTodoInStatus(seed, 'submitted', random.getInteger(2, 20)),
  );
  repeatCall(counts.completedTodoCount ?? 0, () =>
    addTodoInStatus(seed, 'completed', -random.getInteger(0, 7)),
  );
  repeatCall(messageCount, index =>
    seed.addMessage(random.pickItem([seed.client, seed.accountant]), {
      body: random.pickItem(MESSAGE_BODIES),
      createdAt: getPastTime((90 * (messageCount - index)) / messageCount),
    }),
  );
}
