import { existsSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';

import { resolvePath } from '../../scripts/support/paths.js';
import {
  exitCommand,
  LaunchError,
  startProcess,
  waitUntil,
} from '../../scripts/support/processes.js';
import { createTemporaryDirectory } from '../../scripts/support/temporaryDirectory.js';
import { startFakeAiServer } from '../fakeAi/fakeAiServer.js';
import { PROJECT_ID } from '../stackConfig.js';
import { getFunctionUrl, LOOPBACK_HOST } from './environment.js';
import { getFunctionParameters, getFunctionSecrets } from './functionParameters.js';
import { assertEmulatorPrerequisites } from './prerequisites.js';

const WARMED_FUNCTION_NAMES = ['callAction', 'pushMutations'];
const ROUTINE_LOG_PATTERN =
  /^(i |✔|\s*$)|Callable request verification passed|"node" version|Env variable override/;

const CLI_VARIABLES = {
  METADATA_SERVER_DETECTION: 'none',
  // The emulator starts a 127 MB worker for each concurrent request.
  FUNCTIONS_EMULATOR_PARALLEL: '4',
  // Discovery over HTTP would listen on a random port from 8000 to 9000, where the stacks are.
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  FUNCTIONS_DISCOVERY_TIMEOUT: '60',
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
};

function formatVariables(variables) {
  return Object.entries(variables)
    .map(([name, value]) => `${name}=${value}\n`)
    .join('');
}

/** The Firebase CLI takes ports only from a configuration file, so each stack gets its own. */
async function writeStackDirectory(ports, host) {
  const stackDirectory = resolvePath('.cache', `stack-${ports.app}`);
  const addresses = Object.fromEntries(
    ['auth', 'functions', 'hub', 'logging', 'eventarc', 'tasks'].map((name) => [
      name,
      { host, port: ports[name] },
    ]),
  );
  const config = {
    firestore: { rules: resolvePath('firestore.rules') },
    functions: { source: '../../functions', configDir: '.', runtime: 'nodejs22' },
    emulators: {
      ...addresses,
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
  await rm(stackDirectory, { recursive: true, force: true });
  await mkdir(stackDirectory, { recursive: true });
  await writeFile(path.join(stackDirectory, 'firebase.json'), JSON.stringify(config, null, 2));
  await writeFile(
    path.join(stackDirectory, '.env.local'),
    formatVariables(getFunctionParameters(ports)),
  );
  await writeFile(resolvePath('functions/.secret.local'), formatVariables(getFunctionSecrets()));
  return stackDirectory;
}

function getDataArguments(dataDirectory) {
  if (!dataDirectory) return [];
  const hasExport = existsSync(path.join(dataDirectory, 'firebase-export-metadata.json'));
  return ['--export-on-exit', dataDirectory, ...(hasExport ? ['--import', dataDirectory] : [])];
}

/** Starts each function's worker. The calls have no credentials, so they change nothing. */
function warmFunctions(ports) {
  return Promise.all(
    WARMED_FUNCTION_NAMES.map((functionName) =>
      fetch(getFunctionUrl(ports, functionName), {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ data: {} }),
      }),
    ),
  );
}

/**
 * Starts the emulators and resolves when they are ready; they stop when the command ends.
 * With `dataDirectory`, their data is loaded from it and saved to it.
 */
export async function startEmulators({
  ports,
  host = LOOPBACK_HOST,
  dataDirectory,
  shouldStartFunctions = true,
}) {
  assertEmulatorPrerequisites();
  const emulatorNames = shouldStartFunctions ? 'auth,firestore,functions' : 'auth,firestore';
  const args = ['emulators:start', '--project', PROJECT_ID, '--only', emulatorNames];
  const { child, exitCodePromise } = startProcess(
    'firebase',
    [...args, ...getDataArguments(dataDirectory)],
    {
      cwd: await writeStackDirectory(ports, host),
      // The CLI finds its hub through a per-project file in TMPDIR, which stacks must not share.
      env: { ...CLI_VARIABLES, TMPDIR: await createTemporaryDirectory() },
      stdio: ['ignore', 'pipe', 'pipe'],
      // A second SIGINT makes the CLI skip the export, so the terminal's Ctrl-C must not reach it.
      detached: true,
    },
  );

  let startupLog = '';
  let isReady = false;
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', (rawLine) => {
      const line = stripVTControlCharacters(rawLine);
      if (!isReady) startupLog += `${line}\n`;
      else if (!ROUTINE_LOG_PATTERN.test(line)) console.error(line);
    });
  }
  exitCodePromise.then((exitCode) =>
    exitCommand(1, `${startupLog}The emulators exited with code ${exitCode}.`),
  );

  await waitUntil('the emulators', () => /All emulators ready|Enter an? /.test(startupLog));
  if (/Failed to load function|Enter an? /.test(startupLog)) {
    throw new LaunchError(
      `${startupLog}The functions failed to load, or one of their parameters is missing from ` +
        'dev/launcher/functionParameters.js.',
    );
  }
  isReady = true;
  if (shouldStartFunctions)
    await Promise.all([warmFunctions(ports), startFakeAiServer(ports.fakeAi)]);
}
