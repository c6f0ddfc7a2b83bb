export { expect } from '@playwright/test';

export { expectAccessible } from './accessibility.js';
export { allowPageErrors, setOffline } from './pageErrors.js';
export { test } from './fixtures.js';
