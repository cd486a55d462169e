import { APP_SCHEME_URL, buildAppLink } from '@footing/domain/notifications/appLinks';
import { buildTodo, generateId } from '../../fixtures/builders';
import { writeRecords } from '../../fixtures/writeRecords';
import type { Scene } from '../Scene';

export const scenes: Scene[] = [
  {
    name: 'toast',
    login: 'client',
    async run({ device, demo, capture }) {
      const { company, accountant } = demo.northwind;
      await device.pressTab('Transactions');
      await writeRecords({
        todos: [
          buildTodo({ companyId: company.id, createdBy: accountant.id, title: 'Send the office lease' }),
        ],
      });
      await device.waitForText('New to-do: Send the office lease');
      await capture();
    },
  },
  {
    name: 'link',
    login: 'client',
    async run({ device, demo, capture }) {
      // Ending the first launch earlier would interrupt the copying of the scene's saved session.
      await device.getControl('Home').first().waitFor();
      await device.launchApp(buildAppLink(APP_SCHEME_URL, { companyId: generateId(), screen: 'home' }));
      await device.waitForText("You can't open this company");
      await capture('no-access');
      const companyId = demo.northwind.company.id;
      await device.launchApp(
        buildAppLink(APP_SCHEME_URL, { companyId, screen: 'todo', recordId: generateId() }),
      );
      await device.waitForText('This to-do was deleted.');
      await capture('deleted');
      await device.changeSettings({ isOffline: true });
      await capture('offline');
    },
  },
];
