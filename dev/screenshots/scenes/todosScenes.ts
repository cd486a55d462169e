import type { PreviewDevice } from '../../browser/PreviewDevice';
import { getRelativeDate } from '../../seed/relativeDates';
import { LONG_TITLE } from '../longValues';
import type { Scene } from '../Scene';

async function openTodo(device: PreviewDevice, title: string): Promise<void> {
  await device.pressTab('To-dos');
  await device.pressControl(title);
  await device.getField('Add a comment').waitFor();
}

async function openNorthwindTodos(device: PreviewDevice): Promise<void> {
  await device.pressTab('To-dos');
  await device.pressControl(/switch company$/);
  await device.pressControl(/Northwind Labs/);
  await device.getControl('Northwind Labs, switch company').waitFor();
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
      await device.pressTab('Open');
      await openTodo(device, 'Upload contractor W-9s');
      await capture('detail');
    },
  },
  {
    name: 'offline',
    login: 'client',
    async run({ device, capture }) {
      await openTodo(device, 'Confirm year-end cap table');
      await device.changeSettings({ isOffline: true });
      await device.fillField('Add a comment', 'The November grants are in. Carta matches our records.');
      await device.pressControl('Send comment');
      await device.pressControl('Mark as submitted');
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
      await openNorthwindTodos(device);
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
      await device.pressControl('Send back to the client');
      await device.fillField('Next step', 'Add the December bonus run');
      await capture('send-back');
    },
  },
  {
    name: 'empty',
    login: 'newClient',
    async run({ device, capture }) {
      await device.pressTab('To-dos');
      await device.waitForText('No open to-dos');
      await capture();
    },
  },
  {
    name: 'loading',
    login: 'client',
    firstLoad: 'held',
    async run({ device, capture }) {
      await device.pressTab('To-dos');
      await capture();
    },
  },
  {
    name: 'nothing-saved',
    login: 'client',
    firstLoad: 'offline',
    async run({ device, capture }) {
      await device.pressTab('To-dos');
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
];
