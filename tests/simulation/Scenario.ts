import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { User } from '@footing/domain/users/types';
import { SeededRandom } from '../../dev/seed/SeededRandom';
import { seedAdmin, seedCompany, type RecordOverrides } from '../support/seed';
import { ActionLog } from './ActionLog';
import type { Counter } from './Counter';
import type { FaultName } from './device/faultNames';
import { LossyNetwork } from './device/LossyNetwork';
import { SimulatedDevice } from './device/SimulatedDevice';
import { drawSeed } from './randomChoices';

/** There are few records, so that the users often change the same one. */
const INITIAL_RECORDS: RecordOverrides = {
  todos: Array(8).fill({ description: '' }),
  transactions: Array(12).fill({ description: '' }),
  categories: [{ name: 'Software' }, { name: 'Travel' }],
};

/** An accountant and two clients, each with one phone, who are all members of two companies. */
export interface Scenario {
  companyIds: string[];
  admin: User;
  devices: SimulatedDevice[];
  actionLog: ActionLog;
  releaseResources(): Promise<void>;
}

export async function createScenario(random: SeededRandom, faults: Counter<FaultName>): Promise<Scenario> {
  const admin = await seedAdmin();
  const { company, accountant, client, otherMembers } = await seedCompany({
    otherMembers: [{ role: 'client' }],
    records: INITIAL_RECORDS,
  });
  const { company: otherCompany } = await seedCompany({
    accountant,
    client,
    otherMembers,
    records: INITIAL_RECORDS,
  });

  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'footing-simulation-'));
  const actionLog = new ActionLog();
  const devices: SimulatedDevice[] = [];
  for (const user of [accountant, client, ...otherMembers]) {
    const network = new LossyNetwork(new SeededRandom(drawSeed(random)), faults);
    await network.openPorts();
    devices.push(new SimulatedDevice(user, network, faults, actionLog, temporaryDirectory));
  }

  async function releaseResources(): Promise<void> {
    for (const { process, network } of devices) {
      await process.killProcess();
      network.closePorts();
    }
    await rm(temporaryDirectory, { recursive: true, force: true });
  }

  return { companyIds: [company.id, otherCompany.id], admin, devices, actionLog, releaseResources };
}
