import type { PreviewDevice } from '../../browser/PreviewDevice';
import { writeRecords } from '../../fixtures/writeRecords';
import { getRelativeDate } from '../../seed/relativeDates';
import { buildFirstLoadScenes } from '../buildFirstLoadScenes';
import { LONG_TITLE } from '../longValues';
import { refuseQueuedChanges } from '../refuseQueuedChanges';
import { relaunchWithoutCollection } from '../relaunchWithoutCollection';
import type { Scene } from '../Scene';

async function openTodo(device: PreviewDevice, title: string): Promise<void> {
  await device.pressTab('To-dos');
  await device.pressControl(title);
  await device.getField('Add a comment').waitFor();
}

async function openCompanyTodos(device: PreviewDevice, companyName: string): Promise<void> {
  await device.pressTab('To-dos');
  await device.pressControl(/switch company$/);
  await device.pressControl(new RegExp(companyName));
  await device.getControl(`${companyName}, switch company`).waitFor();
}

export const scenes: Scene[] = [
  {
    name: 'client',
    login: 'client',
    async run({ device, capture }) {
      await device.pressTab('To-dos');
      await capture('open');
      await device.pressTab('Completed');
      await capture('completed');
      await openTodo(device, 'Sign the engagement letter');
      await capture('completed-detail');
      await device.pressControl('Back');
      await device.pressTab('Open');
      await openTodo(device, 'Latest bank statement');
      await capture('detail');
      await device.pressControl('Back');
      await openTodo(device, 'Upload contractor W-9s');
      await device.waitForText('1 new comment');
      await capture('unread');
      await device.pressControl('1 new comment');
      await capture('thread');
    },
  },
  {
    name: 'offline',
    login: 'client',
    async run({ device, capture }) {
      await openTodo(device, 'Confirm year-end cap table');
      await device.changeSettings({ isOffline: true });
      await device.fillField('Add a comment', 'The November grants are in. Carta matches our records.');
      await device.pressControl('Send and mark as submitted');
      await capture('pending');
      await device.pressControl('Offline');
      await device.waitForText('Waiting to send');
      await capture('outbox');
      await device.changeSettings({ isOffline: false });
      await device.waitForText('Everything is sent');
      await capture('outbox-empty');
    },
  },
  {
    name: 'staff',
    login: 'accountant',
    async run({ device, capture }) {
      await openCompanyTodos(device, 'Northwind Labs');
      await capture('open');
      await device.pressControl('New menu');
      await capture('menu');
      await device.pressControl('New to-do');
      await capture('form');
      await device.pressControl('Create to-do');
      await capture('form-error');
      await device.pressControl('Cancel');
      await openTodo(device, 'Quarterly payroll summary');
      await capture('detail');
      await device.pressControl('More actions');
      await capture('actions');
      await device.pressControl('Close');
      await device.pressControl('Send back');
      await device.fillField('Next step', 'Add the December bonus run');
      await capture('send-back');
    },
  },
  {
    name: 'failed',
    login: 'accountant',
    async run({ device, demo, capture }) {
      await openCompanyTodos(device, 'Northwind Labs');
      await device.waitForText('Quarterly payroll summary');
      await device.changeSettings({ isOffline: true });
      await device.pressControl('New to-do');
      await device.fillField('Title', 'Send the office lease');
      await device.pressControl('Create to-do');
      await capture('created');
      await openTodo(device, 'Send the office lease');
      await device.fillField('Add a comment', 'We need it for the rent schedule.');
      await device.pressControl('Send comment');
      await refuseQueuedChanges(device, demo.northwind.company);
      await capture('detail');
      await device.pressControl(/couldn't be sent/);
      await capture('outbox');
      await device.pressControl('Discard');
      await capture('discard');
    },
  },
  {
    name: 'not-found',
    login: 'client',
    changeData({ northwind }) {
      northwind.addTodo({ title: 'Send the office lease', dueDate: getRelativeDate(-9) });
    },
    async run({ device, demo, capture }) {
      await openTodo(device, 'Send the office lease');
      await device.fillField('Add a comment', 'Do you need the parking addendum too?');
      const deletedTodos = demo.northwind.todos.slice(-1).map(todo => ({ ...todo, deletedAt: Date.now() }));
      await writeRecords({ todos: deletedTodos });
      await device.waitForText('This to-do is no longer here');
      await capture();
    },
  },
  {
    name: 'empty',
    login: 'newClient',
    async run({ device, capture }) {
      await device.pressTab('To-dos');
      await device.waitForText('No open to-dos');
      await capture();
      await device.pressTab('Completed');
      await capture('completed');
    },
  },
  ...buildFirstLoadScenes('To-dos', 'todos'),
  {
    name: 'detail-loading',
    login: 'client',
    settings: { isOffline: true },
    async run({ device, demo, capture }) {
      await relaunchWithoutCollection({ device, demo }, 'todos');
      await device.pressControl('New reply from');
      await device.getControl('Back').waitFor();
      await capture();
    },
  },
  {
    name: 'read-only',
    login: 'client',
    changeData({ northwind }) {
      northwind.company.status = 'inactive';
    },
    async run({ device, capture }) {
      await device.waitForText('This company is inactive');
      await capture('home');
      await device.pressControl('Upload contractor W-9s');
      await capture('detail');
    },
  },
  {
    name: 'long-text',
    login: 'client',
    changeData({ northwind }) {
      northwind.addTodo({
        title: LONG_TITLE,
        description: `${LONG_TITLE}. `.repeat(2),
        nextStep: LONG_TITLE,
        dueDate: getRelativeDate(-400),
      });
    },
    async run({ device, capture }) {
      await device.waitForText(LONG_TITLE);
      await device.pressTab('To-dos');
      await capture('list');
      await openTodo(device, LONG_TITLE);
      await capture('detail');
    },
  },
  {
    name: 'edit',
    login: 'accountant',
    changeData({ emptyCompany }) {
      emptyCompany.addTodo({ title: LONG_TITLE, nextStep: LONG_TITLE });
    },
    async run({ device, capture }) {
      await openCompanyTodos(device, 'Juniper Coffee');
      await device.pressControl('Submitted');
      await capture('no-matches');
      await device.pressControl('Show all');
      await openTodo(device, LONG_TITLE);
      await device.pressControl('More actions');
      await device.pressControl('Edit to-do');
      await device.fillField('Description', 'For the audit.');
      await capture('form');
      await device.pressControl('Cancel');
      await capture('draft');
      await device.pressControl('Discard draft');
      await device.pressControl('More actions');
      await device.pressControl('Delete to-do');
      await device.waitForText('Delete this to-do?');
      await capture('delete');
      await device.pressControl('Cancel');
      await device.pressControl('Mark complete');
      await capture('completed');
      await device.pressControl('Back');
      await capture('empty');
    },
  },
];
