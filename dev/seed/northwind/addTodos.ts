import type { CompanySeed } from '../CompanySeed';
import { addRecurrence, addStatusChange } from '../recordHistory';
import { getPastTime, getPreviousYear, getRelativeDate } from '../relativeDates';
import { drawPdf } from '../sampleFiles';

const PAYROLL_CSV = 'Employee,Gross pay,Taxes\nM. Chen,42000.00,11340.00\nL. Park,38500.00,10395.00\n';

function addBankStatementTodo(seed: CompanySeed): void {
  const todo = seed.addTodo({
    title: 'Latest bank statement',
    description: "We need last month's statement to reconcile the account and close your books.",
    nextStep: 'Attach the PDF for Operating checking',
    dueDate: getRelativeDate(-4),
    assigneeUserId: seed.client.id,
  });
  const todoId = todo.id;
  addRecurrence(seed, todo, 'monthly');
  seed.addComment(seed.client, { todoId, body: 'Will a CSV export do?', createdAt: getPastTime(6, 3) });
  seed.addComment(seed.accountant, {
    todoId,
    body: 'We need the PDF, since it shows the closing balance.',
    createdAt: getPastTime(6, 1.4),
  });
}

async function addContractorFormsTodo(seed: CompanySeed): Promise<void> {
  const todo = seed.addTodo({
    title: 'Upload contractor W-9s',
    description: 'We need a signed W-9 from each contractor to file your 1099s.',
    nextStep: 'Send the one for Lumen Design',
    dueDate: getRelativeDate(6),
  });
  const todoId = todo.id;
  const form = await drawPdf('W-9 Atlas Dev.pdf', 'Taxpayer identification (W-9)', [
    ['Business name', 'Atlas Dev LLC'],
    ['Tax classification', 'Partnership'],
    ['Employer identification number', '00-0000000'],
  ]);
  seed.addDocument(form, {
    todoId,
    kind: 'tax_document',
    taxYear: getPreviousYear(),
    createdAt: getPastTime(3, 2.2),
  });
  seed.addComment(seed.client, {
    todoId,
    body: "Here's the one from Atlas.",
    createdAt: getPastTime(3, 2.1),
  });
  addStatusChange(seed, todo, 'submitted', getPastTime(3, 2));
  addStatusChange(seed, todo, 'in_review', getPastTime(2));
  addStatusChange(seed, todo, 'requested', getPastTime(0, 0.9));
  seed.addComment(seed.accountant, {
    todoId,
    body: 'Atlas looks good. Just Lumen left.',
    readBy: [seed.accountant.id],
    createdAt: getPastTime(0, 0.8),
  });
}

function addCapTableTodo(seed: CompanySeed): void {
  const todo = seed.addTodo({
    title: 'Confirm year-end cap table',
    description: 'We use it to book stock compensation.',
    nextStep: 'Check the latest option grants',
    dueDate: getRelativeDate(13),
  });
  addStatusChange(seed, todo, 'in_progress', getPastTime(4));
}

function addFranchiseTaxTodo(seed: CompanySeed): void {
  const todo = seed.addTodo({
    title: 'Delaware franchise tax details',
    description: 'Tell us the number of issued shares, so that we can use the cheaper method.',
    nextStep: 'Dana is checking the share count',
    dueDate: getRelativeDate(34),
  });
  seed.addComment(seed.client, {
    todoId: todo.id,
    body: '8,450,000 issued of 10,000,000 authorized.',
    createdAt: getPastTime(5, 1),
  });
  addStatusChange(seed, todo, 'submitted', getPastTime(5));
  addStatusChange(seed, todo, 'in_review', getPastTime(4));
}

function addPayrollTodo(seed: CompanySeed): void {
  const todo = seed.addTodo({
    title: 'Quarterly payroll summary',
    nextStep: 'Export it from your payroll service',
    dueDate: getRelativeDate(11),
  });
  seed.addDocument(
    { name: 'Payroll summary.csv', mimeType: 'text/csv', buffer: Buffer.from(PAYROLL_CSV) },
    { todoId: todo.id, createdAt: getPastTime(1, 4) },
  );
  addStatusChange(seed, todo, 'submitted', getPastTime(1, 3.9));
}

async function addEngagementLetterTodo(seed: CompanySeed): Promise<void> {
  const todo = seed.addTodo({ title: 'Sign the engagement letter', dueDate: getRelativeDate(-5) });
  const letter = await drawPdf('Engagement letter.pdf', 'Engagement letter', [
    ['Services', 'Bookkeeping and tax'],
    ['Signed by', seed.client.displayName],
  ]);
  seed.addDocument(letter, { todoId: todo.id, status: 'processed', createdAt: getPastTime(9, 1) });
  addStatusChange(seed, todo, 'submitted', getPastTime(9));
  addStatusChange(seed, todo, 'in_review', getPastTime(8, 1));
  addStatusChange(seed, todo, 'completed', getPastTime(8));
}

/** Adds a to-do in every status. */
export async function addTodos(seed: CompanySeed): Promise<void> {
  addBankStatementTodo(seed);
  await addContractorFormsTodo(seed);
  addCapTableTodo(seed);
  addFranchiseTaxTodo(seed);
  addPayrollTodo(seed);
  await addEngagementLetterTodo(seed);
}
