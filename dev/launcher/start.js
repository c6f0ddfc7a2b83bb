import { rm, utimes } from 'node:fs/promises';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { watch } from 'chokidar';

import { runExpo } from '../../scripts/support/expo.js';
import { resolvePath } from '../../scripts/support/paths.js';
import {
  exitCommand,
  registerCleanup,
  runCommand,
  waitUntil,
} from '../../scripts/support/processes.js';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../demoData/demoAccounts.js';
import { seedDemoData } from '../demoData/seedDemoData.js';
import { startEmulators } from './emulators.js';
import { getAppUrl, getDevPorts, LOOPBACK_HOST } from './environment.js';
import { assertEmulatorPrerequisites, assertPortsFree, isPortListening } from './prerequisites.js';

const DATA_DIRECTORY = resolvePath('dev/.data');

/** The Functions emulator watches only functions/, so a change in domain/ is relayed to it. */
function watchDomainSources() {
  const watcher = watch(resolvePath('domain/src'), {
    ignoreInitial: true,
    ignored: /\.test\.js$/,
  });
  watcher.on('all', () => utimes(resolvePath('functions/package.json'), new Date(), new Date()));
  registerCleanup(() => watcher.close());
}

/** Metro builds on request, which would otherwise leave the first page blank for a minute. */
async function buildWebBundle(ports) {
  await waitUntil('Expo', () => isPortListening(ports.app));
  const html = await (await fetch(getAppUrl(ports))).text();
  const [, bundlePath] = html.match(/<script src="([^"]+)"/);
  await (await fetch(new URL(bundlePath, getAppUrl(ports)))).arrayBuffer();
}

function printSummary(ports, isLan) {
  const phoneUrls = Object.values(networkInterfaces())
    .flat()
    .filter(({ family, internal }) => isLan && family === 'IPv4' && !internal)
    .map(({ address }) => `On a phone with Expo Go: exp://${address}:${ports.app}`);
  const logins = Object.values(DEMO_ACCOUNTS).map(
    ({ email, displayName }) => `  ${email.padEnd(24)}${displayName}`,
  );
  console.log(
    [
      `\nRoamfold is ready at ${getAppUrl(ports)}`,
      ...phoneUrls,
      `\nDemo logins (password: ${DEMO_PASSWORD})`,
      ...logins,
      '\nCtrl-C saves the data and stops everything.\n',
    ].join('\n'),
  );
}

await runCommand(async () => {
  const { values: options } = parseArgs({
    options: { lan: { type: 'boolean' }, reset: { type: 'boolean' } },
  });
  const ports = getDevPorts();
  assertEmulatorPrerequisites();
  await assertPortsFree(ports);
  if (options.reset) await rm(DATA_DIRECTORY, { recursive: true, force: true });

  console.log('Starting the Auth, Firestore and Functions emulators…');
  const host = options.lan ? '0.0.0.0' : LOOPBACK_HOST;
  await startEmulators({ ports, host, dataDirectory: DATA_DIRECTORY });
  registerCleanup(() => console.log('Saving the data to dev/.data…'));
  watchDomainSources();

  const hostOption = options.lan ? '--lan' : '--localhost';
  const expoExit = runExpo('dev', ['start', '--port', ports.app, hostOption], {
    // One bundle, as on a phone: a lazy one cannot be fetched while the browser is offline.
    EXPO_NO_METRO_LAZY: '1',
  }).then(exitCommand);
  await Promise.all([seedDemoData(ports), buildWebBundle(ports)]);
  printSummary(ports, options.lan);
  await expoExit;
});
