import { parseArgs } from 'node:util';

import { chromium } from '@playwright/test';

import { getLaunchOptions } from '../../dev/browser/browserOptions.js';
import { seedDemoData } from '../../dev/demoData/seedDemoData.js';
import { serveTestApp, startTestEmulators } from '../../dev/launcher/testStack.js';
import { LaunchError, registerCleanup, runCommand } from '../support/processes.js';
import { CAPTURES } from './captures.js';
import { captureScenario, OUTPUT_DIRECTORY } from './captureScenario.js';
import { loadRoutes } from './loadRoutes.js';
import { writeReadmeImage } from './writeReadmeImage.js';

const WORKER_COUNT = 3;
const MAX_BATCH_SIZE = 20;

function assertRoutesCaptured(routes) {
  const missingNames = routes
    .map(({ name }) => name)
    .filter((name) => !CAPTURES.some(({ routeName }) => routeName === name));
  if (missingNames.length > 0) {
    throw new LaunchError(`captures.js has no capture of the routes ${missingNames.join(', ')}.`);
  }
}

function selectCaptures(filters) {
  const pattern = new RegExp(filters.join('|'), 'i');
  const captures = CAPTURES.filter(({ name }) => pattern.test(name));
  if (captures.length === 0) throw new LaunchError(`No capture name matches ${pattern}.`);
  return captures;
}

/** The captures of a batch share a scenario and a page. */
function createBatches(captures) {
  const batches = [];
  for (const capture of captures) {
    const batch = batches.at(-1);
    const isSameScenario = batch?.[0].scenarioName === capture.scenarioName;
    if (isSameScenario && batch.length < MAX_BATCH_SIZE) batch.push(capture);
    else batches.push([capture]);
  }
  return batches;
}

async function runCaptures(app, captures) {
  const batches = createBatches(captures);
  let failureCount = 0;
  async function runWorker() {
    while (batches.length > 0) {
      const batchFailureCount = await captureScenario(app, batches.shift());
      failureCount += batchFailureCount;
    }
  }
  await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker));
  console.log(`\n${captures.length} captures in ${OUTPUT_DIRECTORY}, ${failureCount} failed.`);
  return failureCount > 0 ? 1 : 0;
}

await runCommand(async () => {
  const { values: options, positionals: filters } = parseArgs({
    options: { readme: { type: 'boolean' } },
    allowPositionals: true,
  });
  const routes = await loadRoutes();
  assertRoutesCaptured(routes);
  const captures = selectCaptures(filters);
  const launchOptions = getLaunchOptions();

  const ports = await startTestEmulators();
  await Promise.all([seedDemoData(ports), serveTestApp()]);
  const browser = await chromium.launch(launchOptions);
  registerCleanup(() => browser.close());
  const app = { browser, routes };
  return options.readme ? writeReadmeImage(app) : runCaptures(app, captures);
});
