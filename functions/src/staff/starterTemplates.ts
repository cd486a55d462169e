import type { TodoTemplate } from '@footing/domain/staff/types';

/** No text names a month or a year, so that each can repeat. */
export const STARTER_TEMPLATES: Omit<TodoTemplate, 'updatedAt'>[] = [
  {
    id: 'starter-bank-statement',
    name: 'Bank statement',
    title: 'Upload your latest bank statements',
    description: 'We need the statement of every bank account to reconcile and close the month.',
    nextStep: 'Attach one PDF for each account',
  },
  {
    id: 'starter-card-statement',
    name: 'Card statement',
    title: 'Upload your latest credit card statements',
    description: 'Include every company card, even those with no activity.',
    nextStep: 'Attach one PDF for each card',
  },
  {
    id: 'starter-payroll-report',
    name: 'Payroll report',
    title: 'Upload your latest payroll summary',
    description: 'We need gross wages, taxes and benefits for every pay run of the period.',
    nextStep: 'Attach the report from your provider',
  },
  {
    id: 'starter-w9',
    name: 'W-9s',
    title: 'Upload contractor W-9s',
    description: 'We need a signed W-9 from each contractor to file your 1099s.',
    nextStep: 'Attach one PDF per contractor',
  },
  {
    id: 'starter-cap-table',
    name: 'Cap table',
    title: 'Confirm your cap table',
    description: 'We need current ownership, with any new shares, options, SAFEs and convertible notes.',
    nextStep: 'Attach the latest export',
  },
  {
    id: 'starter-sales-tax',
    name: 'Sales tax',
    title: 'Upload your sales report by state',
    description: 'We need total sales, taxable sales and tax collected in each state to file your returns.',
    nextStep: 'Attach the export of your billing system',
  },
  {
    id: 'starter-estimated-tax',
    name: 'Estimated tax',
    title: 'Confirm your estimated tax payment',
    description: 'We record each federal and state payment, so that it is credited on your return.',
    nextStep: 'Attach the payment confirmation',
  },
  {
    id: 'starter-loan-statement',
    name: 'Loan statement',
    title: 'Upload your latest loan statements',
    description: 'We need the balance and the interest paid on every loan and line of credit.',
    nextStep: 'Attach one PDF for each loan',
  },
];
