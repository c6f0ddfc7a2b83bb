import { mkdir, writeFile } from 'node:fs/promises';

import { getEmulatorVariables } from '../dev/launcher/environment.js';
import { startTestEmulators } from '../dev/launcher/testStack.js';
import { PROJECT_ID } from '../dev/stackConfig.js';
import { listQueryCoverageGaps } from './coverage/queryCoverage.js';
import { listRuleCoverageGaps, loadRules } from './coverage/ruleCoverage.js';
import { resolvePath } from './support/paths.js';
import { LaunchError, runCommand, runProcess } from './support/processes.js';

await runCommand(async () => {
  const ports = await startTestEmulators({ shouldStartFunctions: false });
  // A separate project keeps the tests away from the demo data of a reused dev stack.
  const projectId = `${PROJECT_ID}-test`;
  const queryLogPath = resolvePath('.cache', `queries-${ports.app}.log`);
  await mkdir(resolvePath('.cache'), { recursive: true });
  await writeFile(queryLogPath, '');
  await loadRules({ ports, projectId });

  const extraArgs = process.argv.slice(2);
  const args = ['--selectProjects', 'backend', '--runInBand', '--testTimeout=30000', ...extraArgs];
  const exitCode = await runProcess('jest', args, {
    env: { ...getEmulatorVariables(ports, projectId), ROAMFOLD_QUERY_LOG: queryLogPath },
  });
  if (extraArgs.length > 0) return exitCode;

  const gaps = [
    ...(await listRuleCoverageGaps({ ports, projectId })),
    ...listQueryCoverageGaps(queryLogPath),
  ];
  if (gaps.length > 0) throw new LaunchError(gaps.join('\n'));
  console.log('Every rule both allowed and denied a request, and every server query ran.');
  return exitCode;
});
