import { getEmulatorVariables } from '../dev/launcher/environment.js';
import { runCommand, runProcess } from '../dev/launcher/processes.js';
import { startTestEmulators } from '../dev/launcher/testStack.js';
import { PROJECT_ID } from '../dev/stackConfig.js';

await runCommand(async () => {
  const ports = await startTestEmulators({ shouldStartFunctions: false });
  const args = ['--selectProjects', 'backend', '--runInBand', '--testTimeout=30000'];
  return runProcess('jest', [...args, ...process.argv.slice(2)], {
    // A separate project keeps the tests away from the demo data of a reused dev stack.
    env: getEmulatorVariables(ports, `${PROJECT_ID}-test`),
  });
});
