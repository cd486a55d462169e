import { setTimeout as delay } from 'node:timers/promises';
import { selectActiveCompanyId } from '../../../src/store/selectors/accountSelectors';
import type { Counter } from '../Counter';
import { RECOVERY_TIMEOUT_MS, type SimulatedDevice } from '../device/SimulatedDevice';
import type { Scenario } from '../Scenario';
import { checkActions, type Outcome } from './checkActions';
import { checkFileHashes, checkReceiptLinks } from './checkFiles';
import { checkEditHistories, checkThreadOrder, checkVersions } from './checkHistories';
import { checkReplica } from './checkReplica';
import { checkSummary } from './checkSummary';
import { CompanySnapshot } from './CompanySnapshot';

const POLL_INTERVAL_MS = 100;
/** Reading a whole company is slow, so the phones share each snapshot for this long. */
const SNAPSHOT_LIFETIME_MS = 1500;

type SnapshotReader = (companyId: string) => Promise<CompanySnapshot>;

function createSnapshotReader(): SnapshotReader {
  const snapshotsByCompanyId = new Map<string, Promise<CompanySnapshot>>();
  async function readSnapshot(companyId: string): Promise<CompanySnapshot> {
    const snapshot = await CompanySnapshot.readFromServer(companyId);
    setTimeout(() => snapshotsByCompanyId.delete(companyId), SNAPSHOT_LIFETIME_MS);
    return snapshot;
  }
  return companyId => {
    const snapshot = snapshotsByCompanyId.get(companyId) ?? readSnapshot(companyId);
    snapshotsByCompanyId.set(companyId, snapshot);
    return snapshot;
  };
}

/** Listeners and triggers take time, so only the differences that remain at the timeout are violations. */
async function waitForConvergence(
  device: SimulatedDevice,
  companyId: string,
  readSnapshot: SnapshotReader,
): Promise<string[]> {
  const deadline = Date.now() + RECOVERY_TIMEOUT_MS;
  let violations: string[];
  do {
    await device.openCompany(companyId);
    await delay(POLL_INTERVAL_MS);
    const server = await readSnapshot(companyId);
    violations = [...checkReplica(server, device.state), ...checkSummary(server, device)];
  } while (violations.length > 0 && Date.now() < deadline);
  return violations;
}

/** Checks the active company as it is in memory, then each company as it is restored from storage. */
async function checkDevice(
  device: SimulatedDevice,
  companyIds: string[],
  readSnapshot: SnapshotReader,
): Promise<string[]> {
  const activeIds = companyIds.filter(id => id === selectActiveCompanyId(device.state));
  const otherIds = companyIds.filter(id => !activeIds.includes(id));
  for (const companyId of [...activeIds, ...otherIds, ...activeIds]) {
    const violations = await waitForConvergence(device, companyId, readSnapshot);
    if (violations.length > 0) {
      return violations;
    }
  }
  return [];
}

/** Returns a description of each violation. Call it once the faults have ended and the outboxes are drained. */
export async function checkInvariants(scenario: Scenario, outcomes: Counter<Outcome>): Promise<string[]> {
  const { devices, companyIds, actionLog } = scenario;
  const readSnapshot = createSnapshotReader();
  const violations = (
    await Promise.all(devices.map(device => checkDevice(device, companyIds, readSnapshot)))
  ).flat();
  for (const companyId of companyIds) {
    const server = await CompanySnapshot.readFromServer(companyId);
    violations.push(
      ...checkActions(server, scenario, outcomes),
      ...checkVersions(server),
      ...checkEditHistories(server),
      ...checkThreadOrder(server, actionLog.listActions()),
      ...checkReceiptLinks(server),
      ...(await checkFileHashes(server)),
    );
  }
  return violations;
}
