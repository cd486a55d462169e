import { runCommand } from '../../dev/runCommand';
import { Simulation } from './Simulation';

const SEED = 1;
const MIN_OPERATION_COUNT = 250;
const MAX_OPERATION_COUNT = 1500;

runCommand(async () => {
  const simulation = new Simulation(SEED);
  // Timing decides which operations are possible, so the run continues until the rarest kind has occurred.
  const getTargetCount = (): number =>
    simulation.listMissingKinds().length > 0 ? MAX_OPERATION_COUNT : MIN_OPERATION_COUNT;
  await simulation.runRound(() => simulation.operationCount >= getTargetCount());
  console.log(simulation.formatCounts());
  simulation.requireCoverage();
});
