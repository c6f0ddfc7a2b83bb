import { LaunchError, runCommand, runProcess } from './support/processes.js';

/** Each of these suites uses about one core, so two sequences run side by side. */
const PARALLEL_SEQUENCES = [
  ['lint', 'test:unit'],
  ['test:backend', 'test:simulation'],
];

async function runScripts(scriptNames) {
  for (const scriptName of scriptNames) {
    const exitCode = await runProcess('npm', ['run', scriptName]);
    if (exitCode !== 0) throw new LaunchError(`npm run ${scriptName} exited with ${exitCode}.`);
  }
}

await runCommand(async () => {
  const results = await Promise.allSettled(PARALLEL_SEQUENCES.map(runScripts));
  const failure = results.find(({ status }) => status === 'rejected');
  if (failure) throw failure.reason;
  await runScripts(['test:e2e']);
});
