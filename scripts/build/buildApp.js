import { readFileSync } from 'node:fs';

import { exportApp } from '../support/expo.js';
import { listFiles } from '../support/files.js';
import { ROOT_DIRECTORY } from '../support/paths.js';
import { LaunchError } from '../support/processes.js';
import { createTemporaryDirectory } from '../support/temporaryDirectory.js';

const PRODUCTION_ENTRY_PATH = 'client/index.js';
const DEV_SOURCE_PATTERN = /^(dev|node_modules\/@roamfold\/dev)\//;

/** Returns the modules in an export's source maps, as paths relative to the repository. */
function listBundledSources(outputDirectory) {
  return listFiles(outputDirectory)
    .filter((filePath) => filePath.endsWith('.map'))
    .flatMap((filePath) => JSON.parse(readFileSync(filePath, 'utf8')).sources)
    .map((source) => source.replace(ROOT_DIRECTORY, '').replace(/^\//, ''));
}

function assertNoDevSources(outputDirectory) {
  const sources = listBundledSources(outputDirectory);
  // Without this, a change in the format of `sources` would make the next check pass vacuously.
  if (!sources.includes(PRODUCTION_ENTRY_PATH)) {
    throw new LaunchError(`The source maps in ${outputDirectory} lack ${PRODUCTION_ENTRY_PATH}.`);
  }
  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
  if (devSources.length > 0) {
    throw new LaunchError(`${outputDirectory} contains dev/ files: ${devSources.join(', ')}.`);
  }
  console.log(`${outputDirectory}: ${sources.length} modules, none from dev/.`);
}

export async function buildApp(platform, outputDirectory) {
  // Metro's cache in TMPDIR keeps stale EXPO_PUBLIC_* values. An empty one has the effect of
  // --clear without erasing the cache of a running dev server.
  const env = { TMPDIR: await createTemporaryDirectory() };
  await exportApp({ workspaceName: 'client', platform, outputDirectory, env });
  assertNoDevSources(outputDirectory);
}
