import { setTimeout as delay } from 'node:timers/promises';
import { getErrorDetails } from '@footing/domain/errors';
import { SeededRandom } from '../../dev/seed/SeededRandom';
import { Counter } from './Counter';
import { FAULT_NAMES } from './device/faultNames';
import { RECOVERY_TIMEOUT_MS, type SimulatedDevice } from './device/SimulatedDevice';
import { StreamRecovery } from './device/StreamRecovery';
import { FaultInjector } from './FaultInjector';
import { OUTCOMES } from './invariants/checkActions';
import { checkInvariants } from './invariants/checkInvariants';
import { OPERATIONS } from './operations/operations';
import { drawSeed, pickWeightedKind } from './randomChoices';
import { createScenario, type Scenario } from './Scenario';

/** The users pause above this backlog. Otherwise they would finish before the server had seen anything. */
const MAX_QUEUED_ITEM_COUNT = 60;
const POLL_INTERVAL_MS = 10;
const MAX_REPORTED_VIOLATION_COUNT = 20;

/** Waits until the phones that can reach the server are signed in and hold at most `maxItemCount` queued items. */
async function drainOutboxes(devices: SimulatedDevice[], maxItemCount: number): Promise<void> {
  const onlineDevices = devices.filter(device => device.canReachServer);
  const deadline = Date.now() + RECOVERY_TIMEOUT_MS;
  while (true) {
    await Promise.all(devices.map(device => device.openApp()));
    const items = onlineDevices.flatMap(device => device.listQueuedItems());
    if (items.length <= maxItemCount && onlineDevices.every(device => device.session)) {
      return;
    }
    if (Date.now() > deadline) {
      const states = onlineDevices.map(({ state: { session, connection, outbox } }) => ({
        session,
        connection,
        outbox,
      }));
      throw new Error(
        `Items are still queued after timeoutMs=${RECOVERY_TIMEOUT_MS}: ${JSON.stringify(states)}`,
      );
    }
    await delay(POLL_INTERVAL_MS);
  }
}

/** Drives three phones through random operations and faults, and checks that no work is lost or doubled. */
export class Simulation {
  private readonly operations = new Counter(OPERATIONS.map(({ name }) => name));
  private readonly faults = new Counter(FAULT_NAMES);
  private readonly outcomes = new Counter(OUTCOMES);
  private readonly streamRecovery = new StreamRecovery();
  private readonly random: SeededRandom;
  private attemptCount = 0;

  constructor(seed: number) {
    this.random = new SeededRandom(seed);
  }

  get operationCount(): number {
    return this.operations.totalCount;
  }

  /** The kinds of operation and fault that have not occurred yet. */
  listMissingKinds(): string[] {
    return [...this.operations.listMissingNames(), ...this.faults.listMissingNames()];
  }

  /** Runs operations on new companies and phones until `isFinished`, then throws if an invariant is violated. */
  async runRound(isFinished: () => boolean): Promise<void> {
    const scenario = await createScenario(this.random, this.faults);
    this.streamRecovery.setDevices(scenario.devices);
    try {
      await this.runOperations(scenario, isFinished);
      await drainOutboxes(scenario.devices, 0);
      const violations = await this.streamRecovery.reconnectUntilSettled(
        checkInvariants(scenario, this.outcomes),
      );
      if (violations.length > 0) {
        const lines = violations.slice(0, MAX_REPORTED_VIOLATION_COUNT).join('\n');
        throw new Error(`violationCount=${violations.length}\n${lines}`);
      }
    } finally {
      await scenario.releaseResources();
    }
  }

  /** Throws if the run exercised too little for its invariants to mean anything. */
  requireCoverage(): void {
    const missingKinds = this.listMissingKinds();
    if (missingKinds.length > 0) {
      throw new Error(`The run never produced missingKinds=${missingKinds.join(',')}`);
    }
    const { counts, totalCount } = this.outcomes;
    if (counts.applied <= totalCount / 2) {
      throw new Error(`appliedCount=${counts.applied} is not a majority of actionCount=${totalCount}`);
    }
  }

  formatCounts(): string {
    const counters = {
      Operations: this.operations,
      Faults: this.faults,
      'Accepted actions': this.outcomes,
      'Recoveries from emulator faults': this.streamRecovery.causes,
    };
    return Object.entries(counters)
      .flatMap(([title, { counts, totalCount }]) => [
        `${title}: ${totalCount}`,
        ...Object.entries(counts).map(([name, count]) => `  ${name.padEnd(22)}${String(count).padStart(6)}`),
      ])
      .join('\n');
  }

  private async runOperations(scenario: Scenario, isFinished: () => boolean): Promise<void> {
    const { devices, companyIds } = scenario;
    // With its own generator, the fault schedule does not depend on what the phones have received.
    const faultInjector = new FaultInjector(scenario, new SeededRandom(drawSeed(this.random)));
    const random = new SeededRandom(drawSeed(this.random));
    const firstCompanyId = random.pickItem(companyIds);
    await Promise.all(devices.map(device => device.openCompany(firstCompanyId)));
    while (!isFinished()) {
      await faultInjector.runStep();
      await drainOutboxes(devices, MAX_QUEUED_ITEM_COUNT);
      await this.attemptOperation(random.pickItem(devices), random);
      await delay(1);
    }
    await faultInjector.endAllFaults();
  }

  private async attemptOperation(device: SimulatedDevice, random: SeededRandom): Promise<void> {
    const { session, user } = device;
    const role = user.role === 'client' ? 'client' : 'accountant';
    const { name, runOperation } = pickWeightedKind(
      random,
      OPERATIONS.filter(operation => (operation.role ?? role) === role),
      this.operations.listMissingNames(),
    );
    this.attemptCount += 1;
    const text = `${name}-${this.attemptCount}`;
    try {
      if (session && (await runOperation({ device, session, role, random, text }))) {
        this.operations.countEvent(name);
      }
    } catch (error) {
      // The app refuses input, where the user sees it, when the phone is full or the session is ending.
      if (!['storage-full', 'session-expired'].includes(getErrorDetails(error).code)) {
        throw error;
      }
    }
  }
}
