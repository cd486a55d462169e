import { DAY_MS } from '@footing/domain/dates';
import type { User } from '@footing/domain/users/types';
import type { SeededRandom } from '../../dev/seed/SeededRandom';
import { waitUntil } from '../../dev/services/waitUntil';
import { callAdmin } from '../support/admin/callAdmin';
import { runCallable } from '../support/runCallable';
import type { FaultName } from './device/faultNames';
import type { SimulatedDevice } from './device/SimulatedDevice';
import { drawPercentChance, pickWeightedKind } from './randomChoices';
import type { Scenario } from './Scenario';

const FAULT_PERCENTAGE_PER_STEP = 3;

type EndFault = () => unknown;

interface FaultContext {
  device: SimulatedDevice;
  companyId: string;
  admin: User;
  random: SeededRandom;
}

interface Fault {
  name: FaultName;
  weight: number;
  /** A device has at most one active fault for each resource. */
  resource: 'network' | 'process' | 'storage' | 'clock' | 'session' | 'membership';
  maxStepCount: number;
  startFault(context: FaultContext): EndFault | Promise<EndFault>;
}

function disconnectNetwork({ device }: FaultContext): EndFault {
  device.faults.countEvent('disconnect');
  device.connectivity.setConnected(false);
  return () => device.connectivity.setConnected(true);
}

/** The system reports neither its start nor its end. */
function enterCaptivePortal({ device }: FaultContext): EndFault {
  device.faults.countEvent('captivePortal');
  device.network.setReachable(false);
  return () => device.network.setReachable(true);
}

function scheduleProcessKill({ device: { process }, random }: FaultContext): EndFault {
  process.remainingKillPointCount = random.getInteger(1, 20);
  return () => (process.remainingKillPointCount = Infinity);
}

function fillStorage({ device: { storage, localFiles } }: FaultContext): EndFault {
  storage.isFull = true;
  localFiles.isFull = true;
  return () => {
    storage.isFull = false;
    localFiles.isFull = false;
  };
}

function skewClock({ device, random }: FaultContext): EndFault {
  device.faults.countEvent('clockSkew');
  device.clock.offsetMs = random.getInteger(-DAY_MS, DAY_MS);
  return () => (device.clock.offsetMs = 0);
}

/** The Auth emulator refuses to refresh the token of a disabled user. */
async function expireSession({ device }: FaultContext): Promise<EndFault> {
  const { user, network } = device;
  await callAdmin('setUserDisabled', user.id, true);
  network.isTokenExpired = true;
  return async () => {
    // A real expiry does not end by itself, so a phone that has sent nothing since must meet it now.
    await device.process.waitForTask(Promise.resolve(device.session?.refreshData()));
    await callAdmin('setUserDisabled', user.id, false);
    network.isTokenExpired = false;
  };
}

/** The emulator can fail a commit while a phone's listener closes. An admin would then try again. */
async function runAdminCallable(name: string, admin: User, request: object): Promise<void> {
  await waitUntil(
    () =>
      runCallable(name, admin.id, request).then(
        () => true,
        error => (error.details.code === 'server-unavailable' ? false : Promise.reject(error)),
      ),
    { description: `a successful call of name=${name}` },
  );
}

async function removeMember({ device: { user, faults }, companyId, admin }: FaultContext): Promise<EndFault> {
  await runAdminCallable('removeMember', admin, { companyId, userId: user.id });
  faults.countEvent('memberRemoval');
  return async () => {
    await runAdminCallable('inviteMember', admin, { companyId, email: user.email, role: user.role });
    faults.countEvent('reinvitation');
  };
}

const FAULTS: Fault[] = [
  { name: 'disconnect', weight: 3, resource: 'network', maxStepCount: 80, startFault: disconnectNetwork },
  { name: 'captivePortal', weight: 1, resource: 'network', maxStepCount: 40, startFault: enterCaptivePortal },
  { name: 'processKill', weight: 4, resource: 'process', maxStepCount: 30, startFault: scheduleProcessKill },
  { name: 'refusedStorageWrite', weight: 2, resource: 'storage', maxStepCount: 30, startFault: fillStorage },
  { name: 'clockSkew', weight: 2, resource: 'clock', maxStepCount: 200, startFault: skewClock },
  { name: 'sessionExpiry', weight: 2, resource: 'session', maxStepCount: 40, startFault: expireSession },
  { name: 'memberRemoval', weight: 2, resource: 'membership', maxStepCount: 60, startFault: removeMember },
];

/** Starts and ends the faults that last for a number of steps. LossyNetwork loses messages at any time. */
export class FaultInjector {
  private readonly activeFaults = new Map<string, { endStepIndex: number; endFault: EndFault }>();
  private stepIndex = 0;

  constructor(
    private readonly scenario: Scenario,
    private readonly random: SeededRandom,
  ) {}

  async runStep(): Promise<void> {
    this.stepIndex += 1;
    await this.endFaultsDueBy(this.stepIndex);
    if (drawPercentChance(this.random, FAULT_PERCENTAGE_PER_STEP)) {
      await this.startRandomFault();
    }
  }

  async endAllFaults(): Promise<void> {
    this.scenario.devices.forEach(({ network }) => (network.isLossy = false));
    await this.endFaultsDueBy(Infinity);
  }

  private async startRandomFault(): Promise<void> {
    const { random } = this;
    const { devices, companyIds, admin } = this.scenario;
    const device = random.pickItem(devices);
    const { resource, maxStepCount, startFault } = pickWeightedKind(
      random,
      FAULTS,
      device.faults.listMissingNames(),
    );
    const key = `${device.user.id}/${resource}`;
    if (!this.activeFaults.has(key)) {
      this.activeFaults.set(key, {
        endStepIndex: this.stepIndex + random.getInteger(5, maxStepCount),
        endFault: await startFault({ device, companyId: random.pickItem(companyIds), admin, random }),
      });
    }
  }

  private async endFaultsDueBy(stepIndex: number): Promise<void> {
    for (const [key, { endStepIndex, endFault }] of this.activeFaults) {
      if (endStepIndex <= stepIndex) {
        this.activeFaults.delete(key);
        await endFault();
      }
    }
  }
}
