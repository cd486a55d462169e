import { selectActiveCompanyId, selectSummaries } from '../../../src/store/selectors/accountSelectors';
import { selectUnsentItems } from '../../../src/store/selectors/outboxSelectors';
import { pickOptionalItem } from '../randomChoices';
import type { Operation } from './Operation';

export const sessionOperations: Operation[] = [
  {
    name: 'retryItem',
    weight: 5,
    async runOperation({ device, session, random }) {
      const failedItems = selectUnsentItems(device.state).filter(({ status }) => status === 'failed');
      const item = pickOptionalItem(random, failedItems);
      if (item) {
        await device.process.waitForTask(session.retryItem(item.id));
      }
      return item !== undefined;
    },
  },
  {
    name: 'discardItem',
    weight: 2,
    async runOperation({ device, session, random }) {
      const item = pickOptionalItem(random, selectUnsentItems(device.state));
      if (!item || (await device.process.waitForTask(session.discardItem(item.id))) === false) {
        return false;
      }
      device.actionLog.setFlag(item.id, 'wasDiscarded');
      return true;
    },
  },
  {
    name: 'switchCompany',
    weight: 1,
    async runOperation({ device, session, random }) {
      const activeCompanyId = selectActiveCompanyId(device.state);
      const summaries = selectSummaries(device.state).filter(
        ({ companyId }) => companyId !== activeCompanyId,
      );
      const summary = pickOptionalItem(random, summaries);
      if (summary) {
        await device.process.waitForTask(session.selectCompany(summary.companyId));
      }
      return summary !== undefined;
    },
  },
];
