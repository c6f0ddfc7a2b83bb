import { openAppPage } from '../../dev/browser/appPages.js';
import { getContextOptions } from '../../dev/browser/browserOptions.js';
import { getTestPorts } from '../../dev/launcher/environment.js';
import { getTextbox } from '../../e2e/harness/controls.js';
import { collectPageErrors } from '../../e2e/harness/pageErrors.js';
import { isFunctionUrl, SCENARIOS } from './scenarios.js';

const IDLE_DURATION_MS = 250;
const IDLE_TIMEOUT_MS = 30_000;

/** Runs in the page, and resolves to whether the DOM stayed unchanged for `durationMs`. */
function observeIdleDocument(durationMs) {
  return new Promise((resolve) => {
    let isIdle = true;
    const observer = new MutationObserver(() => (isIdle = false));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    setTimeout(() => {
      observer.disconnect();
      resolve(isIdle);
    }, durationMs);
  });
}

/** Fills `pattern` from `params` and `defaultParams`. Other `params` become the query. */
function createPath(pattern, params, defaultParams) {
  const values = { ...defaultParams, ...params };
  const pathname = pattern.replace(/:(\w+)\??/g, (_match, key) => values[key] ?? '');
  const query = Object.entries(params).filter(([key]) => !pattern.includes(`:${key}`));
  return `/${pathname}?${new URLSearchParams(query)}`;
}

function trackFunctionRequests(page) {
  const requests = new Set();
  page.on('request', (request) => {
    if (isFunctionUrl(new URL(request.url()))) requests.add(request);
  });
  page.on('requestfinished', (request) => requests.delete(request));
  page.on('requestfailed', (request) => requests.delete(request));
  return requests;
}

function runStep(scope, step) {
  if (step.text) return getTextbox(scope, step.name).fill(step.text);
  const getControl = (role) => scope.getByRole(role, { name: step, exact: true });
  return getControl('button').or(getControl('tab')).or(getControl('radio')).first().click();
}

/** Loads the app once for a scenario. `errors` collects its console errors. */
export async function openScenario({ browser, routes }, scenarioName, contextOptions) {
  const {
    account,
    params: defaultParams,
    preparePage,
    isLoading,
  } = await SCENARIOS[scenarioName]();
  const context = await browser.newContext({
    ...getContextOptions(getTestPorts()),
    reducedMotion: 'reduce',
    ...contextOptions,
  });
  const errors = [];
  collectPageErrors(context, errors);
  const page = await openAppPage(context, account);
  const pendingRequests = trackFunctionRequests(page);

  const hasPendingContent = async () =>
    pendingRequests.size > 0 || (await page.locator('[aria-label="Loading"]:visible').count()) > 0;

  async function waitUntilIdle() {
    const deadline = Date.now() + IDLE_TIMEOUT_MS;
    while (
      !(await page.evaluate(observeIdleDocument, IDLE_DURATION_MS)) ||
      (!isLoading && (await hasPendingContent()))
    ) {
      if (Date.now() > deadline) throw new Error(`not idle within ${IDLE_TIMEOUT_MS} ms`);
    }
  }

  /** A history event makes React Navigation open the path, without a page load. */
  async function showCapture({ routeName, params, steps }) {
    while ((await page.getByRole('dialog').count()) > 0) {
      const dialog = page.getByRole('dialog').last();
      await dialog
        .getByRole('button', { name: /^(Close|Discard)/ })
        .last()
        .click();
      await waitUntilIdle();
    }
    const pattern = routes.find(({ name }) => name === routeName).path;
    await page.evaluate(
      (path) => {
        history.pushState(null, '', path);
        dispatchEvent(new PopStateEvent('popstate'));
      },
      createPath(pattern, params, defaultParams),
    );
    await waitUntilIdle();
    for (const step of steps) {
      const dialogs = page.getByRole('dialog');
      await runStep((await dialogs.count()) > 0 ? dialogs : page, step);
      await waitUntilIdle();
    }
  }

  await page.getByRole('heading').first().waitFor();
  await waitUntilIdle();
  await preparePage?.(page);
  return { page, errors, showCapture, waitUntilIdle, close: () => context.close() };
}
