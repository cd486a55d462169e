import path from 'node:path';
import { parseArgs } from 'node:util';
import { runCommand } from '../dev/runCommand';
import { clearServices } from '../dev/services/clearServices';
import { findFreeAddresses } from '../dev/services/ports';
import type { ServiceAddresses } from '../dev/services/ServiceAddresses';
import { startServices } from '../dev/services/startServices';
import { Simulation } from '../tests/simulation/Simulation';
import { startAdminServer } from '../tests/support/admin/startAdminServer';

const OPERATIONS_PER_ROUND = 250;
const MAX_FAILED_ROUND_COUNT = 5;

function parsePositiveInteger(optionName: string, text: string): number {
  if (!/^[1-9]\d{0,8}$/.test(text)) {
    throw new Error(`--${optionName}=${text} is not an integer from 1 to 999999999`);
  }
  return Number(text);
}

async function runRounds(seed: number, operationCount: number, addresses: ServiceAddresses): Promise<void> {
  const simulation = new Simulation(seed);
  const startTime = Date.now();
  let failedRoundCount = 0;
  while (simulation.operationCount < operationCount && failedRoundCount < MAX_FAILED_ROUND_COUNT) {
    const targetCount = Math.min(simulation.operationCount + OPERATIONS_PER_ROUND, operationCount);
    // The emulator's queries slow down with every stored record, so each round starts from an empty database.
    await clearServices(addresses);
    await simulation
      .runRound(() => simulation.operationCount >= targetCount)
      .catch(error => {
        failedRoundCount += 1;
        console.error(error);
      });
    const elapsedSeconds = Math.round((Date.now() - startTime) / 1000);
    console.log(
      `operationCount=${simulation.operationCount} failedRoundCount=${failedRoundCount} elapsedSeconds=${elapsedSeconds}`,
    );
  }
  console.log(simulation.formatCounts());
  if (failedRoundCount > 0) {
    throw new Error(`seed=${seed} failed with failedRoundCount=${failedRoundCount}`);
  }
  simulation.requireCoverage();
  console.log(`seed=${seed} passed`);
}

runCommand(async () => {
  const { values } = parseArgs({
    options: { seed: { type: 'string', default: '1' }, operations: { type: 'string', default: '10000' } },
  });
  const seed = parsePositiveInteger('seed', values.seed);
  const operationCount = parsePositiveInteger('operations', values.operations);
  const logPath = path.resolve(__dirname, `../output/simulation-${seed}-emulators.log`);

  // Unlike a test run, this one is long enough to gain from Java's optimizing compiler.
  process.env.JAVA_TOOL_OPTIONS ??= '-XX:+UseSerialGC -Xms1g';
  console.log(`Starting the emulators. The functions log to ${path.relative('.', logPath)}.`);
  const { addresses, environment, stop } = await startServices({
    addresses: await findFreeAddresses(),
    logPath,
  });
  try {
    Object.assign(process.env, environment, { FOOTING_ADDRESSES: JSON.stringify(addresses) });
    process.env.FOOTING_ADMIN_URL = (await startAdminServer()).url;
    await runRounds(seed, operationCount, addresses);
  } finally {
    await stop();
  }
});
