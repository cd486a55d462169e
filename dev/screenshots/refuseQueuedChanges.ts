import type { Company } from '@footing/domain/companies/types';
import type { PreviewDevice } from '../browser/PreviewDevice';
import { writeRecords } from '../fixtures/writeRecords';

/** Reconnects an offline phone while `company` is inactive, and then makes the company active again. */
export async function refuseQueuedChanges(device: PreviewDevice, company: Company): Promise<void> {
  await writeRecords({ companies: [{ ...company, status: 'inactive' }] });
  await device.changeSettings({ isOffline: false });
  await device.waitForText(/^Not sent/);
  await writeRecords({ companies: [{ ...company, status: 'active' }] });
  await device.getText('This company is inactive').waitFor({ state: 'hidden' });
}
