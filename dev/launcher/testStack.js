import { once } from 'node:events';
import { createServer } from 'node:http';

import sirv from 'sirv';

import { exportApp } from '../../scripts/support/expo.js';
import { APP_SOURCE_PATHS, buildIfChanged } from '../../scripts/support/files.js';
import { resolvePath } from '../../scripts/support/paths.js';
import { LaunchError } from '../../scripts/support/processes.js';
import { startEmulators } from './emulators.js';
import { getTestPorts, LOOPBACK_HOST, shouldReuseDevStack } from './environment.js';
import { assertPortsFree, isPortListening } from './prerequisites.js';

const EXPORT_DIRECTORY = resolvePath('.cache/dev-export');
const DEV_ENTRY_PATHS = ['dev/index.js', 'dev/app.config.js', 'dev/stackConfig.js', 'dev/app'];

function exportDevEntry() {
  const outputDirectory = EXPORT_DIRECTORY;
  return buildIfChanged({
    sourcePaths: [...APP_SOURCE_PATHS, ...DEV_ENTRY_PATHS],
    outputDirectory,
    build: () => exportApp({ workspaceName: 'dev', platform: 'web', outputDirectory }),
  });
}

/** Starts empty emulators beside the dev stack, or reuses the dev stack, and returns the ports. */
export async function startTestEmulators(options) {
  const ports = getTestPorts();
  if (!shouldReuseDevStack) {
    await assertPortsFree(ports);
    await startEmulators({ ports, ...options });
  } else if (!(await isPortListening(ports.firestore))) {
    throw new LaunchError(
      `ROAMFOLD_REUSE_DEV=1 needs \`npm run dev\`, but nothing listens on port ${ports.firestore}.`,
    );
  }
  return ports;
}

/** Serves a production-mode export of the dev entry, unless the dev stack is reused. */
export async function serveTestApp() {
  if (shouldReuseDevStack) return;
  await exportDevEntry();
  const serveFile = sirv(EXPORT_DIRECTORY, { single: true, etag: true });
  await once(createServer(serveFile).listen(getTestPorts().app, LOOPBACK_HOST), 'listening');
}
