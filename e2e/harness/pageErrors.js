import { setPageOffline } from '../../dev/browser/appPages.js';

const OFFLINE_ERROR_PATTERN = /ERR_INTERNET_DISCONNECTED|Could not reach Cloud Firestore backend/;

const allowedPatternsByContext = new WeakMap();

/** Appends the context's uncaught exceptions and console errors to `errors` as they occur. */
export function collectPageErrors(context, errors) {
  const allowedPatterns = [];
  allowedPatternsByContext.set(context, allowedPatterns);
  function recordError(text) {
    if (!allowedPatterns.some((pattern) => pattern.test(text))) errors.push(text);
  }
  context.on('weberror', (webError) => recordError(webError.error().stack));
  context.on('console', (message) => {
    if (message.type() === 'error') recordError(`${message.text()} (${message.location().url})`);
  });
}

/**
 * Declares errors that the test provokes from here on. Chromium logs each refused request, as
 * "Failed to load resource: the server responded with a status of 400 … (url)".
 */
export function allowPageErrors(page, pattern) {
  allowedPatternsByContext.get(page.context()).push(pattern);
}

export async function setOffline(page, isOffline) {
  allowPageErrors(page, OFFLINE_ERROR_PATTERN);
  await setPageOffline(page, isOffline);
}
