import { chromium } from '@playwright/test';

import { createApiClient } from '../api/apiClient.js';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../demoData/demoAccounts.js';
import { getDevPorts } from '../launcher/environment.js';
import { openAppPage } from './appPages.js';
import { getContextOptions, getLaunchOptions } from './browserOptions.js';

const ACTION_TIMEOUT_MS = 20_000;

/**
 * Calls `drive({ api, openApp })` against the running `npm run dev`, then closes the browser.
 * `openApp(account, { path, ...contextOptions })` takes a demo account's name, an account from
 * `api`, or null, and returns a Playwright page whose errors are printed.
 */
export async function driveDevStack(drive) {
  const ports = getDevPorts();
  const browser = await chromium.launch(getLaunchOptions());

  async function openApp(account, { path, isPanelHidden, ...contextOptions } = {}) {
    const context = await browser.newContext({ ...getContextOptions(ports), ...contextOptions });
    context.setDefaultTimeout(ACTION_TIMEOUT_MS);
    context.on('weberror', (webError) => console.error(webError.error()));
    context.on('console', (message) => message.type() === 'error' && console.error(message.text()));
    const credentials =
      typeof account === 'string'
        ? { ...DEMO_ACCOUNTS[account], password: DEMO_PASSWORD }
        : account;
    return openAppPage(context, credentials, { path, isPanelHidden });
  }

  try {
    return await drive({ api: createApiClient(ports), openApp });
  } finally {
    await browser.close();
  }
}
