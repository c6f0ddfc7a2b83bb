// The libraries run as they ship; in development redux-persist logs each injected failure.
process.env.NODE_ENV = 'production';
const { runSimulation } = await import('./runSimulation.js');

const STEP_COUNT = 200;
const firstSeed = Number(process.env.SIMULATION_SEED ?? 1);
const runCount = Number(process.env.SIMULATION_RUN_COUNT ?? 200);

let failedCount = 0;
let mutationCount = 0;
let rejectedCount = 0;

for (let seed = firstSeed; seed < firstSeed + runCount; seed += 1) {
  try {
    const verdicts = await runSimulation(seed, STEP_COUNT);
    mutationCount += verdicts.length;
    rejectedCount += verdicts.filter(({ isRejected }) => isRejected).length;
  } catch (error) {
    failedCount += 1;
    console.error(`SIMULATION_SEED=${seed} failed: ${error.stack}`);
  }
}

console.log(`${mutationCount} mutations reached the server, which refused ${rejectedCount}`);
console.log(`simulation: ${runCount - failedCount} passed, ${failedCount} failed`);
process.exitCode = failedCount > 0 || mutationCount === 0 ? 1 : 0;
