import { resolvePath } from '../support/paths.js';
import { LaunchError, runCommand } from '../support/processes.js';
import { buildApp } from './buildApp.js';
import { buildFunctions } from './buildFunctions.js';

const TARGETS = ['functions', 'web', 'ios', 'android'];

await runCommand(async () => {
  const requestedTargets = process.argv.slice(2);
  for (const target of requestedTargets.length > 0 ? requestedTargets : TARGETS) {
    if (!TARGETS.includes(target)) {
      throw new LaunchError(`target must be one of ${TARGETS.join(', ')}, got "${target}".`);
    }
    const outputDirectory = resolvePath('dist', target);
    if (target === 'functions') await buildFunctions(outputDirectory);
    else await buildApp(target, outputDirectory);
  }
});
