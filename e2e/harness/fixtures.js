import { test as baseTest, expect } from '@playwright/test';

import { createApiClient } from '../../dev/api/apiClient.js';
import { openAppPage } from '../../dev/browser/appPages.js';
import { getTestPorts } from '../../dev/launcher/environment.js';
import { collectPageErrors } from './pageErrors.js';

export const test = baseTest.extend({
  api: [createApiClient(getTestPorts()), { scope: 'worker' }],

  /**
   * `openApp(account, { path, ...contextOptions })` returns a page in a context of its own, signed
   * in unless `account` is null. A console error or uncaught exception in it fails the test.
   */
  async openApp({ browser }, provideFixture) {
    const contexts = [];
    const errors = [];
    await provideFixture(async (account, { path, isPanelHidden, ...contextOptions } = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      collectPageErrors(context, errors);
      return openAppPage(context, account, { path, isPanelHidden });
    });
    expect.soft(errors, 'console errors and uncaught exceptions').toEqual([]);
    await Promise.all(contexts.map((context) => context.close()));
  },
});
